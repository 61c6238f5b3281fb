import fc from 'fast-check';
import { expect, it } from 'vitest';
import { layOut, type Graphic } from '../../core/reel/graphics/graphic';
import { layOutBoard } from '../../core/reel/graphics/scoreboard';
import { plainText } from '../../core/reel/graphics/wrap';
import { CORNERS } from '../../core/reel/options';
import { captionsOf } from '../../core/reel/overlays';
import { NO_SCORE } from '../../core/score/state';
import { loadNodePainter } from './node';

const { measure } = await loadNodePainter();
const picture = fc.constantFrom(
  ...[
    [1920, 1080],
    [608, 1080],
    [320, 180],
    [102, 180],
    [920, 886],
  ].map(([width, height]) => ({ width: width!, height: height! })),
);
const text = (maxLength: number) =>
  fc
    .oneof(
      fc.lorem({ maxCount: maxLength / 8 }),
      fc.string({ unit: fc.constantFrom(...'WWi <b>%{\\\n排'), maxLength, size: 'max' }),
    )
    .map((typed) => `A${typed}`.slice(0, maxLength));
const unspaced = (words: string): string => plainText(words).replaceAll(' ', '');

/** Requires all of the text, inside the graphic's box, inside the picture. */
function expectWhole(graphic: Graphic, size: { width: number; height: number }, typed: string) {
  const { box, shapes } = layOut(graphic, size, measure);
  const lines = shapes.filter((shape) => shape.kind === 'words');
  expect(unspaced(lines.map((line) => line.text).join(''))).toBe(unspaced(typed));
  for (const line of lines) {
    expect(measure(line.text, line.fontSize)).toBeLessThanOrEqual(box.width);
    expect(Math.min(line.y, box.height - line.y - line.height)).toBeGreaterThanOrEqual(0);
  }
  expect(Object.values(box).filter((value) => value < 0 || value % 2)).toEqual([]);
  expect(
    Math.min(size.width - box.x - box.width, size.height - box.y - box.height),
  ).toBeGreaterThanOrEqual(0);
  return box;
}

it('sets any note whole, and clear of the scoreboard in any corner', () => {
  const property = fc.property(
    text(500),
    picture,
    fc.constantFrom(...CORNERS),
    (note, size, corner) => {
      const caption = expectWhole({ kind: 'caption', text: note, board: corner }, size, note);
      const { box } = layOutBoard(size, NO_SCORE, measure, corner);
      expect(box.y + box.height <= caption.y || caption.y + caption.height <= box.y).toBe(true);
      expect([box.x < size.width - box.x - box.width + 3, box.y < size.height / 2]).toEqual([
        corner.endsWith('Left') || box.width > 0.85 * size.width,
        corner.startsWith('top'),
      ]);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 40 });
});

it('sets any title whole', () => {
  const property = fc.property(
    text(150),
    fc.array(text(150), { maxLength: 4 }),
    picture,
    (heading, lines, size) => {
      expectWhole(
        { kind: 'card', title: { number: '00', heading, lines } },
        size,
        ['00', heading, ...lines].join(''),
      );
    },
  );
  fc.assert(property, { seed: 3, numRuns: 30 });
});

it('wraps Japanese at full size, and starts no line with a stop or a small kana', () => {
  const note = 'サーブレシーブは「ちょっと早く」動いて、セッターにしっかり返しましょう。';
  const linesOf = (typed: string, size: { width: number; height: number }) =>
    layOut(
      { kind: 'caption', text: typed, board: null },
      size,
      (line, fontSize) => line.length * fontSize,
    ).shapes.filter((shape) => shape.kind === 'words');
  for (let width = 400; width <= 1920; width += 40) {
    const size = { width, height: 1080 };
    const lines = linesOf(note, size);
    expect(lines.map((line) => line.text).join('')).toBe(note);
    expect(lines.filter((line) => /^[、。」ーっょッ]|「$/.test(line.text))).toEqual([]);
    expect(lines[0]!.fontSize).toBe(linesOf('A', size)[0]!.fontSize);
  }
});

it('shows a long note in pages that fill its rally, as far as there is time to read them', () => {
  const note = 'Call the ball early. '.repeat(20).trim();
  const pages = captionsOf(note, { startMs: 1000, endMs: 14_000 }, null);
  expect(pages.map(({ graphic }) => graphic.kind === 'caption' && graphic.text).join(' ')).toBe(
    note,
  );
  expect([...pages.map(({ startMs }) => startMs), 14_000]).toEqual([
    1000,
    ...pages.map(({ endMs }) => endMs),
  ]);
  expect(pages).toHaveLength(4);
  expect(captionsOf(note, { startMs: 0, endMs: 4000 }, null)).toHaveLength(1);
  expect(captionsOf(' \n', { startMs: 0, endMs: 4000 }, null)).toEqual([]);
});
