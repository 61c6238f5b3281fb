import type { Size } from '../geometry';
import { LIMITS } from '../limits';
import type { RecordingNote } from '../recording-notes';
import type { Span } from '../span';
import { formatTime } from '../time';
import { convertAdvice, convertCommand, listDamage, wordRecordingNote } from './recording-notes';
import type { Wording } from './wording';

interface Named {
  readonly name: string;
}

/** `format` is a codec's usual name, such as "HEVC". */
interface InFormat extends Named {
  readonly format: string;
}

const CONTAINERS = {
  avi: 'an AVI file',
  flv: 'a Flash video',
  asf: 'a Windows Media file',
  mpeg: 'an MPEG-1 or MPEG-2 file',
  mxf: 'an MXF file',
};
export type Container = keyof typeof CONTAINERS;

const INDEX_FAULTS = {
  cutOff: 'is cut off',
  outOfOrder: 'is out of order',
  inconsistent: 'does not add up',
  incomplete: 'lacks a part',
  noTimescale: 'has no clock',
  tooManyEdits: 'lists more edits than any movie has',
};
export type IndexFault = keyof typeof INDEX_FAULTS;

interface DamagedIndex extends Named {
  readonly of: 'picture' | 'sound' | 'tracks';
  readonly fault: IndexFault;
}

const rescueAdvice = (name: string): string =>
  `Copy it from the camera again, or save what is left with: ${convertCommand(name)}`;

/** Files that are skipped, and recordings that cannot be opened or decoded. */
export const RECORDING = {
  skippedNotVideo: ({ name }: Named) => `Skipped "${name}": it is not a video.`,
  skippedProxy: ({ name, original }: Named & { original: string }) =>
    `Skipped "${name}": it is a small copy of "${original}".`,
  recordingNote: ({ name, note }: Named & { note: RecordingNote }) => wordRecordingNote(note, name),

  fileNotFound: ({ name = 'The recording' }: Partial<Named>) =>
    `${name} cannot be found. It may have been moved or deleted.`,
  fileVanished: ({ name }: Named) =>
    `${name} was moved, changed or disconnected while it was being read. Put it back and try again.`,
  fileForbidden: ({ name }: Named) => `You do not have permission to read ${name}.`,
  fileIsFolder: ({ name }: Named) => `${name} is a folder. Choose a video file.`,
  fileIsSpecial: ({ name }: Named) => `${name} is not an ordinary file. Choose a video file.`,
  fileEmpty: ({ name }: Named) => `${name} is empty. Copy it from the camera again.`,
  fileCutShort: ({ name }: Named) =>
    `${name} was cut short, as by a flat battery or an unfinished copy. Copy it again, or let the camera repair it.`,
  fileDamaged: ({ name }: Named) => `${name} is damaged and cannot be read. ${rescueAdvice(name)}`,
  indexDamaged: ({ name, of, fault }: DamagedIndex) =>
    `${name} is damaged: the index of its ${of} ${INDEX_FAULTS[fault]}. ${rescueAdvice(name)}`,
  tooManyJoins: ({ name, joins }: Named & { joins: number }) =>
    `The clock of ${name} breaks ${joins} times. ${convertAdvice(name)}`,
  fileTooLong: ({ name, durationMs }: Named & { durationMs: number }) =>
    `${name} lasts ${formatTime(durationMs)}, and the most is ${LIMITS.durationMs / 3_600_000} hours. Split it first.`,
  pictureTooLarge: ({ name, width, height }: Named & Size) =>
    `${name} is ${width}x${height}, and the most is ${LIMITS.pictureSide} pixels a side. Scale it down first.`,
  fileHasOnlySound: ({ name }: Named) =>
    `${name} has sound but no picture. Choose the video of the match.`,
  fileHasNoPicture: ({ name }: Named) => `${name} holds no picture. Choose the video of the match.`,

  unknownContainer: ({ name }: Named) =>
    `${name} is not a video that VolleyReel reads: MP4, MOV, MTS, MKV or WebM. If it is a video of another kind, try: ${convertCommand(name)}`,
  unsupportedContainer: ({ name, container }: Named & { container: Container }) =>
    `${name} is ${CONTAINERS[container]}, which VolleyReel cannot cut as it is. ${convertAdvice(name)}`,
  unsupportedCodec: ({ name, format }: InFormat) =>
    `The picture of ${name} is ${format}, which VolleyReel cannot cut as it is. ${convertAdvice(name)}`,
  separateFields: ({ name }: Named) =>
    `The picture of ${name} is stored as separate fields, which VolleyReel cannot cut as it is. ${convertAdvice(name)}`,
  browserLacksCodec: ({ name, format }: InFormat) =>
    `This browser cannot decode ${name}, which is ${format}. Try another browser. ${convertAdvice(name)}`,
  graphFailed: 'The analysis failed on this device. Close other programs and try again.',
} satisfies Wording;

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
  noRoomForCopy: 'The disk has no room for the copy. Free some space, or save it somewhere else.',
  copyUnwritable: ({ detail }: { detail: string }) =>
    `The copy cannot be written there (${detail}). Save it somewhere else.`,
  conversionFailed: ({ name, detail }: Named & { detail: string }) =>
    `${name} could not be converted (${detail}).`,
} satisfies Wording;
