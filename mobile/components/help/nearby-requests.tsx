import type { City } from '@eloba/contract/cities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CitySheet } from '@/components/common/city-sheet';
import { PagedList } from '@/components/common/paged-list';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { usePosition } from '@/hooks/common/use-position';
import { usePreference } from '@/hooks/common/use-preference';
import type { SearchOrigin } from '@/lib/help/format-location';
import { useListNearbyHelpRequestsInfiniteQuery } from '@/store/api/help-api';
import { RequestCard } from './request-card';
import { RequestMap } from './request-map';

function RequestList({ origin }: { origin: SearchOrigin }) {
  const { t } = useTranslation();
  const query = useListNearbyHelpRequestsInfiniteQuery({ cityId: origin.city.id });
  return (
    <PagedList
      query={query}
      empty={{
        icon: 'heart-outline',
        title: t('help.emptyTitle'),
        message: t('help.emptyMessage'),
      }}
      renderItem={({ item }) => <RequestCard request={item} origin={origin} />}
    />
  );
}

export function NearbyRequests({ homeCity, showsMap }: { homeCity: City; showsMap: boolean }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const [city, setCity] = useState(homeCity);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { position, isLocating, requestPosition } = usePosition();
  const Content = showsMap ? RequestMap : RequestList;

  return (
    <>
      <View className="flex-row items-center justify-between gap-2 px-gutter pb-1">
        <View className="shrink">
          <Chip
            icon="location-outline"
            label={t('help.aroundCity', { city: city.names[language] })}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        <IconButton
          icon="locate-outline"
          size={44}
          tone={position ? 'onAccent' : 'default'}
          label={t('help.useLocation')}
          isDisabled={isLocating}
          onPress={requestPosition}
        />
      </View>
      <Content key={city.id} origin={{ city, position }} />
      <CitySheet
        title={t('common.city')}
        selectedId={city.id}
        onSelect={setCity}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
