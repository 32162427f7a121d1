import { findRate, FOREIGN_CURRENCIES, type ForeignCurrency } from '@eloba/contract/rates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useListRatesQuery } from '@/store/api/money-api';
import { RateEntryForm } from './rate-entry-form';
import { RateRow } from './rate-row';

export function RatesAdminScreen() {
  const { t } = useTranslation();
  const query = useListRatesQuery();
  const [editedCurrency, setEditedCurrency] = useState<ForeignCurrency>('USD');
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const closeEditor = () => setIsEditorOpen(false);

  function openEditor(currency: ForeignCurrency) {
    setEditedCurrency(currency);
    setIsEditorOpen(true);
  }

  return (
    <Screen title={t('common.menu.adminRates.title')} isScrollable>
      <Notice message={t('money.admin.ratesHint')} />
      <QueryView query={query} isInset>
        {(snapshots) => (
          <View className="gap-2">
            {FOREIGN_CURRENCIES.map((currency) => (
              <RateRow
                key={currency}
                currency={currency}
                snapshot={findRate(snapshots, currency, 'AZN')}
                onPress={() => openEditor(currency)}
              />
            ))}
            <Sheet
              title={t(`money.currencies.${editedCurrency}`)}
              isOpen={isEditorOpen}
              onClose={closeEditor}
            >
              <RateEntryForm
                key={editedCurrency}
                currency={editedCurrency}
                snapshot={findRate(snapshots, editedCurrency, 'AZN')}
                onSaved={closeEditor}
              />
            </Sheet>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
