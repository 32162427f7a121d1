import type { ProviderQuote } from '@eloba/contract/providers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { runConfirmedAction } from '@/lib/confirmation';
import { formatMoney, formatNumber } from '@/lib/format-number';
import { showErrorToast, showToast } from '@/lib/toast';
import { useDeleteProviderMutation, useUpdateProviderMutation } from '@/store/api/money-api';
import { FeesAge } from './data-age';
import { FigureList } from './figure-list';

export function ProviderFeesCard({ quote, onEdit }: { quote: ProviderQuote; onEdit(): void }) {
  const { t } = useTranslation();
  const [updateProvider, update] = useUpdateProviderMutation();
  const [deleteProvider] = useDeleteProviderMutation();

  async function reconfirmFees() {
    await updateProvider({ id: quote.id }).unwrap();
    showToast(t('money.admin.reconfirmed'));
  }

  function confirmDeletion() {
    const confirmation = {
      title: t('money.admin.deleteTitle', { provider: quote.provider }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, () => deleteProvider(quote.id).unwrap());
  }

  return (
    <Card>
      <View className="flex-row gap-2">
        <Text variant="rowTitle" className="flex-1 font-bold">
          {quote.provider}
        </Text>
        <Badge label={quote.sourceCurrency} />
      </View>
      <FigureList
        figures={[
          [t('money.admin.feeFixed'), formatMoney(quote.feeFixed, quote.sourceCurrency)],
          [t('money.admin.feePercent'), formatNumber(quote.feePercent, 0, 4)],
          [t('money.admin.fxMarginPercent'), formatNumber(quote.fxMarginPercent, 0, 4)],
        ]}
      />
      <FeesAge updatedAt={quote.updatedAt} />
      <View className="flex-row items-center gap-1">
        <Button
          variant="tinted"
          isCompact
          className="flex-1"
          label={t('money.admin.reconfirm')}
          isLoading={update.isLoading && update.originalArgs?.id === quote.id}
          onPress={() => reconfirmFees().catch(showErrorToast)}
        />
        <IconButton icon="create-outline" label={t('common.edit')} onPress={onEdit} />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      </View>
    </Card>
  );
}
