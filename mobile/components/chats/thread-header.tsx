import type { Thread } from '@eloba/contract/chats';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { CallButtons } from '@/components/calls/call-buttons';
import { BackButton } from '@/components/ui/header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsPeerOnline } from '@/hooks/chats/use-is-peer-online';
import { useTypingLabel } from '@/hooks/chats/use-typing-label';
import { formatThreadStatus, formatThreadTitle } from '@/lib/chats/format-chat';
import { ThreadAvatar } from './thread-avatar';
import { ThreadMenu } from './thread-menu';

// On a narrower screen, four buttons and the avatar would leave the name no room.
const MIN_WIDTH_WITH_AVATAR = 360;
const MAX_HEADER_FONT_SCALE = 1.25;

function getDetailsPath({ id, kind, peer }: Thread) {
  if (kind === 'direct') return peer && `/people/${peer.id}`;
  return kind === 'city' ? `/groups/${id}` : `/chats/${id}/info`;
}

export function ThreadHeader({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useIsPeerOnline(thread);
  const typingLabel = useTypingLabel(thread);
  const status = typingLabel ?? formatThreadStatus(thread, isOnline);
  const detailsPath = getDetailsPath(thread);
  const openDetails = detailsPath ? () => router.push(detailsPath) : undefined;

  return (
    <View className="mb-1 min-h-[62px] flex-row items-center border-b border-border pl-2">
      <BackButton />
      <Touchable
        accessibilityHint={t(`chats.details.${thread.kind}`)}
        disabled={!openDetails}
        onPress={openDetails}
        className="flex-1 flex-row items-center gap-2 px-1.5 opacity-100"
      >
        {width / fontScale >= MIN_WIDTH_WITH_AVATAR && <ThreadAvatar thread={thread} size={40} />}
        <View className="flex-1">
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="font-bold"
          >
            {formatThreadTitle(thread)}
          </Text>
          {status !== '' && (
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              tone={typingLabel || isOnline ? 'accent' : 'muted'}
            >
              {status}
            </Text>
          )}
        </View>
      </Touchable>
      <CallButtons thread={thread} />
      <ThreadMenu thread={thread} onOpenDetails={openDetails} />
    </View>
  );
}
