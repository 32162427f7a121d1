import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { getServices } from '@/lib/services';
import type { StorageRecord } from '@/lib/storage/versioned-storage';
import { useFormDraft } from './use-form-draft';
import { useZodForm } from './use-zod-form';

interface DraftFormOptions<Input, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  draft: NoInfer<StorageRecord<Input>>;
  /** Runs before `onSubmit`. False cancels the submission and keeps the draft. */
  confirmSubmit?(values: Output): Promise<boolean>;
  /** A rejection keeps the draft. */
  onSubmit(values: Output): Promise<Result>;
  /** Runs after `onSubmit` has resolved and the draft is deleted. */
  onSuccess?(result: Result): unknown;
}

/** A `useZodForm` whose input is stored on the device until it is submitted. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  draft,
  confirmSubmit,
  onSubmit,
  onSuccess,
}: DraftFormOptions<Input, Output, Result>) {
  const zodForm = useZodForm(schema, defaultValues, async (values): Promise<void> => {
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    const result = await onSubmit(values);
    // A storage failure must not present a completed write as failed.
    await deleteDraft().catch(getServices().reportError);
    await onSuccess?.(result);
  });
  const { deleteDraft } = useFormDraft(zodForm.form, draft);
  return { ...zodForm, deleteDraft };
}
