import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Input as HeroInput } from 'heroui-native/input';
import { type ComponentType, type Ref, use } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { withUniwind } from 'uniwind';
import { MAX_FONT_SCALE } from '@/constants/layout';
import { IsInSheetContext } from './sheet';
import { useThemeColor } from './theme-color';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

// A sheet moves above the keyboard only for its own input component.
const SheetInput = withUniwind(BottomSheetTextInput) as ComponentType<NativeInputProps>;

export interface InputProps extends NativeInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

export function Input({ label, isInvalid, className, ...props }: InputProps) {
  const Component = use(IsInSheetContext) ? SheetInput : HeroInput;
  const placeholderColor = useThemeColor('muted');
  return (
    <Component
      aria-label={label}
      placeholderTextColor={placeholderColor}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge(
        'min-h-[50px] rounded-[14px] border bg-field pl-3.5 pr-3.5 py-3 font-normal text-[15px] text-foreground',
        isInvalid
          ? 'border-danger android:border-danger'
          : 'border-field-border android:border-field-border focus:border-accent',
        props.multiline && 'min-h-28',
        className,
      )}
      {...props}
    />
  );
}
