import type { ComponentProps } from 'react';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { CityPicker } from './city-picker';

/** A `CityPicker` in a sheet that closes on a choice. */
export function CitySheet({
  selectedId,
  onSelect,
  ...sheetProps
}: ComponentProps<typeof CityPicker> & Omit<SheetProps, 'children' | 'height'>) {
  return (
    <Sheet {...sheetProps} height="86%">
      <CityPicker
        selectedId={selectedId}
        onSelect={(city) => {
          sheetProps.onClose();
          onSelect(city);
        }}
      />
    </Sheet>
  );
}
