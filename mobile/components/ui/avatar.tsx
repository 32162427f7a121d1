import { View } from 'react-native';
import { RemoteImage } from './image';
import { Text } from './text';

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, url, size = 44 }: AvatarProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-tint"
      style={{ width: size, height: size }}
    >
      <Text
        tone="accent"
        allowFontScaling={false}
        className="font-bold"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {url ? <RemoteImage url={url} className="absolute inset-0" /> : null}
    </View>
  );
}
