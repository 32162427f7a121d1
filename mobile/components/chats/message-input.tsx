import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions } from 'react-native';
import { Input } from '@/components/ui/input';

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
