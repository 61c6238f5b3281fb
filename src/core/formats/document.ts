import { z } from 'zod';
import { ReelError } from '../errors';
import { formatBytes } from '../format';
import { LIMITS } from '../limits';
import { wordIssue, wordPlace, wordSyntaxError } from './document-problems';

/** What a project file has as its `format`. */
export const PROJECT_FORMAT = 'volleyreel-project';

/** A kind of versioned JSON file that users can hand us. */
export interface DocumentKind<T> {
  readonly noun: 'edit list' | 'project file';
  /** The newest version that this release reads. */
  readonly version: number;
  /** Gives the JSON of an earlier version the shape that `schema` reads. */
  readonly upgrade?: (json: unknown) => unknown;
  readonly schema: z.ZodType<T>;
}

/** Call it with a file's size before reading the file. */
export function checkDocumentSize(name: string, bytes: number): void {
  if (bytes <= LIMITS.documentBytes) return;
  const sizes = `${formatBytes(bytes)}; the limit is ${formatBytes(LIMITS.documentBytes)}`;
  throw new ReelError('invalid', `"${name}" is too large for an edit list or project (${sizes}).`);
}

/** Which kind of document some JSON sets out to be, if any. */
function nounOf(json: unknown): DocumentKind<unknown>['noun'] | null {
  const fields = z.record(z.string(), z.unknown()).safeParse(json).data ?? {};
  if (fields.format === PROJECT_FORMAT) return 'project file';
  return 'segments' in fields || 'source' in fields ? 'edit list' : null;
}

const MIX_UPS = {
  'project file': 'it is a project file. In the app, open it with Open, under Projects',
  'edit list':
    'it is an edit list. Start a project with its recording, and then import it under Export',
};

export function readDocument<T>(kind: DocumentKind<T>, name: string, bytes: Uint8Array): T {
  const refuse = (why: string): ReelError =>
    new ReelError('invalid', `"${name}" is not a usable ${kind.noun}: ${why}.`);
  checkDocumentSize(name, bytes.length);
  if (!bytes.length) throw refuse('it is empty');

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refuse('it is not UTF-8 text. If you edited it, save it again as UTF-8');
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw refuse(wordSyntaxError(error, text));
  }

  const noun = nounOf(json);
  if (noun && noun !== kind.noun) throw refuse(MIX_UPS[noun]);
  const version = z.object({ version: z.int() }).safeParse(json).data?.version ?? 0;
  if (version > kind.version) {
    throw new ReelError(
      'invalid',
      `"${name}" is a version ${version} ${kind.noun}, and this VolleyReel reads up to version ` +
        `${kind.version}. Update VolleyReel to open it.`,
    );
  }
  if (!noun) throw refuse('it holds some other kind of data');
  const { data, error } = kind.schema.safeParse(kind.upgrade?.(json) ?? json, {
    error: wordIssue,
  });
  if (!error) return data;
  const [{ path, message } = { path: [], message: error.message }] = error.issues;
  throw refuse(path.length ? `at ${wordPlace(path)}, ${message}` : message);
}
