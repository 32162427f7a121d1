import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { useSlideIndex } from '@/hooks/posts/use-rounded-value';

const MAX_DOT_COUNT = 9;

export function SlideDots({ progress, total }: { progress: SharedValue<number>; total: number }) {
  const { t } = useTranslation();
  const slideIndex = useSlideIndex(progress, total);
  const dotCount = Math.min(total, MAX_DOT_COUNT);
  const firstIndex = Math.max(0, Math.min(slideIndex - Math.floor(dotCount / 2), total - dotCount));
  return (
    <View
      accessible
      role="img"
      aria-label={t('posts.photoPosition', { position: slideIndex + 1, total })}
      className="pointer-events-none flex-row items-center justify-center gap-1.5"
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          className={`h-[7px] rounded-full ${firstIndex + index === slideIndex ? 'w-[22px] bg-white' : 'w-[7px] bg-white/50'}`}
        />
      ))}
      {total > dotCount && (
        <Text
          variant="caption"
          tone="onMedia"
          allowFontScaling={false}
        >{`${slideIndex + 1}/${total}`}</Text>
      )}
    </View>
  );
}
