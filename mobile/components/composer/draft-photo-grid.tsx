import { MAX_POST_PHOTOS } from '@eloba/contract/posts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { LocalImage } from '@/components/common/local-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useGridDrag } from '@/hooks/composer/use-grid-drag';
import type { LocalFile } from '@/lib/upload/file-store';
import { useAppDispatch } from '@/store/hooks';
import { draftFileMoved } from '@/store/slices/post-draft';
import { DraftPhoto } from './draft-photo';

const COLUMN_COUNT = 3;

/** Reorders by a drag, or by two taps, which also work across a scroll and with a screen reader. */
export function DraftPhotoGrid({ files }: { files: LocalFile[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [selectedPath, setSelectedPath] = useState<string>();
  const canReorder = files.length > 1;
  const selectedIndex = canReorder ? files.findIndex(({ path }) => path === selectedPath) : -1;
  const hasSelection = selectedIndex >= 0;

  function movePhoto(fromIndex: number, toIndex: number) {
    dispatch(draftFileMoved({ fromIndex, toIndex }));
    setSelectedPath(undefined);
  }

  function selectPhoto({ path }: LocalFile) {
    setSelectedPath(path);
    AccessibilityInfo.announceForAccessibility(t('composer.moveHint'));
  }

  const drag = useGridDrag({
    itemCount: files.length,
    columnCount: COLUMN_COUNT,
    onDrop: movePhoto,
  });
  const draggedFile = drag.draggedIndex === undefined ? undefined : files[drag.draggedIndex];

  return (
    <>
      <View className="flex-row items-center justify-end gap-2">
        {canReorder && (
          <>
            <Icon name="move" size={16} />
            <Text variant="caption" tone="accent" className="flex-1">
              {t(hasSelection ? 'composer.moveHint' : 'composer.reorderHint')}
            </Text>
          </>
        )}
        <Text variant="caption" tone="muted">{`${files.length}/${MAX_POST_PHOTOS}`}</Text>
      </View>
      <GestureDetector gesture={drag.gesture}>
        <View className="-m-1 flex-row flex-wrap" onLayout={drag.handleLayout}>
          {files.map((file, index) => (
            <DraftPhoto
              key={file.path}
              file={file}
              number={index + 1}
              isHighlighted={index === (drag.targetIndex ?? selectedIndex)}
              isDisabled={!canReorder}
              onPress={() => (hasSelection ? movePhoto(selectedIndex, index) : selectPhoto(file))}
            />
          ))}
          {draggedFile && (
            <Animated.View pointerEvents="none" style={drag.previewStyle}>
              <LocalImage file={draggedFile} className="flex-1 rounded-row opacity-90" />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </>
  );
}
