import type { Post, PostFilter } from '@eloba/contract/posts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Icon } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/image';
import type { EmptyStateProps } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePostReactions } from '@/hooks/posts/use-post-reactions';
import { formatCount } from '@/lib/posts/format-count';
import { describePost } from '@/lib/posts/post-media';
import { openPost } from '@/lib/posts/post-routes';
import { useListPostsInfiniteQuery } from '@/store/api/posts-api';

const COLUMN_COUNT = 3;

function PostTile({ post, filter }: { post: Post; filter: PostFilter }) {
  const { likeCount } = usePostReactions(post);
  const [cover] = post.media;
  const isVideo = post.kind === 'video';
  return (
    <Touchable
      aria-label={`${describePost(post)}. ${post.caption}`}
      onPress={() => openPost(post.id, filter)}
      className="m-[1.5px] aspect-[3/4] overflow-hidden rounded-[10px] bg-tint"
    >
      {cover && (
        <RemoteImage
          url={cover.thumbnailUrl}
          placeholder={cover.placeholder}
          className="absolute inset-0"
        />
      )}
      {(isVideo || post.media.length > 1) && (
        <View className="absolute right-1.5 top-1.5 rounded-full bg-black/60 p-1.5">
          <Icon name={isVideo ? 'play' : 'copy'} size={12} tone="onMedia" />
        </View>
      )}
      <View className="absolute bottom-1.5 left-1.5 flex-row items-center gap-1 rounded-full bg-black/60 px-2 py-0.5">
        <Icon name="heart" size={12} tone="onMedia" />
        <Text variant="caption" tone="onMedia" maxFontSizeMultiplier={1.3}>
          {formatCount(likeCount)}
        </Text>
      </View>
    </Touchable>
  );
}

interface PostGridProps {
  filter: PostFilter;
  /** Scrolls with the grid, from edge to edge. */
  header?: ReactElement;
  empty: EmptyStateProps;
}

/** A whole-screen list of post thumbnails. */
export function PostGrid({ filter, header, empty }: PostGridProps) {
  const query = useListPostsInfiniteQuery(filter);
  return (
    <PagedList
      isEdgeToEdge
      query={query}
      empty={empty}
      numColumns={COLUMN_COUNT}
      ListHeaderComponent={header}
      renderItem={({ item }) => <PostTile post={item} filter={filter} />}
    />
  );
}
