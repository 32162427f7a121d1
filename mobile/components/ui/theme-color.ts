import { useCSSVariable } from 'uniwind';

type ColorToken =
  | 'background'
  | 'foreground'
  | 'surface'
  | 'tint'
  | 'muted'
  | 'accent'
  | 'accent-foreground'
  | 'border'
  | 'warning'
  | 'danger';

/** Resolves a colour of global.css, for props that cannot take a class. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}
