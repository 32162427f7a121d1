import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from '@/components/ui/header';
import { GUTTER } from '@/constants/layout';
import { useBottomInset } from '@/hooks/common/use-bottom-inset';
import { OfflineBanner } from './offline-banner';

interface ScreenProps extends HeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pads the children and scrolls them, keeping the focused field above the keyboard. */
  isScrollable?: boolean;
  /** Pinned to the bottom edge, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  header,
  isScrollable,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: topInset }}>
      {header ?? (title !== undefined && <Header title={title} {...headerProps} />)}
      <OfflineBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + GUTTER}
          keyboardShouldPersistTaps="handled"
        >
          <View
            className="gap-4 px-gutter pt-2"
            style={{ paddingBottom: GUTTER + (footer ? 0 : bottomInset) }}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-border bg-background px-gutter pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
