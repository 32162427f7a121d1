import { SIGN_IN_CODE_LENGTH } from '@eloba/contract/auth';
import Constants from 'expo-constants';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { codeFormSchema } from '@/schema/sign-in.schema';
import { useCreateSessionMutation } from '@/store/api/auth-api';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/thunks/session';
import { BanDetails } from './ban-details';
import { CodeInput } from './code-input';

export function CodeForm({ address, onReset }: { address: string; onReset(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createSession] = useCreateSessionMutation();
  const { control, submit, submitError, isSubmitting } = useZodForm(
    codeFormSchema,
    { code: '' },
    async ({ code }) => {
      const { deviceName } = Constants;
      const session = await createSession({ address, code, deviceName }).unwrap();
      await dispatch(signIn(session));
    },
  );
  const { field, fieldState } = useController({ control, name: 'code' });
  // Sending a refused code again would only use up one of the limited attempts.
  const isCodeRefused =
    submitError?.code === 'code_incorrect' || submitError?.code === 'code_expired';

  function changeCode(code: string) {
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && !isSubmitting) void submit();
  }

  return (
    <>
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
        onPress={isCodeRefused ? onReset : submit}
      />
    </>
  );
}
