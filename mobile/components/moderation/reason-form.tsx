import { decisionReasonSchema, MAX_DECISION_REASON_LENGTH } from '@eloba/contract/moderation';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/form/submit-button';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/ui/text';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { showToast } from '@/lib/toast';

export interface ReasonRequest {
  action: 'reject' | 'remove' | 'ban';
  /** The listing, report case or member that the decision is about. */
  subjectId: string;
  /** The display name of the member who will read the reason. */
  name: string;
  sendDecision(reason: string): Promise<unknown>;
}

export function ReasonForm({ request, onDone }: { request: ReasonRequest; onDone(): void }) {
  const { t } = useTranslation();
  const { action, subjectId, name } = request;
  const { control, ...formState } = useDraftForm({
    schema: decisionReasonSchema,
    defaultValues: { reason: '' },
    draft: { key: `decisions/${action}/${subjectId}` },
    onSubmit: ({ reason }) => request.sendDecision(reason),
    onSuccess() {
      showToast(t(`moderation.outcomes.${action}`));
      onDone();
    },
  });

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
      <SubmitButton
        variant="danger"
        label={t(`moderation.${action}.title`)}
        formState={formState}
      />
    </>
  );
}
