import { CountBadge } from './badge';
import { Icon, IconCircle, type IconName } from './icon';
import type { Tone } from './text';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** The circle's diameter. The touch target is never below 44. */
  size?: number;
  /** Draws the icon without its circle. */
  isPlain?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'default',
  size = 40,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      className="items-center justify-center"
    >
      {props.isPlain ? (
        <Icon name={icon} size={Math.round(size * 0.6)} tone={tone} />
      ) : (
        <IconCircle name={icon} size={size} tone={tone} />
      )}
      <CountBadge count={props.badgeCount ?? 0} className="absolute right-0 top-0" />
    </Touchable>
  );
}
