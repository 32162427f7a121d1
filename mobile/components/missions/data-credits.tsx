import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';

export function DataCredits() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="muted" className="py-3 text-center">
      {t('missions.credits')}
    </Text>
  );
}
