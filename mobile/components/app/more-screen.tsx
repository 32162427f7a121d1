import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon, IconCircle } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useAccount } from '@/hooks/common/use-account';
import { MenuCards, type MenuEntry } from './menu-cards';
import { ModeratorMenu } from './moderator-menu';

const MEMBER_ENTRIES: MenuEntry[] = [
  { name: 'help', icon: 'hand-left-outline', path: '/help' },
  { name: 'money', icon: 'cash-outline', path: '/money' },
  { name: 'missions', icon: 'business-outline', path: '/missions' },
  { name: 'listings', icon: 'pricetags-outline', path: '/listings/mine' },
  { name: 'settings', icon: 'settings-outline', path: '/settings' },
];

export function MoreScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const account = useAccount();
  return (
    <Screen title={t('common.tabs.more')} isRoot isScrollable>
      <Card className="flex-row items-center" onPress={() => router.push(`/people/${account.id}`)}>
        <Avatar name={account.displayName} url={account.avatarUrl} size={56} />
        <View className="flex-1">
          <Text variant="rowTitle" className="font-bold">
            {account.displayName}
          </Text>
          <Text variant="caption" tone="muted">
            {t('common.viewProfile')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Card>
      <Card className="border-danger bg-danger-tint py-1">
        <Row
          leading={!isLargeText && <IconCircle name="medkit" tone="onDanger" />}
          isDestructive
          title={t('common.menu.emergency.title')}
          subtitle={t('common.menu.emergency.subtitle')}
          onPress={() => router.push('/emergency')}
        />
      </Card>
      <MenuCards entries={MEMBER_ENTRIES} />
      {account.role === 'moderator' && <ModeratorMenu />}
    </Screen>
  );
}
