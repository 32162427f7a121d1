import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { MenuCards, type MenuEntry } from './menu-cards';

const ENTRIES: MenuEntry[] = [
  { name: 'adminMissions', icon: 'business-outline', path: '/admin/missions' },
  { name: 'adminProviders', icon: 'swap-horizontal-outline', path: '/admin/providers' },
  { name: 'adminRates', icon: 'trending-up-outline', path: '/admin/rates' },
  { name: 'adminCities', icon: 'location-outline', path: '/admin/cities' },
  { name: 'adminSounds', icon: 'musical-notes-outline', path: '/admin/sounds' },
];

export function DirectoryAdminScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.menu.admin.title')} isScrollable>
      <MenuCards entries={ENTRIES} />
    </Screen>
  );
}
