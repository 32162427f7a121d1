import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns `value` rounded to an integer, and re-renders only when that changes. For a carousel's
 * `progress` it is the nearest index, which changes halfway through a swipe.
 */
export function useRoundedValue(value: SharedValue<number>, initialValue = 0): number {
  const [roundedValue, setRoundedValue] = useState(initialValue);
  useAnimatedReaction(
    () => Math.round(value.get()),
    (nextValue, previousValue) => {
      if (nextValue !== previousValue) scheduleOnRN(setRoundedValue, nextValue);
    },
  );
  return roundedValue;
}

/** The current slide of a looping carousel, whose `progress` is unbounded in both directions. */
export function useSlideIndex(progress: SharedValue<number>, slideCount: number): number {
  return ((useRoundedValue(progress) % slideCount) + slideCount) % slideCount;
}
