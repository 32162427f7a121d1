import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon circle, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. It sits outside the pressable area, so it can be a button. */
  trailing?: ReactNode;
  value?: string;
  isDestructive?: boolean;
  onPress?(): void;
  className?: string;
}

/** An icon in a tinted circle beside a bold title and a muted line. Large text displaces the icon. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  value,
  onPress,
  ...props
}: RowProps) {
  const isLargeText = useIsLargeText();
  const contentClasses = 'min-h-[62px] flex-1 flex-row items-center gap-3 py-2';
  const valueText = value ? (
    <Text
      variant="caption"
      tone="accent"
      className={`font-semibold ${isLargeText ? '' : 'max-w-[40%] text-right'}`}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && (
          <IconCircle name={icon} tone={props.isDestructive ? 'danger' : 'accent'} />
        ))}
      <View className="flex-1">
        <Text variant="label" tone={props.isDestructive ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  return (
    <View className={twMerge('flex-row items-center gap-2', props.className)}>
      {onPress ? (
        <Touchable className={contentClasses} onPress={() => onPress()}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
