import type { City } from '@eloba/contract/cities';
import { View } from 'react-native';
import { CarpetEmblem } from './carpet';

export function GroupAvatar({ city, size = 44 }: { city: Pick<City, 'name'>; size?: number }) {
  return (
    <View className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
      <CarpetEmblem seed={city.name} />
    </View>
  );
}
