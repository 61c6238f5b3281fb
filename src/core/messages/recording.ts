import type { Size } from '../geometry';
import { i18n } from '../i18n';
import { LIMITS } from '../limits';
import type { RecordingNote } from '../recording-notes';
import { formatTime } from '../time';
import { conversionCommandLine, withConvertAdvice, wordRecordingNote } from './recording-notes';
import type { Wording } from './wording';

export interface Named {
  readonly name: string;
}

/** `format` is a codec's usual name, such as "HEVC". */
export interface InFormat extends Named {
  readonly format: string;
}

export type Container = 'avi' | 'flv' | 'asf' | 'mpeg' | 'mxf';

export type IndexFault =
  'cutOff' | 'outOfOrder' | 'inconsistent' | 'incomplete' | 'noTimescale' | 'tooManyEdits';

interface DamagedIndex extends Named {
  readonly of: 'picture' | 'sound' | 'tracks';
  readonly fault: IndexFault;
}

function wordContainer(name: string, container: Container): string {
  if (container === 'flv')
    return i18n.t('{name} is a Flash video, which VolleyReel cannot cut as it is.', { name });
  if (container === 'asf')
    return i18n.t('{name} is a Windows Media file, which VolleyReel cannot cut as it is.', {
      name,
    });
  if (container === 'mpeg')
    return i18n.t('{name} is an MPEG-1 or MPEG-2 file, which VolleyReel cannot cut as it is.', {
      name,
    });
  return i18n.t(
    {
      id: '{name} is an {format} file (AVI or MXF), which VolleyReel cannot cut as it is.',
      message: '{name} is an {format} file, which VolleyReel cannot cut as it is.',
    },
    { name, format: container.toUpperCase() },
  );
}

function wordIndexFault({ name, of, fault }: DamagedIndex): string {
  const values = { name, part: of };
  switch (fault) {
    case 'cutOff':
      return i18n.t(
        '{name} is damaged: the index of {part, select, picture {its picture} sound {its sound} other {its tracks}} is cut off.',
        values,
      );
    case 'outOfOrder':
      return i18n.t(
        '{name} is damaged: the index of {part, select, picture {its picture} sound {its sound} other {its tracks}} is out of order.',
        values,
      );
    case 'inconsistent':
      return i18n.t(
        '{name} is damaged: the index of {part, select, picture {its picture} sound {its sound} other {its tracks}} does not add up.',
        values,
      );
    case 'incomplete':
      return i18n.t(
        '{name} is damaged: the index of {part, select, picture {its picture} sound {its sound} other {its tracks}} lacks a part.',
        values,
      );
    case 'noTimescale':
      return i18n.t(
        '{name} is damaged: the index of {part, select, picture {its picture} sound {its sound} other {its tracks}} has no clock.',
        values,
      );
    case 'tooManyEdits':
      return i18n.t(
        '{name} is damaged: the index of {part, select, picture {its picture} sound {its sound} other {its tracks}} lists more edits than any movie has.',
        values,
      );
  }
}

function withRescueAdvice(name: string, problem: string): string {
  const advice = i18n.t('Copy it from the camera again, or save what is left with: {command}', {
    command: conversionCommandLine(name),
  });
  return `${problem} ${advice}`;
}

/** Files that are skipped, and recordings that cannot be opened or decoded. */
export const RECORDING = {
  skippedNotVideo: ({ name }: Named) => i18n.t('Skipped "{name}": it is not a video.', { name }),
  skippedProxy: ({ name, original }: Named & { original: string }) =>
    i18n.t('Skipped "{name}": it is a small copy of "{original}".', { name, original }),
  recordingNote: ({ name, note }: Named & { note: RecordingNote }) => wordRecordingNote(note, name),

  fileNotFound: ({ name }: Partial<Named>) =>
    name === undefined
      ? i18n.t('The recording cannot be found. It may have been moved or deleted.')
      : i18n.t('{name} cannot be found. It may have been moved or deleted.', { name }),
  fileVanished: ({ name }: Named) =>
    i18n.t(
      '{name} was moved, changed or disconnected while it was being read. Put it back and try again.',
      { name },
    ),
  fileForbidden: ({ name }: Named) =>
    i18n.t('You do not have permission to read {name}.', { name }),
  fileIsFolder: ({ name }: Named) => i18n.t('{name} is a folder. Choose a video file.', { name }),
  fileIsSpecial: ({ name }: Named) =>
    i18n.t('{name} is not an ordinary file. Choose a video file.', { name }),
  fileEmpty: ({ name }: Named) =>
    i18n.t('{name} is empty. Copy it from the camera again.', { name }),
  fileCutShort: ({ name }: Named) =>
    i18n.t(
      '{name} was cut short, as by a flat battery or an unfinished copy. Copy it again, or let the camera repair it.',
      { name },
    ),
  fileDamaged: ({ name }: Named) =>
    withRescueAdvice(name, i18n.t('{name} is damaged and cannot be read.', { name })),
  indexDamaged: (index: DamagedIndex) => withRescueAdvice(index.name, wordIndexFault(index)),
  tooManyJoins: ({ name, joins }: Named & { joins: number }) =>
    withConvertAdvice(name, i18n.t('The clock of {name} breaks {joins} times.', { name, joins })),
  fileTooLong: ({ name, durationMs }: Named & { durationMs: number }) =>
    i18n.t('{name} lasts {length}, and the most is {hours} hours. Split it first.', {
      name,
      length: formatTime(durationMs),
      hours: LIMITS.durationMs / 3_600_000,
    }),
  pictureTooLarge: ({ name, width, height }: Named & Size) =>
    i18n.t(
      '{name} is {width}x{height}, and the most is {max} pixels a side. Scale it down first.',
      { name, width, height, max: LIMITS.pictureSide },
    ),
  fileHasOnlySound: ({ name }: Named) =>
    i18n.t('{name} has sound but no picture. Choose the video of the match.', { name }),
  fileHasNoPicture: ({ name }: Named) =>
    i18n.t('{name} holds no picture. Choose the video of the match.', { name }),

  unknownContainer: ({ name }: Named) =>
    i18n.t(
      '{name} is not a video that VolleyReel reads: MP4, MOV, MTS, MKV or WebM. If it is a video of another kind, try: {command}',
      { name, command: conversionCommandLine(name) },
    ),
  unsupportedContainer: ({ name, container }: Named & { container: Container }) =>
    withConvertAdvice(name, wordContainer(name, container)),
  unsupportedCodec: ({ name, format }: InFormat) =>
    withConvertAdvice(
      name,
      i18n.t('The picture of {name} is {format}, which VolleyReel cannot cut as it is.', {
        name,
        format,
      }),
    ),
  separateFields: ({ name }: Named) =>
    withConvertAdvice(
      name,
      i18n.t(
        'The picture of {name} is stored as separate fields, which VolleyReel cannot cut as it is.',
        { name },
      ),
    ),
  browserLacksCodec: ({ name, format }: InFormat) =>
    withConvertAdvice(
      name,
      i18n.t('This browser cannot decode {name}, which is {format}. Try another browser.', {
        name,
        format,
      }),
    ),
  graphFailed: () =>
    i18n.t('The analysis failed on this device. Close other programs and try again.'),
} satisfies Wording;
