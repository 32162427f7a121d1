import type { Post } from '@eloba/contract/posts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useRoundedValue } from './use-rounded-value';

function findPostIndex(posts: Post[], id: string | undefined, fallbackIndex: number): number {
  const index = posts.findIndex((post) => post.id === id);
  return index >= 0 ? index : Math.min(fallbackIndex, posts.length - 1);
}

/**
 * Tracks the pager's position, and keeps the same post on screen when the list changes. The
 * carousel's `keyExtractor` does that too, but it undoes a swipe during which a page of posts loads.
 */
export function usePagerPosition(posts: Post[], pageHeight: number, initialPostId?: string) {
  const [initialIndex] = useState(() => findPostIndex(posts, initialPostId, 0));
  const offset = useSharedValue(-initialIndex * pageHeight);
  const progress = useSharedValue(initialIndex);
  const nearestIndex = useRoundedValue(progress, initialIndex);
  // The page that the pager will rest on. A flick sets it before `nearestIndex` changes.
  const targetIndex = useSharedValue(initialIndex);
  useAnimatedReaction(
    () => Math.round(progress.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) targetIndex.set(index);
    },
  );

  const previousPostsRef = useRef(posts);
  const isTouchedRef = useRef(false);

  useLayoutEffect(() => {
    const activePostId = previousPostsRef.current[nearestIndex]?.id;
    previousPostsRef.current = posts;
    // Until the member touches a feed, fresh posts replace the cached one at its top.
    if (nearestIndex === 0 && !initialPostId && !isTouchedRef.current) return;
    const index = findPostIndex(posts, activePostId, nearestIndex);
    if (index !== nearestIndex) offset.set(-index * pageHeight);
  }, [posts, nearestIndex, initialPostId, offset, pageHeight]);

  const resetTouch = useCallback(() => {
    isTouchedRef.current = false;
  }, []);
  useFocusEffect(useCallback(() => resetTouch, [resetTouch]));

  function handleTouchStart() {
    isTouchedRef.current = true;
  }

  const activeIndex = Math.min(nearestIndex, posts.length - 1);
  return { initialIndex, activeIndex, targetIndex, offset, progress, handleTouchStart, resetTouch };
}
