import { SIGN_IN_CODE_LENGTH } from '@eloba/contract/auth';
import Constants from 'expo-constants';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/lib/toast';
import { useCountdown } from '@/hooks/auth/use-countdown';
import { usePreference } from '@/hooks/common/use-preference';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { codeFormSchema } from '@/schema/sign-in.schema';
import { useCreateSessionMutation, useRequestCodeMutation } from '@/store/api/auth-api';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/thunks/session';
import { BanDetails } from './ban-details';
import { CodeInput } from './code-input';

const RESEND_DELAY_SEC = 30;

export function CodeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = usePreference('language');
  const { address = '' } = useLocalSearchParams<{ address?: string }>();
  const [createSession] = useCreateSessionMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  const { form, control, submit, submitError, isSubmitting } = useZodForm(
    codeFormSchema,
    { code: '' },
    async ({ code }) => {
      const session = await createSession({
        address,
        code,
        deviceName: Constants.deviceName,
      }).unwrap();
      await dispatch(signIn(session));
    },
  );
  const { field, fieldState } = useController({ control, name: 'code' });

  function changeCode(code: string) {
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && !isSubmitting) void submit();
  }

  async function resendCode() {
    await requestCode({ address, language }).unwrap();
    form.reset();
    restartCountdown();
    showToast(t('auth.codeResent'));
  }

  if (!address) return <Redirect href="/sign-in" />;
  return (
    <Screen title={t('auth.signIn')} isScrollable>
      <Card className="mt-4 gap-4 rounded-[28px] p-[18px]">
        <IconCircle name="mail-open-outline" size={52} />
        <Text role="heading" variant="title">
          {t('auth.codeTitle')}
        </Text>
        <Text tone="muted">{t('auth.codeSentTo', { address })}</Text>
        <CodeInput
          label={t('auth.code')}
          value={field.value}
          isInvalid={fieldState.invalid}
          onChange={changeCode}
        />
        {fieldState.invalid ? (
          <Notice tone="danger" message={t('auth.codeIncomplete')} />
        ) : (
          <ErrorNotice error={submitError} />
        )}
        {submitError?.banReason ? <BanDetails reason={submitError.banReason} /> : null}
        <Button
          label={t(submitError ? 'common.retry' : 'auth.verify')}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <Button
          variant="ghost"
          isCompact
          label={
            remainingSec > 0 ? t('auth.resendIn', { seconds: remainingSec }) : t('auth.resend')
          }
          isDisabled={remainingSec > 0}
          isLoading={isResending}
          onPress={() => resendCode().catch(showErrorToast)}
        />
      </Card>
    </Screen>
  );
}
