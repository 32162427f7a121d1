import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalImage } from '@/components/common/local-image';
import { CountBadge } from '@/components/ui/badge';
import { Icon, IconCircle } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import type { LocalFile } from '@/lib/upload/file-store';
import { RemoveFileButton } from './remove-file-button';

interface DraftPhotoProps {
  file: LocalFile;
  /** The photo's position in the post, from 1. */
  number: number;
  isHighlighted: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function DraftPhoto({ file, number, isHighlighted, isDisabled, onPress }: DraftPhotoProps) {
  const { t } = useTranslation();
  return (
    <View className="w-[33.33%] p-1">
      <Touchable
        aria-label={t('composer.photo', { number })}
        disabled={isDisabled}
        onPress={() => onPress()}
        className="aspect-square items-center justify-center overflow-hidden rounded-row bg-tint opacity-100"
      >
        <Icon name="image-outline" size={28} />
        <LocalImage file={file} className="absolute inset-0" />
        {isHighlighted && (
          <View className="absolute inset-0 items-center justify-center rounded-row border-[3px] border-accent bg-black/40">
            <IconCircle name="move" tone="onAccent" />
          </View>
        )}
        <CountBadge count={number} tone="onAccent" className="absolute bottom-2 left-2" />
      </Touchable>
      <RemoveFileButton file={file} label={t('composer.removePhoto', { number })} />
    </View>
  );
}
