import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { TopicCard } from './topic-card';

const RULES = [
  { key: 'rules.respect', icon: 'people-outline' },
  { key: 'rules.privacy', icon: 'eye-off-outline' },
  { key: 'rules.honesty', icon: 'pricetags-outline' },
  { key: 'rules.content', icon: 'images-outline' },
  { key: 'rules.help', icon: 'hand-left-outline' },
  { key: 'rules.enforcement', icon: 'shield-checkmark-outline' },
] as const;

const PRIVACY_NOTICE = [
  { key: 'notice.stored', icon: 'server-outline' },
  { key: 'notice.visible', icon: 'eye-outline' },
  { key: 'notice.chats', icon: 'chatbubbles-outline' },
  { key: 'notice.location', icon: 'location-outline' },
  { key: 'notice.services', icon: 'globe-outline' },
  { key: 'notice.rights', icon: 'key-outline' },
] as const;

interface DocumentScreenProps {
  name: 'rules' | 'notice';
  topics: typeof RULES | typeof PRIVACY_NOTICE;
}

function DocumentScreen({ name, topics }: DocumentScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`settings.${name}.title`)} isScrollable>
      {topics.map(({ key, icon }) => (
        <TopicCard
          key={key}
          icon={icon}
          title={t(`settings.${key}.title`)}
          text={t(`settings.${key}.text`)}
        />
      ))}
    </Screen>
  );
}

export function RulesScreen() {
  return <DocumentScreen name="rules" topics={RULES} />;
}

export function PrivacyNoticeScreen() {
  return <DocumentScreen name="notice" topics={PRIVACY_NOTICE} />;
}
