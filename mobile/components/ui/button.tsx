import { Button as HeroButton } from 'heroui-native/button';
import { twMerge } from 'tailwind-merge';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';
import { Text, type Tone } from './text';
import { useIsLargeText } from './use-is-large-text';

const VARIANTS = {
  primary: { classes: 'bg-accent', tone: 'onAccent' },
  tinted: { classes: 'bg-tint', tone: 'accent' },
  outline: { classes: 'border border-field-border bg-surface', tone: 'default' },
  ghost: { classes: 'bg-transparent', tone: 'accent' },
  danger: { classes: 'bg-danger', tone: 'onDanger' },
  dangerOutline: { classes: 'border border-danger bg-surface', tone: 'danger' },
} satisfies Record<string, { classes: string; tone: Tone }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  ...props
}: ButtonProps) {
  const { classes, tone } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  const iconElement = icon && !isLargeText && <Icon name={icon} size={18} tone={tone} />;
  return (
    <HeroButton
      feedbackVariant="none"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      isDisabled={props.isDisabled || isLoading}
      onPress={() => props.onPress()}
      className={twMerge(
        'h-auto max-w-full gap-2 rounded-full py-2 active:opacity-70',
        props.isCompact ? 'min-h-11 px-4' : 'min-h-13 px-5',
        classes,
        props.isDisabled && 'opacity-50',
        props.className,
      )}
    >
      {isLoading ? <Spinner tone={tone} /> : iconElement}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </HeroButton>
  );
}
