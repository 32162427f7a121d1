import type { VisualMedia } from '@eloba/contract/media';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSlideIndex } from '@/hooks/posts/use-rounded-value';
import { SNAP_ANIMATION } from '@/hooks/posts/use-pager-gesture';
import { useSlideTimer } from '@/hooks/posts/use-slide-timer';
import { FittedImage } from './fitted-image';

interface SlideshowProps {
  photos: VisualMedia[];
  progress: SharedValue<number>;
  isPlaying: boolean;
  /** Also downloads the photos next to the current one. */
  isPreloading: boolean;
}

function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

export function Slideshow({ photos, progress, isPlaying, isPreloading }: SlideshowProps) {
  const carouselRef = useRef<CarouselRef>(null);
  const slideIndex = useSlideIndex(progress, photos.length);
  const showNextPhoto = useCallback(() => carouselRef.current?.next(), []);
  const restartTimer = useSlideTimer(isPlaying, showNextPhoto);

  return (
    <Carousel
      ref={carouselRef}
      loop
      data={photos}
      style={StyleSheet.absoluteFill}
      progress={progress}
      renderWindowSize={2}
      snapMode="nearest"
      snapMomentum={0.15}
      animation={SNAP_ANIMATION}
      onConfigurePanGesture={configurePanGesture}
      onScrollStart={restartTimer}
      renderItem={({ item, index }) => (
        <FittedImage
          media={item}
          url={isPreloading || index === slideIndex ? item.url : undefined}
        />
      )}
    />
  );
}
