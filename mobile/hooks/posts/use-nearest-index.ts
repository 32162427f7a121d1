import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Follows a carousel's `progress`. It changes halfway through a swipe, not when the swipe ends. */
export function useNearestIndex(progress: SharedValue<number>, initialIndex = 0): number {
  const [index, setIndex] = useState(initialIndex);
  useAnimatedReaction(
    () => Math.round(progress.get()),
    (nearestIndex, previousIndex) => {
      if (nearestIndex !== previousIndex) scheduleOnRN(setIndex, nearestIndex);
    },
  );
  return index;
}

/** The current slide of a looping carousel, whose `progress` is unbounded in both directions. */
export function useSlideIndex(progress: SharedValue<number>, slideCount: number): number {
  return ((useNearestIndex(progress) % slideCount) + slideCount) % slideCount;
}
