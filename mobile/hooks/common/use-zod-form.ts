import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { type AppError, toAppError, translateError } from '@/lib/api/app-error';
import { createFormResolver } from '@/lib/form-resolver';

/** VoiceOver and TalkBack do not read a view with the alert role when it appears. */
function announceError(error: AppError): void {
  AccessibilityInfo.announceForAccessibility(translateError(error));
}

/**
 * A react-hook-form form validated by `schema`. When `onSubmit` rejects, the values stay, the
 * server's field errors appear beside their fields, and `submitError` holds the failure.
 */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: createFormResolver(schema),
    defaultValues,
  });
  const [submitError, setSubmitError] = useState<AppError>();

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (cause) {
      const error = toAppError(cause);
      for (const [name, message] of Object.entries(error.fields ?? {})) {
        form.setError(name as Path<Input>, { message });
      }
      setSubmitError(error);
      announceError(error);
    }
  }

  function submit(): Promise<void> {
    setSubmitError(undefined);
    return form.handleSubmit(submitValues, () => announceError({ code: 'invalid_request' }))();
  }

  return {
    form,
    control: form.control,
    submit,
    submitError,
    isSubmitting: form.formState.isSubmitting,
  };
}
