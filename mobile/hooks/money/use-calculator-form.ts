import { type DefaultValues, type FieldValues, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { createFormResolver } from '@/lib/form-resolver';

/** A form without a submit button: `values` holds the parsed fields whenever they are all valid. */
export function useCalculatorForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { control } = useForm<Input, unknown, Output>({
    resolver: createFormResolver(schema),
    defaultValues,
    mode: 'onChange',
    delayError: 600,
  });
  return { control, values: schema.safeParse(useWatch({ control })).data };
}
