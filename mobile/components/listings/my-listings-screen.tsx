import type { SentApplication } from '@eloba/contract/applications';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Quote } from '@/components/ui/quote';
import { Row } from '@/components/ui/row';
import type { EmptyStateProps } from '@/components/ui/states';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { formatTimeAgo } from '@/lib/format-time';
import {
  useListOwnApplicationsInfiniteQuery,
  useListSavedListingsInfiniteQuery,
} from '@/store/api/listings-api';
import { ListingRow } from './listing-row';
import { StatusBadge } from './listing-status';
import { PostedListings } from './posted-listings';

const TABS = ['posted', 'saved', 'applied'] as const;

function useEmptyState(tab: 'saved' | 'applied', icon: IconName): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon,
    title: t(`listings.mine.${tab}.empty`),
    message: t(`listings.mine.${tab}.emptyHint`),
    action: { label: t('listings.mine.browse'), onPress: () => router.dismissTo('/marketplace') },
  };
}

function SavedListings() {
  const query = useListSavedListingsInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={useEmptyState('saved', 'bookmark-outline')}
      renderItem={({ item }) => (
        <ListingRow listing={item}>
          {item.status !== 'live' && <StatusBadge listing={item} />}
        </ListingRow>
      )}
    />
  );
}

function ApplicationCard({ application }: { application: SentApplication }) {
  const { t } = useTranslation();
  const { listingId, jobTitle, jobStatus, note, createdAt } = application;
  return (
    <Card>
      <Row
        className="-my-2"
        icon="briefcase-outline"
        title={jobTitle}
        subtitle={t('listings.mine.appliedAt', { time: formatTimeAgo(createdAt) })}
        onPress={jobStatus === 'hidden' ? undefined : () => router.push(`/listings/${listingId}`)}
      />
      {jobStatus !== 'live' && (
        <Badge tone="default" label={t(`listings.mine.jobStatuses.${jobStatus}`)} />
      )}
      <Quote text={note} />
    </Card>
  );
}

function SentApplications() {
  const query = useListOwnApplicationsInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={useEmptyState('applied', 'paper-plane-outline')}
      renderItem={({ item }) => <ApplicationCard application={item} />}
    />
  );
}

export function MyListingsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('posted');
  return (
    <Screen
      title={t('common.menu.listings.title')}
      actions={
        <IconButton
          icon="add"
          tone="onAccent"
          label={t('listings.editor.newTitle')}
          onPress={() => router.push('/listings/new')}
        />
      }
    >
      <View className="pb-1">
        <UnderlineTabs
          options={TABS.map((value) => ({ value, label: t(`listings.mine.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'posted' && <PostedListings />}
      {tab === 'saved' && <SavedListings />}
      {tab === 'applied' && <SentApplications />}
    </Screen>
  );
}
