import type { VisualMedia } from '@eloba/contract/media';
import { useRecyclingState } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ImageViewer, type ViewedImages } from '@/components/common/image-viewer';
import { LocalImage } from '@/components/common/local-image';
import { RemoteImage } from '@/components/ui/image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ChatMessage, isStoredMessage } from '@/lib/chats/message-items';

const MOSAIC_WIDTH = 232;
const TILE_HEIGHT = 114;
const MAX_PHOTO_HEIGHT = 310;
const COLLAPSED_TILE_COUNT = 4;

interface MessagePhotosProps {
  photos: ChatMessage[];
  onSelect(photo: ChatMessage): void;
}

function getStoredImage(photo: ChatMessage): VisualMedia | undefined {
  return isStoredMessage(photo) ? photo.image : undefined;
}

function getSinglePhotoHeight(photo: ChatMessage): number {
  const { width = 1, height = 1 } = getStoredImage(photo) ?? {};
  return Math.min(Math.max((MOSAIC_WIDTH * height) / width, TILE_HEIGHT), MAX_PHOTO_HEIGHT);
}

function Thumbnail({ photo }: { photo: ChatMessage }) {
  if (!isStoredMessage(photo)) {
    return photo.file && <LocalImage file={photo.file} className="absolute inset-0 opacity-60" />;
  }
  if (!photo.image) return null;
  const { thumbnailUrl, placeholder } = photo.image;
  return <RemoteImage url={thumbnailUrl} placeholder={placeholder} className="absolute inset-0" />;
}

/** One photo, or a two-column mosaic whose "+N" tile reveals the photos after the fourth. */
export function MessagePhotos({ photos, onSelect }: MessagePhotosProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [photos[0]?.clientId]);
  // The viewer holds its own images, so it stays open when new messages recycle this row.
  const [viewedImages, setViewedImages] = useState<ViewedImages | null>(null);
  const shownPhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_TILE_COUNT);
  const hiddenCount = photos.length - shownPhotos.length;

  function openPhoto(photo: ChatMessage) {
    const image = getStoredImage(photo);
    const images = photos.flatMap((message) => getStoredImage(message) ?? []);
    if (image) setViewedImages({ images, initialIndex: images.indexOf(image) });
    else onSelect(photo);
  }

  function renderTile(photo: ChatMessage, index: number) {
    const isExpander = hiddenCount > 0 && index === shownPhotos.length - 1;
    const fillsRow = index === 0 && shownPhotos.length % 2 === 1;
    const photoLabel = t(isStoredMessage(photo) ? 'chats.openPhoto' : 'chats.types.image');
    return (
      <Touchable
        key={index}
        aria-label={isExpander ? t('chats.showAllPhotos', { total: photos.length }) : photoLabel}
        className={`grow bg-tint ${fillsRow ? 'basis-full' : 'basis-2/5'}`}
        style={{ height: photos.length === 1 ? getSinglePhotoHeight(photo) : TILE_HEIGHT }}
        onPress={() => (isExpander ? setIsExpanded(true) : openPhoto(photo))}
        onLongPress={() => onSelect(photo)}
      >
        <Thumbnail photo={photo} />
        {isExpander && (
          <View className="absolute inset-0 items-center justify-center bg-black/60">
            <Text variant="title" tone="onMedia">{`+${hiddenCount}`}</Text>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <View
        className="max-w-full flex-row flex-wrap gap-[3px] overflow-hidden rounded-[14px]"
        style={{ width: MOSAIC_WIDTH }}
      >
        {shownPhotos.map(renderTile)}
      </View>
      {viewedImages && <ImageViewer {...viewedImages} onClose={() => setViewedImages(null)} />}
    </>
  );
}
