import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData } from '@/components/common/query-view';
import { PreviewButton } from '@/components/sounds/preview-button';
import { SoundPicker } from '@/components/sounds/sound-picker';
import { TrimSlider } from '@/components/sounds/trim-slider';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { useDraftValue } from '@/hooks/composer/use-draft-value';
import { translateError } from '@/lib/api/app-error';
import { stopClip } from '@/lib/playback/clip-player';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { useGetSoundQuery } from '@/store/api/sounds-api';
import { useAppDispatch } from '@/store/hooks';
import { draftSoundChosen, postDraftChanged } from '@/store/slices/post-draft';

export function DraftSound() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const soundId = useDraftValue('soundId');
  const startSec = useDraftValue('soundStartSec');
  const isVideo = useDraftValue('kind') === 'video';
  const query = useGetSoundQuery(soundId ?? skipToken);
  const sound = getVisibleData(query);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function chooseSound(chosenId: string | null) {
    stopClip();
    dispatch(draftSoundChosen(chosenId));
    setIsPickerOpen(false);
  }

  function getRowTexts() {
    if (sound) return { title: getSoundTitle(sound), subtitle: sound.artist };
    if (soundId) {
      const subtitle = query.error ? translateError(query.error) : t('common.loading');
      return { title: t('sounds.title'), subtitle };
    }
    const subtitle = t(isVideo ? 'composer.videoSoundHint' : 'composer.soundHint');
    return { title: t('sounds.choose'), subtitle };
  }

  const removeButton = (
    <IconButton
      icon="close"
      label={t('composer.removeSound')}
      size={32}
      onPress={() => chooseSound(null)}
    />
  );
  return (
    <Card className="gap-0 py-1">
      <View className="flex-row items-center gap-3">
        {sound && (
          <PreviewButton url={sound.audioUrl} title={getSoundTitle(sound)} startSec={startSec} />
        )}
        <Row
          {...getRowTexts()}
          className="flex-1"
          icon={sound ? undefined : 'musical-notes-outline'}
          trailing={soundId ? removeButton : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {sound && sound.durationSec > 1 && (
        <TrimSlider
          sound={sound}
          startSec={startSec}
          onChange={(soundStartSec) => dispatch(postDraftChanged({ soundStartSec }))}
        />
      )}
      <SoundPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={chooseSound}
      />
    </Card>
  );
}
