import { View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { PULL_DISTANCE } from '@/hooks/posts/use-pager-gesture';

export function RefreshIndicator({
  offset,
  isRefreshing,
}: {
  offset: SharedValue<number>;
  isRefreshing: boolean;
}) {
  const { top } = useSafeAreaInsets();
  const style = useAnimatedStyle(() => {
    const fraction = isRefreshing ? 1 : clamp(offset.get() / PULL_DISTANCE, 0, 1);
    return { opacity: fraction, transform: [{ rotate: `${fraction * 360}deg` }] };
  });
  return (
    <View className="pointer-events-none absolute inset-x-0 mt-28 items-center" style={{ top }}>
      <Animated.View style={style}>
        <View className="size-10 items-center justify-center rounded-full bg-tint">
          {isRefreshing ? <Spinner /> : <Icon name="refresh" />}
        </View>
      </Animated.View>
    </View>
  );
}
