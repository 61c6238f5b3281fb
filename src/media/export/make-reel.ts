import { messageOf, ReelError, throwIfCancelled } from '../../core/errors';
import { clamp } from '../../core/maths';
import { overheadBytes } from '../../core/reel/budget';
import { whyNotFast, type NotFastReason } from '../../core/reel/fast';
import type { Control, ExportRequest, ExportResult, SizeRequest } from '../engine';
import { highestId, RENUMBERED_IDS, type ParameterSets } from '../h264/avc';
import { changesSize, copiableSets, whyNotCopiable } from './fast';
import { turned } from './framing';
import { encodeRun, type Job } from './pictures';
import type { PictureFormat, Platform } from './platform';
import { Recordings } from './recordings';
import { sampledBytes } from './sample-size';
import { scheduleItems, type Schedule } from './schedule';
import { soundFormatOf } from './soundtrack';
import { writeMp4, type Recipe } from './write-mp4';
import { BT709 } from './yuv';

type Setting = Omit<Job, 'format'>;

async function scheduleOf(
  { request, platform, recordings, signal }: Setting,
  copies: boolean,
): Promise<Schedule> {
  const schedule = await scheduleItems(request.items, recordings, {
    copies,
    maxFps: request.budget?.maxFps ?? Infinity,
    concurrency: platform.concurrency,
    signal,
  });
  if (schedule.runs.length > 0) return schedule;
  throw new ReelError('invalid', { id: 'noFramesInReel' });
}

const rateOf = ({ fps }: Schedule): number => clamp(Math.round(fps), 1, 240);

async function ordinaryRecipe(setting: Setting): Promise<Recipe> {
  const { width, height, bitrate, budget } = setting.request;
  const schedule = await scheduleOf(setting, false);
  // Players guess at an untagged picture, and should guess the same for its reel.
  const isTagged = schedule.parts.some(({ period }) => period.config.colorSpace?.matrix);
  const colour = isTagged ? BT709 : {};
  const format = { width, height, bitrate, colour, fps: rateOf(schedule), besideCopies: false };
  return { schedule, format: { ...format, keepsToBitrate: !!budget }, copying: null };
}

/** The sets that our encoder uses, which the index declares before it is known where they occur. */
async function trialSets(schedule: Schedule, job: Job): Promise<ParameterSets | null> {
  const run = schedule.runs.find(({ isCopied }) => isCopied)!;
  const { sets, pictures } = await encodeRun({ ...run, times: run.times.slice(0, 1) }, job);
  return pictures.length > 0 && highestId(sets) <= RENUMBERED_IDS.highest ? sets : null;
}

/** How to make a fast export, or why it cannot be made. */
async function fastRecipe(setting: Setting): Promise<Recipe | NotFastReason> {
  const { request, recordings } = setting;
  const first = request.items[0]!;
  // The first file usually settles it, and spares looking for key frames that could not be copied.
  const early =
    whyNotFast(request) ??
    (await recordings.use(first, async ({ periods }) => whyNotCopiable(periods, request)));
  if (early) return early;
  const schedule = await scheduleOf(setting, true);
  const obstacle = whyNotCopiable(
    schedule.parts.map(({ period }) => period),
    request,
  );
  if (obstacle) return obstacle;
  if (!schedule.runs.some(({ isCopied }) => isCopied)) return { id: 'notFastNoKeyFrame' };
  for (const part of schedule.parts) {
    if (await recordings.use(part.item, (recording) => changesSize(part, recording)))
      return { id: 'notFastChangingSize' };
  }

  const source = schedule.parts[0]!.period;
  const sourceBitrate = (8000 * first.file.size) / first.file.durationMs;
  const format: PictureFormat = {
    ...turned(source, source.rotation),
    fps: rateOf(schedule),
    bitrate: Math.round(Math.max(request.bitrate, sourceBitrate)),
    colour: source.config.colorSpace ?? {},
    besideCopies: true,
  };
  const ownSets = await trialSets(schedule, { ...setting, format });
  if (!ownSets) return { id: 'notFastEncoder' };
  return { schedule, format, copying: { source, ownSets, copiedSets: copiableSets(source)! } };
}

function checkOverlays({ overlays, width, height }: ExportRequest): void {
  const fits = overlays.every(({ box }) => {
    const isEven = Object.values(box).every((value) => value >= 0 && value % 2 === 0);
    return isEven && box.x + box.width <= width && box.y + box.height <= height;
  });
  if (!fits) throw new ReelError('invalid', { id: 'overlayOutside' });
}

/** Opens a request's files, finds how its reel can be made, and words whatever `work` fails with. */
async function withRecipe<T>(
  job: Omit<Setting, 'recordings'>,
  work: (recipe: Recipe, setting: Setting, notFastBecause: NotFastReason | null) => Promise<T>,
): Promise<T> {
  const { request, platform, signal } = job;
  const setting = { ...job, recordings: new Recordings(request.items, platform.host) };
  try {
    throwIfCancelled(signal);
    checkOverlays(request);
    const fast = request.fast && request.items.length > 0 ? await fastRecipe(setting) : null;
    if (fast && 'schedule' in fast) return await work(fast, setting, null);
    return await work(await ordinaryRecipe(setting), setting, fast);
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof ReelError) throw error;
    const detail = messageOf(error).split('\n')[0]!;
    throw new ReelError('codec', { id: 'encodingFailed', detail }, { cause: error });
  } finally {
    await setting.recordings.close();
  }
}

/** `MediaEngine.export`, for either platform. */
export function makeReel(
  request: ExportRequest,
  platform: Platform,
  { signal = new AbortController().signal, onProgress }: Control = {},
): Promise<ExportResult> {
  const job = { request, platform, signal };
  return withRecipe(job, async (recipe, setting, notFastBecause) => {
    const { bytes, damaged } = await writeMp4(recipe, setting, onProgress);
    const durationMs = Math.round(recipe.schedule.durationS * 1000);
    return { durationMs, bytes, notFastBecause, ...(damaged.length > 0 && { damaged }) };
  });
}

/** `MediaEngine.estimate`, for either platform. It opens no file to write. */
export function estimateSize(
  wanted: SizeRequest,
  platform: Platform,
  { signal = new AbortController().signal }: Control = {},
): Promise<number> {
  const job = {
    request: { ...wanted, overlays: [], chapters: [], targetUri: '' },
    platform,
    signal,
  };
  return withRecipe(job, async ({ schedule, format }, setting) => {
    const sound = soundFormatOf(schedule, wanted);
    const overhead = overheadBytes(
      { items: wanted.items, mute: !sound, durationMs: 1000 * schedule.durationS },
      { soundBitrate: sound?.bitrate ?? 0, maxFps: Infinity },
    );
    return Math.round(overhead + (await sampledBytes(schedule.runs, { ...setting, format })));
  });
}
