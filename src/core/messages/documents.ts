import { formatBytes } from '../format';
import type {
  DocumentKind,
  DocumentProblem,
  FieldProblem,
  Rule,
} from '../formats/document-problems';
import { LIMITS } from '../limits';
import { formatTime } from '../time';
import type { Wording } from './wording';

interface Named {
  readonly name: string;
}

const NOUNS: Record<DocumentKind, string> = { editList: 'edit list', projectFile: 'project file' };

/** By Zod's names for them. */
const TYPES: Readonly<Record<string, string>> = {
  int: 'a whole number',
  number: 'a number, without quotation marks',
  string: 'text in quotation marks',
  boolean: 'true or false',
  array: 'a list in [ ]',
  tuple: 'a list in [ ]',
  object: 'a group of fields in { }',
};
const UNITS: Readonly<Record<string, string>> = { array: 'entries', string: 'letters' };
const BOUNDS = { atLeast: 'at least', moreThan: 'more than', atMost: 'at most' };

function wordRule(rule: Rule): string {
  switch (rule.code) {
    case 'missing':
      return 'it is missing';
    case 'type':
      return `it should be ${TYPES[rule.type] ?? 'something else'}`;
    case 'atLeast':
    case 'moreThan':
    case 'atMost':
      return rule.type in UNITS
        ? `it should have ${BOUNDS[rule.code]} ${rule.limit} ${UNITS[rule.type]}`
        : `it should be ${BOUNDS[rule.code]} ${rule.limit}`;
    case 'oneOf':
      return `it should be ${rule.values.join(' or ')}`;
    case 'tooMany':
      return `there are more than ${rule.limit}`;
    case 'tooManyClipIds':
      return `there are more than ${rule.limit} clip ids`;
    case 'reversed':
      return 'it ends before it starts';
    case 'colour':
      return 'a colour is written as #RRGGBB';
    case 'contradictory':
      return 'its game range or clips contradict each other';
    case 'other':
      return 'it has a value that cannot be used';
  }
}

/** `segments[2].startMs` reads `at "startMs" of entry 3 of "segments"`. */
function wordField({ path, rule }: FieldProblem): string {
  const steps = path.map((step) => (typeof step === 'number' ? `entry ${step + 1}` : `"${step}"`));
  return steps.length ? `at ${steps.reverse().join(' of ')}, ${wordRule(rule)}` : wordRule(rule);
}

function wordProblem(problem: DocumentProblem): string {
  switch (problem.code) {
    case 'empty':
      return 'it is empty';
    case 'notUtf8':
      return 'it is not UTF-8 text. If you edited it, save it again as UTF-8';
    case 'unfinished':
      return 'it is not valid JSON, as it stops before its end';
    case 'notJson':
      if (problem.line)
        return `it is not valid JSON. Look for a slip in or before line ${problem.line}`;
      if (problem.near) return `it is not valid JSON. Look for a slip near ${problem.near}`;
      return 'it is not valid JSON';
    case 'projectFile':
      return 'it is a project file. In the app, open it with Open, under Projects. On the command line, use "volleyreel export --project"';
    case 'editList':
      return 'it is an edit list. Start a project with its recording, and then import it under Export';
    case 'otherData':
      return 'it holds some other kind of data';
    case 'field':
      return wordField(problem);
  }
}

interface Recording extends Named {
  readonly durationMs: number;
}

/** Why an edit list or a project file, or a part of one, cannot be read. */
export const DOCUMENTS = {
  documentTooLarge: ({ name, bytes }: Named & { bytes: number }) =>
    `"${name}" is too large for an edit list or project (${formatBytes(bytes)}; the limit is ${formatBytes(LIMITS.documentBytes)}).`,
  documentUnusable: (file: Named & { kind: DocumentKind; problem: DocumentProblem }) =>
    `"${file.name}" is not a usable ${NOUNS[file.kind]}: ${wordProblem(file.problem)}.`,
  documentTooNew: (file: Named & { kind: DocumentKind; version: number; newest: number }) =>
    `"${file.name}" is a version ${file.version} ${NOUNS[file.kind]}, and this VolleyReel reads up to version ${file.newest}. Update VolleyReel to open it.`,

  listInSeconds: ({ name }: Named) =>
    `The times in "${name}" look like seconds, but an edit list counts in milliseconds: write 61200 for 61.2 seconds.`,
  listOfOtherRecording: ({ name, listed, open }: Named & { listed: Recording; open: Recording }) =>
    `"${name}" is for another recording: "${listed.name}", which is ${formatTime(listed.durationMs, 1)} long. "${open.name}" is ${formatTime(open.durationMs, 1)} long.`,
  listInOtherOrder: ({ name, files }: Named & { files: readonly string[] }) =>
    `"${name}" has the files in another order: ${files.join(', ')}. Start a project with them in that order, and import it there.`,
  listOutlastsRecording: ({ name, endMs, durationMs }: Recording & { endMs: number }) =>
    `"${name}" has a segment that ends at ${formatTime(endMs, 1)}, after the recording does (${formatTime(durationMs, 1)}).`,
  listReviewSkipped: ({ name, problem }: Named & { problem: FieldProblem }) =>
    `The stars, flags, removed clips and padding in "${name}" were not imported: ${wordField(problem)}. Its segments still make the reel.`,
  listTrackingSkipped: ({ name, problem }: Named & { problem: FieldProblem }) =>
    `The rules, doubts and typed results of the score in "${name}" were not imported: ${wordField(problem)}. Its events still make the score.`,
} satisfies Wording;
