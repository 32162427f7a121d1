import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '@/components/common/section-heading';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { useRecentSearches } from '@/hooks/people/use-recent-searches';

interface RecentSearchesProps {
  recents: ReturnType<typeof useRecentSearches>;
  onSelect(query: string): void;
}

export function RecentSearches({ recents, onSelect }: RecentSearchesProps) {
  const { t } = useTranslation();
  if (recents.queries.length === 0) return null;
  return (
    <View>
      <SectionHeading
        title={t('people.search.recents')}
        action={{ label: t('common.clear'), onPress: recents.clearQueries }}
      />
      <View className="flex-row flex-wrap gap-2">
        {recents.queries.map((query) => (
          <View
            key={query}
            className="max-w-full flex-row rounded-full border border-border bg-surface"
          >
            <Touchable
              className="shrink flex-row items-center gap-1.5 pl-3.5"
              onPress={() => onSelect(query)}
            >
              <Icon name="time-outline" size={16} tone="muted" />
              <Text variant="label" numberOfLines={1} className="shrink">
                {query}
              </Text>
            </Touchable>
            <IconButton
              isPlain
              icon="close"
              tone="muted"
              size={28}
              label={`${t('common.remove')}: ${query}`}
              onPress={() => recents.removeQuery(query)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
