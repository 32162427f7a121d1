import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUniwind } from 'uniwind';
import { AccessibilityLayer } from '@/components/ui/accessibility-layer';
import { ConfirmDialogHost } from '@/components/ui/confirm-dialog';
import { useThemeColor } from '@/components/ui/theme-color';
import { ToastHost } from '@/components/ui/toast';
import { MAX_FONT_SCALE } from '@/constants/layout';

export const HEROUI_CONFIG: HeroUINativeConfig = {
  toast: false,
  textProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
  devInfo: { stylingPrinciples: false },
};

/** `overlay` is drawn above the screens and their sheets. */
export function AppProviders({ children, overlay }: { children: ReactNode; overlay?: ReactNode }) {
  const isDark = useUniwind().theme === 'dark';
  const background = useThemeColor('background');
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  return (
    <GestureHandlerRootView>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <KeyboardProvider>
        <HeroUINativeProvider config={HEROUI_CONFIG}>
          <AccessibilityLayer name="overlays">
            <AccessibilityLayer name="sheets">
              <ThemeProvider value={navigationTheme}>
                <BottomSheetModalProvider>
                  <AccessibilityLayer name="screens">{children}</AccessibilityLayer>
                </BottomSheetModalProvider>
              </ThemeProvider>
            </AccessibilityLayer>
            {overlay}
          </AccessibilityLayer>
          <ConfirmDialogHost />
        </HeroUINativeProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
