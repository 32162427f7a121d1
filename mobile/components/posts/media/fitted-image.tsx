import type { VisualMedia } from '@eloba/contract/media';
import { View } from 'react-native';
import { Image, RemoteImage } from '@/components/ui/image';
import { getContentFit } from '@/lib/posts/post-media';

interface FittedImageProps {
  media: VisualMedia;
  /** Without it, only the blurred copy is shown and nothing is downloaded. */
  url?: string;
}

/** Fills a page with an image. Its ThumbHash is the blurred copy behind media of another shape. */
export function FittedImage({ media, url }: FittedImageProps) {
  return (
    <View className="pointer-events-none absolute inset-0">
      <Image
        accessibilityLabel=""
        placeholder={{ thumbhash: media.placeholder }}
        placeholderContentFit="cover"
        className="absolute inset-0 opacity-60"
      />
      {url ? (
        <RemoteImage
          url={url}
          contentFit={getContentFit(media)}
          transition={120}
          className="absolute inset-0"
        />
      ) : null}
    </View>
  );
}
