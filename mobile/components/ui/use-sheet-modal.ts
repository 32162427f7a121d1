import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Presents the modal that receives `modalRef` while `isOpen`, and closes it on Android's back. */
export function useSheetModal(isOpen: boolean, onClose: () => void) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => {
      backSubscription.remove();
      // A modal that is dismissed a second time ignores the next `present`.
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      modal?.dismiss();
    };
  }, [isOpen]);

  /** Reports only a dismissal by gesture: the owner may have opened another sheet meanwhile. */
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return { modalRef, handleDismiss };
}
