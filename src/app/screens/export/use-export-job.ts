import { useEffect, useRef, useState } from 'react';
import { hasCode } from '../../../core/errors';
import { timeLeftEstimator } from '../../../jobs/time-left';
import type { Control } from '../../../media/engine';
import { device } from '../../platform/device';
import { installation } from '../../platform/installation';
import { outputs } from '../../platform/outputs';
import { currentProject } from '../../state/project';
import { library } from '../../state/saving';
import { throttled } from '../../throttled';
import { useAction } from '../../use-action';
import { reelNameFor } from './file-names';
import { saveReel, writeReel, type ReelOptions, type Stage, type WrittenReel } from './write-reel';

export type ExportJob =
  | { readonly phase: 'idle' }
  | {
      readonly phase: 'running';
      readonly stage: Stage;
      readonly share: number;
      readonly leftMs: number | null;
    }
  | { readonly phase: 'done'; readonly reel: WrittenReel }
  | { readonly phase: 'failed'; readonly error: unknown };

interface Exporting {
  readonly job: ExportJob;
  start(options: ReelOptions): void;
  cancel(): void;
  /** Asks again where a finished reel is to go. */
  save(reel: WrittenReel): Promise<void>;
  reset(): void;
}

const IDLE: ExportJob = { phase: 'idle' };

async function suggestName({ shape }: ReelOptions): Promise<string> {
  const { name, highlights } = currentProject();
  const kind = `${shape === 'vertical' ? 'vertical ' : ''}${highlights ? 'highlights' : 'reel'}`;
  const taken = (await library().finishedReels()).map((reel) => reel.targetName);
  return reelNameFor(name, kind, taken);
}

/** One export at a time, which leaving the screen cancels. */
export function useExportJob(): Exporting {
  const [job, setJob] = useState(IDLE);
  const stop = useRef<AbortController>(null);
  const { run } = useAction((error) =>
    setJob(hasCode(error, 'cancelled') ? IDLE : { phase: 'failed', error }),
  );
  useEffect(() => () => stop.current?.abort(), []);

  async function exportWith(options: ReelOptions): Promise<void> {
    stop.current = new AbortController();
    const { signal } = stop.current;
    const target = await outputs.chooseTarget(await suggestName(options));
    if (!target) return;

    const controlFor = (stage: Stage): Control => {
      const timeLeft = timeLeftEstimator();
      setJob({ phase: 'running', stage, share: 0, leftMs: null });
      const report = (share: number): void =>
        setJob((now) =>
          now.phase === 'running' ? { ...now, share, leftMs: timeLeft(share) } : now,
        );
      return { signal, onProgress: throttled(report) };
    };
    const holds = [device.keepAwake(), installation.warnOnClose()];
    try {
      setJob({ phase: 'done', reel: await writeReel(target, options, controlFor) });
    } finally {
      holds.forEach((release) => release());
    }
  }

  return {
    job,
    start: (options) => run(() => exportWith(options)),
    cancel: () => stop.current?.abort(),
    save: async (reel) => setJob({ phase: 'done', reel: await saveReel(reel) }),
    reset: () => setJob(IDLE),
  };
}
