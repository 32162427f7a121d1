import type { HelpRequest } from '@eloba/contract/help';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/form/submit-button';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { buildRequestInput, toFormValues } from '@/lib/help/form-values';
import { helpFormSchema } from '@/schema/help-request.schema';
import { useGetHelpRequestQuery, useUpdateHelpRequestMutation } from '@/store/api/help-api';
import { RequestFields } from './request-fields';

function RequestEditor({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const [updateRequest] = useUpdateHelpRequestMutation();
  const { control, ...formState } = useDraftForm({
    schema: helpFormSchema,
    defaultValues: toFormValues(request),
    draft: { key: `help/${request.id}` },
    onSubmit: async (values) =>
      updateRequest({ id: request.id, ...(await buildRequestInput(values, request)) }).unwrap(),
    onSuccess: screenRouter.goBack,
  });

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
