import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, TextInput, View } from 'react-native';

// Leaves room for the field's error and the button below it.
const FIELD_BOTTOM_MARGIN = 96;

/** Keeps the focused field in view when the keyboard shrinks a sheet, which the library does not. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const scrollToFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_BOTTOM_MARGIN - viewportHeightRef.current);
      if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  // iOS can resize the sheet before it reports the keyboard as visible; Android does so after.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewportHeightRef.current = layout.height;
    scrollToFocusedField();
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef}>{children}</View>
    </BottomSheetScrollView>
  );
}
