import { MAX_AUDIO_SECONDS } from '@eloba/contract/media';
import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useRef, useState } from 'react';
import { CodedError } from '@/lib/api/app-error';
import type { LocalFile } from '@/lib/upload/file-store';
import { importLocalFile } from '@/lib/upload/local-files';
import { useAccount } from '../common/use-account';
import { useWakeLock } from '../common/use-wake-lock';
import { useAudioFocus } from '../playback/use-audio-focus';
import { useElapsedSeconds } from './use-elapsed-seconds';

const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64000 };

export interface Recording {
  file: LocalFile;
  durationSec: number;
}

type Capture = { uri: string; durationSec: number } | null;

/**
 * Records from the microphone. A call, the app's move to the background or the duration limit
 * stops the microphone and the timer; the audio so far waits to be finished or cancelled.
 */
export function useRecorder() {
  const account = useAccount();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [isRecording, setIsRecording] = useState(false);
  const [finalDurationSec, setFinalDurationSec] = useState<number>();
  const isCapturing = isRecording && finalDurationSec === undefined;
  const elapsedSec = useElapsedSeconds(isCapturing);
  useWakeLock(isCapturing);
  const isStartingRef = useRef(false);
  const captureRef = useRef<Promise<Capture> | null>(null);
  const { claimFocus, releaseFocus } = useAudioFocus('recording', () => void endCapture());

  async function stopMicrophone(): Promise<Capture> {
    const durationSec = recorder.getStatus().durationMillis / 1000;
    setFinalDurationSec(Math.floor(durationSec));
    try {
      await recorder.stop();
      return recorder.uri ? { uri: recorder.uri, durationSec } : null;
    } finally {
      releaseFocus();
    }
  }

  function endCapture(): Promise<Capture> {
    captureRef.current ??= stopMicrophone();
    return captureRef.current;
  }

  useEffect(() => {
    if (elapsedSec >= MAX_AUDIO_SECONDS - 1) void endCapture();
  });

  /** Rejects with `permission_denied`. Does nothing during a call or another recording. */
  async function startRecording(): Promise<void> {
    if (isRecording || isStartingRef.current) return;
    isStartingRef.current = true;
    try {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) throw new CodedError('permission_denied');
      if (!(await claimFocus())) return;
      await recorder.prepareToRecordAsync();
      recorder.record();
      captureRef.current = null;
      setFinalDurationSec(undefined);
      setIsRecording(true);
    } catch (error) {
      releaseFocus();
      throw error;
    } finally {
      isStartingRef.current = false;
    }
  }

  async function cancelRecording(): Promise<void> {
    await endCapture();
    setIsRecording(false);
  }

  /** Returns the audio as a file in the account's storage, or rejects with `media_empty`. */
  async function finishRecording(): Promise<Recording> {
    const capture = await endCapture();
    setIsRecording(false);
    if (!capture) throw new CodedError('media_empty');
    const file = await importLocalFile(account.id, capture.uri);
    return { file, durationSec: capture.durationSec };
  }

  return {
    isRecording,
    durationSec: finalDurationSec ?? elapsedSec,
    startRecording,
    finishRecording,
    cancelRecording,
  };
}
