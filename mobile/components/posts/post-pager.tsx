import type { Post } from '@eloba/contract/posts';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { useFeedPlayback } from '@/hooks/posts/use-feed-playback';
import { type PagerEdge, SNAP_ANIMATION, usePagerGesture } from '@/hooks/posts/use-pager-gesture';
import { usePagerPosition } from '@/hooks/posts/use-pager-position';
import { showErrorToast, showToast } from '@/lib/toast';
import { SoundPlayers } from './media/sound-players';
import { PostPage } from './post-page';
import { RefreshIndicator } from './refresh-indicator';
import { type OpenPostSheet, PostSheets } from './sheets/post-sheets';

// Mounts the active page and one on each side, which also limits the video players to three.
const RENDER_WINDOW_SIZE = 2;
const END_REACHED_POST_COUNT = 6;

interface PostPagerProps {
  /** Must not be empty. */
  posts: Post[];
  initialPostId?: string;
  initialSheet?: OpenPostSheet;
  onRefresh(): Promise<{ error?: unknown }>;
  /** Absent when the last page is loaded. */
  onEndReached?(): Promise<{ error?: unknown }>;
  onPostDeleted?(): void;
}

function SizedPager({
  posts,
  pageHeight,
  onRefresh,
  onEndReached,
  ...props
}: PostPagerProps & { pageHeight: number }) {
  const { t } = useTranslation();
  const carouselRef = useRef<CarouselRef>(null);
  const [openSheet, setOpenSheet] = useState(props.initialSheet ?? null);
  const [isLoading, setIsLoading] = useState(false);
  const { activeIndex, offset, resetTouch, ...position } = usePagerPosition(
    posts,
    pageHeight,
    props.initialPostId,
  );
  const playback = useFeedPlayback(posts[activeIndex]);

  const handleEndReached = useEffectEvent(() => onEndReached?.());
  useEffect(() => {
    if (posts.length - activeIndex <= END_REACHED_POST_COUNT) handleEndReached();
  }, [posts, activeIndex]);

  // A pull past the last post repeats the request for the next page, which may have failed.
  const handlePull = useCallback(
    async (edge: PagerEdge) => {
      const loadPosts = edge === 'start' ? onRefresh : onEndReached;
      if (!loadPosts) return showToast(t('posts.noMorePosts'));
      if (edge === 'start') resetTouch();
      setIsLoading(true);
      const { error } = await loadPosts();
      setIsLoading(false);
      if (error) showErrorToast(error);
    },
    [onRefresh, onEndReached, resetTouch, t],
  );
  const configurePanGesture = usePagerGesture({
    offset,
    targetIndex: position.targetIndex,
    pageHeight,
    pageCount: posts.length,
    onPull: handlePull,
  });
  const stepPager = useCallback(
    (direction: 'next' | 'prev') => carouselRef.current?.[direction](),
    [],
  );

  return (
    <View className="flex-1" onTouchStart={position.handleTouchStart}>
      <Carousel
        ref={carouselRef}
        orientation="vertical"
        data={posts}
        style={{ height: pageHeight }}
        itemSize={pageHeight}
        defaultIndex={position.initialIndex}
        renderWindowSize={RENDER_WINDOW_SIZE}
        animation={SNAP_ANIMATION}
        progress={position.progress}
        scrollOffsetValue={offset}
        onConfigurePanGesture={configurePanGesture}
        renderItem={({ item, index }) => (
          <PostPage
            key={item.id}
            post={item}
            isActive={index === activeIndex}
            hasPlayer={playback.hasPlayers}
            isPaused={index === activeIndex && playback.isPaused}
            isPlaying={index === activeIndex && playback.isPlaying}
            isAudible={index === activeIndex && playback.isAudible}
            onTogglePause={playback.togglePause}
            onHoldChange={playback.setIsHeld}
            onSeek={playback.setVideoSeek}
            onStep={stepPager}
            onOpenSheet={setOpenSheet}
          />
        )}
      />
      {playback.hasPlayers && (
        <SoundPlayers
          posts={posts}
          activeIndex={activeIndex}
          targetIndex={position.targetIndex}
          isAudible={playback.isAudible}
          videoSeek={playback.videoSeek}
        />
      )}
      <RefreshIndicator offset={offset} isRefreshing={isLoading} />
      <PostSheets
        posts={posts}
        openSheet={openSheet}
        onChange={setOpenSheet}
        onPostDeleted={props.onPostDeleted}
      />
    </View>
  );
}

/** The full-screen vertical pager, with its playback and its sheets. */
export function PostPager(props: PostPagerProps) {
  const [pageHeight, setPageHeight] = useState(0);
  return (
    <View
      className="absolute inset-0 overflow-hidden"
      // A covered screen can report a height of 0.
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
    >
      {pageHeight > 0 && <SizedPager {...props} pageHeight={pageHeight} />}
    </View>
  );
}
