import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { PillSwitch } from '@/components/ui/pill-switch';
import { moneyApi, useListRatesQuery } from '@/store/api/money-api';
import { useAppDispatch } from '@/store/hooks';
import { MissingData } from './missing-data';
import { RateBoard } from './rate-board';
import { TransferComparison } from './transfer-comparison';

const SEGMENTS = ['rates', 'compare'] as const;

export function MoneyScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('rates');
  const query = useListRatesQuery();

  return (
    <Screen
      title={t('common.menu.money.title')}
      isScrollable
      actions={
        <IconButton
          icon="refresh"
          label={t('money.refresh')}
          isDisabled={query.isFetching}
          onPress={() => dispatch(moneyApi.util.invalidateTags(['Rate', 'Provider']))}
        />
      }
    >
      <PillSwitch
        options={SEGMENTS.map((value) => ({ value, label: t(`money.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      <QueryView query={query} isInset>
        {(snapshots) =>
          snapshots.length === 0 ? (
            <MissingData kind="rates" />
          ) : (
            <>
              {segment === 'rates' && <RateBoard snapshots={snapshots} />}
              {/* Stays mounted, so that it keeps its input and has loaded its fees before going offline. */}
              <View className={segment === 'compare' ? 'gap-4' : 'hidden'}>
                <TransferComparison snapshots={snapshots} />
              </View>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
