import type { Sound } from '@eloba/contract/sounds';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData, QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { PostGrid } from '@/components/posts/post-grid';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useSoundActions } from '@/hooks/sounds/use-sound-actions';
import { composeWithSound } from '@/lib/sounds/compose-with-sound';
import { useGetSoundQuery } from '@/store/api/sounds-api';
import { SoundCard } from './sound-card';
import { SoundMenu } from './sound-menu';

function SoundActions({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const { toggleSaved } = useSoundActions(sound);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        tone="accent"
        size={52}
        icon={sound.isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(sound.isSaved ? 'common.saved' : 'common.save')}
        onPress={toggleSaved}
      />
      <Button
        className="flex-1"
        label={t('sounds.use')}
        onPress={() => composeWithSound(sound.id)}
      />
    </View>
  );
}

export function SoundDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetSoundQuery(id);
  const sound = getVisibleData(query);

  return (
    <Screen
      title={t('sounds.title')}
      actions={sound && <SoundMenu sound={sound} />}
      footer={sound && <SoundActions sound={sound} />}
    >
      <QueryView query={query}>
        {(loadedSound) => (
          <PostGrid
            filter={{ soundId: id }}
            header={<SoundCard sound={loadedSound} />}
            empty={{
              icon: 'images-outline',
              title: t('sounds.noPosts'),
              message: t('sounds.noPostsHint'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
