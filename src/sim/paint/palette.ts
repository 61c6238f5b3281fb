import { Dice } from '../dice';
import type { Scenario } from '../scenario';
import type { Role } from '../script/actor';
import type { Colour } from './colour';

export interface Kit {
  readonly shirt: Colour;
  readonly shorts: Colour;
}

export interface Palette {
  readonly floor: Colour;
  /** The floor's colour inside the lines. */
  readonly court: Colour;
  /** A wooden floor shows its planks. */
  readonly wooden: boolean;
  readonly line: Colour;
  /** A hall's walls, or the sky. */
  readonly wall: Colour;
  /** Padding, boards and banners. */
  readonly trim: Colour;
  readonly ball: readonly [Colour, Colour];
  readonly kits: Record<Role, Kit>;
}

type Surfaces = Omit<Palette, 'ball' | 'kits'>;

// prettier-ignore
const SURFACES: Record<Scenario['venue'], readonly Surfaces[]> = {
  hall: [
    { floor: 0xe3bb7e, court: 0xd9a05c, wooden: true, line: 0xfff8ea, wall: 0x55616e, trim: 0x8e1b1e },
    { floor: 0x1d8f8c, court: 0xe07a55, wooden: false, line: 0xffffff, wall: 0xcfc8ae, trim: 0x27306e },
    { floor: 0xb9924c, court: 0xb9924c, wooden: true, line: 0x20201e, wall: 0x1b2026, trim: 0x24405e },
    { floor: 0x7785a8, court: 0xe88a30, wooden: false, line: 0xf5f0dc, wall: 0x35286a, trim: 0x1f1b4d },
    { floor: 0xc9c6c0, court: 0xc9c6c0, wooden: true, line: 0x263040, wall: 0xe2e2dc, trim: 0x16234f },
  ],
  sand: [
    { floor: 0xe9d2a6, court: 0xe9d2a6, wooden: false, line: 0x2450b0, wall: 0x8fc0ea, trim: 0x1b4f9c },
    { floor: 0xd9c7a4, court: 0xd9c7a4, wooden: false, line: 0xb02424, wall: 0xd5dade, trim: 0xd9a21b },
    { floor: 0x9d9384, court: 0x9d9384, wooden: false, line: 0x1c1c1c, wall: 0x120e14, trim: 0x1c2024 },
  ],
  grass: [
    { floor: 0x5d8f3c, court: 0x5d8f3c, wooden: false, line: 0xf2f2e8, wall: 0x9cc6ec, trim: 0x2c4a2a },
    { floor: 0x8a9648, court: 0x8a9648, wooden: false, line: 0xf08a24, wall: 0xdadfe2, trim: 0x4d4034 },
  ],
};

const KITS: readonly Kit[] = [
  { shirt: 0xc0262a, shorts: 0x24170d },
  { shirt: 0x2468d4, shorts: 0xf2f2f2 },
  { shirt: 0xf0f0ec, shorts: 0x1a2340 },
  { shirt: 0x1b1b1f, shorts: 0x1b1b1f },
  { shirt: 0xf0c419, shorts: 0x202020 },
  { shirt: 0x1f8a4c, shorts: 0xf2f2f2 },
  { shirt: 0x6a3596, shorts: 0x1b1b1f },
];

const BALLS: readonly Palette['ball'][] = [
  [0xffe03a, 0x2a55c0],
  [0xf6f6f2, 0xc83232],
  [0xf6f6f2, 0xd8d8d4],
];

export const SKINS: readonly Colour[] = [0xf0c5a0, 0xe0a880, 0xc68a5e, 0x9a6440, 0x6b4229];
export const HAIRS: readonly Colour[] = [0x1d1410, 0x3b2516, 0x6b4423, 0x17120f, 0xb98c45];
export const CLOTHES: readonly Colour[] = [
  0x9b2b2e, 0x2b4f8f, 0xd9d2c2, 0x2c2f36, 0x7a8088, 0x3f6b4f, 0xc9973a, 0x9b2b2e, 0x39424f,
];

export function paletteOf({ venue, look }: Scenario): Palette {
  const dice = new Dice(look, 'palette');
  const choose = <T>(items: readonly T[]): T => (look === 0 ? items[0]! : dice.pick(items));
  const home = choose(KITS);
  return {
    ...choose(SURFACES[venue]),
    ball: choose(BALLS),
    kits: {
      A: home,
      B: choose(KITS.filter((kit) => kit !== home)),
      referee: { shirt: 0xf4f4f0, shorts: 0x161c30 },
      bystander: { shirt: dice.pick(CLOTHES), shorts: 0x2a3040 },
    },
  };
}
