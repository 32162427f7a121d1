import { useEffect, useId, useSyncExternalStore } from 'react';
import { createEmitter } from '@/lib/emitter';

let openSheetIds: string[] = [];
const stackChanges = createEmitter<void>();

function setOpenSheetIds(ids: string[]): void {
  openSheetIds = ids;
  stackChanges.emit();
}

/** True while a sheet that opened later lies above this one. */
export function useIsSheetCovered(isOpen: boolean): boolean {
  const id = useId();

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetIds([...openSheetIds, id]);
    return () => setOpenSheetIds(openSheetIds.filter((openId) => openId !== id));
  }, [id, isOpen]);

  return useSyncExternalStore(stackChanges.subscribe, () => openSheetIds.slice(0, -1).includes(id));
}
