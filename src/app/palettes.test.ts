import { describe, expect, it } from 'vitest';
import { PALETTES, type ColourName } from './palettes';

/** As WCAG defines it. */
function luminance(hex: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

const GROUNDS: ColourName[] = ['background', 'surface', 'fill'];
const TEXT_ON: [ColourName, ColourName[]][] = [
  ['text', [...GROUNDS, 'accentFill', 'dangerFill']],
  ['textMuted', [...GROUNDS, 'accentFill']],
  ['accentText', [...GROUNDS, 'accentFill']],
  ['danger', [...GROUNDS, 'dangerFill']],
  ['star', GROUNDS],
  ['kept', GROUNDS],
  ['flagText', GROUNDS],
  ['removed', GROUNDS],
  ['onAccent', ['accent']],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, colours) => {
  function contrast(one: ColourName, other: ColourName): number {
    const [a, b] = [luminance(colours[one]) + 0.05, luminance(colours[other]) + 0.05];
    return Math.max(a / b, b / a);
  }

  it.each(TEXT_ON)('keeps %s readable', (text, grounds) => {
    for (const ground of grounds)
      expect(contrast(text, ground), ground).toBeGreaterThanOrEqual(4.5);
  });

  it('keeps the edge of a field visible', () => {
    for (const ground of GROUNDS) expect(contrast('outline', ground)).toBeGreaterThanOrEqual(3);
  });
});
