import { MAX_VIDEO_SECONDS } from '@eloba/contract/media';
import type { CameraRecordingOptions, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { importLocalFile } from '@/lib/upload/local-files';
import { importPhoto } from '@/lib/upload/pick-photos';
import { useElapsedSeconds } from '../sounds/use-elapsed-seconds';
import { useMediaImport } from './use-media-import';

// iOS applies the camera's `videoBitrate` only when a codec is named.
const RECORDING_OPTIONS: CameraRecordingOptions = { maxDuration: MAX_VIDEO_SECONDS, codec: 'avc1' };

/** Captures into the draft with the camera that receives `cameraRef`. */
export function useCameraCapture() {
  const cameraRef = useRef<CameraView>(null);
  const [isRecording, setIsRecording] = useState(false);
  const { isImporting, importMedia } = useMediaImport();
  const elapsedSec = useElapsedSeconds(isRecording);

  const takePhoto = () =>
    importMedia('photos', async (accountId) => {
      const photo = await cameraRef.current?.takePictureAsync();
      return photo && importPhoto(accountId, photo);
    });

  const recordVideo = () =>
    importMedia('video', async (accountId) => {
      setIsRecording(true);
      try {
        const video = await cameraRef.current?.recordAsync(RECORDING_OPTIONS);
        return video && (await importLocalFile(accountId, video.uri));
      } finally {
        setIsRecording(false);
      }
    });

  return {
    cameraRef,
    isRecording,
    isSaving: isImporting && !isRecording,
    elapsedSec,
    takePhoto,
    toggleRecording: () => (isRecording ? cameraRef.current?.stopRecording() : recordVideo()),
  };
}
