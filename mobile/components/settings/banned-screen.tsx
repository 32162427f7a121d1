import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useRealtimeEvent } from '@/hooks/common/use-realtime-event';
import { useAccountActions } from '@/hooks/settings/use-account-actions';
import { connectedEvent } from '@/lib/realtime/realtime';
import { showToast } from '@/lib/toast';
import { useGetBanStatusQuery } from '@/store/api/account-api';
import { DataRightsButtons } from './data-rights-buttons';

export function BannedScreen() {
  const { t } = useTranslation();
  const { data: ban, error, isFetching, refetch } = useGetBanStatusQuery();
  const { confirmSignOut } = useAccountActions();
  // The server accepts the socket only after the ban is lifted.
  useRealtimeEvent(connectedEvent, refetch);

  async function checkBan() {
    const result = await refetch();
    if (result.isSuccess && result.data.banned) showToast(t('settings.banned.unchanged'), 'error');
  }

  return (
    <Screen isScrollable>
      <View className="items-center gap-3 pt-8">
        <IconCircle name="ban-outline" tone="danger" size={72} />
        <Text role="heading" variant="title" className="text-center">
          {t('settings.banned.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('settings.banned.message')}
        </Text>
      </View>
      {ban?.reason ? (
        <Notice tone="warning" title={t('settings.banned.reason')} message={ban.reason} />
      ) : null}
      <ErrorNotice error={error} />
      <View className="gap-2">
        <Button
          icon="refresh"
          label={t('settings.banned.check')}
          isLoading={isFetching}
          onPress={checkBan}
        />
        <Button
          variant="tinted"
          icon="medkit-outline"
          label={t('common.menu.emergency.title')}
          onPress={() => router.push('/emergency')}
        />
        <DataRightsButtons />
        <Button variant="ghost" label={t('settings.signOut.action')} onPress={confirmSignOut} />
      </View>
    </Screen>
  );
}
