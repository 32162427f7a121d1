import type { CallServices } from '../calls/call-services';
import { deviceCallAudio } from './call-audio';
import { deviceWebRtc } from './web-rtc';

export const deviceCallServices: CallServices = {
  webRtc: deviceWebRtc,
  callAudio: deviceCallAudio,
};
