import { ReelError, throwIfCancelled } from '../../../core/errors';
import type { Recording } from '../recording';
import type { ParameterSets } from './avc';
import { inOrder, type InOrder } from './in-order';
import { Mp4Writer } from './mp4-writer';
import { copyRun, encodeRun, type EncodedRun, type Job } from './pictures';
import { reelClock, shownAt, SLACK_S, type Plan, type Run } from './plan';
import type { PictureFormat } from './platform';
import { soundFormatOf, soundTasks } from './soundtrack';

export interface Recipe {
  readonly plan: Plan;
  readonly format: PictureFormat;
  /** For a fast export; otherwise null. */
  readonly copying: {
    readonly source: Recording;
    readonly copiedSets: ParameterSets;
    readonly ownSets: ParameterSets;
  } | null;
}

const AAC_FRAME = 1024;
/** Encoders add a few frames before and after the sound. */
const SPARE_AAC_FRAMES = 16;
const SOUND_BLOCKS_AHEAD = 6;
/** The work of copying a frame and encoding its sound, beside that of encoding the frame. */
const COPY_COST = 0.05;

function progressCounter(
  runs: readonly Run[],
  report?: (share: number) => void,
): (run: Run) => void {
  const costOf = ({ isCopied }: Run): number => (isCopied ? COPY_COST : 1);
  const total = runs.reduce((sum, run) => sum + run.frameCount * costOf(run), 0);
  let [done, reported] = [0, 0];
  return (run) => {
    done += costOf(run) / total;
    if (done - reported >= 0.001 && done < 1) report?.((reported = done));
  };
}

/** Feeds the writer run by run, keeping the sound level with the picture so that neither piles up. */
async function interleave(
  { plan, copying }: Recipe,
  writer: Mp4Writer,
  work: { pictures: InOrder<EncodedRun>; sound: InOrder<number>; soundBlocks: number },
  { signal, onCopied }: { signal: AbortSignal; onCopied: (run: Run) => void },
): Promise<void> {
  let [soundS, blocksLeft] = [0, work.soundBlocks];
  const soundUpTo = async (reelS: number): Promise<void> => {
    for (; soundS <= reelS && blocksLeft > 0; blocksLeft--) {
      throwIfCancelled(signal);
      soundS = await work.sound.next();
    }
  };
  const lastRun = plan.runs.at(-1)!;
  const finalS = shownAt(lastRun, lastRun.lastS);
  for (const run of plan.runs) {
    const { sets, pictures } = run.isCopied
      ? { sets: copying!.ownSets, pictures: copyRun(run) }
      : await work.pictures.next();
    for await (const picture of pictures) {
      throwIfCancelled(signal);
      await soundUpTo(picture.reelS);
      // The muxer ends each frame where the next begins, so only the very last needs a true length.
      const isFinal = picture.reelS > finalS - SLACK_S;
      await writer.add(picture, sets, isFinal ? plan.durationS - picture.reelS : 1 / plan.fps);
      if (run.isCopied) onCopied(run);
    }
  }
  if (writer.count === 0) {
    throw new ReelError(
      'badFile',
      'The picture of every kept clip is damaged and cannot be decoded.',
    );
  }
  await soundUpTo(Infinity);
}

/** Encodes, copies and writes what a recipe lays out. Resolves to the file's size. */
export async function writeReel(
  recipe: Recipe,
  { request, platform, signal }: Omit<Job, 'format'>,
  onProgress?: (share: number) => void,
): Promise<number> {
  const { plan, format, copying } = recipe;
  const undo: (() => Promise<unknown>)[] = [];
  const halt = new AbortController();
  const job = { request, platform, format, signal: AbortSignal.any([signal, halt.signal]) };
  try {
    const file = await platform.openFile();
    undo.push(() => file.abandon());

    const soundFormat = await soundFormatOf([...new Set(plan.parts.map((part) => part.recording))]);
    const encoder = soundFormat && (await platform.openSoundEncoder(soundFormat));
    undo.push(async () => encoder?.close());
    const toReel = reelClock(request.pieces, plan);
    const writer = new Mp4Writer(file, {
      format,
      orientation: { rotation: copying?.source.rotation ?? 0, flip: copying?.source.flip ?? false },
      frameCount: plan.runs.reduce((sum, run) => sum + run.frameCount, 0),
      copiedSets: copying?.copiedSets ?? null,
      sound: encoder && {
        source: encoder.source,
        packetCount:
          Math.ceil((plan.durationS * soundFormat.sampleRate) / AAC_FRAME) + SPARE_AAC_FRAMES,
      },
      chapters: request.chapters.map(({ startMs, title }) => ({ startS: toReel(startMs), title })),
    });
    undo.push(() => writer.cancel());
    await writer.start();

    const count = progressCounter(plan.runs, onProgress);
    const blocks = encoder ? soundTasks(plan.parts, soundFormat, encoder) : [];
    const sound = inOrder(blocks, { lanes: 2, ahead: SOUND_BLOCKS_AHEAD });
    const pictures = inOrder(
      plan.runs
        .filter((run) => !run.isCopied)
        .map((run) => () => encodeRun(run, job, () => count(run))),
      { lanes: platform.lanes, ahead: 2 * platform.lanes + 2 },
    );
    undo.push(() => Promise.all([sound.stop(), pictures.stop()]));

    const work = { pictures, sound, soundBlocks: blocks.length };
    await interleave(recipe, writer, work, { signal, onCopied: count });
    await encoder?.finish();
    const bytes = await writer.finish();
    await file.close();
    onProgress?.(1);
    return bytes;
  } catch (error) {
    halt.abort();
    // The first failure is the one to report.
    for (const step of undo.reverse()) await step().catch(() => undefined);
    throw error;
  }
}
