import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { ChoiceCard } from '@/components/ui/choice-card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { usePreference } from '@/hooks/common/use-preference';
import { useDraftValue } from '@/hooks/composer/use-draft-value';
import { useGetGroupQuery, useListGroupsInfiniteQuery } from '@/store/api/groups-api';
import { useAppDispatch } from '@/store/hooks';
import { postDraftChanged } from '@/store/slices/post-draft';

function AudienceList({ onSelect }: { onSelect(groupId: string | null): void }) {
  const { t } = useTranslation();
  const language = usePreference('language');
  const groupId = useDraftValue('groupId');
  return (
    <PagedList
      query={useListGroupsInfiniteQuery({ joined: true })}
      empty={{
        icon: 'people-outline',
        title: t('composer.noGroups'),
        message: t('composer.noGroupsHint'),
      }}
      ListHeaderComponent={
        <View className="pb-3">
          <ChoiceCard
            icon="earth-outline"
            title={t('composer.public')}
            subtitle={t('composer.publicHint')}
            isSelected={groupId === null}
            onPress={() => onSelect(null)}
          />
        </View>
      }
      renderItem={({ item: group }) => (
        <ChoiceCard
          icon="people-outline"
          title={group.names[language]}
          subtitle={t('composer.groupHint')}
          isSelected={group.id === groupId}
          onPress={() => onSelect(group.id)}
        />
      )}
    />
  );
}

export function AudienceRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = usePreference('language');
  const groupId = useDraftValue('groupId');
  const { currentData: group } = useGetGroupQuery(groupId ?? skipToken);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = groupId ? (group?.names[language] ?? t('composer.group')) : t('composer.public');

  function selectAudience(selectedId: string | null) {
    dispatch(postDraftChanged({ groupId: selectedId }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row
        icon={groupId ? 'people-outline' : 'earth-outline'}
        title={`${t('composer.audience')}: ${name}`}
        subtitle={t(groupId ? 'composer.groupHint' : 'composer.publicHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={t('composer.audience')}
        height="70%"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AudienceList onSelect={selectAudience} />
      </Sheet>
    </>
  );
}
