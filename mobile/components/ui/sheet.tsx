import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';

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
  const modalRef = useRef<BottomSheetModal>(null);
  const isOpenRef = useRef(false);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      isOpenRef.current = false;
      backSubscription.remove();
      modal?.dismiss();
    };
  }, [isOpen]);

  const content = (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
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
      // Reports only a dismissal by gesture: the owner may have opened another sheet meanwhile.
      onDismiss={() => isOpenRef.current && onClose()}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {height ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
