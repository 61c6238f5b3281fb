import { z } from 'zod';
import { messageOf, ReelError } from '../errors';
import { formatBytes } from '../format';
import { LIMITS } from '../limits';

/** A kind of versioned JSON file that users can hand us. */
export interface DocumentKind<T> {
  /** What messages call it, such as "edit list". */
  readonly noun: string;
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
    throw refuse(`it is not valid JSON (${messageOf(error).replace(/\s+/g, ' ')})`);
  }

  const version = z.object({ version: z.int() }).safeParse(json).data?.version ?? 0;
  if (version > kind.version) {
    throw new ReelError(
      'invalid',
      `"${name}" is a version ${version} ${kind.noun}, and this VolleyReel reads up to version ` +
        `${kind.version}. Update VolleyReel to open it.`,
    );
  }
  const { data, error } = kind.schema.safeParse(kind.upgrade?.(json) ?? json, {
    error: (issue) => (issue.input === undefined ? 'it is missing' : undefined),
  });
  if (!error) return data;
  const [{ path, message } = { path: [], message: error.message }] = error.issues;
  throw refuse(path.length ? `at ${z.core.toDotPath(path)}, ${message}` : message);
}
