import { EncodedPacketSink, VideoSample, VideoSampleSink } from 'mediabunny';
import { ReelError, throwIfCancelled } from '../../core/errors';
import { windowCentreAt } from '../../core/reel/items';
import { firstIndex } from '../../core/span';
import type { ExportRequest } from '../engine';
import {
  isPrivateData,
  isSlice,
  parameterSetsIn,
  renumbered,
  splitAtStartCodes,
  splitByLengths,
  isIdr,
  unitsOf,
  type ParameterSets,
} from '../h264/avc';
import { framingOf, placementFor, shownSize, type Framing } from './framing';
import { plannedTime, shownAt, SLACK_S, videoOf, type Run } from './schedule';
import type { Recording } from '../recording/recording';
import type { Recordings } from './recordings';
import type { EncoderChoice, FrameLayout, PictureFormat, Platform } from './platform';
import { blend, spriteReader } from './sprite';
import { blackPicture, BT709 } from './yuv';

/** One frame of the reel. They travel in decoding order. */
export interface Picture {
  readonly units: readonly Uint8Array[];
  readonly isKey: boolean;
  readonly reelS: number;
  /** The decoder met damage in it, and guessed. */
  readonly isPatched?: boolean;
}

export interface EncodedRun {
  readonly sets: ParameterSets;
  /** Empty if the whole run is damaged. */
  readonly pictures: readonly Picture[];
}

export interface Job {
  readonly request: ExportRequest;
  readonly platform: Platform;
  readonly recordings: Recordings;
  readonly format: PictureFormat;
  readonly signal: AbortSignal;
}

/** A run's frames. After damage they go on from the next key frame. */
async function* decode({ part, times }: Run, recording: Recording): AsyncGenerator<VideoSample> {
  const video = videoOf(part, recording);
  const [firstS, lastS] = [times[0]!, times.at(-1)!];
  for (let fromS = firstS; fromS <= lastS;) {
    let reachedS = fromS;
    try {
      for await (const sample of new VideoSampleSink(video).samples(fromS, lastS + SLACK_S)) {
        try {
          if (sample.timestamp < fromS - SLACK_S) continue;
          reachedS = sample.timestamp;
          yield sample;
        } finally {
          sample.close();
        }
      }
      return;
    } catch (error) {
      if (error instanceof ReelError) throw error;
      const [packets, options] = [new EncodedPacketSink(video), { metadataOnly: true }];
      const key = await packets.getKeyPacket(reachedS + SLACK_S, options);
      const next = key && (await packets.getNextKeyPacket(key, options));
      fromS = next && next.timestamp > reachedS ? next.timestamp : Infinity;
    }
  }
}

type Frame = [sample: VideoSample, timestampS: number, layout: FrameLayout | null];

/** A run's frames, and how to lay each out. A still's one frame comes again for each of its times. */
async function* framesOf(
  run: Run,
  { request, platform, format, recordings }: Job,
): AsyncGenerator<Frame> {
  const { period, item, step } = run.part;
  const framings = new Map<number, Framing>();
  const spriteAt = spriteReader(request.overlays, platform);
  async function layoutOf(sample: VideoSample, timestampS: number): Promise<FrameLayout> {
    const size = shownSize(period, sample);
    const shape = size.width / size.height;
    if (!framings.has(shape))
      framings.set(shape, framingOf(period, placementFor(item, size, request)));
    const plannedMs = plannedTime(run.part, timestampS);
    const centre = windowCentreAt(item, plannedMs);
    return { framing: framings.get(shape)!, centre, sprite: await spriteAt(plannedMs) };
  }
  const isKept = (timestampS: number): boolean =>
    step === 1 ||
    run.times[firstIndex(run.times, (time) => time > timestampS - SLACK_S)]! < timestampS + SLACK_S;

  const isStill = item.kind === 'still';
  const decoded = isStill ? { ...run, times: run.times.slice(0, 1) } : run;
  for await (const sample of recordings.stream(item, (recording) => decode(decoded, recording))) {
    for (const timestampS of isStill ? run.times : [sample.timestamp].filter(isKept))
      yield [sample, timestampS, format.besideCopies ? null : await layoutOf(sample, timestampS)];
  }
}

/** A card is drawn once, on black. Nothing is decoded for it, so no damage can lose it. */
async function* cardFrames(run: Run, { request, platform }: Job): AsyncGenerator<Frame> {
  const { bytes, planes } = blackPicture(request);
  const sprite = await spriteReader(request.overlays, platform)(run.part.plannedMs);
  if (sprite) blend(planes, sprite);
  const { width: codedWidth, height: codedHeight } = request;
  const shape = { format: 'I420', codedWidth, codedHeight, colorSpace: BT709 } as const;
  const sample = new VideoSample(bytes, { ...shape, timestamp: 0 });
  try {
    for (const timestampS of run.times) yield [sample, timestampS, null];
  } finally {
    sample.close();
  }
}

async function encodeWith(
  choice: EncoderChoice,
  run: Run,
  job: Job,
  onFrame?: () => void,
): Promise<EncodedRun> {
  const { platform, format, signal } = job;
  const source = run.part.item.isCovered ? cardFrames : framesOf;
  const encoder = await platform.openPictureEncoder(format, choice);
  try {
    const frames: Pick<Picture, 'reelS' | 'isPatched'>[] = [];
    for await (const [sample, timestampS, layout] of source(run, job)) {
      throwIfCancelled(signal);
      const { isPatched } = await encoder.add(sample, layout);
      frames.push({ reelS: shownAt(run, timestampS), isPatched });
      onFrame?.();
    }

    const coded = await encoder.finish();
    if (coded.length !== frames.length) throw new Error('The encoder left frames out.');
    // Ours take other ids than the camera's, so that one track can declare both.
    const adapt = (units: readonly Uint8Array[]): readonly Uint8Array[] =>
      format.besideCopies ? units.map(renumbered) : units;
    const pictures = coded.map(({ index, data }) => {
      const units = adapt(splitAtStartCodes(data).filter(isSlice));
      return { units, isKey: isIdr(units), ...frames[index]! };
    });
    const own = parameterSetsIn(coded[0] ? splitAtStartCodes(coded[0].data) : []);
    return { sets: parameterSetsIn(adapt(unitsOf(own))), pictures };
  } finally {
    encoder.close();
  }
}

/** Hardware can fail at any moment, as when another program takes its last session. */
export async function encodeRun(run: Run, job: Job, onFrame?: () => void): Promise<EncodedRun> {
  try {
    return await encodeWith('fastest', run, job, onFrame);
  } catch (error) {
    if (error instanceof ReelError) throw error;
    return encodeWith('software', run, job, onFrame);
  }
}

/** A run's frames as the camera wrote them. After damage they go on from the next key frame. */
export async function* copyRun(run: Run, recording: Recording): AsyncGenerator<Picture> {
  const sink = new EncodedPacketSink(videoOf(run.part, recording));
  let intactFromS = run.times[0]!;
  let packet = await sink.getKeyPacket(intactFromS);
  for (let left = run.times.length; packet && left > 0; left--) {
    const units = splitByLengths(packet.data);
    const isKey = packet.type === 'key';
    if (!units) intactFromS = Infinity;
    else if (isKey) intactFromS = Math.min(intactFromS, packet.timestamp);
    if (units && packet.timestamp >= intactFromS) {
      const kept = units.filter((unit) => !isPrivateData(unit));
      yield { units: kept, isKey, reelS: shownAt(run, packet.timestamp) };
    }
    packet = await sink.getNextPacket(packet);
  }
}
