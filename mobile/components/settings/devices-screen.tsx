import type { SignedInDevice } from '@eloba/contract/auth';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import { runConfirmedAction } from '@/lib/confirmation';
import { formatLongDate, formatTimeAgo } from '@/lib/format-time';
import { useListDevicesInfiniteQuery, useSignOutDevicesMutation } from '@/store/api/account-api';

function DeviceRow({ device, onSignOut }: { device: SignedInDevice; onSignOut(): void }) {
  const { t } = useTranslation();
  const name = device.deviceName || t('settings.devices.unnamed');
  const activity = device.isCurrent
    ? t('settings.devices.current')
    : t('settings.devices.lastActive', { time: formatTimeAgo(device.lastActiveAt) });
  const signInDate = t('settings.devices.signedIn', { date: formatLongDate(device.createdAt) });
  return (
    <Card className="px-3 py-1">
      <Row
        icon="phone-portrait-outline"
        title={name}
        subtitle={`${activity}\n${signInDate}`}
        trailing={
          !device.isCurrent && (
            <IconButton
              icon="log-out-outline"
              tone="danger"
              label={t('settings.devices.signOutNamed', { name })}
              onPress={onSignOut}
            />
          )
        }
      />
    </Card>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useListDevicesInfiniteQuery();
  const hasOtherDevices = usePagedItems(query)?.some((device) => !device.isCurrent);
  const [signOutDevices, { isLoading }] = useSignOutDevicesMutation();

  function confirmSignOut(sessionId?: string) {
    const confirmation = {
      title: t(sessionId ? 'settings.devices.confirmOne' : 'settings.devices.confirmOthers'),
      message: t('settings.devices.confirmMessage'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => signOutDevices({ sessionId }).unwrap());
  }

  return (
    <Screen
      title={t('settings.devices.title')}
      footer={
        hasOtherDevices && (
          <Button
            variant="dangerOutline"
            label={t('settings.devices.signOutOthers')}
            isLoading={isLoading}
            onPress={confirmSignOut}
          />
        )
      }
    >
      <PagedList
        query={query}
        ListHeaderComponent={
          <Text tone="muted" className="pb-3">
            {t('settings.devices.hint')}
          </Text>
        }
        renderItem={({ item }) => (
          <DeviceRow device={item} onSignOut={() => confirmSignOut(item.id)} />
        )}
        empty={{ icon: 'phone-portrait-outline', title: t('common.noResults') }}
      />
    </Screen>
  );
}
