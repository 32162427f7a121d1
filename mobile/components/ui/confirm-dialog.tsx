import { Dialog } from 'heroui-native/dialog';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { type PendingConfirmation, setConfirmationPresenter } from '@/lib/confirmation';
import { useHideLayer } from './accessibility-layer';
import { Button } from './button';
import { MAX_HEADING_SCALES } from './text';

const MAX_HEIGHT_FRACTION = 0.8;
const FADE_ANIMATION = { entering: FadeIn.duration(150), exiting: FadeOut.duration(100) };

/** Mounted once, at the app's root. */
export function ConfirmDialogHost() {
  const { t } = useTranslation();
  // A percentage would refer to the library's wrapper, which is only as tall as the content.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [pending, setPending] = useState<PendingConfirmation>();
  useEffect(() => setConfirmationPresenter(setPending), []);
  useHideLayer('overlays', pending !== undefined);

  useEffect(() => {
    if (!pending) return;
    // The keyboard would cover the buttons.
    Keyboard.dismiss();
    // The caller of a confirmation that a newer one replaces would otherwise wait forever.
    return () => pending.resolve(false);
  }, [pending]);

  if (!pending) return null;

  const submitAnswer = (isConfirmed: boolean) => {
    setPending(undefined);
    pending.resolve(isConfirmed);
  };

  return (
    <Dialog isOpen onOpenChange={(isOpen) => !isOpen && submitAnswer(false)}>
      <Dialog.Portal>
        <Dialog.Overlay />
        <Dialog.Content
          animation={FADE_ANIMATION}
          isSwipeable={false}
          onAccessibilityEscape={() => submitAnswer(false)}
          className="gap-3 rounded-sheet"
          style={{ maxHeight }}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3">
            <Dialog.Title
              maxFontSizeMultiplier={MAX_HEADING_SCALES.title}
              className="font-bold text-[20px]"
            >
              {pending.title}
            </Dialog.Title>
            {pending.message ? (
              <Dialog.Description className="font-normal text-[14px] leading-[21px]">
                {pending.message}
              </Dialog.Description>
            ) : null}
          </ScrollView>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            className="mt-2"
            onPress={() => submitAnswer(true)}
          />
          <Button
            label={t('common.cancel')}
            variant="outline"
            onPress={() => submitAnswer(false)}
          />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
