import { createCanvas, loadImage } from '@napi-rs/canvas';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { beforeAll, describe, expect, it } from 'vitest';
import { layOutBoard } from '../../core/reel/graphics/scoreboard';
import type { Shape } from '../../core/reel/graphics/shapes';
import type { Standing } from '../../core/score/standing';
import { NO_SCORE, type Pair } from '../../core/score/state';
import { FONT_FILE, loadNodePainter } from './node';
import { explainMissingLetters } from './missing-letters';
import type { Painter } from './painter';
import { skiaPainter } from './skia';

const load = createRequire(import.meta.url);
const FULL_HD = { width: 1920, height: 1080 };
const STANDING: Standing = { points: [24, 9], sets: [2, 1], setNumber: 4, left: 'A', serving: 'B' };
const NAMES = [
  '',
  'Ö',
  'Riverside Thunder U16',
  'Зенит-Казань',
  '東京グレートベアーズ',
  'النادي الأهلي',
  'W'.repeat(200),
  'a b '.repeat(40),
];

let painter: Painter;
/** The phone's painter, with Skia's web build standing in. */
let phone: Painter;
beforeAll(async () => {
  painter = await loadNodePainter();
  const library = load.resolve('@shopify/react-native-skia/lib/commonjs/skia/web');
  const skia = load(library).JsiSkApi(
    await createRequire(library)('canvaskit-wasm/bin/full/canvaskit')(),
  );
  phone = skiaPainter(skia, skia.Data.fromBytes(readFileSync(load.resolve(FONT_FILE))));
});

const boardOf = (size: typeof FULL_HD, teams: Pair<string>, using = painter) =>
  layOutBoard(size, { teams, colours: NO_SCORE.colours }, using.measure);
const textsOf = (shapes: Shape[]) =>
  shapes
    .flatMap((shape) => (shape.kind === 'words' ? shape : []))
    .sort((a, b) => a.x - b.x || a.y - b.y);

async function pixelsOf(png: Uint8Array) {
  const image = await loadImage(Buffer.from(png));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height).data;
}

describe('the scoreboard', () => {
  it('reads from the outside in, and swaps on a side switch', () => {
    const read = (standing: Standing) =>
      textsOf(boardOf(FULL_HD, ['Owls', 'Foxes']).shapesOf(standing)).map(({ text }) => text);
    expect(read(STANDING)).toEqual(['Owls', '2', '24', 'SET 4', '9', '1', 'Foxes']);
    expect(read({ ...STANDING, left: 'B' })).toEqual([
      'Foxes',
      '1',
      '9',
      'SET 4',
      '24',
      '2',
      'Owls',
    ]);
  });

  it('lies inside any picture on even pixels, and its words inside their cells', () => {
    const side = fc
      .oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 45, max: 2048 }))
      .map((half) => 2 * half);
    const name = fc.constantFrom(...NAMES);
    const check = (width: number, height: number, a: string, b: string) => {
      const { box, shapesOf } = boardOf({ width, height }, [a, b]);
      expect(Object.values(box).filter((length) => length % 2 || length < 0)).toEqual([]);
      expect(box.x + box.width).toBeLessThanOrEqual(width);
      expect(box.y + box.height).toBeLessThanOrEqual(height);
      if (Math.min(width, height) < 90) return;
      for (const words of textsOf(shapesOf(STANDING))) {
        expect(painter.measure(words.text, words.fontSize)).toBeLessThanOrEqual(words.width + 1);
        expect(words.x + words.width).toBeLessThanOrEqual(box.width);
      }
    };
    fc.assert(fc.property(side, side, name, name, check), { seed: 1, numRuns: 80 });
  });

  it('puts a long name on two lines before it cuts any off', () => {
    const shapes = boardOf({ width: 1080, height: 1920 }, ['Riverside Thunder U16', 'B']).shapesOf(
      STANDING,
    );
    expect(
      textsOf(shapes)
        .slice(0, 2)
        .map(({ text }) => text),
    ).toEqual(['Riverside', 'Thunder U16']);
  });

  it.each([
    ['Northside Juniors 16 Blue', 'Northside Juniors 16 Gold', /^North.*Blue$/, /^North.*Gold$/],
    ['Volleyballgemeinschaft1', 'Volleyballgemeinschaft2', /^Volley.*1$/, /^Volley.*2$/],
    [
      'Northside Juniors Volleyball Club Academy',
      'Northside Juniors Volleyball Club Academy II',
      /^North.*…$/,
      /^North.*II$/,
    ],
  ])('cuts "%s" and "%s" so that they still differ', (a, b, shownA, shownB) => {
    const shapes = textsOf(boardOf({ width: 202, height: 360 }, [a, b]).shapesOf(STANDING));
    const nameAt = (side: string) =>
      shapes.flatMap(({ align, text }) => (align === side ? text : [])).join(' ');
    expect(nameAt('left')).toMatch(shownA);
    expect(nameAt('right')).toMatch(shownB);
  });

  it('tells which names have letters that no font can draw', () => {
    const drawable = ['Žalgiris Đà Nẵng', 'Зенит\u200D 1'] as const;
    for (const using of [painter, phone]) {
      expect(explainMissingLetters({ teams: drawable }, using)).toBeNull();
      // Unassigned, so missing whatever fonts this machine has.
      expect(explainMissingLetters({ teams: ['Owls', 'Fo\u0380es'] }, using)).toMatch(
        /letters of "Fo\u0380es", so/,
      );
    }
    // Skia's web build has no fonts but the bundled one.
    expect(explainMissingLetters({ teams: ['현대건설', 'ชลบุรี'] }, phone)).toContain(
      '"현대건설" and "ชลบุรี"',
    );
  });

  it("comes out of the phone's painter as it does on Node", async () => {
    const teams = ['Riverside Thunder Volleyball Club', 'Зенит'] as const;
    const draw = (using: Painter, standing: Standing) => {
      const { box, shapesOf } = boardOf(FULL_HD, teams);
      return using.paint(box, shapesOf(standing)).then(pixelsOf);
    };
    for (const name of teams)
      expect(phone.measure(name, 30) / painter.measure(name, 30)).toBeCloseTo(1, 1);
    const reference = await draw(painter, STANDING);
    const differing = (pixels: Uint8ClampedArray) =>
      pixels.filter((value, n) => Math.abs(value - reference[n]!) > 128).length;
    const oneFigure = differing(await draw(painter, { ...STANDING, points: [24, 1] }));
    const drawn = await draw(phone, STANDING);
    expect(drawn.length).toBe(reference.length);
    expect(differing(drawn)).toBeLessThan(oneFigure);
  });
});
