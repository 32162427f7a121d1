import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { IconCircle } from './icon';
import { Text } from './text';

// Below the header, so that a toast never covers the back button.
const TOP_OFFSET = 64;

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <View
      role="alert"
      // It can cover a screen's tabs, which must stay usable.
      pointerEvents="none"
      className="max-w-[90%] flex-row items-center gap-3 rounded-card border border-border bg-overlay py-2.5 pl-3 pr-4 shadow-floating"
    >
      <IconCircle
        name={isError ? 'alert' : 'checkmark'}
        size={32}
        tone={isError ? 'danger' : 'accent'}
      />
      <Text variant="label" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Mounted once, at the app's root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}
