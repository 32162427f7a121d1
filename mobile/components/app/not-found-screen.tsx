import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/ui/states';
import { navigateBack } from '@/lib/navigation';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="Eloba">
      <EmptyState
        icon="link-outline"
        title={t('common.unavailable')}
        message={t('common.errors.not_found')}
        action={{ label: t('common.continue'), onPress: navigateBack }}
      />
    </Screen>
  );
}
