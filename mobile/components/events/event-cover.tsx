import type { CommunityEvent, EventKind } from '@eloba/contract/events';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Cover } from '@/components/groups/cover';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { CARPET_PALETTES, type CarpetPalette } from '@/lib/groups/carpet-design';

const EVENT_KIND_STYLES: Record<EventKind, { icon: IconName; palette: CarpetPalette }> = {
  cultural: { icon: 'musical-notes-outline', palette: CARPET_PALETTES.madder },
  networking: { icon: 'briefcase-outline', palette: CARPET_PALETTES.indigo },
  meetup: { icon: 'cafe-outline', palette: CARPET_PALETTES.emerald },
};

export function EventCover({ event, isCompact }: { event: CommunityEvent; isCompact?: boolean }) {
  const { t } = useTranslation();
  const { icon, palette } = EVENT_KIND_STYLES[event.kind];
  return (
    <View>
      <Cover
        image={event.cover}
        seed={event.id}
        palette={palette}
        isThumbnail={isCompact}
        className={isCompact ? 'h-28' : 'h-44 rounded-card'}
      />
      <View className="absolute bottom-3 left-3">
        <Badge icon={icon} label={t(`events.kinds.${event.kind}`)} />
      </View>
    </View>
  );
}
