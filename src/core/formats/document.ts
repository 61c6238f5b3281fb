import { z } from 'zod';
import { ReelError } from '../errors';
import { LIMITS } from '../limits';
import {
  checkFields,
  syntaxProblem,
  type DocumentKind,
  type DocumentProblem,
} from './document-problems';

/** What a project file has as its `format`. */
export const PROJECT_FORMAT = 'volleyreel-project';

/** A kind of versioned JSON file that users can hand us. */
export interface DocumentFormat<T> {
  readonly kind: DocumentKind;
  /** The newest version that this release reads. */
  readonly version: number;
  /** Gives the JSON of an earlier version the shape that `schema` reads. */
  readonly upgrade?: (json: unknown) => unknown;
  readonly schema: z.ZodType<T>;
}

/** Call it with a file's size before reading the file. */
export function checkDocumentSize(name: string, bytes: number): void {
  if (bytes > LIMITS.documentBytes)
    throw new ReelError('invalid', { id: 'documentTooLarge', name, bytes });
}

/** Which kind of document some JSON sets out to be, if any. */
function kindOf(json: unknown): DocumentKind | null {
  const fields = z.record(z.string(), z.unknown()).safeParse(json).data ?? {};
  if (fields.format === PROJECT_FORMAT) return 'projectFile';
  return 'segments' in fields || 'source' in fields ? 'editList' : null;
}

export function readDocument<T>(format: DocumentFormat<T>, name: string, bytes: Uint8Array): T {
  const { kind, version: newest } = format;
  const refuse = (problem: DocumentProblem): ReelError =>
    new ReelError('invalid', { id: 'documentUnusable', name, kind, problem });
  checkDocumentSize(name, bytes.length);
  if (!bytes.length) throw refuse({ code: 'empty' });

  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refuse({ code: 'notUtf8' });
  }
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw refuse(syntaxProblem(error, text));
  }

  const found = kindOf(json);
  if (found && found !== kind) throw refuse({ code: found });
  const version = z.object({ version: z.int() }).safeParse(json).data?.version ?? 0;
  if (version > newest)
    throw new ReelError('invalid', { id: 'documentTooNew', name, kind, version, newest });
  if (!found) throw refuse({ code: 'otherData' });
  const { data, problem } = checkFields(format.schema, format.upgrade?.(json) ?? json);
  if (problem) throw refuse(problem);
  return data;
}
