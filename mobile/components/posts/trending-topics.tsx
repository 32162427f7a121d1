import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePagedItems } from '@/hooks/common/use-paged-items';
import { openTag } from '@/lib/posts/post-routes';
import { getSoundTitle } from '@/lib/sounds/sound-title';
import { useListTagsInfiniteQuery } from '@/store/api/posts-api';
import { useListSoundsInfiniteQuery } from '@/store/api/sounds-api';

const TAG_COUNT = 6;
const SOUND_COUNT = 3;

function TopicChip({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable onPress={() => onPress()} className="justify-center">
      <View className="max-w-56 flex-row items-center gap-1.5 rounded-full border border-white/20 bg-black/60 px-3 py-1.5">
        <Icon name={icon} size={14} />
        <Text variant="caption" tone="onMedia" numberOfLines={1} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function TrendingTopics() {
  const { t } = useTranslation();
  const tags = usePagedItems(useListTagsInfiniteQuery({})) ?? [];
  const sounds = usePagedItems(useListSoundsInfiniteQuery({})) ?? [];
  const usedSounds = sounds.filter((sound) => sound.useCount > 0);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
      <View
        role="group"
        aria-label={t('posts.trendingTopics')}
        className="flex-row gap-2 px-gutter"
      >
        {tags.slice(0, TAG_COUNT).map(({ id, name }) => (
          <TopicChip key={id} icon="trending-up" label={`#${name}`} onPress={() => openTag(name)} />
        ))}
        {usedSounds.slice(0, SOUND_COUNT).map((sound) => (
          <TopicChip
            key={sound.id}
            icon="musical-notes"
            label={`${getSoundTitle(sound)} · ${sound.artist}`}
            onPress={() => router.push(`/sounds/${sound.id}`)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
