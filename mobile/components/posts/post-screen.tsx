import { postListQuerySchema } from '@eloba/contract/posts';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData } from '@/components/common/query-view';
import { BackButton } from '@/components/ui/header';
import { EmptyState } from '@/components/ui/states';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { useGetPostQuery, useListPostsInfiniteQuery } from '@/store/api/posts-api';
import { PagerPlaceholder, PagerScreen } from './pager-screen';
import { PostPager } from './post-pager';

const filterSchema = postListQuerySchema
  .omit({ cursor: true, limit: true })
  .refine((filter) => Object.keys(filter).length > 0);

/** Shows one post. Opened from a grid, it pages through that grid's posts. */
export function PostScreen() {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { id, sheet, ...params } = useLocalSearchParams<{ id: string; sheet?: string }>();
  const listQuery = useListPostsInfiniteQuery(filterSchema.safeParse(params).data ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const listedPosts = usePagedItems(listQuery);
  const [isListed] = useState(listedPosts?.some((post) => post.id === id) ?? false);

  const postQuery = useGetPostQuery(isListed ? skipToken : id);
  const post = getVisibleData(postQuery);
  const linkedPosts = useMemo(() => post && (post.status === 'live' ? [post] : []), [post]);

  const query = isListed ? listQuery : postQuery;
  const posts = isListed ? listedPosts : linkedPosts;
  const header = (
    <View className="ml-3 self-start">
      <BackButton tone="onMedia" />
    </View>
  );
  return (
    <PagerScreen header={header}>
      {posts?.length ? (
        <PostPager
          key={id}
          posts={posts}
          initialPostId={id}
          initialSheet={sheet === 'comments' ? { name: sheet, postId: id } : undefined}
          onRefresh={query.refetch}
          onEndReached={isListed && listQuery.hasNextPage ? listQuery.fetchNextPage : undefined}
          onPostDeleted={posts.length === 1 ? screenRouter.goBack : undefined}
        />
      ) : (
        <PagerPlaceholder
          query={query}
          empty={
            posts && (
              <EmptyState
                icon="images-outline"
                title={t('posts.empty.noPosts')}
                action={{ label: t('common.close'), onPress: screenRouter.goBack }}
              />
            )
          }
        />
      )}
    </PagerScreen>
  );
}
