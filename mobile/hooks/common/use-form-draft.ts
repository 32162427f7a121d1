import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getServices } from '@/lib/services';
import { buildUnsentKey } from '@/lib/storage/account-storage';
import {
  deleteRecord,
  readRecord,
  type StorageRecord,
  writeRecord,
} from '@/lib/storage/versioned-storage';
import { useAccount } from './use-account';

/** Omits `clientId` and empty text, which are not the member's input. */
function serializeInput(values: unknown): string {
  return JSON.stringify(values, (name, value) =>
    name === 'clientId' || value === '' ? undefined : value,
  );
}

/**
 * Stores the form's values while they differ from its defaults, and restores them when it next
 * opens. Keep a create request's `clientId` among the values, so that a retry reuses it.
 * `draft.migrations` must be a module-level constant.
 */
export function useFormDraft<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  draft: StorageRecord<Input>,
): { deleteDraft(): Promise<void> } {
  const key = buildUnsentKey(useAccount().id, `drafts/${draft.key}`);
  const { migrations } = draft;
  const { reset, subscribe } = form;

  useEffect(() => {
    const record: StorageRecord<Input> = { key, migrations };
    const { reportError } = getServices();
    let canRestore = true;

    readRecord(record).then((values) => {
      if (values && canRestore) reset(values, { keepDefaultValues: true });
    }, reportError);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name, values, defaultValues }) {
        // A reset has no field name, and is not an edit.
        if (!name) return;
        canRestore = false;
        const isEdited = serializeInput(values) !== serializeInput(defaultValues);
        (isEdited ? writeRecord(record, values) : deleteRecord(record)).catch(reportError);
      },
    });
    return () => {
      canRestore = false;
      unsubscribe();
    };
  }, [key, migrations, reset, subscribe]);

  return { deleteDraft: () => deleteRecord({ key }) };
}
