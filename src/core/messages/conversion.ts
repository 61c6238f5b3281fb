/* eslint-disable lingui/no-unlocalized-strings -- Only the command line converts, and it speaks English. */
import type { Size } from '../geometry';
import { LIMITS } from '../limits';
import type { Span } from '../span';
import type { InFormat, Named } from './recording';
import { listDamage } from './recording-notes';
import type { Wording } from './wording';

/** What converting a recording meets. A `detail` is FFmpeg's own text. */
export const CONVERSION = {
  notConvertible: ({ name }: Named) =>
    `${name} is not a video, or is too damaged to be read. Copy it from the camera again.`,
  pictureDamaged: ({ name }: Named) => `The picture of ${name} is damaged and cannot be decoded.`,
  tooLargeToConvert: ({ name, width, height }: Named & Size) =>
    `${name} is ${width}x${height}, and the most is ${LIMITS.pictureSide} pixels a side.`,
  ffmpegLacksPicture: ({ name, format = 'an unknown format' }: Named & Partial<InFormat>) =>
    `The picture of ${name} is in ${format}, which FFmpeg cannot decode. Save it as an MP4 with the camera maker's program.`,
  ffmpegLacksSound: ({ name, format = 'an unknown format' }: Named & Partial<InFormat>) =>
    `The sound of ${name} is in ${format}, which FFmpeg cannot decode, so the copy is silent.`,
  copyHasDamage: ({ name, damaged }: Named & { damaged: readonly Span[] }) =>
    `${name} is damaged at ${listDamage(damaged)}. The copy freezes, smears or falls silent there.`,
  noRoomForCopy: () =>
    'The disk has no room for the copy. Free some space, or save it somewhere else.',
  copyUnwritable: ({ detail }: { detail: string }) =>
    `The copy cannot be written there (${detail}). Save it somewhere else.`,
  conversionFailed: ({ name, detail }: Named & { detail: string }) =>
    `${name} could not be converted (${detail}).`,
} satisfies Wording;
