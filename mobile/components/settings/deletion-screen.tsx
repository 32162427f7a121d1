import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { DataRightsButtons } from './data-rights-buttons';
import { TopicCard } from './topic-card';

export function DeletionScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.deletion.title')} isScrollable>
      <TopicCard
        icon="trash-outline"
        tone="danger"
        title={t('settings.deletion.removed.title')}
        text={t('settings.deletion.removed.text')}
      />
      <TopicCard
        icon="archive-outline"
        title={t('settings.deletion.kept.title')}
        text={t('settings.deletion.kept.text')}
      />
      <DataRightsButtons />
    </Screen>
  );
}
