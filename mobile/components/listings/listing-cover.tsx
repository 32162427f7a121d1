import type { Listing } from '@eloba/contract/listings';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/image';
import { CATEGORY_ICONS } from './category-icons';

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
