import { useEffect, useState } from 'react';
import { getServices } from '@/lib/services';
import { readRecord, type StorageRecord, writeRecord } from '@/lib/storage/versioned-storage';

/** A value stored on the device: undefined while it loads, and null when there is none. */
export function useStoredRecord<Value>(record: StorageRecord<Value | null>) {
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    void readRecord(record)
      .catch(getServices().reportError)
      .then((storedValue) => setValue(storedValue ?? null));
  }, [record]);

  async function saveValue(newValue: Value | null): Promise<void> {
    setValue(newValue);
    await writeRecord(record, newValue);
  }

  return [value, saveValue] as const;
}
