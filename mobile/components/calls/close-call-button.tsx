import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { hangUpCall } from '@/lib/calls/call-commands';

export function CloseCallButton() {
  const { t } = useTranslation();
  return (
    <View className="flex-row px-gutter py-2">
      <IconButton icon="close" label={t('common.close')} onPress={hangUpCall} />
    </View>
  );
}
