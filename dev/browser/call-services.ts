import type { CallServices } from '@/lib/calls/call-services';

export const browserCallServices: CallServices = {};
