import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { splitLinks } from '@/lib/chats/split-links';
import { openLink } from '@/lib/open-link';
import { showErrorToast } from '@/lib/toast';

const COLLAPSED_LINE_COUNT = 12;
// Longer than the collapsed lines on any phone, so expanding always shows more.
const MIN_COLLAPSED_LENGTH = 600;

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  onLongPress(): void;
}

function isLongText(text: string): boolean {
  return text.length >= MIN_COLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

export function MessageText({ text, isOwn, onLongPress }: MessageTextProps) {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useRecyclingState(() => isLongText(text), [text]);
  const linkTone = isOwn ? 'onAccent' : 'accent';

  return (
    <>
      <Text
        tone={isOwn ? 'onAccent' : 'default'}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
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
      {isCollapsed && (
        <Touchable className="justify-center px-2" onPress={() => setIsCollapsed(false)}>
          <Text variant="label" tone={linkTone}>
            {t('common.loadMore')}
          </Text>
        </Touchable>
      )}
    </>
  );
}
