import { getCountryName } from '@eloba/contract/countries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { usePreference } from '@/hooks/common/use-preference';
import { formatMemberCount } from '@/lib/groups/format-member-count';
import { CityList } from '../city-list';
import { GroupAvatar } from '../group-avatar';

export function CitiesScreen() {
  const { t } = useTranslation();
  const language = usePreference('language');
  const addButton = (
    <IconButton
      icon="add"
      tone="onAccent"
      label={t('groups.admin.addCity')}
      onPress={() => router.push('/admin/cities/new')}
    />
  );
  return (
    <Screen title={t('common.menu.adminCities.title')} actions={addButton}>
      <CityList
        renderCity={(city) => (
          <Card className="px-3 py-0.5">
            <Row
              leading={<GroupAvatar city={city} />}
              title={city.names[language]}
              subtitle={`${getCountryName(city.countryCode, language)} · ${formatMemberCount(city.memberCount)}`}
              onPress={() => router.push(`/admin/cities/${city.id}`)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
