import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/common/screen';
import { Card } from '@/components/ui/card';
import { Eyebrow } from '@/components/ui/eyebrow';
import { Logo } from '@/components/ui/logo';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

// Attributions keep the wording that their licenses ask for, so they are not translated.
const CREDITS = [
  { source: '© OpenStreetMap contributors', license: 'ODbL' },
  { source: 'Emergency Numbers Data, EmergencyNumberAPI', license: 'ODbL' },
  { source: 'GeoNames', license: 'CC BY 4.0' },
  { source: 'Unicode CLDR', license: 'Unicode License v3' },
  { source: 'The Android Open Source Project, The Libphonenumber Authors', license: 'Apache 2.0' },
  { source: 'Wikidata, The World Factbook', license: 'CC0' },
];

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.about.title')} isScrollable>
      <Card className="items-center gap-1 rounded-sheet py-6">
        <Logo size={64} />
        <Text variant="display">Eloba</Text>
        <Text tone="muted" className="text-center">
          {t('settings.about.meaning')}
        </Text>
        {version ? (
          <Text variant="caption" tone="accent">
            {t('settings.about.version', { version })}
          </Text>
        ) : null}
      </Card>
      <Section>
        <Row
          icon="people-outline"
          title={t('settings.rules.title')}
          onPress={() => router.push('/settings/rules')}
        />
        <Row
          icon="reader-outline"
          title={t('settings.notice.title')}
          onPress={() => router.push('/settings/notice')}
        />
      </Section>
      <View className="gap-2">
        <Eyebrow text={t('settings.about.credits')} tone="muted" />
        <Card>
          <Text>{t('settings.about.creditsIntro')}</Text>
          {CREDITS.map(({ source, license }) => (
            <View key={source}>
              <Text variant="label">{source}</Text>
              <Text variant="caption" tone="muted">
                {license}
              </Text>
            </View>
          ))}
        </Card>
      </View>
    </Screen>
  );
}
