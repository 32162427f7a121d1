import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const LONG_PRESS_MS = 300;

interface GridDragOptions {
  itemCount: number;
  columnCount: number;
  onDrop(fromIndex: number, toIndex: number): void;
}

/** Drags an item of a grid of square cells. It needs a long press, so that the grid still scrolls. */
export function useGridDrag({ itemCount, columnCount, onDrop }: GridDragOptions) {
  const [cellSize, setCellSize] = useState(1);
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const [targetIndex, setTargetIndex] = useState<number>();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const previewStyle = useAnimatedStyle(() => ({
    position: 'absolute',
    width: cellSize,
    height: cellSize,
    transform: [
      { translateX: pointer.get().x - cellSize / 2 },
      { translateY: pointer.get().y - cellSize / 2 },
    ],
  }));

  function findItemIndex(x: number, y: number): number {
    const rowIndex = Math.max(0, Math.floor(y / cellSize));
    const columnIndex = Math.max(0, Math.min(columnCount - 1, Math.floor(x / cellSize)));
    return Math.min(itemCount - 1, rowIndex * columnCount + columnIndex);
  }

  const findDraggedIndex = (event: PanGestureHandlerEventPayload) =>
    findItemIndex(event.x - event.translationX, event.y - event.translationY);

  function trackPointer(event: PanGestureHandlerEventPayload) {
    pointer.set({ x: event.x, y: event.y });
    setDraggedIndex(findDraggedIndex(event));
    setTargetIndex(findItemIndex(event.x, event.y));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(trackPointer)
    .onUpdate(trackPointer)
    .onEnd((event, isCompleted) => {
      setDraggedIndex(undefined);
      setTargetIndex(undefined);
      if (isCompleted) onDrop(findDraggedIndex(event), findItemIndex(event.x, event.y));
    });

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    setCellSize(nativeEvent.layout.width / columnCount);
  }

  return { gesture, draggedIndex, targetIndex, previewStyle, handleLayout };
}
