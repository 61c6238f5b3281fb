import { i18n } from './i18n';
import { projectNameSchema } from './project';
import { isNamedByCamera } from './recording-order';

/** `start` and `end` with a comma between, and as much of `start` as a project's name has room for. */
function fitted(start: string, end: string): string {
  const letters = [...start];
  const name = (): string => [letters.join('').trim(), end].filter(Boolean).join(', ');
  while (letters.length && !projectNameSchema.safeParse(name()).success) letters.pop();
  return name();
}

/** The file's name without its extension, then the day, shortened to fit a project's name. */
export const defaultName = (fileName: string, day: string): string =>
  fitted(fileName.replace(/\.[^.]+$/, ''), day);

function firstFree(nameFor: (count: number) => string, taken: ReadonlySet<string>): string {
  for (let count = 1; ; count++) if (!taken.has(nameFor(count))) return nameFor(count);
}

const nthCopy = (number: number): string =>
  number > 1
    ? i18n.t(
        { id: 'copy {number} (a duplicate, after a name and a comma)', message: 'copy {number}' },
        { number },
      )
    : i18n.t({ id: 'copy (a duplicate, after a name and a comma)', message: 'copy' });

/** "Final" of "Final, copy 2", so that a duplicate's duplicate is numbered on. */
function originalOf(name: string): string {
  const lastNumber = Number(/\d+(?=\D*$)/.exec(name)?.[0] ?? 1);
  const ending = [1, lastNumber].map((n) => `, ${nthCopy(n)}`).find((it) => name.endsWith(it));
  return ending ? name.slice(0, -ending.length) : name;
}

/** The name of a project's duplicate, which is none of those `taken`. */
export function copyName(name: string, taken: readonly string[]): string {
  const original = originalOf(name);
  return firstFree((n) => fitted(original, nthCopy(n)), new Set(taken));
}

/**
 * Names for matches that are added together, in order of play. A camera's file name says nothing, so
 * such a match is numbered within its day, after those of that day that are `taken`.
 */
export function matchNames(
  matches: readonly { readonly fileName: string; readonly day: string }[],
  taken: readonly string[],
): string[] {
  const used = new Set(taken);
  return matches.map(({ fileName, day }) => {
    const name = firstFree(
      (n) =>
        isNamedByCamera(fileName)
          ? i18n.t('Match {number}, {day}', { number: n, day })
          : defaultName(fileName, n > 1 ? `${day} (${n})` : day),
      used,
    );
    used.add(name);
    return name;
  });
}

/** The name of one of the matches that a project is split into. */
export const nameOfMatchIn = (projectName: string, number: number): string =>
  fitted(
    projectName,
    i18n.t(
      { id: 'match {number} (after a name and a comma)', message: 'match {number}' },
      { number },
    ),
  );
