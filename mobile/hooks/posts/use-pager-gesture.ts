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
  pageHeight: number;
  pageCount: number;
  onRefresh(): void;
}

/** Returns the vertical carousel's `onConfigurePanGesture`, which adds pull to refresh. */
export function usePagerGesture({ offset, pageHeight, pageCount, onRefresh }: PagerGestureOptions) {
  return useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.activeOffsetY([-10, 10]).onEnd(({ translationY, velocityY }) => {
        'worklet';
        if (offset.get() > REFRESH_OFFSET) scheduleOnRN(onRefresh);
        // The carousel turns a page only on a flick, however far the finger has dragged it.
        if (Math.abs(translationY) > pageHeight / 2 && Math.abs(velocityY) < MIN_FLICK_VELOCITY) {
          const index = clamp(Math.round(-offset.get() / pageHeight), 0, pageCount - 1);
          offset.set(withTiming(-index * pageHeight, SNAP_ANIMATION));
        }
      });
    },
    [offset, pageHeight, pageCount, onRefresh],
  );
}
