import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { createEmitter } from '@/lib/emitter';

// Each layer contains the ones before it.
const modalCounts = { screens: 0, sheets: 0, overlays: 0 };
const countChanges = createEmitter<void>();

type LayerName = keyof typeof modalCounts;

function changeModalCount(name: LayerName, difference: number): void {
  modalCounts[name] += difference;
  countChanges.emit();
}

/** Hides a layer from screen readers while a modal covers it. Android has no `aria-modal`. */
export function useHideLayer(name: LayerName, isHidden = true): void {
  useEffect(() => {
    if (!isHidden) return;
    changeModalCount(name, 1);
    return () => changeModalCount(name, -1);
  }, [name, isHidden]);
}

export function AccessibilityLayer({ name, children }: { name: LayerName; children: ReactNode }) {
  const isHidden = useSyncExternalStore(countChanges.subscribe, () => modalCounts[name] > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
