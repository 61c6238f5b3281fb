/** A project's name as a file name that every system accepts. */
export function fileNameFor(projectName: string, ending: string): string {
  const safe = projectName
    .replace(/[\\/:*?"<>|\u0000-\u001f]+/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${safe || 'VolleyReel'}${ending}`;
}
