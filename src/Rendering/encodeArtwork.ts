import type { BlurStyle, SkCanvas, SkShader } from "@shopify/react-native-skia";
import type { Artwork, Gradient, Shape } from "../Model/PhotoWatch/artwork";
import {
  encodeDrawing,
  JOIN_ROUND,
  runInScope,
  STYLE_STROKE,
  TILE_CLAMP,
  type DisposalScope,
  type SkiaApi,
} from "./skiaApi";

const BLUR_NORMAL: BlurStyle.Normal = 0;

function createShader(skia: SkiaApi, gradient: Gradient): SkShader {
  const colors = gradient.colors.map((color) => skia.Color(color));
  switch (gradient.type) {
    case "linear":
      return skia.Shader.MakeLinearGradient(gradient.from, gradient.to, colors, null, TILE_CLAMP);
    case "radial":
      return skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, gradient.radius, colors, null, TILE_CLAMP);
    case "sweep":
      return skia.Shader.MakeSweepGradient(0, 0, colors, null, TILE_CLAMP);
  }
}

function drawShape(skia: SkiaApi, canvas: SkCanvas, shape: Shape, scope: DisposalScope): void {
  const path = scope.add(skia.Path.MakeFromSVGString(shape.path));
  if (!path) throw new Error(`shape.path is not SVG path data: ${shape.path.slice(0, 80)}`);
  const paint = scope.add(skia.Paint());
  paint.setAntiAlias(true);
  if (typeof shape.paint === "string") paint.setColor(skia.Color(shape.paint));
  else paint.setShader(scope.add(createShader(skia, shape.paint)));
  // The native mask filter has no dispose method, so it stays out of `scope`.
  if (shape.blur) paint.setMaskFilter(skia.MaskFilter.MakeBlur(BLUR_NORMAL, shape.blur, true));
  if (shape.strokeWidth !== undefined) {
    paint.setStyle(STYLE_STROKE);
    paint.setStrokeWidth(shape.strokeWidth);
    paint.setStrokeJoin(JOIN_ROUND);
  }
  canvas.save();
  canvas.translate(shape.x ?? 0, shape.y ?? 0);
  canvas.rotate(shape.rotation ?? 0, 0, 0);
  canvas.drawPath(path, paint);
  canvas.restore();
}

/** Draws `artwork` and encodes it as an image file. */
export function encodeArtwork(skia: SkiaApi, artwork: Artwork): Uint8Array {
  const { pixelsPerUnit } = artwork;
  const [width, height] = [artwork.width * pixelsPerUnit, artwork.height * pixelsPerUnit];
  return encodeDrawing(skia, { width, height, format: artwork.extension === ".jpg" ? "jpeg" : "png" }, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    for (const shape of artwork.shapes) runInScope((scope) => drawShape(skia, canvas, shape, scope));
  });
}
