import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLLAPSED_LINE_COUNT, isLongText } from '@/lib/chats/long-text';
import { splitLinks } from '@/lib/chats/split-links';
import { openLink } from '@/lib/open-link';
import { showErrorToast } from '@/lib/toast';

interface MessageTextProps {
  text: string;
  isOwn: boolean;
  onLongPress(): void;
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
