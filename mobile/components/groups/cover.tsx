import type { VisualMedia } from '@eloba/contract/media';
import { View } from 'react-native';
import { RemoteImage } from '@/components/ui/image';
import { Carpet, type CarpetProps } from './carpet';

interface CoverProps extends CarpetProps {
  image: VisualMedia | null;
  isThumbnail?: boolean;
  className: string;
}

/** The uploaded cover of a group or an event, or a drawn carpet when there is none. */
export function Cover({ image, isThumbnail, className, ...carpetProps }: CoverProps) {
  return (
    <View className={`overflow-hidden bg-tint ${className}`}>
      {image ? (
        <RemoteImage
          url={isThumbnail ? image.thumbnailUrl : image.url}
          placeholder={image.placeholder}
          className="absolute inset-0"
        />
      ) : (
        <Carpet {...carpetProps} />
      )}
    </View>
  );
}
