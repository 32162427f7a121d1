import type { VisualMedia } from '@eloba/contract/media';
import type { CallLine } from '@eloba/contract/messages';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData } from '@/components/common/query-view';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/image';
import { Text, type Tone } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCallOutcome } from '@/lib/chats/format-chat';
import { formatListingPrice } from '@/lib/listings/format-listing';
import { useGetListingQuery } from '@/store/api/listings-api';
import { useGetPostQuery } from '@/store/api/posts-api';

// Scrolling remounts a card, which must not fetch its record every time.
const CARD_QUERY_OPTIONS = { refetchOnMountOrArgChange: 60 };

interface CardContent {
  icon: IconName;
  tone?: Tone;
  image?: VisualMedia;
  title: string;
  subtitle: string;
}

interface RecordCardProps {
  id: string;
  onLongPress?(): void;
}

function CardBody({ icon, tone, image, title, subtitle }: CardContent) {
  return (
    <View className="min-h-[60px] min-w-48 flex-row items-center gap-2.5 rounded-[14px] bg-background p-2">
      {image ? (
        <RemoteImage
          url={image.thumbnailUrl}
          placeholder={image.placeholder}
          className="size-16 rounded-[10px]"
        />
      ) : (
        <IconCircle name={icon} tone={tone} />
      )}
      <View className="shrink gap-0.5 pr-1">
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

function LinkCard({
  path,
  onLongPress,
  ...content
}: CardContent & { path: string; onLongPress?(): void }) {
  return (
    <Touchable onPress={() => router.push(path)} onLongPress={onLongPress}>
      <CardBody {...content} />
    </Touchable>
  );
}

export function PostCard({ id, onLongPress }: RecordCardProps) {
  const { t } = useTranslation();
  const query = useGetPostQuery(id, CARD_QUERY_OPTIONS);
  const post = getVisibleData(query);
  return (
    <LinkCard
      path={`/posts/${id}`}
      icon="play-circle-outline"
      image={post?.media[0]}
      title={post?.author.displayName ?? t('chats.types.post')}
      subtitle={
        post
          ? post.caption || t('chats.types.post')
          : t(query.error ? 'common.unavailable' : 'common.loading')
      }
      onLongPress={onLongPress}
    />
  );
}

export function ListingCard({ id, onLongPress }: RecordCardProps) {
  const { t } = useTranslation();
  const query = useGetListingQuery(id, CARD_QUERY_OPTIONS);
  const listing = getVisibleData(query);
  return (
    <LinkCard
      path={`/listings/${id}`}
      icon="pricetag-outline"
      image={listing?.media[0]}
      title={listing?.title ?? t('chats.types.listing')}
      subtitle={
        listing
          ? formatListingPrice(listing)
          : t(query.error ? 'common.unavailable' : 'common.loading')
      }
      onLongPress={onLongPress}
    />
  );
}

/** Shows nothing of the request, which is erased when it ends. */
export function HelpCard({ id, onLongPress }: RecordCardProps) {
  const { t } = useTranslation();
  return (
    <LinkCard
      path={`/help/${id}`}
      icon="hand-left-outline"
      title={t('chats.types.help')}
      subtitle={t('chats.openHelpRequest')}
      onLongPress={onLongPress}
    />
  );
}

export function CallCard({ call, isOwn }: { call: CallLine; isOwn: boolean }) {
  const { t } = useTranslation();
  return (
    <CardBody
      icon={call.mode === 'video' ? 'videocam-outline' : 'call-outline'}
      tone={call.outcome === 'completed' ? 'accent' : 'danger'}
      title={t(`chats.call.${call.mode}`)}
      subtitle={formatCallOutcome(call, isOwn)}
    />
  );
}
