import { create } from 'zustand';
import { hasCode, messageOf, ReelError } from '../../core/errors';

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

/** The one place where a failure becomes words for the user. */
export const explain = (error: unknown): string =>
  error instanceof ReelError ? error.message : `Something went wrong: ${messageOf(error)}`;

/** Cancelling is the user's own doing, so it shows nothing. */
export function notifyError(error: unknown): void {
  if (hasCode(error, 'cancelled')) return;
  useToast.setState({ toast: { message: explain(error), tone: 'error' } });
}
