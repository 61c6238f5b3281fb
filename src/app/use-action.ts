import { useRef, useState } from 'react';
import { notifyError } from './state/notices';

interface Action {
  readonly busy: boolean;
  /** Ignored while the one before is still under way, as after a double tap. */
  readonly run: (work: () => Promise<unknown>) => void;
}

/** Runs what a button starts, and shows its failure. */
export function useAction(onError: (error: unknown) => void = notifyError): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const run = (work: () => Promise<unknown>): void => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void work()
      .catch(onError)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  };
  return { busy, run };
}
