import { splitCaption } from '@eloba/contract/captions';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { openTag } from '@/lib/posts/post-routes';

const COLLAPSED_LINE_COUNT = 2;
const MAX_UNCOLLAPSED_LENGTH = 80;
const MAX_EXPANDED_HEIGHT_FRACTION = 0.3;

export function PostCaption({ caption }: { caption: string }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const maxHeight = height * MAX_EXPANDED_HEIGHT_FRACTION;
  const [isExpanded, setIsExpanded] = useState(false);
  const segments = useMemo(() => splitCaption(caption), [caption]);
  const isLong =
    caption.length * fontScale > MAX_UNCOLLAPSED_LENGTH ||
    caption.split('\n').length > COLLAPSED_LINE_COUNT;
  const toggleExpanded = () => setIsExpanded(!isExpanded);

  const captionText = (
    <Text
      tone="onMedia"
      numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      suppressHighlighting
      onPress={isLong ? toggleExpanded : undefined}
      className="font-medium"
    >
      {segments.map(({ text, tagName }, index) =>
        tagName ? (
          <Text
            key={index}
            role="link"
            tone="onMedia"
            className="font-bold"
            onPress={() => openTag(tagName)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
  if (!isLong) return captionText;

  return (
    <View className="flex-row items-end">
      <View className="flex-1">
        {/* Gesture Handler's scroll view takes the drag before the pager does. */}
        {isExpanded ? <ScrollView style={{ maxHeight }}>{captionText}</ScrollView> : captionText}
      </View>
      <IconButton
        icon={isExpanded ? 'chevron-down' : 'chevron-up'}
        tone="onMedia"
        size={30}
        label={t(isExpanded ? 'posts.collapseCaption' : 'posts.expandCaption')}
        onPress={toggleExpanded}
      />
    </View>
  );
}
