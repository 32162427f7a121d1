import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A button without a look of its own: at least 44 points, and dimmed while pressed or disabled. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={twMerge(
        'min-h-11 min-w-11 active:opacity-60',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    />
  );
}
