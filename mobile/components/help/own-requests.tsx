import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { useListOwnHelpRequestsInfiniteQuery } from '@/store/api/help-api';
import { RequestCard } from './request-card';
import { UnsentRequests } from './unsent-requests';

export function OwnRequests() {
  const { t } = useTranslation();
  const query = useListOwnHelpRequestsInfiniteQuery();
  return (
    <PagedList
      query={query}
      ListHeaderComponent={UnsentRequests}
      empty={{
        icon: 'hand-left-outline',
        title: t('help.noOwnTitle'),
        message: t('help.noOwnMessage'),
      }}
      renderItem={({ item }) => <RequestCard request={item} />}
    />
  );
}
