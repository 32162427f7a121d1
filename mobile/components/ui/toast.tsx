import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { ABOVE_TAB_BAR_OFFSET } from '@/constants/layout';
import { IconCircle } from './icon';
import { Text } from './text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <View
      role="alert"
      pointerEvents="none"
      className="max-w-[90%] flex-row items-center gap-3 rounded-card bg-foreground py-2.5 pl-3 pr-4 shadow-floating"
    >
      <IconCircle
        name={isError ? 'alert' : 'checkmark'}
        size={32}
        tone={isError ? 'danger' : 'accent'}
      />
      <Text variant="label" className="shrink text-background">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Mounted once, at the app's root. A toast clears the tab bar, a footer and the keyboard. */
export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + ABOVE_TAB_BAR_OFFSET;
  return (
    // The library's own `avoidKeyboard` works only on iOS.
    <KeyboardStickyView pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}
