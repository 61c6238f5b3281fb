import { clamp, sumOver } from '../../core/maths';
import { inOrder } from './in-order';
import { encodeRun, type Job, type Picture } from './pictures';
import { KEY_INTERVAL_S } from './platform';
import { bytesIn } from './rate-keeper';
import type { Run } from './schedule';

/** Enough for an encoder to settle after its key frame, in whole groups of four. */
const SAMPLE_FRAMES = 17;
/** A sample is taken for every so many frames, up to a most. */
const [FRAMES_A_SAMPLE, MOST_SAMPLES] = [50, 10];

const framesIn = (runs: readonly Run[]): number => sumOver(runs.map(({ times }) => times.length));

/** Short runs, spread evenly through these. */
function samplesOf(runs: readonly Run[]): Run[] {
  const total = framesIn(runs);
  const count = clamp(Math.round(total / FRAMES_A_SAMPLE), 1, MOST_SAMPLES);
  const middles = Array.from({ length: count }, (_, n) => ((n + 0.5) * total) / count);
  let before = 0;
  return runs.flatMap((run) => {
    const { length } = run.times;
    const first = (before += length) - length;
    return middles
      .filter((middle) => first <= middle && middle < before)
      .map((middle) => {
        const from = Math.max(
          0,
          Math.min(middle - first - SAMPLE_FRAMES / 2, length - SAMPLE_FRAMES),
        );
        return { ...run, times: run.times.slice(Math.floor(from)).slice(0, SAMPLE_FRAMES) };
      });
  });
}

/**
 * The bytes that these runs will take. At a constant quality that depends on the footage alone, and
 * a camera's own bit rate says little about it, so a few short samples are encoded. Key frames are
 * counted apart, since samples have many more of them than the reel does.
 */
export async function sampledBytes(runs: readonly Run[], job: Job): Promise<number> {
  const encoded = runs.filter(({ isCopied }) => !isCopied);
  const footage = encoded.filter(({ part }) => part.item.kind === 'footage');
  const samples = samplesOf(footage);
  const tasks = inOrder(
    samples.map((run) => () => encodeRun(run, job)),
    { concurrency: job.platform.concurrency, ahead: samples.length },
  );
  const pictures: Picture[] = [];
  try {
    for (let left = samples.length; left > 0; left--)
      pictures.push(...(await tasks.next()).pictures);
  } finally {
    await tasks.stop();
  }
  const [keyBytes = 0, otherBytes = 0] = [true, false].map((wanted) => {
    const own = pictures.filter(({ isKey }) => isKey === wanted);
    return bytesIn(own) / (own.length || 1);
  });

  const keysIn = (some: readonly Run[]): number =>
    sumOver(some.map(({ times }) => Math.ceil(times.length / (KEY_INTERVAL_S * job.format.fps))));
  const keys = keysIn(encoded.filter(({ part }) => !part.item.isCovered));
  const copied = sumOver(runs.map(({ copiedBytes }) => copiedBytes ?? 0));
  return copied + keys * keyBytes + (framesIn(footage) - keysIn(footage)) * otherBytes;
}
