import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

interface SubmitButtonProps {
  label: string;
  /** The result of `useZodForm`. */
  formState: { submit(): void; submitError: unknown; isSubmitting: boolean };
}

/** A form's main button, under the reason of its last failed submission. */
export function SubmitButton({ label, formState }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={formState.submitError} />
      <Button label={label} isLoading={formState.isSubmitting} onPress={formState.submit} />
    </>
  );
}
