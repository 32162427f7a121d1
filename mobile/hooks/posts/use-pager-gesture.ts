import { useCallback } from 'react';
import { clamp, Easing, type SharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

export const SNAP_ANIMATION = {
  type: 'timing',
  duration: 280,
  easing: Easing.out(Easing.cubic),
} as const;
export const REFRESH_OFFSET = 50;
const MIN_FLICK_VELOCITY = 200;

interface PagerGestureOptions {
  /** The carousel's scroll offset: 0 on the first page, negative further down. */
  offset: SharedValue<number>;
  targetIndex: SharedValue<number>;
  pageHeight: number;
  pageCount: number;
  onRefresh(): void;
}

/**
 * Returns the vertical carousel's `onConfigurePanGesture`. It adds pull to refresh, and replaces
 * the carousel's snapping, which ignores a slow drag and reports its target only on arrival.
 */
export function usePagerGesture(options: PagerGestureOptions) {
  const { offset, targetIndex, pageHeight, pageCount, onRefresh } = options;
  return useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.activeOffsetY([-10, 10]).onEnd(({ velocityY }) => {
        'worklet';
        if (offset.get() > REFRESH_OFFSET) scheduleOnRN(onRefresh);
        const flickBias = Math.abs(velocityY) < MIN_FLICK_VELOCITY ? 0 : -Math.sign(velocityY) / 2;
        const index = clamp(Math.round(-offset.get() / pageHeight + flickBias), 0, pageCount - 1);
        targetIndex.set(index);
        offset.set(withTiming(-index * pageHeight, SNAP_ANIMATION));
      });
    },
    [offset, targetIndex, pageHeight, pageCount, onRefresh],
  );
}
