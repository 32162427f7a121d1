import type { VoiceNote } from '@eloba/contract/messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useLocalFileUri } from '@/hooks/common/use-local-file-uri';
import { useAudioClip } from '@/hooks/sounds/use-audio-clip';
import { type ChatMessage, isStoredMessage } from '@/lib/chats/message-items';
import { formatDuration } from '@/lib/format-time';
import { WaveformSlider } from './waveform-slider';

type PlayerProps = Partial<VoiceNote> & { isOwn: boolean };

function Player({ url, durationSec = 0, waveform, isOwn }: PlayerProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { isPlaying, isLoading, positionSec, togglePlayback, playFrom } = useAudioClip(url);
  const elapsedText = positionSec > 0 ? `${formatDuration(positionSec)} / ` : '';

  return (
    <View className="w-[220px] max-w-full pr-2">
      <View className="flex-row items-center gap-1">
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'chats.voice.pause' : 'chats.voice.play')}
          tone={isOwn ? 'accent' : 'onAccent'}
          size={34}
          onPress={togglePlayback}
        />
        <WaveformSlider
          levels={waveform}
          positionSec={positionSec}
          durationSec={durationSec}
          isOwn={isOwn}
          onSeek={playFrom}
        />
      </View>
      <Text
        tone={isOwn ? 'onAccent' : 'muted'}
        className={`ml-12 font-medium text-[11px] leading-[17px] ${isLargeText ? '' : '-mb-[17px]'}`}
      >
        {isLoading ? t('common.loading') : elapsedText + formatDuration(durationSec)}
      </Text>
    </View>
  );
}

function LocalPlayer({ path, ...props }: PlayerProps & { path: string }) {
  return <Player url={useLocalFileUri(path)} {...props} />;
}

export function VoiceNotePlayer({ message, isOwn }: { message: ChatMessage; isOwn: boolean }) {
  if (isStoredMessage(message)) return <Player {...message.voice} isOwn={isOwn} />;
  const { file, durationSec } = message;
  return file && <LocalPlayer path={file.path} durationSec={durationSec} isOwn={isOwn} />;
}
