import { decisionReasonSchema, MAX_DECISION_REASON_LENGTH } from '@eloba/contract/moderation';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/text-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { showToast } from '@/lib/toast';

export interface ReasonRequest {
  action: 'reject' | 'remove' | 'ban';
  /** The display name of the member who will read the reason. */
  name: string;
  decide(reason: string): Promise<unknown>;
}

export function ReasonForm({ request, onDone }: { request: ReasonRequest; onDone(): void }) {
  const { t } = useTranslation();
  const { action, name } = request;
  const { control, submit, submitError, isSubmitting } = useZodForm(
    decisionReasonSchema,
    { reason: '' },
    async ({ reason }) => {
      await request.decide(reason);
      showToast(t(`moderation.outcomes.${action}`));
      onDone();
    },
  );

  return (
    <>
      <Text tone="muted">{t(`moderation.${action}.effect`, { name })}</Text>
      <TextField
        control={control}
        name="reason"
        label={t('moderation.reason')}
        maxCharacters={MAX_DECISION_REASON_LENGTH}
        multiline
      />
      <ErrorNotice error={submitError} />
      <Button
        variant="danger"
        label={t(`moderation.${action}.title`)}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
