import type { CallServices } from '../calls/call-services';

export const deviceCallServices: CallServices = {};
