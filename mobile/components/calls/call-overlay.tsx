import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHideLayer } from '@/components/ui/accessibility-layer';
import { hangUpCall } from '@/lib/calls/call-commands';
import { setMinimized } from '@/lib/calls/call-controls';
import type { CallState } from '@/lib/calls/call-state';

export function CallOverlay({ call, children }: { call: CallState; children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const phaseName = call.phase.name;
  useHideLayer('sheets');

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (phaseName === 'joined') setMinimized(true);
      else if (phaseName !== 'incoming') hangUpCall();
      return true;
    });
    return () => subscription.remove();
  }, [phaseName]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t(`calls.mode.${call.mode}`)}
      className="absolute inset-0 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      {children}
    </View>
  );
}
