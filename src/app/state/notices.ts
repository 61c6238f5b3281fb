import { create } from 'zustand';
import { hasCode, ReelError } from '../../core/errors';
import { word, type Message } from '../../core/messages';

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
const BROWSER_FAILURES: Readonly<Record<string, Message>> = {
  QuotaExceededError: { id: 'browserStorageFull' },
  NotAllowedError: { id: 'browserRefused' },
  SecurityError: { id: 'browserRefused' },
  NotFoundError: { id: 'browserFileGone' },
  NotReadableError: { id: 'browserFileUnreadable' },
  NoModificationAllowedError: { id: 'browserFileInUse' },
};

/** What to tell the user of any failure. */
export function reasonFor(error: unknown): Message {
  if (error instanceof ReelError) return error.reason;
  // Its own words are a programmer's, so they go to the log.
  console.warn(error);
  const known = error instanceof Error ? BROWSER_FAILURES[error.name] : undefined;
  return known ?? { id: 'unexpectedFailure' };
}

export const explain = (error: unknown): string => word(reasonFor(error));

/** Cancelling is the user's own doing, so it shows nothing. */
export function notifyError(error: unknown): void {
  if (hasCode(error, 'cancelled')) return;
  useToast.setState({ toast: { message: explain(error), tone: 'error' } });
}
