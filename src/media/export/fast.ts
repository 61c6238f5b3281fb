import { EncodedPacketSink } from 'mediabunny';
import type { ExportRequest } from '../engine';
import { bytesOf } from '../bytes';
import { readSequence } from '../h264/avc-headers';
import type { Picture } from '../recording/recording';
import {
  areSame,
  highestId,
  readRecord,
  parameterSetsIn,
  RENUMBERED_IDS,
  splitByLengths,
  type ParameterSets,
} from '../h264/avc';
import type { Part } from './plan';
import { isHdr } from './yuv';

/** The parameter sets of a picture that can be copied into a reel; otherwise null. */
export function copiableSets({ codec, config }: Picture): ParameterSets | null {
  const sets =
    codec === 'avc' && config.description ? readRecord(bytesOf(config.description)) : null;
  return sets && highestId(sets) < RENUMBERED_IDS.lowest ? sets : null;
}

/** Why the request or its files rule a fast export out, as a sentence; null if they do not. */
export function whyNotFast(request: ExportRequest, pictures: readonly Picture[]): string | null {
  const first = pictures[0]!;
  if (request.overlay) return 'The scoreboard has to be drawn into every frame.';
  if (request.pan) return 'A vertical reel crops every frame.';
  if (pictures.some(({ config }) => isHdr(config.colorSpace ?? {}))) {
    return 'The recording is HDR, and its colours have to be converted.';
  }
  if (pictures.some(({ codec }) => codec !== 'avc')) {
    return 'The recording is not H.264, so its picture has to be converted.';
  }
  if (pictures.some(({ isInterlaced }) => isInterlaced)) {
    return 'The recording is interlaced, and its picture has to be converted.';
  }
  const sets = copiableSets(first);
  if (!sets) return 'The recording is a kind of H.264 that not every player could play if copied.';
  const isLikeFirst = (other: Picture): boolean => {
    const otherSets = copiableSets(other);
    const isTurnedAlike = other.rotation === first.rotation && other.flip === first.flip;
    return otherSets !== null && areSame(sets, otherSets) && isTurnedAlike;
  };
  if (!pictures.every(isLikeFirst)) return 'The files were recorded with different settings.';
  const keepsSize = ({ width, height, pixelAspect }: Picture): boolean =>
    pixelAspect === 1 && width === request.width && height === request.height;
  return pictures.every(keepsSize) ? null : 'The picture has to be resized.';
}

/** Whether any key frame that a part depends on announces another kind of picture than its file does. */
export async function changesSize({ stretch, startS, endS }: Part): Promise<boolean> {
  const declared = readSequence(copiableSets(stretch)!.sps[0]!);
  const sink = new EncodedPacketSink(stretch.video);
  let key = (await sink.getKeyPacket(startS)) ?? (await sink.getFirstKeyPacket());
  for (; key && key.timestamp < endS; key = await sink.getNextKeyPacket(key)) {
    for (const sps of parameterSetsIn(splitByLengths(key.data) ?? []).sps) {
      const own = readSequence(sps);
      const isAlike = own?.width === declared?.width && own?.height === declared?.height;
      if (own && (!isAlike || own.isInterlaced)) return true;
    }
  }
  return false;
}
