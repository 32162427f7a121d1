import { useCallback } from 'react';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

export const SNAP_ANIMATION = {
  type: 'timing',
  duration: 280,
  easing: Easing.out(Easing.cubic),
} as const;
export const PULL_DISTANCE = 50;
const MIN_FLICK_VELOCITY = 200;

export type PagerEdge = 'start' | 'end';

interface PagerGestureOptions {
  /** The carousel's scroll offset: 0 on the first page, negative further down. */
  offset: SharedValue<number>;
  targetIndex: SharedValue<number>;
  pageHeight: number;
  pageCount: number;
  /** Runs when the pager is released beyond its first or last page. */
  onPull(edge: PagerEdge): void;
}

/**
 * Returns the vertical carousel's `onConfigurePanGesture`. It detects pulls, and replaces
 * the carousel's snapping, which ignores a slow drag and reports its target only on arrival.
 */
export function usePagerGesture(options: PagerGestureOptions) {
  const { offset, targetIndex, pageHeight, pageCount, onPull } = options;
  // With reduced motion, the carousel has already snapped `offset` when `onEnd` runs.
  const dragOffset = useSharedValue(0);
  return useCallback(
    (gesture: CarouselPanGesture) => {
      const recordDragOffset = () => {
        'worklet';
        dragOffset.set(offset.get());
      };
      gesture.activeOffsetY([-10, 10]).onStart(recordDragOffset).onUpdate(recordDragOffset);
      gesture.onEnd(({ velocityY }) => {
        'worklet';
        const lastPageOffset = -(pageCount - 1) * pageHeight;
        if (dragOffset.get() > PULL_DISTANCE) scheduleOnRN(onPull, 'start');
        if (dragOffset.get() < lastPageOffset - PULL_DISTANCE) scheduleOnRN(onPull, 'end');
        const flickBias = Math.abs(velocityY) < MIN_FLICK_VELOCITY ? 0 : -Math.sign(velocityY) / 2;
        const index = clamp(
          Math.round(-dragOffset.get() / pageHeight + flickBias),
          0,
          pageCount - 1,
        );
        targetIndex.set(index);
        offset.set(withTiming(-index * pageHeight, SNAP_ANIMATION));
      });
    },
    [offset, dragOffset, targetIndex, pageHeight, pageCount, onPull],
  );
}
