import type { PaintStyle, SkCanvas, Skia, SkData, SkParagraph } from '@shopify/react-native-skia';
import type { Size } from '../../core/geometry';
import { ReelError } from '../../core/errors';
import type { Shape } from '../../core/reel/graphics/shapes';
import { originOf, type Painter } from './painter';

const FAMILY = 'VolleyReel Board';
/** Wide enough that no line wraps. */
const ENDLESS = 100_000;
/** `PaintStyle.Stroke`. Importing the value would load the native library. */
const STROKE: PaintStyle = 1;
/** How a single character is drawn, to be compared with another. */
const SPECIMEN = {
  kind: 'words',
  x: 0,
  y: 0,
  width: 48,
  height: 48,
  fontSize: 24,
  align: 'centre',
  colour: '#000000',
} as const;

/** Text is set as paragraphs, which alone shape it and fall back to the phone's own fonts. */
export function skiaPainter(skia: typeof Skia, font: SkData): Painter {
  const fonts = skia.TypefaceFontProvider.Make();
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(font);
  if (typeface) fonts.registerFont(typeface, FAMILY);

  function lineOf(text: string, fontSize: number, colour: string): SkParagraph {
    const line = skia.ParagraphBuilder.Make({ maxLines: 1 }, fonts)
      .pushStyle({ fontFamilies: [FAMILY], fontSize, color: skia.Color(colour) })
      .addText(text)
      .build();
    line.layout(ENDLESS);
    return line;
  }

  function draw(canvas: SkCanvas, shape: Shape): void {
    if (shape.kind === 'words') {
      const line = lineOf(shape.text, shape.fontSize, shape.colour);
      const { x, baseline } = originOf(shape, line.getLongestLine());
      line.paint(canvas, x, baseline - (line.getLineMetrics()[0]?.baseline ?? shape.fontSize));
      return;
    }
    const paint = skia.Paint();
    paint.setColor(skia.Color(shape.colour));
    paint.setAntiAlias(shape.kind !== 'block');
    const { x, y, width, height } = shape;
    if (shape.kind === 'block') return canvas.drawRect(skia.XYWHRect(x, y, width, height), paint);
    const thickness = shape.kind === 'ring' ? shape.thickness : 0;
    if (thickness) paint.setStyle(STROKE);
    paint.setStrokeWidth(thickness);
    canvas.drawCircle(x + width / 2, y + height / 2, (width - thickness) / 2, paint);
  }

  function pngOf({ width, height }: Size, shapes: readonly Shape[]): Uint8Array {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new ReelError('codec', { id: 'overlayNotDrawn' });
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    for (const shape of shapes) draw(canvas, shape);
    const image = surface.makeImageSnapshot();
    const png = image.encodeToBytes();
    image.dispose();
    surface.dispose();
    return png;
  }

  return {
    measure: (text, fontSize) => lineOf(text, fontSize, '#000000').getLongestLine(),
    outlineOf: (text) => pngOf(SPECIMEN, [{ ...SPECIMEN, text }]).join(),
    async paint(size, shapes) {
      // Drawing holds the JavaScript thread, so each picture first lets waiting taps through.
      await new Promise((resolve) => setTimeout(resolve));
      return pngOf(size, shapes);
    },
  };
}
