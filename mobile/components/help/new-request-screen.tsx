import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { EmergencyCallCard } from '@/components/missions/emergency-call-card';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/hooks/common/use-account';
import { useFormDraft } from '@/hooks/common/use-form-draft';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { buildRequestInput } from '@/lib/help/form-values';
import { getServices } from '@/lib/services';
import { helpFormSchema, type HelpFormValues } from '@/schema/help-request.schema';
import { useAppDispatch } from '@/store/hooks';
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
  const navigation = useNavigation();
  const homeCity = useAccount().homeCity ?? undefined;
  const { form, control, submit, isSubmitting } = useZodForm(
    helpFormSchema,
    { ...DEFAULT_VALUES, city: homeCity },
    sendRequest,
  );
  const { deleteDraft } = useFormDraft(form, { key: 'help/new' });
  const city = useWatch({ control, name: 'city' });

  async function sendRequest(values: HelpFormValues): Promise<void> {
    const input = await buildRequestInput(values);
    const unsent = { id: randomUUID(), input, countryCode: values.city.countryCode };
    await dispatch(queueHelpRequest(unsent));
    deleteDraft().catch(getServices().reportError);
    const request = await dispatch(sendUnsentRequest(unsent));
    if (!navigation.isFocused()) return;
    if (request) router.replace(`/help/${request.id}`);
    else router.dismissTo('/help');
  }

  return (
    <Screen
      title={t('help.ask')}
      isScrollable
      footer={
        <Button
          icon="send-outline"
          label={t('help.form.send')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <EmergencyCallCard countryCode={city.countryCode} message={t('help.form.callFirst')} />
      <RequestFields control={control} />
    </Screen>
  );
}
