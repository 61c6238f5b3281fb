import type { Box } from '../../core/geometry';
import { blueOf, lumaOf, redOf, type Colour, type Planes } from './yuv';

/** ITU-R BT.2408. Both platforms map HDR by these, so their reels look alike. */
export const PAPER_WHITE_NITS = 203;
export const PEAK = 1000 / PAPER_WHITE_NITS;
/** Light up to this share of paper white keeps its level. The rest rolls off towards the peak. */
export const KNEE = 0.3;

/** ITU-R BT.2100, tables 4 and 5: from a signal between 0 and 1 to light, in paper whites. */
function lightOfPq(signal: number): number {
  const root = signal ** (1 / 78.84375);
  const share =
    (Math.max(0, root - 0.8359375) / (18.8515625 - 18.6875 * root)) ** (1 / 0.1593017578125);
  return (10_000 * share) / PAPER_WHITE_NITS;
}

function lightOfHlg(signal: number): number {
  const scene =
    signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return PEAK * scene ** 1.2;
}

const BEND = 1 / (1 - KNEE) - 1 / (PEAK - KNEE);
/** A signal may stray this far below black, and twice as far above it, before the table ends. */
const SIGNAL_ZERO = 2048;
const LEVELS = 16_383;

/**
 * Makes a function that writes 10-bit BT.2020 planes, packed and of the box's size, into that box of
 * a picture as video-range BT.709.
 */
export function toneMapper(
  colour: Colour,
): (deep: readonly Uint16Array[], to: Planes, box: Box) => void {
  const [black, white, chromaRange] = colour.fullRange ? [0, 1023, 1023] : [64, 940, 896];
  const lightOf = colour.transfer === 'pq' ? lightOfPq : lightOfHlg;
  const light = Float32Array.from({ length: 3 * SIGNAL_ZERO }, (_, n) =>
    lightOf(Math.min(1, Math.max(0, (n - SIGNAL_ZERO - black) / (white - black)))),
  );
  const gamma = Float32Array.from(
    { length: LEVELS + 1 },
    (_, n) => 255 * (n / LEVELS) ** (1 / 2.4),
  );
  const unit = (white - black) / chromaRange;

  return ([lumas, blues, reds], [y, u, v], box) => {
    for (let row = 0, n = 0; row < box.height; row += 2) {
      for (let column = 0; column < box.width; column += 2, n++) {
        const cb = (blues![n]! - 512) * unit;
        const cr = (reds![n]! - 512) * unit;
        const redAt = (SIGNAL_ZERO + 0.5 + 1.4746 * cr) | 0;
        const greenAt = (SIGNAL_ZERO + 0.5 - 0.16455 * cb - 0.57135 * cr) | 0;
        const blueAt = (SIGNAL_ZERO + 0.5 + 1.8814 * cb) | 0;
        let [redSum, greenSum, blueSum] = [0, 0, 0];
        for (let corner = 0; corner < 4; corner++) {
          const down = row + (corner >> 1);
          const across = column + (corner & 1);
          const luma = lumas![down * box.width + across]!;
          const wideRed = light[luma + redAt]!;
          const wideGreen = light[luma + greenAt]!;
          const wideBlue = light[luma + blueAt]!;
          // ITU-R BT.2407, equation 1.
          const r = Math.max(0, 1.6605 * wideRed - 0.5876 * wideGreen - 0.0728 * wideBlue);
          const g = Math.max(0, -0.1246 * wideRed + 1.1329 * wideGreen - 0.0083 * wideBlue);
          const b = Math.max(0, -0.0182 * wideRed - 0.1006 * wideGreen + 1.1187 * wideBlue);
          // One gain for all three, taken from the brightest, keeps the hue.
          const over = Math.max(r, g, b) - KNEE;
          const gain =
            over <= 0
              ? LEVELS
              : (LEVELS * Math.min(1, KNEE + over / (1 + BEND * over))) / (KNEE + over);
          const red = gamma[(r * gain) | 0]!;
          const green = gamma[(g * gain) | 0]!;
          const blue = gamma[(b * gain) | 0]!;
          y.data[(box.y + down) * y.stride + box.x + across] = 16.5 + lumaOf(red, green, blue);
          redSum += red;
          greenSum += green;
          blueSum += blue;
        }
        const at = ((box.y + row) * u.stride + box.x + column) >> 1;
        u.data[at] = 128.5 + blueOf(redSum, greenSum, blueSum) / 4;
        v.data[at] = 128.5 + redOf(redSum, greenSum, blueSum) / 4;
      }
    }
  };
}
