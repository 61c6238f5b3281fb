import { expect, it } from 'vitest';
import { copyName, defaultName, matchNames } from './project-name';

it('names a project after its file and its day', () => {
  expect(defaultName('semi.final.MOV', '14 Mar 2026')).toBe('semi.final, 14 Mar 2026');
});

it('shortens a long file name to fit, between characters', () => {
  const name = defaultName(`${'🏐'.repeat(80)}.mp4`, '14 Mar 2026');
  expect(name).toMatch(/^(🏐){23,47}, 14 Mar 2026$/u);
});

it('names a duplicate apart from the others, within the length of a name', () => {
  expect(copyName('Final', ['Final'])).toBe('Final, copy');
  expect(copyName('Final, copy', ['Final', 'Final, copy'])).toBe('Final, copy 2');
  expect(copyName('x'.repeat(60), [])).toBe(`${'x'.repeat(54)}, copy`);
});

it("numbers a camera's matches within their day, and keeps the names that the user gave files", () => {
  const matches = [
    { fileName: 'GX010007.MP4', day: '9 May' },
    { fileName: 'IMG_0412.MOV', day: '9 May' },
    { fileName: 'PXL_20260510_091500123.mp4', day: '10 May' },
    { fileName: 'Owls.mp4', day: '10 May' },
    { fileName: 'Owls.mov', day: '10 May' },
  ];
  expect(matchNames(matches, ['Match 1, 9 May'])).toEqual([
    'Match 2, 9 May',
    'Match 3, 9 May',
    'Match 1, 10 May',
    'Owls, 10 May',
    'Owls, 10 May (2)',
  ]);
});
