import { mountApp } from '@/components/app/mount-app';
import { createDeviceServices } from '@/lib/device/device-services';

mountApp(createDeviceServices());
