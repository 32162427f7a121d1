import type { HelpRequest } from '@eloba/contract/help';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/form/submit-button';
import { useFormDraft } from '@/hooks/common/use-form-draft';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { buildRequestInput, toFormValues } from '@/lib/help/form-values';
import { navigateBack } from '@/lib/navigation';
import { helpFormSchema, type HelpFormValues } from '@/schema/help-request.schema';
import { useGetHelpRequestQuery, useUpdateHelpRequestMutation } from '@/store/api/help-api';
import { RequestFields } from './request-fields';

function RequestEditor({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const [updateRequest] = useUpdateHelpRequestMutation();
  const { form, control, ...formState } = useZodForm(
    helpFormSchema,
    toFormValues(request),
    saveRequest,
  );
  const { deleteDraft } = useFormDraft(form, { key: `help/${request.id}` });

  async function saveRequest(values: HelpFormValues): Promise<void> {
    await updateRequest({ id: request.id, ...(await buildRequestInput(values, request)) }).unwrap();
    await deleteDraft();
    navigateBack();
  }

  const footer = <SubmitButton label={t('common.save')} formState={formState} />;
  return (
    <Screen title={t('help.edit')} isScrollable footer={footer}>
      <RequestFields control={control} />
    </Screen>
  );
}

export function EditRequestScreen() {
  const { t } = useTranslation();
  const query = useGetHelpRequestQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('help.edit')} query={query}>
      {(request) => <RequestEditor request={request} />}
    </QueryScreen>
  );
}
