import { z } from 'zod';
import { i18n } from './i18n';
import { saying } from './messages';

export const MAX_TAG_LENGTH = 30;
export const MAX_NUMBER_LENGTH = 3;

/** Typed text on one line, with each letter in one spelling however the keyboard composed it. */
const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const nameSchema = z
  .string()
  .overwrite(tidy)
  .max(MAX_TAG_LENGTH, saying({ id: 'nameTooLong', max: MAX_TAG_LENGTH }));

/** A name, a shirt number, or both. The number is text, since "0" and "00" are different shirts. */
export const playerSchema = z
  .object({
    kind: z.literal('player'),
    name: nameSchema,
    number: z
      .string()
      .overwrite(tidy)
      .max(MAX_NUMBER_LENGTH, saying({ id: 'shirtNumberTooLong', max: MAX_NUMBER_LENGTH })),
  })
  .refine(({ name, number }) => !!(name || number), saying({ id: 'playerEmpty' }));
export type Player = z.infer<typeof playerSchema>;

export const playSchema = z.object({
  kind: z.literal('play'),
  name: nameSchema.min(1, saying({ id: 'playEmpty' })),
});
export type Play = z.infer<typeof playSchema>;

/** A tag holds its own words, so a project file needs nothing from the device that made it. */
export const tagSchema = z.discriminatedUnion('kind', [playerSchema, playSchema]);
export type Tag = Player | Play;

/** They are stored under these English names, so that a project means the same in every language. */
const STANDARD_NAMES = new Map<string, () => string>([
  ['Kill', () => i18n.t({ id: 'Kill (an attack that scores)', message: 'Kill' })],
  ['Ace', () => i18n.t({ id: 'Ace (a serve that scores)', message: 'Ace' })],
  ['Block', () => i18n.t({ id: 'Block (at the net)', message: 'Block' })],
  ['Dig', () => i18n.t({ id: 'Dig (defending an attack)', message: 'Dig' })],
]);

export const STANDARD_PLAYS: readonly Play[] = [...STANDARD_NAMES.keys()].map((name) => ({
  kind: 'play',
  name,
}));

export const isPlayer = (tag: Tag): tag is Player => tag.kind === 'player';

/** "Maya, 12", "Maya", "12" or "Ace", as files and the command line have it. */
export const labelOf = (tag: Tag): string =>
  isPlayer(tag) ? [tag.name, tag.number].filter(Boolean).join(', ') : tag.name;

/** The same for a screen or a reel, where a standard play is in the user's language. */
export const shownLabelOf = (tag: Tag): string =>
  (isPlayer(tag) ? undefined : STANDARD_NAMES.get(tag.name)?.()) ?? labelOf(tag);

/** Equal for two tags that are the same but for capitals. */
export const tagKey = (tag: Tag): string => `${tag.kind}:${labelOf(tag).toLowerCase()}`;

export const isSameTag = (a: Tag, b: Tag): boolean => tagKey(a) === tagKey(b);

export const hasTag = ({ tags }: { readonly tags: readonly Tag[] }, tag: Tag): boolean =>
  tags.some((own) => isSameTag(own, tag));

/** Each tag once, in the order and spelling of its first appearance. */
export function distinctTags<T extends Tag>(tags: Iterable<T>): T[] {
  const byKey = new Map<string, T>();
  for (const tag of tags) if (!byKey.has(tagKey(tag))) byKey.set(tagKey(tag), tag);
  return [...byKey.values()];
}

/** Reads a player as people type one: "Maya, 12", "Maya 12", "#12 Maya", "Maya" or "12". */
export function playerFromText(text: string): Player {
  const line = tidy(text.normalize('NFKC'));
  const [, before, name = '', after] =
    /^(?:#?(\d+)(?:[\s,]+|$))?(.*?)(?:(?:[\s,]+#?|#)(\d+))?$/.exec(line) ?? [];
  if (before && after) return { kind: 'player', name: line, number: '' };
  return { kind: 'player', name: name.replace(/[\s,]+$/, ''), number: before ?? after ?? '' };
}

/** Whether typed text means this tag: its label, or a player's name or number alone. */
export function answersTo(tag: Tag, text: string): boolean {
  const typed = tidy(text).toLowerCase();
  if (!isPlayer(tag)) return tag.name.toLowerCase() === typed;
  const { name, number } = playerFromText(typed);
  const isSameName = tag.name.normalize('NFKC').toLowerCase() === name;
  return !!(name || number) && (!name || isSameName) && (!number || tag.number === number);
}
