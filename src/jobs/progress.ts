import type { Control } from '../media/engine';

/** `following` works out a vertical reel's crop, and takes time only if features must be decoded. */
export type Stage = 'analysing' | 'following' | 'writing' | 'converting';

export interface Progress {
  readonly stage: Stage;
  /** Of this stage, from 0 to 1. */
  readonly share: number;
  /** Of this stage. Null while it is too early to say. */
  readonly leftMs: number | null;
}

export interface JobControl {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: Progress) => void;
}

/** Before this much work has been timed, an estimate would jump about. */
const SETTLE_MS = 1500;
/** Drawing progress more often than this only slows the work. */
const REPORT_MS = 100;

/**
 * Begins a stage of a job, and gives the control to hand to its work. The pace is timed from the
 * work's first report, so what it found in the cache does not count.
 */
export function beginStage(stage: Stage, { signal, onProgress }: JobControl): Control {
  let first: { share: number; at: number } | undefined;
  let last = { share: 0, at: -Infinity };
  onProgress?.({ stage, share: 0, leftMs: null });
  return {
    signal,
    onProgress(share) {
      const at = Date.now();
      first ??= { share, at };
      const isNewTenth = Math.floor(share * 10) !== Math.floor(last.share * 10);
      if (at - last.at < REPORT_MS && !isNewTenth) return;
      last = { share, at };
      const [elapsed, done] = [at - first.at, share - first.share];
      const leftMs = elapsed < SETTLE_MS || done <= 0 ? null : (elapsed * (1 - share)) / done;
      onProgress?.({ stage, share, leftMs });
    },
  };
}
