import { messageOf, ReelError, throwIfCancelled } from '../../core/errors';
import { clamp } from '../../core/maths';
import { whyNotFast, type NotFastReason } from '../../core/reel/fast';
import type { ReelItem } from '../../core/reel/items';
import type { Control, ExportRequest, ExportResult } from '../engine';
import { openRecording } from '../recording/open/open';
import type { Recording } from '../recording/recording';
import { highestId, RENUMBERED_IDS, type ParameterSets } from '../h264/avc';
import { changesSize, copiableSets, whyNotCopiable } from './fast';
import { turned } from './framing';
import { encodeRun, type Job } from './pictures';
import type { PictureFormat, Platform } from './platform';
import { scheduleItems, type Schedule } from './schedule';
import { correctRange } from './true-range';
import { writeMp4, type Recipe } from './write-mp4';
import { BT709 } from './yuv';

type Setting = Omit<Job, 'format'> & { readonly recordings: ReadonlyMap<string, Recording> };

async function scheduleOf(
  { request, platform, recordings, signal }: Setting,
  copies: boolean,
): Promise<Schedule> {
  const recordingOf = ({ file }: ReelItem): Recording => recordings.get(file.uri)!;
  const schedule = await scheduleItems(request.items, recordingOf, {
    copies,
    concurrency: platform.concurrency,
    signal,
  });
  if (schedule.runs.length > 0) return schedule;
  throw new ReelError('invalid', { id: 'noFramesInReel' });
}

const rateOf = ({ fps }: Schedule): number => clamp(Math.round(fps), 1, 240);

async function ordinaryRecipe(setting: Setting): Promise<Recipe> {
  const { width, height, bitrate } = setting.request;
  const schedule = await scheduleOf(setting, false);
  // Players guess at an untagged picture, and should guess the same for its reel.
  const isTagged = schedule.parts.some(({ period }) => period.config.colorSpace?.matrix);
  const colour = isTagged ? BT709 : {};
  const format = { width, height, bitrate, colour, fps: rateOf(schedule), besideCopies: false };
  return { schedule, format, copying: null };
}

/** The sets that our encoder uses, which the index declares before it is known where they occur. */
async function trialSets(schedule: Schedule, job: Job): Promise<ParameterSets | null> {
  const run = schedule.runs.find(({ isCopied }) => isCopied)!;
  const { sets, pictures } = await encodeRun({ ...run, times: run.times.slice(0, 1) }, job);
  return pictures.length > 0 && highestId(sets) <= RENUMBERED_IDS.highest ? sets : null;
}

/** How to make a fast export, or why it cannot be made. */
async function fastRecipe(setting: Setting): Promise<Recipe | NotFastReason> {
  const { request } = setting;
  const recordings = [...setting.recordings.values()];
  const obstacle =
    whyNotFast(request) ??
    whyNotCopiable(
      recordings.flatMap(({ periods }) => periods),
      request,
    );
  if (obstacle) return obstacle;
  const schedule = await scheduleOf(setting, true);
  if (!schedule.runs.some(({ isCopied }) => isCopied)) return { id: 'notFastNoKeyFrame' };
  for (const part of schedule.parts) {
    if (await changesSize(part)) return { id: 'notFastChangingSize' };
  }

  const {
    periods: [source],
    file,
    durationMs,
  } = recordings[0]!;
  const sourceBitrate = (8000 * file.size) / durationMs;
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

/** `MediaEngine.export`, for either platform. */
export async function makeReel(
  request: ExportRequest,
  platform: Platform,
  { signal = new AbortController().signal, onProgress }: Control = {},
): Promise<ExportResult> {
  const recordings = new Map<string, Recording>();
  try {
    throwIfCancelled(signal);
    checkOverlays(request);
    for (const { file } of request.items) {
      if (!recordings.has(file.uri))
        recordings.set(file.uri, await openRecording(platform.host, file.uri));
    }
    for (const { periods } of recordings.values()) {
      for (const period of periods) await correctRange(period);
    }
    const setting = { request, platform, signal, recordings };
    const fast = request.fast && recordings.size > 0 ? await fastRecipe(setting) : null;
    const recipe = fast && 'schedule' in fast ? fast : await ordinaryRecipe(setting);
    const { bytes, damaged } = await writeMp4(recipe, setting, onProgress);
    const durationMs = Math.round(recipe.schedule.durationS * 1000);
    return {
      durationMs,
      bytes,
      notFastBecause: fast && 'id' in fast ? fast : null,
      ...(damaged.length > 0 && { damaged }),
    };
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof ReelError) throw error;
    const detail = messageOf(error).split('\n')[0]!;
    throw new ReelError('codec', { id: 'encodingFailed', detail }, { cause: error });
  } finally {
    for (const recording of recordings.values()) recording.close();
  }
}
