import type { Sound } from '@eloba/contract/sounds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useSoundActions } from '@/hooks/sounds/use-sound-actions';
import { useListSoundsInfiniteQuery } from '@/store/api/sounds-api';
import { SoundForm } from './sound-form';
import { SoundRow } from './sound-row';

function WithdrawButton({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const { withdrawSound } = useSoundActions(sound);
  return (
    <IconButton
      icon="trash-outline"
      label={`${t('sounds.withdraw')}: ${sound.title}`}
      tone="danger"
      size={36}
      onPress={withdrawSound}
    />
  );
}

export function LicensedSoundsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const query = useListSoundsInfiniteQuery({ list: 'licensed', q: searchText });
  const closeForm = () => setIsFormOpen(false);

  return (
    <Screen
      title={t('common.menu.adminSounds.title')}
      footer={
        <Button icon="add" label={t('sounds.licensed.add')} onPress={() => setIsFormOpen(true)} />
      }
    >
      <View className="px-gutter pb-1">
        <SearchField label={t('sounds.search')} onSearch={setSearchText} />
      </View>
      <PagedList
        query={query}
        empty={{
          icon: 'musical-notes-outline',
          title: t(searchText ? 'common.noResults' : 'sounds.licensed.empty'),
          message: t(searchText ? 'common.noResultsHint' : 'sounds.licensed.emptyHint'),
        }}
        renderItem={({ item }) => (
          <SoundRow sound={item} actions={<WithdrawButton sound={item} />} />
        )}
      />
      <Sheet title={t('sounds.licensed.add')} isOpen={isFormOpen} onClose={closeForm}>
        <SoundForm isLicensed onCreated={closeForm} />
      </Sheet>
    </Screen>
  );
}
