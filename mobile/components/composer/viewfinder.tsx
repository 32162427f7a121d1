import { MAX_VIDEO_SECONDS } from '@eloba/contract/media';
import { MAX_POST_PHOTOS } from '@eloba/contract/posts';
import {
  type CameraMode,
  type CameraType,
  CameraView,
  useMicrophonePermissions,
} from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { PillSwitch } from '@/components/ui/pill-switch';
import { Touchable } from '@/components/ui/touchable';
import { useWakeLock } from '@/hooks/common/use-wake-lock';
import { useCameraCapture } from '@/hooks/composer/use-camera-capture';
import { useDraftValue } from '@/hooks/composer/use-draft-value';
import { formatDuration } from '@/lib/format-time';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

// Close to the 2.5 Mbit/s that the server keeps. A phone's default would multiply the upload's size.
const VIDEO_BITS_PER_SECOND = 3_000_000;

const SHUTTERS = {
  picture: { labelKey: 'composer.takePhoto', classes: 'size-14 rounded-full bg-white' },
  video: { labelKey: 'composer.startRecording', classes: 'size-14 rounded-full bg-danger' },
  recording: { labelKey: 'composer.stopRecording', classes: 'size-7 rounded-md bg-danger' },
} as const;

export function Viewfinder() {
  const { t } = useTranslation();
  const fileCount = useDraftValue('files').length;
  const isDraftFull = fileCount >= (useDraftValue('kind') === 'video' ? 1 : MAX_POST_PHOTOS);
  const [mode, setMode] = useState<CameraMode>('picture');
  const [facing, setFacing] = useState<CameraType>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [microphonePermission, requestMicrophone] = useMicrophonePermissions();
  const { cameraRef, isRecording, isSaving, elapsedSec, takePhoto, toggleRecording } =
    useCameraCapture();
  useWakeLock(isRecording);
  const isMuted = !microphonePermission?.granted;
  const usesFlash = isFlashOn && facing === 'back';
  const shutter = SHUTTERS[isRecording ? 'recording' : mode];

  useEffect(() => {
    if (isDraftFull) navigateBack();
  }, [isDraftFull]);

  async function changeMode(nextMode: CameraMode) {
    if (nextMode === 'video') await requestMicrophone();
    setMode(nextMode);
  }

  const flashButton = facing === 'back' && (
    <IconButton
      icon={isFlashOn ? 'flash' : 'flash-off-outline'}
      label={t(isFlashOn ? 'composer.turnFlashOff' : 'composer.turnFlashOn')}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );
  const controls = (
    <View className="flex-row items-center justify-around">
      <IconButton
        icon="camera-reverse-outline"
        label={t('composer.switchCamera')}
        size={52}
        isDisabled={isRecording}
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
      <Touchable
        aria-label={t(shutter.labelKey)}
        disabled={!isReady || isSaving}
        onPress={mode === 'video' ? toggleRecording : takePhoto}
        className="size-18 items-center justify-center rounded-full border-4 border-white"
      >
        <View className={shutter.classes} />
      </Touchable>
      <IconButton
        icon="checkmark"
        label={t('common.done')}
        tone="onAccent"
        size={52}
        badgeCount={fileCount}
        isDisabled={fileCount === 0 || isSaving}
        onPress={navigateBack}
      />
    </View>
  );

  return (
    <Screen title={t('composer.camera')} actions={flashButton} footer={controls}>
      <StatusBar style="light" />
      <CameraView
        ref={cameraRef}
        mode={mode}
        facing={facing}
        mute={isMuted}
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_PER_SECOND}
        flash={usesFlash ? 'on' : 'off'}
        enableTorch={usesFlash && isRecording}
        onCameraReady={() => setIsReady(true)}
        onMountError={() => showToast(t('composer.cameraUnavailable'), 'error')}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-x-12 bottom-3 gap-2">
        <View className="flex-row flex-wrap justify-center gap-2">
          {mode === 'video' && isMuted && (
            <Badge tone="warning" icon="mic-off-outline" label={t('composer.microphoneOff')} />
          )}
          {isRecording && (
            <Badge
              tone="onDanger"
              label={`${formatDuration(elapsedSec)} / ${formatDuration(MAX_VIDEO_SECONDS)}`}
            />
          )}
        </View>
        {fileCount === 0 && !isRecording && (
          <PillSwitch<CameraMode>
            options={[
              { value: 'picture', label: t('composer.photos') },
              { value: 'video', label: t('composer.video') },
            ]}
            value={mode}
            onChange={changeMode}
          />
        )}
      </View>
    </Screen>
  );
}
