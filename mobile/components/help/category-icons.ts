import type { HelpCategory } from '@eloba/contract/help';
import type { IconName } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<HelpCategory, IconName> = {
  medical: 'medkit-outline',
  legal: 'document-text-outline',
  housing: 'home-outline',
  money: 'wallet-outline',
  other: 'hand-left-outline',
};
