import type { EventKind } from '@eloba/contract/events';
import type { IconName } from '@/components/ui/icon';
import { CARPET_PALETTES, type CarpetPalette } from '@/lib/groups/carpet-design';

export const EVENT_KIND_STYLES: Record<EventKind, { icon: IconName; palette: CarpetPalette }> = {
  cultural: { icon: 'musical-notes-outline', palette: CARPET_PALETTES.madder },
  networking: { icon: 'briefcase-outline', palette: CARPET_PALETTES.indigo },
  meetup: { icon: 'cafe-outline', palette: CARPET_PALETTES.emerald },
};
