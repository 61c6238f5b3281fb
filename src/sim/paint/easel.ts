import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Size } from '../../core/geometry';
import type { Camera, Point } from '../camera';
import { plus, vector, type Vector } from '../vector';
import { css, type Colour } from './colour';

/** Paints still things in the world's coordinates, on a canvas with a margin around the picture. */
export class Easel {
  readonly canvas: Canvas;
  readonly context: SKRSContext2D;

  constructor(
    readonly camera: Camera,
    readonly size: Size,
    readonly margin: number,
  ) {
    this.canvas = createCanvas(size.width + 2 * margin, size.height + 2 * margin);
    this.context = this.canvas.getContext('2d');
    this.context.translate(margin, margin);
  }

  polygon(corners: readonly Vector[], colour: Colour, opacity = 1): void {
    this.trace(this.camera.projectPolygon(corners, this.size));
    this.context.fillStyle = css(colour, opacity);
    this.context.fill();
  }

  /** The parallelogram with a corner at `origin` and the sides `a` and `b`. */
  panel(origin: Vector, a: Vector, b: Vector, colour: Colour, opacity = 1): void {
    const corners = [origin, plus(origin, a), plus(plus(origin, a), b), plus(origin, b)];
    this.polygon(corners, colour, opacity);
  }

  /** A line painted on the floor. */
  marking(from: Vector, to: Vector, width: number, colour: Colour, opacity = 1): void {
    const along = plus(to, from, -1);
    const perLength = width / Math.hypot(along.x, along.y);
    const across = vector(-along.y * perLength, along.x * perLength);
    this.panel(plus(from, across, -0.5), along, across, colour, opacity);
  }

  /** A cord, post or limb, `width` metres thick. */
  line(
    from: Vector,
    to: Vector,
    width: number,
    colour: Colour,
    cap: 'butt' | 'round' = 'butt',
  ): void {
    const points = [from, to].flatMap((place) => this.camera.project(place, this.size) ?? []);
    if (points.length < 2) return;
    this.trace(points);
    this.context.lineCap = cap;
    this.context.lineWidth = (width * (points[0]!.scale + points[1]!.scale)) / 2;
    this.context.strokeStyle = css(colour);
    this.context.stroke();
  }

  /** An ellipse that faces the camera. A soft one fades out from its middle. */
  blot(
    centre: Vector,
    radius: number,
    tallness: number,
    colour: Colour,
    softOpacity?: number,
  ): void {
    const point = this.camera.project(centre, this.size);
    if (!point) return;
    const { context } = this;
    context.save();
    context.transform(
      radius * point.scale,
      0,
      0,
      radius * point.scale * tallness,
      point.x,
      point.y,
    );
    if (softOpacity === undefined) {
      context.fillStyle = css(colour);
    } else {
      const glow = context.createRadialGradient(0, 0, 0, 0, 0, 1);
      glow.addColorStop(0, css(colour, softOpacity));
      glow.addColorStop(1, css(colour, 0));
      context.fillStyle = glow;
    }
    context.beginPath();
    context.arc(0, 0, 1, 0, 2 * Math.PI);
    context.fill();
    context.restore();
  }

  /** Covers the whole canvas with a colour that changes from top to bottom. */
  wash(top: string, bottom: string): void {
    const { context, size, margin, canvas } = this;
    const gradient = context.createLinearGradient(0, 0, 0, size.height);
    gradient.addColorStop(0, top);
    gradient.addColorStop(1, bottom);
    context.fillStyle = gradient;
    context.fillRect(-margin, -margin, canvas.width, canvas.height);
  }

  private trace(points: readonly Point[]): void {
    this.context.beginPath();
    for (const { x, y } of points) this.context.lineTo(x, y);
  }
}
