/** A project's name as a file name that every system accepts. */
export function fileNameFor(projectName: string, ending: string): string {
  const safe = projectName
    .replace(/[\\/:*?"<>|\u0000-\u001f]+/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${safe || 'VolleyReel'}${ending}`;
}

/** An MP4's name as it is if none of `taken` is the same, and else with the first free number. */
export function freeName(wanted: string, taken: readonly string[]): string {
  const used = new Set(taken.map((name) => name.toLowerCase()));
  for (let number = 1; ; number++) {
    const name = number > 1 ? wanted.replace(/\.mp4$/, ` ${number}.mp4`) : wanted;
    if (!used.has(name.toLowerCase())) return name;
  }
}

/** A name that no earlier reel has, so that accepting it never costs the user one. */
export const reelNameFor = (name: string, kind: string, taken: readonly string[] = []): string =>
  freeName(fileNameFor(`${name} ${kind}`, '.mp4'), taken);
