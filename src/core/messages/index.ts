import { APP } from './app';
import { DOCUMENTS } from './documents';
import { EDITING } from './editing';
import { JOBS } from './jobs';
import { PHONE } from './phone';
import { RECORDING } from './recording';
import { REEL } from './reel';
import { SCORE } from './score';
import { STORE } from './store';

/** The files of this folder import no logic, so that any logic may import them. */
export const AREAS = [APP, DOCUMENTS, EDITING, JOBS, PHONE, RECORDING, REEL, SCORE, STORE] as const;

const SENTENCES = {
  ...APP,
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
  const sentence = SENTENCES[message.id] as string | ((values: Message) => string);
  return typeof sentence === 'string' ? sentence : sentence(message);
}
