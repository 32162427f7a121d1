import type { HelpRequest } from '@eloba/contract/help';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { SubmitButton } from '@/components/form/submit-button';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { buildRequestInput, toFormValues } from '@/lib/help/form-values';
import { navigateBack } from '@/lib/navigation';
import { helpFormSchema } from '@/schema/help-request.schema';
import { useGetHelpRequestQuery, useUpdateHelpRequestMutation } from '@/store/api/help-api';
import { RequestFields } from './request-fields';

function RequestEditor({ request }: { request: HelpRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateRequest] = useUpdateHelpRequestMutation();
  const { control, ...formState } = useDraftForm({
    schema: helpFormSchema,
    defaultValues: toFormValues(request),
    draft: { key: `help/${request.id}` },
    onSubmit: async (values) =>
      updateRequest({ id: request.id, ...(await buildRequestInput(values, request)) }).unwrap(),
    onSuccess() {
      // The member can leave the editor during a slow request.
      if (navigation.isFocused()) navigateBack();
    },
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
