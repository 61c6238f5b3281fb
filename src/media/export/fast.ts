import { EncodedPacketSink } from 'mediabunny';
import type { Size } from '../../core/geometry';
import type { NotFastReason } from '../../core/reel/fast';
import { bytesOf } from '../bytes';
import { readSequence } from '../h264/avc-headers';
import type { Recording } from '../recording/recording';
import {
  areSame,
  highestId,
  readRecord,
  parameterSetsIn,
  RENUMBERED_IDS,
  splitByLengths,
  type ParameterSets,
} from '../h264/avc';
import type { PeriodFacts } from './recordings';
import { videoOf, type Part } from './schedule';
import { isHdr } from './yuv';

/** The parameter sets of a picture that can be copied into a reel; otherwise null. */
export function copiableSets({ codec, config }: PeriodFacts): ParameterSets | null {
  const sets =
    codec === 'avc' && config.description ? readRecord(bytesOf(config.description)) : null;
  return sets && highestId(sets) < RENUMBERED_IDS.lowest ? sets : null;
}

/** What in the files' headers rules a fast export out; null if nothing does. */
export function whyNotCopiable(pictures: readonly PeriodFacts[], reel: Size): NotFastReason | null {
  const first = pictures[0]!;
  if (pictures.some(({ config }) => isHdr(config.colorSpace ?? {}))) return { id: 'notFastHdr' };
  if (pictures.some(({ codec }) => codec !== 'avc')) return { id: 'notFastCodec' };
  if (pictures.some(({ isInterlaced }) => isInterlaced)) return { id: 'notFastInterlaced' };
  const sets = copiableSets(first);
  if (!sets) return { id: 'notFastProfile' };
  const isLikeFirst = (other: PeriodFacts): boolean => {
    const otherSets = copiableSets(other);
    const isTurnedAlike = other.rotation === first.rotation && other.flip === first.flip;
    return otherSets !== null && areSame(sets, otherSets) && isTurnedAlike;
  };
  if (!pictures.every(isLikeFirst)) return { id: 'notFastMixedFiles' };
  const keepsSize = ({ width, height, pixelAspect }: PeriodFacts): boolean =>
    pixelAspect === 1 && width === reel.width && height === reel.height;
  return pictures.every(keepsSize) ? null : { id: 'notFastResized' };
}

/** Whether any key frame that a part depends on announces another kind of picture than its file does. */
export async function changesSize(part: Part, recording: Recording): Promise<boolean> {
  const { period, startS, endS } = part;
  const declared = readSequence(copiableSets(period)!.sps[0]!);
  const sink = new EncodedPacketSink(videoOf(part, recording));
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
