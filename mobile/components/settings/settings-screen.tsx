import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Spinner } from '@/components/ui/spinner';
import { useAccount } from '@/hooks/common/use-account';
import { useAccountActions } from '@/hooks/settings/use-account-actions';
import { DevicePreferences } from './device-preferences';

type SettingsPage = 'privacy' | 'notifications' | 'blocked' | 'devices' | 'about' | 'deletion';

function PageRow({ page, icon }: { page: SettingsPage; icon: IconName }) {
  const { t } = useTranslation();
  return (
    <Row
      title={t(`settings.${page}.title`)}
      icon={icon}
      isDestructive={page === 'deletion'}
      onPress={() => router.push(`/settings/${page}`)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { exportData, isExporting, confirmSignOut } = useAccountActions();

  return (
    <Screen title={t('common.menu.settings.title')} isScrollable>
      <Card className="rounded-sheet py-2">
        <Row
          leading={<Avatar name={account.displayName} url={account.avatarUrl} size={54} />}
          title={account.displayName}
          subtitle={t('people.edit.title')}
          onPress={() => router.push('/people/edit')}
        />
      </Card>
      <DevicePreferences />
      <Section title={t('settings.sections.safety')}>
        <PageRow page="privacy" icon="lock-closed-outline" />
        <PageRow page="notifications" icon="notifications-outline" />
        <PageRow page="blocked" icon="ban-outline" />
        <PageRow page="devices" icon="phone-portrait-outline" />
      </Section>
      <Section title={t('settings.sections.data')}>
        <Row
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          icon="download-outline"
          trailing={isExporting ? <Spinner /> : undefined}
          onPress={exportData}
        />
        <PageRow page="deletion" icon="trash-outline" />
      </Section>
      <Section>
        <PageRow page="about" icon="information-circle-outline" />
      </Section>
      <Button
        variant="dangerOutline"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
