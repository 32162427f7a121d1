import type { Group, GroupMember } from '@eloba/contract/groups';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { QueryScreen } from '@/components/common/query-screen';
import { Screen } from '@/components/common/screen';
import { PersonRow } from '@/components/people/person-row';
import { Eyebrow } from '@/components/ui/eyebrow';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { usePreference } from '@/hooks/common/use-preference';
import { runConfirmedAction } from '@/lib/confirmation';
import { formatMemberCount } from '@/lib/groups/format-member-count';
import {
  useGetGroupQuery,
  useListGroupMembersInfiniteQuery,
  useSetGroupAdminMutation,
} from '@/store/api/groups-api';
import { AppointAdminButton } from './appoint-admin-button';

function CityLinks({ city }: { city: Group }) {
  const { t } = useTranslation();
  return (
    <Section>
      <Row
        icon="create-outline"
        title={t('groups.admin.editCity')}
        subtitle={city.timeZone}
        onPress={() => router.push(`/admin/cities/${city.id}/edit`)}
      />
      <Row
        icon="people-outline"
        title={t('groups.cityGroup')}
        subtitle={formatMemberCount(city.memberCount)}
        onPress={() => router.push(`/groups/${city.id}`)}
      />
    </Section>
  );
}

function CityPage({ city }: { city: Group }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const query = useListGroupMembersInfiniteQuery({ groupId: city.id, role: 'admin' });
  const [setGroupAdmin] = useSetGroupAdminMutation();

  function confirmRoleChange(member: GroupMember, action: 'appoint' | 'dismiss') {
    const confirmation = {
      title: member.displayName,
      message: t(`groups.admin.${action}Message`),
      confirmLabel: t(`groups.admin.${action}`),
      isDestructive: action === 'dismiss',
    };
    return runConfirmedAction(confirmation, () =>
      setGroupAdmin({
        groupId: city.id,
        userId: member.id,
        isAdmin: action === 'appoint',
      }).unwrap(),
    );
  }

  return (
    <Screen
      title={city.names[language]}
      footer={
        <AppointAdminButton
          groupId={city.id}
          onSelect={(member) => confirmRoleChange(member, 'appoint')}
        />
      }
    >
      <PagedList
        query={query}
        ListHeaderComponent={
          <View className="gap-6 pb-2">
            <CityLinks city={city} />
            <Eyebrow text={t('groups.admin.admins')} tone="muted" />
          </View>
        }
        empty={{
          icon: 'shield-checkmark-outline',
          title: t('groups.admin.noAdmins'),
          message: t('groups.admin.appointMessage'),
        }}
        renderItem={({ item: admin }) => (
          <PersonRow
            user={admin}
            trailing={
              <IconButton
                icon="person-remove-outline"
                tone="danger"
                label={t('groups.admin.dismissNamed', { name: admin.displayName })}
                onPress={() => confirmRoleChange(admin, 'dismiss')}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

export function CityScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('common.city')} query={useGetGroupQuery(id)}>
      {(city) => <CityPage city={city} />}
    </QueryScreen>
  );
}
