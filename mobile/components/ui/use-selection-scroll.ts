import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Centers the selected option of a horizontal scroll view that is as wide as the window. */
export function useSelectionScroll(selectedLabel = '') {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const animated = !useReducedMotion();
  const [centersByLabel, setCentersByLabel] = useState<Record<string, number>>({});
  const selectedCenter = centersByLabel[selectedLabel];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2), animated });
  }, [selectedCenter, windowWidth, animated]);

  function handleOptionLayout(label: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    setCentersByLabel((centers) => ({ ...centers, [label]: layout.x + layout.width / 2 }));
  }

  return { scrollRef, handleOptionLayout };
}
