import type { ReceivedApplication } from '@eloba/contract/applications';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { getVisibleData } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Quote } from '@/components/ui/quote';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { formatTimeAgo } from '@/lib/format-time';
import { useGetListingQuery, useListApplicantsInfiniteQuery } from '@/store/api/listings-api';
import { ApplicantDetails } from './applicant-details';
import { ListingSummary } from './listing-row';

function ApplicantCard({ application }: { application: ReceivedApplication }) {
  const { t } = useTranslation();
  const { applicant, listingId } = application;
  const { openChat, isOpening } = useOpenChat(applicant.id, { listingId });
  return (
    <Card>
      <ApplicantDetails
        profile={applicant}
        subtitle={formatTimeAgo(application.createdAt)}
        onPress={() => router.push(`/people/${applicant.id}`)}
      />
      <Quote text={application.note} />
      <Button
        isCompact
        icon="chatbubble-outline"
        label={t('listings.applicants.reply')}
        isLoading={isOpening}
        onPress={openChat}
      />
    </Card>
  );
}

export function ApplicantsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listing = getVisibleData(useGetListingQuery(id));
  const query = useListApplicantsInfiniteQuery(id);
  return (
    <Screen title={t('listings.applicants.title')}>
      <PagedList
        query={query}
        empty={{
          icon: 'people-outline',
          title: t('listings.applicants.empty'),
          message: t('listings.applicants.emptyHint'),
        }}
        renderItem={({ item }) => <ApplicantCard application={item} />}
        ListHeaderComponent={
          listing && (
            <View className="pb-4">
              <ListingSummary listing={listing} />
            </View>
          )
        }
      />
    </Screen>
  );
}
