import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmergencyNumbers } from '@/components/missions/emergency-numbers';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { isRetryableError, translateError } from '@/lib/api/app-error';
import { runConfirmedAction } from '@/lib/confirmation';
import { listPrimaryEmergencyNumbers } from '@/lib/missions/emergency-numbers';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentRequests, type UnsentHelpRequest } from '@/store/slices/help-outbox';
import { discardUnsentRequest, sendUnsentRequest } from '@/store/thunks/help-outbox';

function UnsentRequestCard({ unsent }: { unsent: UnsentHelpRequest }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isRefused = unsent.error && !isRetryableError(unsent.error);

  function confirmDiscard() {
    const confirmation = {
      title: t('help.unsent.discardTitle'),
      message: t('help.unsent.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => dispatch(discardUnsentRequest(unsent.id)));
  }

  return (
    <Card className="mb-3 border-2 border-danger bg-danger-tint">
      <View accessible role="alert" className="gap-1">
        <Text variant="title" tone="danger">
          {t('help.unsent.title')}
        </Text>
        <Text variant="label">
          {isRefused ? translateError(unsent.error) : t('help.unsent.retrying')}
        </Text>
        <Text tone="muted" numberOfLines={2}>
          {unsent.input.text}
        </Text>
      </View>
      <EmergencyNumbers numbers={listPrimaryEmergencyNumbers(unsent.countryCode)} />
      <View className="flex-row items-center gap-2">
        <Button
          variant="outline"
          isCompact
          className="flex-1"
          icon="refresh"
          label={t('common.retry')}
          isLoading={unsent.isSending}
          onPress={() => dispatch(sendUnsentRequest(unsent))}
        />
        <IconButton
          icon="trash-outline"
          size={44}
          label={t('help.unsent.discard')}
          isDisabled={unsent.isSending}
          onPress={confirmDiscard}
        />
      </View>
    </Card>
  );
}

export function UnsentRequests() {
  return useAppSelector(selectUnsentRequests).map((unsent) => (
    <UnsentRequestCard key={unsent.id} unsent={unsent} />
  ));
}
