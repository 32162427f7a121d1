import type { VisualMedia } from '@eloba/contract/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageViewer } from '@/components/common/image-viewer';
import { LocalImage } from '@/components/common/local-image';
import { RemoteImage } from '@/components/ui/image';
import { Touchable } from '@/components/ui/touchable';
import { type ChatMessage, isStoredMessage } from '@/lib/chats/message-items';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;
const FRAME_CLASSES = 'w-[232px] max-w-full overflow-hidden rounded-[14px] bg-tint';

export function MessageImage({
  message,
  onLongPress,
}: {
  message: ChatMessage;
  onLongPress(): void;
}) {
  const { t } = useTranslation();
  // The viewer holds its own image, so it stays open when new messages recycle this row.
  const [viewedImage, setViewedImage] = useState<VisualMedia | null>(null);

  if (!isStoredMessage(message)) {
    return (
      message.file && (
        <LocalImage file={message.file} className={`aspect-square ${FRAME_CLASSES}`} />
      )
    );
  }
  const { image } = message;
  if (!image) return null;
  const aspectRatio = Math.min(
    Math.max(image.width / image.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  return (
    <>
      <Touchable
        aria-label={t('chats.openPhoto')}
        className={FRAME_CLASSES}
        onPress={() => setViewedImage(image)}
        onLongPress={onLongPress}
      >
        <RemoteImage
          url={image.thumbnailUrl}
          placeholder={image.placeholder}
          style={{ aspectRatio }}
        />
      </Touchable>
      {viewedImage && <ImageViewer image={viewedImage} onClose={() => setViewedImage(null)} />}
    </>
  );
}
