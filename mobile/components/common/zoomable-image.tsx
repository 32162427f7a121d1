import type { VisualMedia } from '@eloba/contract/media';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RemoteImage } from '@/components/ui/image';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 50;

interface ZoomableImageProps {
  image: VisualMedia;
  /** Runs on a horizontal swipe while not zoomed: 1 towards the left, -1 towards the right. */
  onSwipe(step: number): void;
}

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills the window with a photo that a pinch or a double tap zooms. */
export function ZoomableImage({ image, onSwipe }: ZoomableImageProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  // A pinch back to the full view also pans, and must not count as a swipe.
  const hasPinched = useSharedValue(false);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      hasPinched.set(true);
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan()
      .onBegin(() => hasPinched.set(false))
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      })
      .onEnd(({ translationX }) => {
        if (scale.get() > 1 || hasPinched.get() || Math.abs(translationX) < MIN_SWIPE_DISTANCE)
          return;
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MIN_SWIPE_DISTANCE)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden bg-black">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <RemoteImage
            url={image.url}
            placeholder={image.placeholder}
            contentFit="contain"
            className="flex-1"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
