import { i18n } from '../i18n';
import { offerSettings } from '../offer-settings';
import { getServices } from '../services';
import { showToast } from '../toast';
import { getCallSession } from './call-session';
import { syncCall } from './call-sync';

export function setMuted(isMuted: boolean): void {
  getCallSession()?.setMuted(isMuted);
  void syncCall();
}

export function setSpeakerOn(isSpeakerOn: boolean): void {
  getServices().callAudio.setSpeakerOn(isSpeakerOn);
  getCallSession()?.updateControls({ isSpeakerOn });
}

export function setMinimized(isMinimized: boolean): void {
  getCallSession()?.updateControls({ isMinimized });
}

export async function setCamera(camera: { isOn: boolean; isFrontCamera: boolean }): Promise<void> {
  const session = getCallSession();
  if (camera.isOn && !(await getServices().webRtc.requestPermission('camera'))) {
    await offerSettings({
      title: i18n.t('calls.permission.camera.title'),
      message: i18n.t('calls.permission.camera.message'),
    });
    return;
  }
  try {
    await session?.setCamera(camera);
  } catch {
    showToast(i18n.t('calls.cameraFailed'), 'error');
  }
  await syncCall();
}
