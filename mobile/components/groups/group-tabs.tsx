import type { Group } from '@eloba/contract/groups';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { EventCard } from '@/components/events/event-card';
import { PostGrid } from '@/components/posts/post-grid';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useRefreshOnReturn } from '@/hooks/common/use-refresh-on-return';
import { useLiveEventList } from '@/hooks/events/use-live-events';

/** Each tab is a whole-screen list, with which `header` scrolls. */
export interface TabProps {
  group: Group;
  header: ReactElement;
}

export function TabItem({ children }: { children: ReactNode }) {
  return <View className="px-gutter pb-3">{children}</View>;
}

function CreateButton({ label, path }: { label: string; path: string }) {
  return (
    <TabItem>
      <Button
        isCompact
        variant="tinted"
        icon="add"
        label={label}
        onPress={() => router.push(path)}
      />
    </TabItem>
  );
}

export function PostsTab({ group, header }: TabProps) {
  const { t } = useTranslation();
  return (
    <PostGrid
      filter={{ groupId: group.id }}
      header={
        <>
          {header}
          <CreateButton label={t('groups.newPost')} path={`/posts/new?groupId=${group.id}`} />
        </>
      }
      empty={{
        icon: 'images-outline',
        title: t('groups.noPosts'),
        message: t('groups.noPostsHint'),
      }}
    />
  );
}

export function EventsTab({ group, header }: TabProps) {
  const { t } = useTranslation();
  const query = useLiveEventList({ groupId: group.id });
  useRefreshOnReturn(query.refetch);
  return (
    <PagedList
      isEdgeToEdge
      query={query}
      ListHeaderComponent={
        <>
          {header}
          {group.membership && (
            <CreateButton label={t('events.new')} path={`/events/new?groupId=${group.id}`} />
          )}
        </>
      }
      empty={{
        icon: 'calendar-outline',
        title: t('events.emptyTitle'),
        message: t(group.membership ? 'groups.noEventsHint' : 'groups.joinToOrganize'),
      }}
      renderItem={({ item }) => (
        <TabItem>
          <EventCard event={item} />
        </TabItem>
      )}
    />
  );
}

export function MembersOnlyTab({ header }: TabProps) {
  const { t } = useTranslation();
  return (
    <ScrollView>
      {header}
      <EmptyState
        icon="lock-closed-outline"
        title={t('groups.membersOnly')}
        message={t('groups.membersOnlyHint')}
      />
    </ScrollView>
  );
}
