import type { Comment } from '@eloba/contract/posts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatTimeAgo } from '@/lib/format-time';

export function CommentRow({
  comment,
  onOpenActions,
}: {
  comment: Comment;
  onOpenActions(): void;
}) {
  const { t } = useTranslation();
  const { id, displayName, avatarUrl } = comment.author;
  return (
    <View className="-ml-1 -mr-3 flex-row items-start gap-1 pb-3">
      <Touchable
        aria-label={displayName}
        onPress={() => router.push(`/people/${id}`)}
        className="items-center justify-center"
      >
        <Avatar name={displayName} url={avatarUrl} size={36} />
      </Touchable>
      <View className="flex-1 items-start gap-1">
        <View className="max-w-full rounded-row border border-border bg-surface px-3.5 py-2">
          <Text variant="caption" numberOfLines={1} className="font-bold">
            {displayName}
          </Text>
          <Text>{comment.text}</Text>
        </View>
        <Text variant="caption" tone="muted" className="pl-3.5">
          {formatTimeAgo(comment.createdAt)}
        </Text>
      </View>
      <IconButton
        isPlain
        icon="ellipsis-horizontal"
        tone="muted"
        size={32}
        label={`${t('common.moreActions')}: ${displayName}`}
        onPress={onOpenActions}
      />
    </View>
  );
}
