import { expect, it } from 'vitest';
import { defaultName } from './project-name';

it('names a project after its file and its day', () => {
  expect(defaultName('semi.final.MOV', '14 Mar 2026')).toBe('semi.final, 14 Mar 2026');
});

it('shortens a long file name to fit, between characters', () => {
  const name = defaultName(`${'🏐'.repeat(80)}.mp4`, '14 Mar 2026');
  expect(name).toMatch(/^(🏐){23,47}, 14 Mar 2026$/u);
});
