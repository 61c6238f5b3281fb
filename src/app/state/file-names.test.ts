import { expect, it } from 'vitest';
import { fileNameFor, reelNameFor } from './file-names';

it.each([
  ['Zoë 🏐', 'Zoë 🏐.mp4'],
  ['U14: Hawks v "Owls" 3/14/2026?', 'U14 Hawks v Owls 3 14 2026.mp4'],
  ['../..', 'VolleyReel.mp4'],
])('makes a file name of %s', (project, file) => {
  expect(fileNameFor(project, '.mp4')).toBe(file);
});

it('never offers the name of an earlier reel', () => {
  expect(reelNameFor('Final', 'reel', ['Final highlights.mp4'])).toBe('Final reel.mp4');
  expect(reelNameFor('Final', 'reel', ['final reel.mp4', 'Final reel 2.mp4'])).toBe(
    'Final reel 3.mp4',
  );
});
