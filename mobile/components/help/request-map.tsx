import { MAX_PAGE_SIZE } from '@eloba/contract/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List } from '@/components/common/list';
import { QueryView } from '@/components/common/query-view';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useThemeColor } from '@/components/ui/theme-color';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import type { SearchOrigin } from '@/lib/help/format-location';
import { fitRegion, groupByPosition } from '@/lib/help/map-layout';
import { isOpenCritical } from '@/lib/help/urgency';
import { getServices } from '@/lib/services';
import { useListNearbyHelpRequestsInfiniteQuery } from '@/store/api/help-api';
import { RequestCard } from './request-card';

export function RequestMap({ origin }: { origin: SearchOrigin }) {
  const { t } = useTranslation();
  const { PinMap } = getServices();
  const dangerColor = useThemeColor('danger');
  const accentColor = useThemeColor('accent');
  const query = useListNearbyHelpRequestsInfiniteQuery({
    cityId: origin.city.id,
    limit: MAX_PAGE_SIZE,
  });
  const groups = groupByPosition(usePagedItems(query) ?? []);
  const [selection, setSelection] = useState({ pinId: '', isOpen: false });
  const closeSheet = () => setSelection({ ...selection, isOpen: false });

  const pins = groups.map(({ requests, ...position }) => {
    const isCritical = requests.some(isOpenCritical);
    const countLabel = t('help.requestCount', { count: requests.length });
    return {
      ...position,
      requestCount: requests.length,
      color: isCritical ? dangerColor : accentColor,
      label: isCritical ? `${t('help.urgencies.critical')}: ${countLabel}` : countLabel,
    };
  });

  return (
    <QueryView query={query}>
      {() => (
        <View className="flex-1 gap-2 px-gutter py-2">
          <View className="flex-1 overflow-hidden rounded-card border border-border">
            {PinMap && (
              <PinMap
                initialRegion={fitRegion([origin.city, ...pins])}
                pins={pins}
                onPinPress={(pinId) => setSelection({ pinId, isOpen: true })}
              />
            )}
          </View>
          <Text variant="caption" tone="muted" className="text-center">
            {t(pins.length > 0 ? 'help.mapHint' : 'help.emptyTitle')}
            {query.hasNextPage && ` ${t('help.mapIsPartial')}`}
          </Text>
          <Sheet
            title={t('help.requestsHere')}
            height="60%"
            isOpen={selection.isOpen}
            onClose={closeSheet}
          >
            <List
              data={groups.find(({ id }) => id === selection.pinId)?.requests}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <RequestCard request={item} origin={origin} onOpen={closeSheet} />
              )}
            />
          </Sheet>
        </View>
      )}
    </QueryView>
  );
}
