import { formatBytes } from '../format';
import type { DocumentKind, DocumentProblem, FieldProblem } from '../formats/document-problems';
import { i18n } from '../i18n';
import { LIMITS } from '../limits';
import { formatTime } from '../time';
import { wordField } from './document-fields';
import type { Wording } from './wording';

interface Named {
  readonly name: string;
}

/** A whole clause about the file, to follow a colon. */
function wordProblem(problem: DocumentProblem): string {
  switch (problem.code) {
    case 'empty':
      return i18n.t({ id: 'it is empty (a file)', message: 'it is empty' });
    case 'notUtf8':
      return i18n.t('it is not UTF-8 text. If you edited it, save it again as UTF-8');
    case 'unfinished':
      return i18n.t('it is not valid JSON, as it stops before its end');
    case 'notJson':
      if (problem.line)
        return i18n.t('it is not valid JSON. Look for a slip in or before line {line}', {
          line: problem.line,
        });
      if (problem.near)
        return i18n.t('it is not valid JSON. Look for a slip near {near}', { near: problem.near });
      return i18n.t('it is not valid JSON');
    case 'projectFile':
      return i18n.t(
        'it is a project file. In the app, choose "Open a project file", under Projects. On the command line, use "volleyreel export --project"',
      );
    case 'editList':
      return i18n.t(
        'it is an edit list. Start a project with its recording, and then import it under Export',
      );
    case 'otherData':
      return i18n.t('it holds some other kind of data');
    case 'field':
      return wordField(problem);
  }
}

interface Document extends Named {
  readonly kind: DocumentKind;
}

interface Recording extends Named {
  readonly durationMs: number;
}

/** Why an edit list or a project file, or a part of one, cannot be read. */
export const DOCUMENTS = {
  documentTooLarge: ({ name, bytes }: Named & { bytes: number }) =>
    i18n.t('"{name}" is too large for an edit list or project ({size}; the limit is {limit}).', {
      name,
      size: formatBytes(bytes),
      limit: formatBytes(LIMITS.documentBytes),
    }),
  documentUnusable: ({ name, kind, problem }: Document & { problem: DocumentProblem }) =>
    kind === 'editList'
      ? i18n.t('"{name}" is not a usable edit list: {reason}.', {
          name,
          reason: wordProblem(problem),
        })
      : i18n.t('"{name}" is not a usable project file: {reason}.', {
          name,
          reason: wordProblem(problem),
        }),
  documentTooNew: ({
    name,
    kind,
    version,
    newest,
  }: Document & { version: number; newest: number }) =>
    kind === 'editList'
      ? i18n.t(
          '"{name}" is a version {version} edit list, and this VolleyReel reads up to version {newest}. Update VolleyReel to open it.',
          { name, version, newest },
        )
      : i18n.t(
          '"{name}" is a version {version} project file, and this VolleyReel reads up to version {newest}. Update VolleyReel to open it.',
          { name, version, newest },
        ),

  listInSeconds: ({ name }: Named) =>
    i18n.t(
      'The times in "{name}" look like seconds, but an edit list counts in milliseconds: write 61200 for 61.2 seconds.',
      { name },
    ),
  listOfOtherRecording: ({ name, listed, open }: Named & { listed: Recording; open: Recording }) =>
    i18n.t(
      '"{name}" is for another recording: "{listedName}", which is {listedLength} long. "{openName}" is {openLength} long.',
      {
        name,
        listedName: listed.name,
        listedLength: formatTime(listed.durationMs, 1),
        openName: open.name,
        openLength: formatTime(open.durationMs, 1),
      },
    ),
  listInOtherOrder: ({ name, files }: Named & { files: readonly string[] }) =>
    i18n.t(
      '"{name}" has the files in another order: {files}. Start a project with them in that order, and import it there.',
      { name, files: files.join(', ') },
    ),
  listOutlastsRecording: ({ name, endMs, durationMs }: Recording & { endMs: number }) =>
    i18n.t('"{name}" has a segment that ends at {end}, after the recording does ({length}).', {
      name,
      end: formatTime(endMs, 1),
      length: formatTime(durationMs, 1),
    }),
  listReviewSkipped: ({ name, problem }: Named & { problem: FieldProblem }) =>
    i18n.t(
      'The stars, tags, notes, flags, removed clips and padding in "{name}" were not imported: {reason}. Its segments still make the reel.',
      { name, reason: wordField(problem) },
    ),
  listTrackingSkipped: ({ name, problem }: Named & { problem: FieldProblem }) =>
    i18n.t(
      'The rules, doubts and typed results of the score in "{name}" were not imported: {reason}. Its events still make the score.',
      { name, reason: wordField(problem) },
    ),
} satisfies Wording;
