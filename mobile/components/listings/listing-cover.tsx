import type { Listing, ListingCategory } from '@eloba/contract/listings';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/image';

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

/** The first photo, or the category's icon. `className` gives it a size. */
export function ListingCover({ listing, className }: { listing: Listing; className: string }) {
  const [cover] = listing.media;
  return (
    <View className={`items-center justify-center overflow-hidden bg-tint ${className}`}>
      <Icon name={CATEGORY_ICONS[listing.category]} size={28} />
      {cover && (
        <RemoteImage
          url={cover.thumbnailUrl}
          placeholder={cover.placeholder}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
