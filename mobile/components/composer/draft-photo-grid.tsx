import { MAX_POST_PHOTOS } from '@eloba/contract/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalImage } from '@/components/common/local-image';
import { CountBadge } from '@/components/ui/badge';
import { Icon, IconCircle } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LocalFile } from '@/lib/upload/file-store';
import { useAppDispatch } from '@/store/hooks';
import { draftFileMoved } from '@/store/slices/post-draft';
import { RemoveFileButton } from './remove-file-button';

/** Reorders with two taps, which unlike a drag works across a scroll and with a screen reader. */
export function DraftPhotoGrid({ files }: { files: LocalFile[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [selectedPath, setSelectedPath] = useState<string>();
  const selectedIndex = files.findIndex(({ path }) => path === selectedPath);
  const hasSelection = selectedIndex >= 0;
  const canReorder = files.length > 1;

  function moveSelection(toIndex: number) {
    dispatch(draftFileMoved({ fromIndex: selectedIndex, toIndex }));
    setSelectedPath(undefined);
  }

  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {files.map((file, index) => (
          <View key={file.path} className="w-[33.33%] p-1">
            <Touchable
              aria-label={t('composer.photo', { number: index + 1 })}
              disabled={!canReorder}
              onPress={() => (hasSelection ? moveSelection(index) : setSelectedPath(file.path))}
              className="aspect-square items-center justify-center overflow-hidden rounded-row bg-tint opacity-100"
            >
              <Icon name="image-outline" size={28} />
              <LocalImage file={file} className="absolute inset-0" />
              {index === selectedIndex && canReorder && (
                <View className="absolute inset-0 items-center justify-center rounded-row border-[3px] border-accent bg-black/40">
                  <IconCircle name="move" tone="onAccent" />
                </View>
              )}
              <CountBadge count={index + 1} tone="onAccent" className="absolute bottom-2 left-2" />
            </Touchable>
            <RemoveFileButton
              file={file}
              label={t('composer.removePhoto', { number: index + 1 })}
            />
          </View>
        ))}
      </View>
      <View className="flex-row gap-3">
        <Text
          aria-live="polite"
          variant="caption"
          tone={hasSelection ? 'accent' : 'muted'}
          className="flex-1"
        >
          {canReorder && t(hasSelection ? 'composer.moveHint' : 'composer.reorderHint')}
        </Text>
        <Text variant="caption" tone="muted">{`${files.length}/${MAX_POST_PHOTOS}`}</Text>
      </View>
    </>
  );
}
