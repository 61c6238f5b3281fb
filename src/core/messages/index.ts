import { APP } from './app';
import { BROWSER } from './browser';
import { CONVERSION } from './conversion';
import { DOCUMENTS } from './documents';
import { EDITING } from './editing';
import { JOBS } from './jobs';
import { PHONE } from './phone';
import { RECORDING } from './recording';
import { REEL } from './reel';
import { SCORE } from './score';
import { STORE } from './store';

/** The files of this folder import no logic, so that any logic may import them. */
export const AREAS = [
  APP,
  BROWSER,
  CONVERSION,
  DOCUMENTS,
  EDITING,
  JOBS,
  PHONE,
  RECORDING,
  REEL,
  SCORE,
  STORE,
] as const;

const SENTENCES = {
  ...APP,
  ...BROWSER,
  ...CONVERSION,
  ...DOCUMENTS,
  ...EDITING,
  ...JOBS,
  ...PHONE,
  ...RECORDING,
  ...REEL,
  ...SCORE,
  ...STORE,
};
type Sentences = typeof SENTENCES;

type ValuesOf<Sentence> = Sentence extends (values: infer Values) => string ? Values : unknown;

/**
 * Something to tell the user, not yet in words: `{ id: 'notATime', text: '1:75' }`. Its values are
 * plain data, so it can be stored, or sent to another thread.
 */
export type Message = {
  [Id in keyof Sentences]: { readonly id: Id } & Readonly<ValuesOf<Sentences[Id]>>;
}[keyof Sentences];

/** A message as the user reads it. */
export function word(message: Message): string {
  const sentence = SENTENCES[message.id] as (values: Message) => string;
  return sentence(message);
}

/** A message that was stored as JSON, in words. Null if this release has no sentence for it. */
export function wordStored(json: unknown): string | null {
  try {
    return word(json as Message);
  } catch {
    return null;
  }
}

export const wordIfAny = (message: Message | null | undefined): string | null =>
  message ? word(message) : null;

/** The options that make a Zod schema fail with this message, worded at the time of the failure. */
export const saying = (message: Message): { error: () => string } => ({
  error: () => word(message),
});
