import type { Canvas } from '@napi-rs/canvas';
import type { Size } from '../../core/geometry';
import type { Point } from '../camera';
import { levelOf, type Colour } from './colour';

/** A round-ended line whose radius, in metres, changes evenly from one end to the other. */
export interface Stroke {
  readonly from: Point;
  readonly to: Point;
  readonly fromRadius: number;
  readonly toRadius: number;
  readonly colour: Colour;
  readonly opacity: number;
}

/** A still picture in one plane, reduced to the pixels that it covers. */
export interface Layer {
  readonly indices: Uint32Array;
  readonly levels: Uint8Array;
  readonly opacities: Uint8Array;
}

/**
 * One plane of a 4:2:0 picture: 0 is luma, and 1 and 2 are chroma at half the size. What moves is
 * drawn here directly, because reading a canvas back takes longer than painting a whole frame.
 */
export class Plane {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
  /** This plane's pixels for each pixel of the picture. */
  readonly zoom: number;

  constructor(
    size: Size,
    private readonly index: number,
  ) {
    this.zoom = index === 0 ? 1 : 0.5;
    this.width = size.width * this.zoom;
    this.height = size.height * this.zoom;
    this.pixels = new Uint8Array(this.width * this.height);
  }

  /** Converts a canvas of the picture's size. */
  layerOf(canvas: Canvas): Layer {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    const span = 1 / this.zoom;
    const [indices, levels, opacities]: [number[], number[], number[]] = [[], [], []];
    for (let index = 0; index < this.pixels.length; index++) {
      const corner = (Math.floor(index / this.width) * canvas.width + (index % this.width)) * span;
      let level = 0;
      let opacity = 0;
      for (let part = 0; part < span * span; part++) {
        const at = 4 * (corner + (part >> 1) * canvas.width + (part & 1));
        const colour = (data[at]! << 16) | (data[at + 1]! << 8) | data[at + 2]!;
        level += levelOf(colour, this.index) * data[at + 3]!;
        opacity += data[at + 3]!;
      }
      if (opacity === 0) continue;
      indices.push(index);
      levels.push(Math.round(level / opacity));
      opacities.push(opacity / (span * span));
    }
    return {
      indices: Uint32Array.from(indices),
      levels: Uint8Array.from(levels),
      opacities: Uint8Array.from(opacities),
    };
  }

  lay({ indices, levels, opacities }: Layer): void {
    const { pixels } = this;
    for (let n = 0; n < indices.length; n++) {
      const index = indices[n]!;
      pixels[index]! += ((levels[n]! - pixels[index]!) * opacities[n]!) / 255 + 0.5;
    }
  }

  draw({ from, to, fromRadius, toRadius, colour, opacity }: Stroke): void {
    const { pixels, width, zoom } = this;
    const level = levelOf(colour, this.index);
    const x0 = from.x * zoom - 0.5;
    const y0 = from.y * zoom - 0.5;
    const dx = (to.x - from.x) * zoom;
    const dy = (to.y - from.y) * zoom;
    // Half a pixel more, over which the edge fades.
    const firstReach = fromRadius * from.scale * zoom + 0.5;
    const growth = toRadius * to.scale * zoom + 0.5 - firstReach;
    const reach = firstReach + Math.max(0, growth);
    const perLength = 1 / (dx * dx + dy * dy + 1e-9);
    const left = Math.max(0, Math.ceil(x0 + Math.min(0, dx) - reach));
    const right = Math.min(width - 1, x0 + Math.max(0, dx) + reach);
    const bottom = Math.min(this.height - 1, y0 + Math.max(0, dy) + reach);
    for (let y = Math.max(0, Math.ceil(y0 + Math.min(0, dy) - reach)); y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const along = Math.min(1, Math.max(0, ((x - x0) * dx + (y - y0) * dy) * perLength));
        const offX = x - x0 - along * dx;
        const offY = y - y0 - along * dy;
        const cover = firstReach + along * growth - Math.sqrt(offX * offX + offY * offY);
        if (cover <= 0) continue;
        const index = y * width + x;
        pixels[index]! += (level - pixels[index]!) * Math.min(1, cover) * opacity + 0.5;
      }
    }
  }

  /** Fills this plane from a larger one, starting at a place that may lie between pixels. */
  crop(source: Plane, pictureX: number, pictureY: number): void {
    const { pixels, width } = this;
    const { pixels: from, width: stride } = source;
    const [left, top] = [pictureX * this.zoom, pictureY * this.zoom];
    const [across, down] = [Math.floor((left % 1) * 256), Math.floor((top % 1) * 256)];
    for (let y = 0; y < this.height; y++) {
      let at = (Math.floor(top) + y) * stride + Math.floor(left);
      let before = from[at]! * (256 - down) + from[at + stride]! * down;
      for (let index = y * width, end = index + width; index < end; index++) {
        at++;
        const after = from[at]! * (256 - down) + from[at + stride]! * down;
        pixels[index] = (before * (256 - across) + after * across + 32768) >> 16;
        before = after;
      }
    }
  }
}
