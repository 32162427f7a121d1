import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAccount } from '@/hooks/common/use-account';
import { useAccountSettings } from '@/hooks/settings/use-account-settings';

const PRIVACY_SWITCHES = [
  { name: 'showsCity', icon: 'location-outline' },
  { name: 'showsPresence', icon: 'radio-button-on-outline' },
  { name: 'isCvPublic', icon: 'document-text-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { authSubject } = useAccount();
  const { settings, changeSettings } = useAccountSettings();
  return (
    <Screen title={t('settings.privacy.title')} isScrollable>
      <Notice
        icon="lock-closed-outline"
        message={t('settings.privacy.alwaysPrivate', { address: authSubject })}
      />
      <Section>
        {PRIVACY_SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.privacy.${name}.title`)}
            subtitle={t(`settings.privacy.${name}.subtitle`)}
            isOn={settings[name]}
            onChange={(isOn) => changeSettings({ [name]: isOn })}
          />
        ))}
      </Section>
      <Section>
        <Row
          icon="reader-outline"
          title={t('settings.notice.title')}
          onPress={() => router.push('/settings/notice')}
        />
      </Section>
    </Screen>
  );
}
