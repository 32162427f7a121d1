import type { VisualMedia } from '@eloba/contract/media';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { RemoteImage } from '@/components/ui/image';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

function ZoomableImage({ image }: { image: VisualMedia }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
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

/** Shows a photo on the whole screen while mounted, with pinch and double-tap zoom. */
export function ImageViewer({ image, onClose }: { image: VisualMedia; onClose(): void }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={t('chats.types.image')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ZoomableImage image={image} />
        <View className="absolute right-3 pt-3" style={{ top }}>
          <IconButton icon="close" label={t('common.close')} tone="onMedia" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
