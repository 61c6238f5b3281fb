import { expect, it } from 'vitest';
import { freeName, reelNameFor } from './file-names';

it.each([
  ['Zoë 🏐', '', 'Zoë 🏐.mp4'],
  ['U14: Hawks v "Owls" 3/14/2026?', 'reel', 'U14 Hawks v Owls 3 14 2026 reel.mp4'],
  ['Final', 'Maya / Zoë · ../Kill', 'Final Maya Zoë · .. Kill.mp4'],
  ['../..', '', 'VolleyReel.mp4'],
])('makes a file name of %s and %s', (name, kind, file) => {
  expect(reelNameFor(name, kind)).toBe(file);
});

it('never offers the name of an earlier reel', () => {
  expect(freeName('Final reel.mp4', ['Final highlights.mp4'])).toBe('Final reel.mp4');
  expect(freeName('Final reel.mp4', ['final reel.mp4', 'Final reel 2.mp4'])).toBe(
    'Final reel 3.mp4',
  );
});
