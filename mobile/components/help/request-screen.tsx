import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/common/query-screen';
import { useAccount } from '@/hooks/common/use-account';
import { useGetHelpRequestQuery } from '@/store/api/help-api';
import { AuthorView } from './author-view';
import { HelperView } from './helper-view';

export function RequestScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const query = useGetHelpRequestQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('help.request')} query={query}>
      {(request) =>
        request.authorId === account.id ? (
          <AuthorView request={request} />
        ) : (
          <HelperView request={request} />
        )
      }
    </QueryScreen>
  );
}
