import { fileNameFor } from '../../core/reel/separate';

/** With the longest name before it, a file's name then still fits in 255 bytes in most scripts. */
const MAX_KIND_CHARACTERS = 30;

/** An MP4's name as it is if none of `taken` is the same, and else with the first free number. */
export function freeName(wanted: string, taken: readonly string[]): string {
  const used = new Set(taken.map((name) => name.toLowerCase()));
  for (let number = 1; ; number++) {
    const name = number > 1 ? wanted.replace(/\.mp4$/, ` ${number}.mp4`) : wanted;
    if (!used.has(name.toLowerCase())) return name;
  }
}

/** The subject's name, and then what of it the file holds. Both may be a user's own words. */
export function reelNameFor(name: string, kind: string): string {
  return fileNameFor(
    name,
    kind ? ` ${fileNameFor([...kind].slice(0, MAX_KIND_CHARACTERS).join(''), '.mp4')}` : '.mp4',
  );
}
