import type { ListingCategory } from '@eloba/contract/listings';
import type { IconName } from '@/components/ui/icon';

export const CATEGORY_ICONS: Record<ListingCategory, IconName> = {
  hospitality: 'restaurant-outline',
  construction: 'hammer-outline',
  transport: 'bus-outline',
  it: 'code-slash-outline',
  office: 'briefcase-outline',
  education: 'school-outline',
  care: 'heart-outline',
  rental: 'home-outline',
  flatshare: 'bed-outline',
  relocation: 'airplane-outline',
  legal: 'document-text-outline',
  electronics: 'phone-portrait-outline',
  furniture: 'cube-outline',
  clothing: 'shirt-outline',
  vehicles: 'car-outline',
  food: 'nutrition-outline',
  services: 'construct-outline',
  other: 'pricetag-outline',
};
