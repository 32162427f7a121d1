import type { CallMode } from '@eloba/contract/calls';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { joinCall } from '@/lib/calls/call-commands';
import type { CaptureDevice } from '@/lib/calls/call-services';
import { getServices } from '@/lib/services';
import { CloseCallButton } from './close-call-button';

export function PermissionPrompt({ mode, device }: { mode: CallMode; device: CaptureDevice }) {
  const { t } = useTranslation();
  return (
    <>
      <CloseCallButton />
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          icon={device === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
          tone="warning"
          title={t(`calls.permission.${device}.title`)}
          message={t(`calls.permission.${device}.message`)}
        />
      </ScrollView>
      <View className="gap-2 px-gutter pb-4">
        <Button
          label={t('common.openSettings')}
          icon="settings-outline"
          onPress={() => getServices().openSettings()}
        />
        {device === 'camera' && (
          <Button
            label={t('calls.permission.continueVoiceOnly')}
            icon="call-outline"
            variant="outline"
            onPress={() => joinCall('voice')}
          />
        )}
        <Button label={t('common.retry')} variant="ghost" onPress={() => joinCall(mode)} />
      </View>
    </>
  );
}
