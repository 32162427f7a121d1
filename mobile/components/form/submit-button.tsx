import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  /** The result of `useZodForm`. */
  formState: { submit(): void; submitError: unknown; isSubmitting: boolean };
}

/** A form's main button, under the reason of its last failed submission. */
export function SubmitButton({ formState, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={formState.submitError} />
      <Button {...buttonProps} isLoading={formState.isSubmitting} onPress={formState.submit} />
    </>
  );
}
