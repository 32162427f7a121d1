import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/lib/format-time';

interface ComposerContextProps {
  removeLabel: string;
  onRemove(): void;
  children: ReactNode;
}

/** What the next message refers to, shown above the input. */
export function ComposerContext({ removeLabel, onRemove, children }: ComposerContextProps) {
  return (
    <View className="flex-row items-center pl-1 pt-1">
      <View className="flex-1">{children}</View>
      <IconButton icon="close" label={removeLabel} size={32} isPlain onPress={onRemove} />
    </View>
  );
}

interface MessageInputProps {
  text: string;
  repliedSeq?: number;
  onChangeText(text: string): void;
}

export function MessageInput({ text, repliedSeq, onChangeText }: MessageInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const emptyHeightClass = useWindowDimensions().fontScale > 1.15 ? 'h-15' : 'h-11';

  useEffect(() => {
    if (repliedSeq) inputRef.current?.focus();
  }, [repliedSeq]);

  return (
    <Input
      ref={inputRef}
      label={t('chats.message')}
      placeholder={t('chats.message')}
      value={text}
      onChangeText={onChangeText}
      multiline
      // The fixed height collapses a grown input as soon as its text is sent.
      className={`max-h-32 min-h-11 flex-1 rounded-[21px] py-[11px] ${text ? 'h-auto' : emptyHeightClass}`}
    />
  );
}

export function RecordingStatus({
  durationSec,
  onCancel,
}: {
  durationSec: number;
  onCancel(): void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('chats.voice.cancel')}
        tone="danger"
        size={42}
        onPress={onCancel}
      />
      <View role="timer" className="min-h-11 flex-1 flex-row items-center gap-2 px-3">
        <View className="size-2.5 rounded-full bg-danger" />
        <Text variant="label">{formatDuration(durationSec)}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1} className="flex-1 text-right">
          {t('chats.types.voice')}
        </Text>
      </View>
    </>
  );
}
