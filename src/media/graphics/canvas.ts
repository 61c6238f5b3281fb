import type { Size } from '../../core/geometry';
import type { Shape } from '../../core/reel/graphics/shapes';
import { originOf, type Painter } from './painter';

const METRICS = [
  'width',
  'actualBoundingBoxLeft',
  'actualBoundingBoxRight',
  'actualBoundingBoxAscent',
  'actualBoundingBoxDescent',
] as const;
type Metrics = Record<(typeof METRICS)[number], number>;
/** Large, so that no letter has the metrics of a missing one by rounding. */
const OUTLINE_SIZE = 200;

/** What a browser's 2D canvas and Node's have in common. */
interface Context {
  font: string;
  fillStyle: unknown;
  strokeStyle: unknown;
  lineWidth: number;
  fillRect(x: number, y: number, width: number, height: number): void;
  fillText(text: string, x: number, y: number): void;
  measureText(text: string): Metrics;
  beginPath(): void;
  arc(x: number, y: number, radius: number, from: number, to: number): void;
  fill(): void;
  stroke(): void;
}

export interface Surface {
  readonly context: Context;
  toPng(): Promise<Uint8Array>;
}

/** `family` is the bundled typeface. The system's own supply the letters that it lacks. */
export function canvasPainter(family: string, createSurface: (size: Size) => Surface): Painter {
  const measureIn = (context: Context, text: string, fontSize: number): Metrics => {
    context.font = `${fontSize.toFixed(2)}px "${family}", sans-serif`;
    return context.measureText(text);
  };
  function draw(context: Context, shape: Shape): void {
    const { x, y, width, height } = shape;
    context.fillStyle = shape.colour;
    if (shape.kind === 'words') {
      const origin = originOf(shape, measureIn(context, shape.text, shape.fontSize).width);
      context.fillText(shape.text, origin.x, origin.baseline);
    } else if (shape.kind === 'disc') {
      context.beginPath();
      context.arc(x + width / 2, y + height / 2, width / 2, 0, 2 * Math.PI);
      context.fill();
    } else if (shape.kind === 'ring') {
      context.strokeStyle = shape.colour;
      context.lineWidth = shape.thickness;
      context.beginPath();
      context.arc(x + width / 2, y + height / 2, (width - shape.thickness) / 2, 0, 2 * Math.PI);
      context.stroke();
    } else {
      context.fillRect(x, y, width, height);
    }
  }
  const ruler = createSurface({ width: 1, height: 1 }).context;
  return {
    measure: (text, fontSize) => measureIn(ruler, text, fontSize).width,
    // Not by its pixels: some browsers write a missing character's number inside its box.
    outlineOf(character) {
      const metrics = measureIn(ruler, character, OUTLINE_SIZE);
      return METRICS.map((name) => metrics[name]).join();
    },
    paint(size, shapes) {
      const surface = createSurface(size);
      for (const shape of shapes) draw(surface.context, shape);
      return surface.toPng();
    },
  };
}
