import type { VisualMedia } from '@eloba/contract/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ImageViewer } from '@/components/common/image-viewer';
import { RemoteImage } from '@/components/ui/image';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER } from '@/constants/layout';
import { PhotoCounter } from './photo-counter';

const MAX_GALLERY_HEIGHT = 320;

export function ListingGallery({ media }: { media: VisualMedia[] }) {
  const { t } = useTranslation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const width = useWindowDimensions().width - 2 * GUTTER;
  const pageSize = { width, height: Math.min(width * 0.8, MAX_GALLERY_HEIGHT) };
  if (media.length === 0) return null;

  return (
    <View className="gap-2.5">
      <View className="overflow-hidden rounded-sheet bg-tint">
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {media.map((image, index) => (
            <Touchable
              key={image.url}
              aria-label={t('listings.photos.position', {
                position: index + 1,
                total: media.length,
              })}
              style={pageSize}
              className="overflow-hidden active:opacity-90"
              onPress={() => setViewedIndex(index)}
            >
              {/* Only neighbouring photos load, to save data. */}
              {Math.abs(index - currentIndex) <= 1 && (
                <>
                  <RemoteImage
                    url={image.thumbnailUrl}
                    placeholder={image.placeholder}
                    blurRadius={24}
                    className="absolute inset-0"
                  />
                  <RemoteImage url={image.url} contentFit="contain" className="absolute inset-0" />
                </>
              )}
            </Touchable>
          ))}
        </ScrollView>
        {media.length > 1 && <PhotoCounter text={`${currentIndex + 1}/${media.length}`} />}
      </View>
      {media.length > 1 && (
        <View aria-hidden className="flex-row justify-center gap-1.5">
          {media.map(({ url }, index) => (
            <View
              key={url}
              className={`h-[7px] rounded-full ${index === currentIndex ? 'w-[22px] bg-accent' : 'w-[7px] bg-field-border'}`}
            />
          ))}
        </View>
      )}
      {viewedIndex !== null && (
        <ImageViewer
          images={media}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}
