import { create } from 'zustand';
import { hasCode, ReelError } from '../../core/errors';

export interface Toast {
  readonly message: string;
  readonly tone: 'info' | 'error';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const dismissToast = (): void => useToast.setState({ toast: null });

/** Shows one short line over whatever screen is open. */
export function notify(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { message, tone: 'info', action } });
}

/** What browsers' file and storage calls fail with, by the error's name. */
const BROWSER_FAILURES: Readonly<Record<string, string>> = {
  QuotaExceededError: 'There is not enough free space. Free some, and try again.',
  NotAllowedError: 'The browser did not allow that. Try again, and agree if it asks.',
  SecurityError: 'The browser did not allow that. Try again, and agree if it asks.',
  NotFoundError: 'The file is no longer there. It may have been moved or deleted.',
  NotReadableError: 'The file cannot be read. It may have changed, or its disk been unplugged.',
  NoModificationAllowedError: 'The file is in use or read-only. Close it elsewhere, and try again.',
};

/** The one place where a failure becomes words for the user. */
export function explain(error: unknown): string {
  if (error instanceof ReelError) return error.message;
  // Its own words are a programmer's, so they go to the log.
  console.warn(error);
  const known = error instanceof Error ? BROWSER_FAILURES[error.name] : undefined;
  return known ?? 'Something unexpected went wrong. Try again, or close and reopen VolleyReel.';
}

/** Cancelling is the user's own doing, so it shows nothing. */
export function notifyError(error: unknown): void {
  if (hasCode(error, 'cancelled')) return;
  useToast.setState({ toast: { message: explain(error), tone: 'error' } });
}
