import type { Post } from '@eloba/contract/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon, IconCircle } from '@/components/ui/icon';
import { usePostReactions } from '@/hooks/posts/use-post-reactions';
import { isPlayablePost } from '@/lib/posts/post-media';

const HEART_SIZE = 96;
const MAX_TAP_MOVEMENT = 10;

interface TapSurfaceProps {
  post: Post;
  isPaused: boolean;
  onTap(): void;
  onHoldChange(isHeld: boolean): void;
  /** Moves the pager for a screen reader, which intercepts swipes. */
  onStep(direction: 'next' | 'prev'): void;
  children: ReactNode;
}

/** Wraps a post's media: a tap pauses or plays, a double tap likes, and a long press holds. */
export function TapSurface({
  post,
  isPaused,
  onTap,
  onHoldChange,
  onStep,
  children,
}: TapSurfaceProps) {
  const { t } = useTranslation();
  const { isLiked, toggleLike } = usePostReactions(post);
  const heartOrigin = useSharedValue({ x: 0, y: 0 });
  const heartPhase = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    opacity: interpolate(heartPhase.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [
      { translateX: heartOrigin.get().x - HEART_SIZE / 2 },
      {
        translateY:
          heartOrigin.get().y -
          HEART_SIZE * interpolate(heartPhase.get(), [0, 0.6, 1], [1, 1, 1.8]),
      },
      { scale: interpolate(heartPhase.get(), [0, 0.15, 0.3, 1], [0.4, 1.25, 1, 1.2]) },
    ],
  }));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({ x, y }) => {
      heartOrigin.set({ x, y });
      heartPhase.set(
        withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 800 })),
      );
      if (!isLiked) toggleLike();
    });
  const singleTap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart(() => onTap());
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(350)
    .onStart(() => onHoldChange(true))
    .onEnd(() => onHoldChange(false));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'next' || actionName === 'prev') onStep(actionName);
    else onTap();
  }

  const isPlayable = isPlayablePost(post);
  return (
    <GestureDetector gesture={Gesture.Race(longPress, Gesture.Exclusive(doubleTap, singleTap))}>
      <View
        accessible
        collapsable={false}
        role={isPlayable ? 'button' : 'img'}
        aria-label={isPlayable ? t(isPaused ? 'posts.play' : 'posts.pause') : t('posts.photo')}
        accessibilityActions={[
          { name: 'activate' },
          { name: 'next', label: t('posts.nextPost') },
          { name: 'prev', label: t('posts.previousPost') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        className="absolute inset-0"
      >
        {children}
        {isPaused && (
          <View className="pointer-events-none absolute inset-0 items-center justify-center pb-20">
            <IconCircle name="play" size={76} tone="onMedia" />
          </View>
        )}
        <View className="pointer-events-none absolute inset-0">
          <Animated.View style={heartStyle}>
            <Icon name="heart" size={HEART_SIZE} tone="danger" />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}
