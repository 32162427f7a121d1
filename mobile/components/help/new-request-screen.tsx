import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/form/submit-button';
import { EmergencyCallCard } from '@/components/missions/emergency-call-card';
import { useAccount } from '@/hooks/common/use-account';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { buildRequestInput } from '@/lib/help/form-values';
import { helpFormSchema, type HelpFormValues } from '@/schema/help-request.schema';
import { useAppDispatch } from '@/store/hooks';
import type { UnsentHelpRequest } from '@/store/slices/help-outbox';
import { queueHelpRequest, sendUnsentRequest } from '@/store/thunks/help-outbox';
import { RequestFields } from './request-fields';

// Only the text is required, so that a member in a hurry can send at once.
const DEFAULT_VALUES = {
  text: '',
  category: 'other',
  urgency: 'high',
  sharesContact: false,
  sharesLocation: false,
} as const;

export function NewRequestScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const screenRouter = useScreenRouter();
  const homeCity = useAccount().homeCity ?? undefined;
  const { control, ...formState } = useDraftForm({
    schema: helpFormSchema,
    defaultValues: { ...DEFAULT_VALUES, city: homeCity },
    draft: { key: 'help/new' },
    onSubmit: queueRequest,
    onSuccess: sendRequest,
  });
  const city = useWatch({ control, name: 'city' });

  async function queueRequest(values: HelpFormValues): Promise<UnsentHelpRequest> {
    const input = await buildRequestInput(values);
    const unsent = { id: randomUUID(), input, countryCode: values.city.countryCode };
    await dispatch(queueHelpRequest(unsent));
    return unsent;
  }

  async function sendRequest(unsent: UnsentHelpRequest): Promise<void> {
    const request = await dispatch(sendUnsentRequest(unsent));
    if (request) screenRouter.replace(`/help/${request.id}`);
    else screenRouter.dismissTo('/help');
  }

  return (
    <Screen
      title={t('help.ask')}
      isScrollable
      footer={
        <SubmitButton icon="send-outline" label={t('help.form.send')} formState={formState} />
      }
    >
      <EmergencyCallCard countryCode={city.countryCode} message={t('help.form.callFirst')} />
      <RequestFields control={control} />
    </Screen>
  );
}
