import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useAccount } from '@/hooks/common/use-account';
import { getServices } from '@/lib/services';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentRequests } from '@/store/slices/help-outbox';
import { NearbyRequests } from './nearby-requests';
import { OwnRequests } from './own-requests';

const TABS = ['list', 'map', 'mine'] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  const { homeCity } = useAccount();
  const unsentCount = useAppSelector((state) => selectUnsentRequests(state).length);
  const [shownUnsentCount, setShownUnsentCount] = useState(0);
  const [tab, setTab] = useState<(typeof TABS)[number]>('list');
  const tabs = TABS.filter((value) => value !== 'map' || getServices().PinMap);

  // A request that was not sent must be the first thing that the member sees here.
  if (unsentCount !== shownUnsentCount) {
    setShownUnsentCount(unsentCount);
    if (unsentCount > 0) setTab('mine');
  }

  return (
    <Screen
      title={t('common.menu.help.title')}
      actions={
        <IconButton
          icon="medkit"
          tone="onDanger"
          label={t('common.menu.emergency.title')}
          onPress={() => router.push('/emergency')}
        />
      }
      footer={
        <Button
          icon="hand-left-outline"
          label={t('help.ask')}
          onPress={() => router.push('/help/new')}
        />
      }
    >
      <View className="px-gutter pb-2">
        <PillSwitch
          options={tabs.map((value) => ({ value, label: t(`help.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'mine' ? (
        <OwnRequests />
      ) : (
        homeCity && <NearbyRequests homeCity={homeCity} showsMap={tab === 'map'} />
      )}
    </Screen>
  );
}
