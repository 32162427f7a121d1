import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/auth/use-countdown';
import { usePreference } from '@/hooks/common/use-preference';
import { showErrorToast, showToast } from '@/lib/toast';
import { useRequestCodeMutation } from '@/store/api/auth-api';
import { CodeForm } from './code-form';

const RESEND_DELAY_SEC = 30;

function ResendButton({ address, onResent }: { address: string; onResent(): void }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  async function resendCode() {
    await requestCode({ address, language }).unwrap();
    restartCountdown();
    showToast(t('auth.codeResent'));
    onResent();
  }

  return (
    <Button
      variant="ghost"
      isCompact
      label={remainingSec > 0 ? t('auth.resendIn', { seconds: remainingSec }) : t('auth.resend')}
      isDisabled={remainingSec > 0}
      isLoading={isLoading}
      onPress={() => resendCode().catch(showErrorToast)}
    />
  );
}

export function CodeScreen() {
  const { t } = useTranslation();
  const { address } = useLocalSearchParams<{ address?: string }>();
  // A change remounts the form, which clears its digits and its error, and focuses the field.
  const [resetCount, setResetCount] = useState(0);
  const resetForm = () => setResetCount((count) => count + 1);

  if (!address) return <Redirect href="/sign-in" />;
  return (
    <Screen title={t('auth.signIn')} isScrollable>
      <Card className="gap-4 rounded-[28px] p-[18px]">
        <View className="flex-row items-center gap-3">
          <IconCircle name="mail-open-outline" size={44} />
          <Text role="heading" variant="title" className="flex-1">
            {t('auth.codeTitle')}
          </Text>
        </View>
        <Text tone="muted">{t('auth.codeSentTo', { address })}</Text>
        <CodeForm key={resetCount} address={address} onReset={resetForm} />
        <ResendButton address={address} onResent={resetForm} />
      </Card>
    </Screen>
  );
}
