import { expect, it } from 'vitest';
import { fileNameFor } from './file-names';

it.each([
  ['Zoë 🏐', 'Zoë 🏐.mp4'],
  ['U14: Hawks v "Owls" 3/14/2026?', 'U14 Hawks v Owls 3 14 2026.mp4'],
  ['../..', 'VolleyReel.mp4'],
])('makes a file name of %s', (project, file) => {
  expect(fileNameFor(project, '.mp4')).toBe(file);
});
