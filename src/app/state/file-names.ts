/** A project's name as a file name that every system accepts. */
export function fileNameFor(projectName: string, ending: string): string {
  const safe = projectName
    .replace(/[\\/:*?"<>|\u0000-\u001f]+/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${safe || 'VolleyReel'}${ending}`;
}

/** A name that no earlier reel has, so that accepting it never costs the user one. */
export function reelNameFor(projectName: string, kind: string, taken: readonly string[]): string {
  const used = new Set(taken.map((name) => name.toLowerCase()));
  for (let number = 1; ; number++) {
    const name = fileNameFor(projectName, ` ${kind}${number > 1 ? ` ${number}` : ''}.mp4`);
    if (!used.has(name.toLowerCase())) return name;
  }
}
