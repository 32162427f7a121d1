import type { Post } from '@eloba/contract/posts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/hooks/common/use-account';
import { usePreference } from '@/hooks/common/use-preference';
import { useFollow } from '@/hooks/people/use-follow';
import { formatTimeAgo } from '@/lib/format-time';

function FollowPill({ post }: { post: Post }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { isFollowing, toggleFollow } = useFollow(post.authorId, post.isAuthorFollowed);
  if (post.authorId === account.id || (post.isAuthorFollowed && isFollowing)) return null;

  const label = t(isFollowing ? 'people.isFollowing' : 'people.follow');
  return (
    <Touchable
      aria-label={`${label}: ${post.author.displayName}`}
      onPress={() => toggleFollow()}
      className="justify-center"
    >
      <Badge label={label} tone={isFollowing ? 'onMedia' : 'onAccent'} />
    </Touchable>
  );
}

export function PostAuthor({ post }: { post: Post }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const { id, displayName, avatarUrl } = post.author;
  return (
    <>
      {post.groupNames && (
        <Touchable
          onPress={() => router.push(`/groups/${post.groupId}`)}
          className="max-w-full justify-end self-start"
        >
          <Badge
            icon="people"
            label={t('posts.groupAudience', { name: post.groupNames[language] })}
          />
        </Touchable>
      )}
      <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-x-2">
        <Touchable
          onPress={() => router.push(`/people/${id}`)}
          className="max-w-full flex-row items-center gap-2.5"
        >
          <Avatar name={displayName} url={avatarUrl} size={40} />
          <View className="shrink">
            <Text variant="label" tone="onMedia" numberOfLines={1} className="font-bold">
              {displayName}
            </Text>
            <Text variant="caption" tone="onMedia" numberOfLines={1}>
              {formatTimeAgo(post.createdAt)}
            </Text>
          </View>
        </Touchable>
        <FollowPill post={post} />
      </View>
    </>
  );
}
