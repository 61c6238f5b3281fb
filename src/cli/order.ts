import type { EditList } from '../core/formats/edit-list';
import { inToldOrder } from '../core/recording-order';
import type { SourceFile, Sources } from '../core/source';
import { asMatch } from '../jobs/sources';
import { note } from './terminal';

const namesOf = (files: readonly SourceFile[]): string => files.map(({ name }) => name).join(', ');

/** Null unless the files still have those names. */
function inListedOrder(files: readonly SourceFile[], names: readonly string[]): Sources | null {
  const waiting = [...files];
  const listed = names.flatMap((name) => {
    const index = waiting.findIndex((file) => file.name === name);
    return index < 0 ? [] : waiting.splice(index, 1);
  });
  return waiting.length ? null : asMatch(listed);
}

/**
 * A list that names only its first file cannot tell the whole order. The given one is trusted if it
 * alone begins with that file, or if VolleyReel wrote the list, as it did then for the order given.
 */
function suitsGivenOrder({ source, rallies }: EditList, given: Sources, told: Sources): boolean {
  if (source.files || source.name !== given[0].name) return false;
  return source.name !== told[0].name || Boolean(rallies?.length);
}

/** Puts a match's files in its edit list's order, or else in recording order, and says so. */
export function orderParts(given: Sources, list?: EditList): Sources {
  const told = asMatch(inToldOrder(given));
  const differs = (files: Sources): boolean => files.some((file, index) => file !== given[index]);
  if (list && differs(told) && suitsGivenOrder(list, given, told)) {
    note(
      `The files stay in the order given, for the edit list. They were recorded as ${namesOf(told)}.`,
    );
    return given;
  }
  const listed = inListedOrder(told, list?.source.files ?? []);
  const ordered = listed ?? told;
  if (differs(ordered)) {
    note(
      `The files were put in ${listed ? "the edit list's" : 'recording'} order: ${namesOf(ordered)}. ` +
        'Add --keep-order to use them as given.',
    );
  }
  return ordered;
}
