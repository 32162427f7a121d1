import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useAccountActions } from '@/hooks/settings/use-account-actions';

export function DataRightsButtons() {
  const { t } = useTranslation();
  const { exportData, isExporting, confirmDeletion, isDeleting } = useAccountActions();
  return (
    <View className="gap-2">
      <Button
        variant="outline"
        icon="download-outline"
        label={t('settings.export.title')}
        isLoading={isExporting}
        onPress={exportData}
      />
      <Button
        variant="dangerOutline"
        icon="trash-outline"
        label={t('settings.deletion.action')}
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    </View>
  );
}
