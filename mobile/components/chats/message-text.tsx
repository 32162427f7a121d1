import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { splitLinks } from '@/lib/chats/split-links';
import { openLink } from '@/lib/open-link';
import { showErrorToast } from '@/lib/toast';

const FOLDED_LINE_COUNT = 12;
// Longer than the folded lines on any phone, so unfolding always shows more.
const MIN_FOLDED_LENGTH = 600;

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  onLongPress(): void;
}

export function MessageText({ text, isOwn, onLongPress }: MessageTextProps) {
  const { t } = useTranslation();
  const [isFolded, setIsFolded] = useRecyclingState(text.length >= MIN_FOLDED_LENGTH, [text]);
  const linkTone = isOwn ? 'onAccent' : 'accent';

  return (
    <>
      <Text
        tone={isOwn ? 'onAccent' : 'default'}
        numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
        className="px-2 pt-1 font-medium"
      >
        {splitLinks(text).map(({ text: segmentText, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              tone={linkTone}
              className="font-semibold underline"
              onPress={() => openLink(url).catch(showErrorToast)}
              onLongPress={onLongPress}
            >
              {segmentText}
            </Text>
          ) : (
            segmentText
          ),
        )}
      </Text>
      {isFolded && (
        <Touchable className="justify-center px-2" onPress={() => setIsFolded(false)}>
          <Text variant="label" tone={linkTone}>
            {t('common.loadMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
}
