import { releaseProxy, type Remote } from 'comlink';
import { ReelError, type ErrorCode } from '../../core/errors';
import type { Message } from '../../core/messages';
import type { Control } from '../engine';

/** A call's result on its way out of a worker. A thrown error would lose its code. */
export type Outcome<T> =
  { readonly value: T } | { readonly code: ErrorCode; readonly reason: Message };

export type ProgressListener = (share: number) => void;

/** What every worker offers beside its own calls. It has one call in hand at a time. */
export interface Cancellable {
  cancel(): void;
}

let current: AbortController | undefined;

export const cancel = (): void => current?.abort();

/** Runs one call inside a worker. */
export async function answer<T>(
  work: (control: Control) => Promise<T>,
  listener?: ProgressListener,
): Promise<Outcome<T>> {
  current = new AbortController();
  try {
    const onProgress = (share: number): void => void listener?.(share);
    return { value: await work({ signal: current.signal, onProgress }) };
  } catch (error) {
    if (error instanceof ReelError) return { code: error.code, reason: error.reason };
    throw error;
  } finally {
    (listener as Remote<ProgressListener> | undefined)?.[releaseProxy]();
  }
}
