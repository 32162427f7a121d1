import { View } from 'react-native';
import { Icon, type IconName, TONE_BACKGROUNDS } from './icon';
import { Text, type Tone } from './text';

const MAX_BADGE_COUNT = 99;

/** A label that cannot be pressed, such as a status. */
export function Badge({
  label,
  tone = 'accent',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${TONE_BACKGROUNDS[tone]}`}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({
  count,
  tone = 'onDanger',
  className = '',
}: {
  count: number;
  tone?: Tone;
  className?: string;
}) {
  if (count <= 0) return null;
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-1 ${TONE_BACKGROUNDS[tone]} ${className}`}
    >
      <Text
        tone={tone}
        maxFontSizeMultiplier={1.3}
        className="font-bold text-[11px] leading-[14px]"
      >
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}
