import { NativeFailure, type Call, type Calls } from './binding';
import { hasReason } from './failures';
import type { Presence } from './host';

const NEED_CODECS: readonly (keyof Calls)[] = [
  'pictureRows',
  'soundRows',
  'writeVideo',
  'writeAudio',
];
/**
 * The wait after each loss of a codec while the app is in front. The app that the user has just
 * left may hold on to it for some seconds, and giving up costs a whole export.
 */
const RETRY_MS = [500, 1000, 2000, 4000, 8000];

function wait(lengthMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, lengthMs);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });
}

function untilForeground(presence: Presence, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      stopListening();
      signal?.removeEventListener('abort', end);
      resolve();
    };
    const stopListening = presence.onForegroundChange((foreground) => foreground && end());
    signal?.addEventListener('abort', end);
  });
}

/**
 * Runs the calls that need codecs only while the app is in front, and again if it left meanwhile.
 * Not even their success counts then: a decoder that was taken away can leave silence, and iOS
 * draws nothing in the background.
 */
export function inForeground(call: Call, presence: Presence): Call {
  return async (name, request, control = {}) => {
    if (!NEED_CODECS.includes(name)) return call(name, request, control);
    const { signal } = control;
    for (let losses = 0; ;) {
      while (!presence.isForeground() && !signal?.aborted) await untilForeground(presence, signal);
      if (signal?.aborted) throw new NativeFailure('cancelled', 'Cancelled');

      const attempt = new AbortController();
      const stop = (): void => attempt.abort();
      const stopListening = presence.onForegroundChange((foreground) => foreground || stop());
      signal?.addEventListener('abort', stop);
      try {
        const answer = await call(name, request, { ...control, signal: attempt.signal });
        if (!attempt.signal.aborted) return answer;
      } catch (error) {
        if (attempt.signal.aborted) continue;
        const waitMs = RETRY_MS[losses++];
        if (!hasReason(error, 'interrupted') || waitMs === undefined) throw error;
        await wait(waitMs, attempt.signal);
      } finally {
        if (attempt.signal.aborted) losses = 0;
        stopListening();
        signal?.removeEventListener('abort', stop);
      }
    }
  };
}
