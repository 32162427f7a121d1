import { mountApp } from '@/components/app/mount-app';
import { createDeviceServices } from '@/lib/device/device-services';
import { createLocalPushService } from './push-service';

mountApp({ ...createDeviceServices(), push: createLocalPushService() });
