import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/common/use-account';
import { useLocalFileUri } from '@/hooks/common/use-local-file-uri';
import { useRecorder } from '@/hooks/sounds/use-recorder';
import { type AppError, toAppError } from '@/lib/api/app-error';
import { formatDuration } from '@/lib/format-time';
import { getServices } from '@/lib/services';
import type { LocalFile } from '@/lib/upload/file-store';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { pickAudio } from '@/lib/upload/pick-audio';
import { PreviewButton } from './preview-button';

interface AudioInputProps {
  file: LocalFile | null;
  /** Prevents removal while the file is uploading. */
  isLocked: boolean;
  onChange(file: LocalFile | null, suggestedTitle?: string): void;
}

function SelectedAudio({ file, isLocked, onChange }: AudioInputProps & { file: LocalFile }) {
  const { t } = useTranslation();
  const uri = useLocalFileUri(file.path);

  function removeFile() {
    onChange(null);
    deleteLocalFile(file).catch(getServices().reportError);
  }

  return (
    <Card className="flex-row items-center rounded-row py-1.5 pl-2 pr-1">
      <PreviewButton url={uri} title={t('sounds.audio')} />
      <Text variant="label" className="flex-1">
        {t('sounds.audioReady')}
      </Text>
      <IconButton
        icon="trash-outline"
        label={t('common.remove')}
        size={36}
        isDisabled={isLocked}
        onPress={removeFile}
      />
    </Card>
  );
}

function AudioSources({ onChange }: Pick<AudioInputProps, 'onChange'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { isRecording, durationSec, startRecording, finishRecording } = useRecorder();
  const [error, setError] = useState<AppError>();

  function runAction(action: () => Promise<void>) {
    setError(undefined);
    action().catch((cause) => setError(toAppError(cause)));
  }

  async function chooseFile() {
    const audio = await pickAudio(account.id);
    if (audio) onChange(audio.file, audio.baseName);
  }

  if (isRecording) {
    return (
      <Button
        variant="danger"
        icon="stop"
        label={`${t('sounds.stopRecording')} · ${formatDuration(durationSec)}`}
        onPress={() => runAction(async () => onChange((await finishRecording()).file))}
      />
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          className="grow"
          icon="mic-outline"
          label={t('sounds.record')}
          onPress={() => runAction(startRecording)}
        />
        <Button
          variant="tinted"
          className="grow"
          icon="folder-open-outline"
          label={t('sounds.chooseFile')}
          onPress={() => runAction(chooseFile)}
        />
      </View>
      <ErrorNotice error={error} />
      {error?.code === 'permission_denied' && (
        <Button
          variant="outline"
          isCompact
          label={t('common.openSettings')}
          onPress={getServices().openSettings}
        />
      )}
    </>
  );
}

/** Records or picks an audio file, then lets the member hear or remove it. */
export function AudioInput({ file, ...props }: AudioInputProps) {
  return file ? (
    <SelectedAudio file={file} {...props} />
  ) : (
    <AudioSources onChange={props.onChange} />
  );
}
