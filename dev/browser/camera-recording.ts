import { CameraView } from 'expo-camera';

/** expo-camera cannot record in a browser, so this records its preview with MediaRecorder. */
export function enableCameraRecording(): void {
  let recorder: MediaRecorder | undefined;

  CameraView.prototype.recordAsync = () =>
    new Promise((resolve) => {
      const preview = [...document.querySelectorAll('video')].find((video) => video.srcObject);
      recorder = new MediaRecorder(preview?.srcObject as MediaStream);
      recorder.ondataavailable = ({ data }) => resolve({ uri: URL.createObjectURL(data) });
      recorder.start();
    });
  CameraView.prototype.stopRecording = () => recorder?.stop();
}
