import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';
import { MAX_FONT_SCALE } from '@/constants/layout';

export const TONE_CLASSES = {
  default: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-accent-foreground',
  warning: 'text-warning-text',
  danger: 'text-danger',
  onDanger: 'text-danger-foreground',
  onMedia: 'text-white',
};

export type Tone = keyof typeof TONE_CLASSES;

const buildTextClasses = tv({
  variants: {
    variant: {
      display: 'font-bold text-[28px] leading-[34px]',
      title: 'font-bold text-[20px] leading-[26px]',
      rowTitle: 'font-semibold text-[16px] leading-[22px]',
      body: 'font-normal text-[14px] leading-[21px]',
      label: 'font-semibold text-[14px] leading-[20px]',
      caption: 'font-medium text-[12px] leading-[17px]',
    },
    tone: TONE_CLASSES,
  },
  defaultVariants: { tone: 'default' },
});

// As in both platforms' own text styles, large type grows less than body text.
export const MAX_HEADING_SCALES: Record<string, number> = {
  display: 1.25,
  title: 1.5,
  rowTitle: 1.75,
};

export type TextProps = NativeTextProps & VariantProps<typeof buildTextClasses>;

export function Text({ variant = 'body', tone, className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_HEADING_SCALES[variant] ?? MAX_FONT_SCALE}
      className={buildTextClasses({ variant, tone, className })}
      {...props}
    />
  );
}
