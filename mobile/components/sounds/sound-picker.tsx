import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { Button } from '@/components/ui/button';
import { PillSwitch } from '@/components/ui/pill-switch';
import { SearchField } from '@/components/ui/search-field';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useListSoundsInfiniteQuery, useSetSoundSavedMutation } from '@/store/api/sounds-api';
import { SoundForm } from './sound-form';
import { SoundRow } from './sound-row';

const LIST_NAMES = ['trending', 'saved'] as const;

interface SoundPickerProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSelect(soundId: string): void;
}

function SoundBrowser({ onSelect, onAdd }: Pick<SoundPickerProps, 'onSelect'> & { onAdd(): void }) {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LIST_NAMES)[number]>('trending');
  const [searchText, setSearchText] = useState('');
  const query = useListSoundsInfiniteQuery(searchText ? { q: searchText } : { list });

  return (
    <>
      <View className="gap-2 px-gutter pb-1">
        <SearchField label={t('sounds.search')} onSearch={setSearchText} />
        {!searchText && (
          <PillSwitch
            options={LIST_NAMES.map((value) => ({ value, label: t(`sounds.${value}.tab`) }))}
            value={list}
            onChange={setList}
          />
        )}
      </View>
      <PagedList
        query={query}
        empty={{
          icon: 'musical-notes-outline',
          title: t(searchText ? 'common.noResults' : `sounds.${list}.empty`),
          message: t(searchText ? 'common.noResultsHint' : `sounds.${list}.emptyHint`),
        }}
        renderItem={({ item }) => <SoundRow sound={item} onPress={() => onSelect(item.id)} />}
      />
      <View className="border-t border-border px-gutter py-3">
        <Button variant="tinted" icon="add" label={t('sounds.add')} onPress={onAdd} />
      </View>
    </>
  );
}

export function SoundPicker({ isOpen, onClose, onSelect }: SoundPickerProps) {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [setSoundSaved] = useSetSoundSavedMutation();

  function openForm() {
    onClose();
    setIsFormOpen(true);
  }

  function selectCreatedSound(id: string) {
    // Saving it lets the member find their own sound again.
    void setSoundSaved({ id, isSaved: true });
    setIsFormOpen(false);
    onSelect(id);
  }

  return (
    <>
      <Sheet title={t('sounds.choose')} height="92%" isOpen={isOpen} onClose={onClose}>
        <SoundBrowser onSelect={onSelect} onAdd={openForm} />
      </Sheet>
      <Sheet title={t('sounds.add')} isOpen={isFormOpen} onClose={() => setIsFormOpen(false)}>
        <SoundForm onCreated={selectCreatedSound} />
      </Sheet>
    </>
  );
}
