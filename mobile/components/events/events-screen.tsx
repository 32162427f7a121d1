import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useLiveEventList } from '@/hooks/events/use-live-events';
import { EventCard } from './event-card';

const SCOPES = ['all', 'mine'] as const;

export function EventsScreen() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const query = useLiveEventList({ mine: scope === 'mine' });

  return (
    <Screen title={t('events.upcoming')}>
      <View className="px-gutter pb-1">
        <PillSwitch
          value={scope}
          onChange={setScope}
          options={SCOPES.map((value) => ({ value, label: t(`events.scopes.${value}.tab`) }))}
        />
      </View>
      <PagedList
        key={scope}
        query={query}
        empty={{
          icon: 'calendar-outline',
          title: t('events.emptyTitle'),
          message: t(`events.scopes.${scope}.emptyMessage`),
          action: {
            label: t('events.browseGroups'),
            onPress: () => router.dismissTo('/communities'),
          },
        }}
        renderItem={({ item }) => <EventCard event={item} />}
      />
    </Screen>
  );
}
