import { type FeedName, postUpdatedEvent } from '@eloba/contract/posts';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { UploadPill } from '@/components/composer/upload-pill';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { useListPostsInfiniteQuery } from '@/store/api/posts-api';
import { EmptyFeed } from './empty-feed';
import { FeedHeader } from './feed-header';
import { PagerPlaceholder, PagerScreen } from './pager-screen';
import { PostPager } from './post-pager';
import { TrendingTopics } from './trending-topics';

function FeedPosts({ feed, onOpenTrending }: { feed: FeedName; onOpenTrending(): void }) {
  const query = useListPostsInfiniteQuery({ feed });
  const posts = usePagedItems(query);
  if (!posts?.length) {
    return (
      <PagerPlaceholder
        query={query}
        empty={posts && <EmptyFeed feed={feed} onOpenTrending={onOpenTrending} />}
      />
    );
  }
  return (
    <PostPager
      posts={posts}
      onRefresh={() => query.refetch({ refetchCachedPages: false })}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}

export function FeedScreen() {
  const [feed, setFeed] = useState<FeedName>('following');
  // A change remounts the posts, which refetches them and starts from the top.
  const [resetCount, setResetCount] = useState(0);
  const resetFeed = () => setResetCount((count) => count + 1);

  function openFeed(name: FeedName) {
    setFeed(name);
    resetFeed();
  }

  useScrollToTop(useRef({ scrollToTop: resetFeed }));
  useRealtimeEvent(postUpdatedEvent, ({ status }) => {
    if (status === 'live') openFeed('following');
  });

  const subheader = (
    <>
      {feed === 'trending' && <TrendingTopics />}
      <UploadPill />
    </>
  );
  return (
    <PagerScreen header={<FeedHeader feed={feed} onSelect={openFeed} />} subheader={subheader}>
      <FeedPosts key={resetCount} feed={feed} onOpenTrending={() => openFeed('trending')} />
    </PagerScreen>
  );
}
