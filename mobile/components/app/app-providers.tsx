import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type ReactNode, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useUniwind } from 'uniwind';
import { ConfirmDialogHost } from '@/components/ui/confirm-dialog';
import { useThemeColor } from '@/components/ui/theme-color';
import { ToastHost } from '@/components/ui/toast';

const HEROUI_CONFIG: HeroUINativeConfig = { toast: false, devInfo: { stylingPrinciples: false } };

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
          <ThemeProvider value={navigationTheme}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </ThemeProvider>
          {overlay}
          <ConfirmDialogHost />
        </HeroUINativeProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
