import { useEffect, useState } from 'react';
import { notifyError } from './state/notices';

/**
 * What `load` resolves to; undefined until then, and when it fails, which is shown. It runs again
 * when `load` changes, so that must be stable. The value before stays on show meanwhile.
 */
export function useLoaded<T>(load: (signal: AbortSignal) => Promise<T>): T | undefined {
  const [value, setValue] = useState<T>();
  useEffect(() => {
    const stale = new AbortController();
    load(stale.signal).then(
      (loaded) => stale.signal.aborted || setValue(() => loaded),
      (error: unknown) => stale.signal.aborted || notifyError(error),
    );
    return () => stale.abort();
  }, [load]);
  return value;
}
