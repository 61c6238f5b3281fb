import type { ExportRequest } from '../../engine';
import { bytesOf } from '../bytes';
import type { Recording } from '../recording';
import { areSame, highestId, readRecord, RENUMBERED_IDS, type ParameterSets } from './avc';
import { isHdr } from './yuv';

/** The parameter sets of a picture that can be copied into a reel; otherwise null. */
export function copiableSets({ codec, config }: Recording): ParameterSets | null {
  const sets =
    codec === 'avc' && config.description ? readRecord(bytesOf(config.description)) : null;
  return sets && highestId(sets) < RENUMBERED_IDS.lowest ? sets : null;
}

/** Why the request or its files rule a fast export out, as a sentence; null if they do not. */
export function whyNotFast(
  request: ExportRequest,
  recordings: readonly Recording[],
): string | null {
  const first = recordings[0]!;
  if (request.overlay) return 'The scoreboard has to be drawn into every frame.';
  if (request.pan) return 'A vertical reel crops every frame.';
  if (recordings.some(({ config }) => isHdr(config.colorSpace ?? {}))) {
    return 'The recording is HDR, and its colours have to be converted.';
  }
  if (recordings.some(({ codec }) => codec !== 'avc')) {
    return 'The recording is not H.264, so its picture has to be converted.';
  }
  const sets = copiableSets(first);
  if (!sets) return 'The recording is a kind of H.264 that not every player could play if copied.';
  const isLikeFirst = (other: Recording): boolean => {
    const otherSets = copiableSets(other);
    const isTurnedAlike = other.rotation === first.rotation && other.flip === first.flip;
    return otherSets !== null && areSame(sets, otherSets) && isTurnedAlike;
  };
  if (!recordings.every(isLikeFirst)) return 'The files were recorded with different settings.';
  const keepsSize = ({ width, height, pixelAspect }: Recording): boolean =>
    pixelAspect === 1 && width === request.width && height === request.height;
  return recordings.every(keepsSize) ? null : 'The picture has to be resized.';
}
