import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  className?: string;
  /** Makes the whole card one button, which must then contain no other button. */
  onPress?(): void;
  accessibilityLabel?: string;
}

export function Card({ children, className, onPress, accessibilityLabel }: CardProps) {
  const classes = twMerge(
    'gap-3 rounded-[22px] border border-border bg-surface px-4 py-4',
    className,
  );
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} className={classes} onPress={() => onPress()}>
      {children}
    </Touchable>
  );
}
