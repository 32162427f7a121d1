import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHideLayer } from './accessibility-layer';
import { IconButton } from './icon-button';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';
import { useIsSheetCovered } from './use-is-sheet-covered';
import { useSheetModal } from './use-sheet-modal';

// By default a horizontal drag also moves the sheet, and never reaches a scroll view inside it.
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** A fixed height such as `70%`, for a list. Without it the sheet fits and scrolls its content. */
  height?: `${number}%`;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-sheet border-t border-border bg-background"
    />
  );
}

function Handle() {
  return <View className="my-2.5 h-1 w-[42px] self-center rounded-full bg-field-border" />;
}

/** A bottom sheet. Its children render at the app's root, outside the screen's React contexts. */
export function Sheet({ isOpen, onClose, title, height, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Sheets are drawn above every screen, so one hides while another screen covers its owner.
  const isVisible = useIsFocused() && isOpen;
  const { modalRef, handleDismiss } = useSheetModal(isVisible, onClose);
  const isCovered = useIsSheetCovered(isVisible);
  useHideLayer('screens', isVisible);

  const content = (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        onAccessibilityEscape={onClose}
        className={height ? 'flex-1' : ''}
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 px-gutter pb-2">
          <Text role="heading" variant="title" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} size={36} onPress={onClose} />
        </View>
        <View className={height ? 'flex-1' : 'gap-3 px-gutter pb-5'}>{children}</View>
      </View>
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      topInset={insets.top}
      stackBehavior="push"
      activeOffsetY={DRAG_ACTIVATION_OFFSETS}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {height ? content : <SheetScrollView>{content}</SheetScrollView>}
    </BottomSheetModal>
  );
}
