import type { Listing, ListingCategory } from '@eloba/contract/listings';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/image';
import { Text } from '@/components/ui/text';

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

/** A dark pill in the top right corner of a photo. */
export function PhotoCounter({ text }: { text: string }) {
  return (
    <View
      aria-hidden
      className="absolute right-2.5 top-2.5 flex-row items-center gap-1 rounded-full bg-black/70 px-2 py-0.5"
    >
      <Icon name="images-outline" size={12} tone="onMedia" />
      <Text variant="caption" tone="onMedia">
        {text}
      </Text>
    </View>
  );
}
