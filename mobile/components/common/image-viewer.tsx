import type { VisualMedia } from '@eloba/contract/media';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ZoomableImage } from './zoomable-image';

export interface ViewedImages {
  images: VisualMedia[];
  initialIndex: number;
}

/** Shows photos on the whole screen, one at a time, while mounted. */
export function ImageViewer({ images, initialIndex, onClose }: ViewedImages & { onClose(): void }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];

  function moveIndex(step: number) {
    if (images[index + step]) setIndex(index + step);
  }

  return (
    <Modal
      aria-label={t('chats.types.image')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        {image && <ZoomableImage key={index} image={image} onSwipe={moveIndex} />}
        <View className="absolute right-3 pt-3" style={{ top }}>
          <IconButton icon="close" label={t('common.close')} tone="onMedia" onPress={onClose} />
        </View>
        {images.length > 1 && (
          <View
            className="absolute mb-3 flex-row items-center gap-1 self-center rounded-full bg-black/70"
            style={{ bottom }}
          >
            <IconButton
              icon="chevron-back"
              label={t('common.previousPhoto')}
              tone="onMedia"
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <Text aria-live="polite" variant="label" tone="onMedia">
              {`${index + 1} / ${images.length}`}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('common.nextPhoto')}
              tone="onMedia"
              isDisabled={index === images.length - 1}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
