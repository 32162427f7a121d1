import type { Group } from '@eloba/contract/groups';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { SectionHeading } from '@/components/common/section-heading';
import { EventCard } from '@/components/events/event-card';
import type { ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { type PagedQuery, usePagedItems } from '@/hooks/common/use-paged-items';
import { usePreference } from '@/hooks/common/use-preference';
import { useLiveEventList } from '@/hooks/events/use-live-events';
import { formatMemberCount } from '@/lib/groups/format-member-count';
import { useListGroupsInfiniteQuery } from '@/store/api/groups-api';
import { GroupAvatar } from './group-avatar';

interface CarouselSectionProps<Item> {
  title: string;
  action?: ButtonProps;
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
}

/** A horizontal list under a heading. It renders nothing while it has no items. */
function CarouselSection<Item>({ query, renderItem, ...headingProps }: CarouselSectionProps<Item>) {
  const items = usePagedItems(query);
  if (!items?.length) return null;
  return (
    <View className="pb-3">
      <SectionHeading {...headingProps} />
      <FlatList
        horizontal
        data={items}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="gap-3 px-gutter"
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      />
    </View>
  );
}

function JoinedGroupCard({ group }: { group: Group }) {
  const language = usePreference('language');
  return (
    <Card
      className="flex-row items-center py-3 pl-3"
      onPress={() => router.push(`/groups/${group.id}`)}
    >
      <GroupAvatar city={group} />
      <View>
        <Text variant="label">{group.names[language]}</Text>
        <Text variant="caption" tone="muted">
          {formatMemberCount(group.memberCount)}
        </Text>
      </View>
    </Card>
  );
}

/** The member's groups and upcoming events, above the list of all cities. */
export function CommunitiesOverview() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const groupsQuery = useListGroupsInfiniteQuery({ joined: true });
  const eventsQuery = useLiveEventList({ mine: false });
  return (
    <>
      <CarouselSection
        title={t('groups.yourGroups')}
        query={groupsQuery}
        renderItem={(group) => <JoinedGroupCard group={group} />}
      />
      <CarouselSection
        title={t('events.upcoming')}
        action={{ label: t('groups.seeAll'), onPress: () => router.push('/events') }}
        query={eventsQuery}
        renderItem={(event) => (
          <EventCard event={event} className={isLargeText ? 'w-[330px]' : 'w-[268px]'} />
        )}
      />
      <SectionHeading title={t('groups.nearestCities')} />
    </>
  );
}
