import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { navigateBack } from '@/lib/navigation';
import { IconButton } from './icon-button';
import { Text, type Tone } from './text';

export function BackButton({ tone, onPress = navigateBack }: { tone?: Tone; onPress?(): void }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} tone={tone} onPress={onPress} />;
}

export interface HeaderProps {
  title?: string;
  /** Buttons at the trailing edge. */
  actions?: ReactNode;
  /** A tab's header: a large title and no back button. */
  isRoot?: boolean;
}

export function Header({ title, actions, isRoot }: HeaderProps) {
  return (
    <View className="min-h-[62px] flex-row items-center gap-2 px-gutter py-2">
      {!isRoot && <BackButton />}
      {title !== undefined && (
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          // The header does not scroll, and shares its width with buttons.
          maxFontSizeMultiplier={isRoot ? 1.1 : 1.25}
          className={`flex-1 ${isRoot ? 'text-[26px] leading-[34px]' : ''}`}
        >
          {title}
        </Text>
      )}
      <View className="ml-auto flex-row items-center">{actions}</View>
    </View>
  );
}
