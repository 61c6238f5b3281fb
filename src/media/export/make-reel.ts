import { messageOf, ReelError, throwIfCancelled } from '../../core/errors';
import type { Piece } from '../../core/source';
import { clamp } from '../../core/maths';
import type { Control, ExportRequest, ExportResult } from '../engine';
import { openRecording } from '../recording/open/open';
import type { Recording } from '../recording/recording';
import { highestId, RENUMBERED_IDS, type ParameterSets } from '../h264/avc';
import { changesSize, copiableSets, whyNotFast } from './fast';
import { turned } from './framing';
import { encodeRun, type Job } from './pictures';
import { planReel, type Plan } from './plan';
import type { PictureFormat, Platform } from './platform';
import { correctRange } from './true-range';
import { writeReel, type Recipe } from './write-reel';
import { BT709 } from './yuv';

type Setting = Omit<Job, 'format'> & { readonly recordings: ReadonlyMap<string, Recording> };

async function planOf(
  { request, platform, recordings, signal }: Setting,
  copies: boolean,
): Promise<Plan> {
  const recordingOf = ({ file }: Piece): Recording => recordings.get(file.uri)!;
  const plan = await planReel(request.pieces, recordingOf, {
    copies,
    lanes: platform.lanes,
    signal,
  });
  if (plan.runs.length > 0) return plan;
  throw new ReelError('invalid', 'The recording has no frames in the kept clips.');
}

const rateOf = ({ fps }: Plan): number => clamp(Math.round(fps), 1, 240);

async function ordinaryRecipe(setting: Setting): Promise<Recipe> {
  const { width, height, bitrate } = setting.request;
  const plan = await planOf(setting, false);
  // Players guess at an untagged picture, and should guess the same for its reel.
  const isTagged = plan.parts.some(({ stretch }) => stretch.config.colorSpace?.matrix);
  const colour = isTagged ? BT709 : {};
  const format = { width, height, bitrate, colour, fps: rateOf(plan), besideCopies: false };
  return { plan, format, copying: null };
}

/** The sets that our encoder uses, which the index declares before it is known where they occur. */
async function trialSets(plan: Plan, job: Job): Promise<ParameterSets | null> {
  const run = plan.runs.find(({ isCopied }) => isCopied)!;
  const { sets, pictures } = await encodeRun({ ...run, times: run.times.slice(0, 1) }, job);
  return pictures.length > 0 && highestId(sets) <= RENUMBERED_IDS.highest ? sets : null;
}

/** How to make a fast export, or why it cannot be made. */
async function fastRecipe(setting: Setting): Promise<Recipe | string> {
  const { request } = setting;
  const recordings = [...setting.recordings.values()];
  const obstacle = whyNotFast(
    request,
    recordings.flatMap(({ stretches }) => stretches),
  );
  if (obstacle) return obstacle;
  const plan = await planOf(setting, true);
  if (!plan.runs.some(({ isCopied }) => isCopied)) {
    return 'No clip holds a key frame from which the picture could be copied.';
  }
  for (const part of plan.parts) {
    if (await changesSize(part))
      return 'The picture changes its size midway, and has to be fitted.';
  }

  const {
    stretches: [source],
    file,
    durationMs,
  } = recordings[0]!;
  const sourceBitrate = (8000 * file.size) / durationMs;
  const format: PictureFormat = {
    ...turned(source, source.rotation),
    fps: rateOf(plan),
    bitrate: Math.round(Math.max(request.bitrate, sourceBitrate)),
    colour: source.config.colorSpace ?? {},
    besideCopies: true,
  };
  const ownSets = await trialSets(plan, { ...setting, format });
  if (!ownSets) return 'This device cannot join its own frames to those of the recording.';
  return { plan, format, copying: { source, ownSets, copiedSets: copiableSets(source)! } };
}

function checkOverlay({ overlay, width, height }: ExportRequest): void {
  if (!overlay) return;
  const { x, y, width: across, height: down } = overlay.box;
  const isEven = [x, y, across, down].every((value) => value >= 0 && value % 2 === 0);
  if (isEven && x + across <= width && y + down <= height) return;
  throw new ReelError('invalid', 'The scoreboard does not fit the picture.');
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
    checkOverlay(request);
    for (const { file } of request.pieces) {
      if (!recordings.has(file.uri))
        recordings.set(file.uri, await openRecording(platform.host, file.uri));
    }
    for (const { stretches } of recordings.values()) {
      for (const stretch of stretches) await correctRange(stretch);
    }
    const setting = { request, platform, signal, recordings };
    const fast = request.fast && recordings.size > 0 ? await fastRecipe(setting) : null;
    const recipe = fast && typeof fast === 'object' ? fast : await ordinaryRecipe(setting);
    const { bytes, damaged } = await writeReel(recipe, setting, onProgress);
    const durationMs = Math.round(recipe.plan.durationS * 1000);
    return {
      durationMs,
      bytes,
      notFastBecause: typeof fast === 'string' ? fast : null,
      ...(damaged.length > 0 && { damaged }),
    };
  } catch (error) {
    throwIfCancelled(signal);
    if (error instanceof ReelError) throw error;
    const message = `This device could not encode the reel (${messageOf(error).split('\n')[0]}).`;
    throw new ReelError('codec', `${message} Try a lower resolution.`, { cause: error });
  } finally {
    for (const recording of recordings.values()) recording.close();
  }
}
