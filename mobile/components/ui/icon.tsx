import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { withUniwind } from 'uniwind';
import { type Tone, TONE_CLASSES } from './text';

const StyledIonicons = withUniwind(Ionicons);

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'accent' }: IconProps) {
  return <StyledIonicons aria-hidden name={name} size={size} className={TONE_CLASSES[tone]} />;
}

/** The background that each foreground tone sits on. */
export const TONE_BACKGROUNDS: Record<Tone, string> = {
  default: 'bg-surface border border-border',
  muted: 'bg-tint',
  accent: 'bg-tint',
  onAccent: 'bg-accent',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  onDanger: 'bg-danger',
  onMedia: 'bg-black/50',
};

export function IconCircle({ name, size = 40, tone = 'accent' }: IconProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONE_BACKGROUNDS[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}
