import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import type { Palette } from '@src/theme/palettes';
import type { Mark } from './readMark';

export interface PngOptions {
  sizePx: number;
  /** Draws the header gradient of `palette`. `cornerRatio` is a share of `sizePx`. */
  background?: { palette: Palette; cornerRatio: number };
  /** Draws `mark` centred. `sizeRatio` is a share of `sizePx`. */
  foreground?: { mark: Mark; sizeRatio: number };
}

function assertCreated<Value>(value: Value | null, name: string): Value {
  if (value === null) {
    throw new Error(`CanvasKit could not create the ${name}.`);
  }
  return value;
}

function drawBackground(
  skia: CanvasKit,
  canvas: Canvas,
  sizePx: number,
  { palette, cornerRatio }: NonNullable<PngOptions['background']>,
): void {
  const colors = [palette.headerTop, palette.headerBottom].map(color =>
    skia.parseColorString(color),
  );
  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setShader(
    skia.Shader.MakeLinearGradient(
      [0, 0],
      [0, sizePx],
      colors,
      null,
      skia.TileMode.Clamp,
    ),
  );
  const radiusPx = sizePx * cornerRatio;
  const bounds = skia.XYWHRect(0, 0, sizePx, sizePx);
  canvas.drawRRect(skia.RRectXY(bounds, radiusPx, radiusPx), paint);
}

function drawForeground(
  skia: CanvasKit,
  canvas: Canvas,
  sizePx: number,
  { mark, sizeRatio }: NonNullable<PngOptions['foreground']>,
): void {
  const offsetPx = (sizePx * (1 - sizeRatio)) / 2;
  const scale = (sizePx * sizeRatio) / mark.size;
  canvas.translate(offsetPx, offsetPx);
  canvas.scale(scale, scale);

  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.WHITE);
  paint.setStyle(skia.PaintStyle.Stroke);
  paint.setStrokeCap(skia.StrokeCap.Round);
  for (const { pathData, strokeWidth } of mark.paths) {
    paint.setStrokeWidth(strokeWidth);
    const path = assertCreated(skia.Path.MakeFromSVGString(pathData), 'path');
    canvas.drawPath(path, paint);
  }
}

/** An image that its background fills has no alpha channel, as the App Store requires. */
export function renderPng(
  skia: CanvasKit,
  { sizePx, background, foreground }: PngOptions,
): Uint8Array {
  const isOpaque = background?.cornerRatio === 0;
  const imageInfo = {
    width: sizePx,
    height: sizePx,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: isOpaque ? skia.AlphaType.Opaque : skia.AlphaType.Premul,
    colorSpace: skia.ColorSpace.SRGB,
  };
  const rowBytes = sizePx * 4;
  const pixels = skia.Malloc(Uint8Array, rowBytes * sizePx);
  const surface = assertCreated(
    skia.MakeRasterDirectSurface(imageInfo, pixels, rowBytes),
    'surface',
  );

  const canvas = surface.getCanvas();
  canvas.clear(skia.TRANSPARENT);
  if (background) {
    drawBackground(skia, canvas, sizePx, background);
  }
  if (foreground) {
    drawForeground(skia, canvas, sizePx, foreground);
  }
  return assertCreated(surface.makeImageSnapshot().encodeToBytes(), 'PNG');
}
