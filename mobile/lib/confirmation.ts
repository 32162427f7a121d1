import { showErrorToast } from './toast';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export type PendingConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };

let showConfirmation: ((confirmation: PendingConfirmation) => void) | undefined;

export function setConfirmationPresenter(present: typeof showConfirmation): void {
  showConfirmation = present;
}

/** Asks a yes-or-no question in a dialog and resolves with the answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => showConfirmation?.({ ...confirmation, resolve }));
}

/** Runs `action` if the member confirms it, and shows its failure in a toast. */
export async function runConfirmedAction(
  confirmation: Confirmation,
  action: () => Promise<unknown>,
): Promise<void> {
  if (await requestConfirmation(confirmation)) await action().catch(showErrorToast);
}
