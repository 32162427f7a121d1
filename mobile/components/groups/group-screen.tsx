import type { Group } from '@eloba/contract/groups';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { BackButton } from '@/components/ui/header';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useIsGroupAdmin } from '@/hooks/groups/use-is-group-admin';
import { useGetGroupQuery } from '@/store/api/groups-api';
import { CoverEditor } from './cover-editor';
import { GroupHeader } from './group-header';
import { EventsTab, MembersOnlyTab, PostsTab } from './group-tabs';
import { MembersTab } from './members-tab';

const TAB_NAMES = ['posts', 'events', 'members'] as const;
const TAB_COMPONENTS = { posts: PostsTab, events: EventsTab, members: MembersTab };

type TabName = (typeof TAB_NAMES)[number];

function GroupPage({ group, initialTab }: { group: Group; initialTab?: TabName }) {
  const { t } = useTranslation();
  const isAdmin = useIsGroupAdmin(group);
  const [tab, setTab] = useState(initialTab ?? (group.membership ? 'posts' : 'events'));
  const Tab = group.membership || tab === 'events' ? TAB_COMPONENTS[tab] : MembersOnlyTab;

  const header = (
    <View className="pb-3">
      <GroupHeader group={group} />
      <UnderlineTabs
        value={tab}
        onChange={setTab}
        options={TAB_NAMES.map((value) => ({ value, label: t(`groups.tabs.${value}`) }))}
      />
    </View>
  );

  return (
    <Screen>
      <View className="absolute left-4 top-2 z-10">
        <BackButton tone="onMedia" />
      </View>
      {isAdmin && (
        <View className="absolute right-4 top-2 z-10">
          <CoverEditor group={group} />
        </View>
      )}
      <Tab group={group} header={header} />
    </Screen>
  );
}

export function GroupScreen() {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const initialTab = TAB_NAMES.find((name) => name === tab);
  return (
    <QueryScreen title={t('groups.cityGroup')} query={useGetGroupQuery(id)}>
      {(group) => <GroupPage group={group} initialTab={initialTab} />}
    </QueryScreen>
  );
}
