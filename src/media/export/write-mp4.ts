import { ReelError, throwIfCancelled } from '../../core/errors';
import type { Damage } from '../../core/reel/damage';
import type { ParameterSets } from '../h264/avc';
import { DamageLog } from './damage-log';
import { inOrder, type InOrder } from './in-order';
import { Mp4Writer } from './mp4-writer';
import { copyRun, encodeRun, type EncodedRun, type Job, type Picture } from './pictures';
import type { PictureFormat } from './platform';
import { RateKeeper } from './rate-keeper';
import type { PeriodFacts, Recordings } from './recordings';
import { scheduledTime, shownAt, SLACK_S, type Run, type Schedule } from './schedule';
import { soundFormatOf, soundTasks } from './soundtrack';

export interface Recipe {
  readonly schedule: Schedule;
  readonly format: PictureFormat;
  /** For a fast export; otherwise null. */
  readonly copying: {
    readonly source: PeriodFacts;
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
  const total = runs.reduce((sum, run) => sum + run.times.length * costOf(run), 0);
  let [done, reported] = [0, 0];
  return (run) => {
    done += costOf(run) / total;
    if (done - reported >= 0.001 && done < 1) report?.((reported = done));
  };
}

/** Feeds the writer run by run, keeping the sound level with the picture so that neither piles up. */
async function interleave(
  { schedule, copying }: Recipe,
  writer: Mp4Writer,
  work: {
    pictures: InOrder<EncodedRun>;
    sound: InOrder<number>;
    soundBlocks: number;
    recordings: Recordings;
  },
  {
    signal,
    damage,
    onCopied,
  }: { signal: AbortSignal; damage: DamageLog; onCopied: (run: Run) => void },
): Promise<void> {
  let [soundS, blocksLeft] = [0, work.soundBlocks];
  const soundUpTo = async (reelS: number): Promise<void> => {
    for (; soundS <= reelS && blocksLeft > 0; blocksLeft--) {
      throwIfCancelled(signal);
      soundS = await work.sound.next();
    }
  };
  const lastRun = schedule.runs.at(-1)!;
  const finalS = shownAt(lastRun, lastRun.times.at(-1)!);
  // Each picture waits for the next, since only then is it known not to be the last.
  let held: { picture: Picture; sets: ParameterSets } | undefined;
  let [hasFinal, hasFootage] = [false, false];
  const write = ({ picture, sets }: NonNullable<typeof held>, lastsToEnd: boolean) =>
    writer.add(picture, sets, lastsToEnd ? schedule.durationS - picture.reelS : 1 / schedule.fps);
  // The muxer ends each frame where the next begins, so only the very last needs a true length.
  const isFinal = ({ reelS }: Picture): boolean => reelS > finalS - SLACK_S;
  for (const run of schedule.runs) {
    const { sets, pictures } = run.isCopied
      ? {
          sets: copying!.ownSets,
          pictures: work.recordings.stream(run.part.item, (recording) => copyRun(run, recording)),
        }
      : await work.pictures.next();
    const intactS: number[] = [];
    for await (const picture of pictures) {
      throwIfCancelled(signal);
      await soundUpTo(picture.reelS);
      if (held) await write(held, isFinal(held.picture));
      held = { picture, sets };
      hasFinal ||= isFinal(picture);
      hasFootage ||= !run.part.item.isCovered;
      if (!picture.isPatched) intactS.push(picture.reelS);
      if (run.isCopied) onCopied(run);
    }
    damage.addMissingFrames(run, intactS);
  }
  if (!held || !hasFootage) {
    throw new ReelError('badFile', { id: 'allFramesDamaged' });
  }
  // Where the reel's end is damaged, the picture stays up for as long as the sound goes on.
  await write(held, isFinal(held.picture) || !hasFinal);
  await soundUpTo(Infinity);
}

/** Encodes, copies and writes what a recipe lays out. Resolves to the file's size and the damage met. */
export async function writeMp4(
  recipe: Recipe,
  { request, platform, recordings, signal }: Omit<Job, 'format'>,
  onProgress?: (share: number) => void,
): Promise<{ bytes: number; damaged: Damage[] }> {
  const damage = new DamageLog();
  const { schedule, format, copying } = recipe;
  const undo: (() => Promise<unknown>)[] = [];
  const halt = new AbortController();
  const job = {
    request,
    platform,
    recordings,
    format,
    signal: AbortSignal.any([signal, halt.signal]),
  };
  try {
    const file = await platform.openFile();
    undo.push(() => file.abandon());

    const soundFormat = soundFormatOf(schedule, request);
    const encoder = soundFormat && (await platform.openSoundEncoder(soundFormat));
    undo.push(async () => encoder?.close());
    const writer = new Mp4Writer(file, {
      format,
      orientation: { rotation: copying?.source.rotation ?? 0, flip: copying?.source.flip ?? false },
      frameCount: schedule.runs.reduce((sum, run) => sum + run.times.length, 0),
      copiedSets: copying?.copiedSets ?? null,
      sound: encoder && {
        source: encoder.source,
        packetCount:
          Math.ceil((schedule.durationS * soundFormat.sampleRate) / AAC_FRAME) + SPARE_AAC_FRAMES,
      },
      chapters: request.chapters.map(({ startMs, title }) => ({
        startS: scheduledTime(schedule, startMs),
        title,
      })),
    });
    undo.push(() => writer.cancel());
    await writer.start();

    const count = progressCounter(schedule.runs, onProgress);
    const blocks = encoder
      ? soundTasks(schedule.parts, recordings, soundFormat, encoder, (part, span) =>
          damage.add(part, span),
        )
      : [];
    const sound = inOrder(blocks, { concurrency: 2, ahead: SOUND_BLOCKS_AHEAD });
    const keeper = format.keepsToBitrate ? new RateKeeper(schedule, format) : null;
    const encode = (run: Run): Promise<EncodedRun> => {
      const encodeAs = (own: PictureFormat): Promise<EncodedRun> =>
        encodeRun(run, { ...job, format: own }, () => count(run));
      return keeper ? keeper.encode(run, encodeAs) : encodeAs(format);
    };
    const pictures = inOrder(
      schedule.runs.filter((run) => !run.isCopied).map((run) => () => encode(run)),
      { concurrency: platform.concurrency, ahead: 2 * platform.concurrency + 2 },
    );
    undo.push(() => Promise.all([sound.stop(), pictures.stop()]));

    const work = { pictures, sound, soundBlocks: blocks.length, recordings };
    await interleave(recipe, writer, work, { signal, damage, onCopied: count });
    await encoder?.finish();
    const bytes = await writer.finish();
    await file.close();
    onProgress?.(1);
    return { bytes, damaged: damage.spans };
  } catch (error) {
    halt.abort();
    // The first failure is the one to report.
    for (const step of undo.reverse()) await step().catch(() => undefined);
    throw error;
  }
}
