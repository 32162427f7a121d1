import type { Sound } from '@eloba/contract/sounds';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { composeWithSound } from '@/lib/sounds/compose-with-sound';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { useListSoundsInfiniteQuery } from '@/store/api/sounds-api';
import { SoundPicker } from './sound-picker';
import { SaveSoundButton, SoundRow } from './sound-row';

function SavedSoundActions({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  return (
    <>
      <SaveSoundButton sound={sound} />
      <IconButton
        icon="add"
        label={t('sounds.useNamed', { title: getSoundTitle(sound) })}
        tone="onAccent"
        size={32}
        onPress={() => composeWithSound(sound.id)}
      />
    </>
  );
}

export function SavedSoundsScreen() {
  const { t } = useTranslation();
  const query = useListSoundsInfiniteQuery({ list: 'saved' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const browseAction = { label: t('sounds.browse'), onPress: () => setIsPickerOpen(true) };

  function openSound(soundId: string) {
    setIsPickerOpen(false);
    router.push(`/sounds/${soundId}`);
  }

  return (
    <Screen
      title={t('sounds.saved.title')}
      actions={<IconButton icon="search-outline" {...browseAction} />}
    >
      <PagedList
        query={query}
        empty={{
          icon: 'bookmark-outline',
          title: t('sounds.saved.empty'),
          message: t('sounds.saved.emptyHint'),
          action: browseAction,
        }}
        renderItem={({ item }) => (
          <SoundRow sound={item} actions={<SavedSoundActions sound={item} />} />
        )}
      />
      <SoundPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={openSound}
      />
    </Screen>
  );
}
