import type { ClipOp, SkCanvas, SkPaint, SkShader } from "@shopify/react-native-skia";
import type {
  ColorShader,
  Content,
  DrawItem,
  ImageContent,
  Outline,
  Rect,
  TextContent,
} from "../Model/Preview/DrawList";
import { createMaskPath, getRelativePoint } from "./effectGeometry";
import type { FaceAssets } from "./FaceAssets";
import { createFont } from "./fontSizing";
import { layOutText } from "./layOutText";
import {
  BLEND_MODULATE,
  BLEND_SOURCE_IN,
  CLIP_DIFFERENCE,
  CLIP_INTERSECT,
  FILTER_LINEAR,
  JOIN_ROUND,
  MIPMAP_NEAREST,
  STYLE_STROKE,
  TILE_CLAMP,
  TILE_DECAL,
  type DisposalScope,
  type SkiaApi,
} from "./skiaApi";

/** Content that is ready to be drawn several times: as shadow, as outline, and inside and outside its mask. */
interface Figure {
  bounds: Rect;
  /** The pixels of an image. */
  texture?: SkShader;
  draw(paint: SkPaint): void;
}

/** Draws the items of one frame. Every Skia object that it creates goes into `scope`. */
export class ItemPainter {
  constructor(
    private readonly skia: SkiaApi,
    private readonly canvas: SkCanvas,
    private readonly assets: FaceAssets,
    private readonly scope: DisposalScope,
  ) {}

  drawItem(item: DrawItem): void {
    const figure = this.createFigure(item.content);
    if (!figure) return;
    const { shadow, outline } = item;
    if (shadow) {
      // The offset is in screen space, so a hand's shadow falls the same way as the hand turns.
      const shadowItem = { ...item, x: item.x + shadow.offsetX, y: item.y + shadow.offsetY };
      this.drawPass(shadowItem, figure, this.createSilhouettePaint(figure, shadow.color), shadow.opacity);
    }
    if (outline) this.drawPass(item, figure, this.createOutlinePaint(figure, outline), outline.opacity);
    this.drawPass(item, figure, this.createFillPaint(figure, item), 1);
  }

  private drawPass(item: DrawItem, figure: Figure, paint: SkPaint, passOpacity: number): void {
    const { canvas, skia } = this;
    const maskPath = item.mask && this.scope.add(skia.Path.MakeFromSVGString(createMaskPath(item.mask, figure.bounds)));
    const drawRegion = (regionOpacity: number, clipOperation: ClipOp) => {
      if (regionOpacity === 0) return;
      canvas.save();
      canvas.translate(item.x, item.y);
      canvas.rotate(item.rotation, 0, 0);
      canvas.scale(item.scaleX, item.scaleY);
      if (maskPath) canvas.clipPath(maskPath, clipOperation, true);
      paint.setAlphaf(item.opacity * passOpacity * regionOpacity);
      figure.draw(paint);
      canvas.restore();
    };
    drawRegion(item.mask?.outsideOpacity ?? 0, CLIP_DIFFERENCE);
    drawRegion(item.mask?.insideOpacity ?? 1, CLIP_INTERSECT);
  }

  private createFigure(content: Content): Figure | null {
    if (content.kind === "image") return this.createImageFigure(content);
    if (content.kind === "text") return this.createTextFigure(content);
    const path = content.path === "" ? null : this.scope.add(this.skia.Path.MakeFromSVGString(content.path));
    return path && { bounds: content.bounds, draw: (paint) => this.canvas.drawPath(path, paint) };
  }

  private createImageFigure({ imageName, bounds, crop }: ImageContent): Figure | null {
    const image = this.assets.getImage(imageName);
    if (!image || bounds.width === 0 || bounds.height === 0) return null;
    const [fullWidth, fullHeight] = [bounds.width / crop.width, bounds.height / crop.height];
    const matrix = this.scope.add(this.skia.Matrix());
    matrix.translate(bounds.x - crop.x * fullWidth, bounds.y - crop.y * fullHeight);
    matrix.scale(fullWidth / image.width(), fullHeight / image.height());
    const texture = this.scope.add(
      image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NEAREST, matrix),
    );
    return { bounds, texture, draw: (paint) => this.canvas.drawRect(bounds, paint) };
  }

  private createTextFigure({ fontName, textSize, layout }: TextContent): Figure {
    const { canvas } = this;
    const { font, capHeight } = createFont(this.skia, this.assets.getTypeface(fontName), textSize);
    this.scope.add(font);
    const { runs, bounds } = layOutText(font, capHeight, layout);
    const draw = (paint: SkPaint) => {
      for (const run of runs.filter(({ text }) => text.trim() !== "")) {
        canvas.save();
        canvas.translate(run.x, run.y);
        canvas.rotate(run.rotation, 0, 0);
        canvas.drawText(run.text, run.offsetX, run.offsetY, paint, font);
        canvas.restore();
      }
    };
    return { bounds, draw };
  }

  private createPaint(color: string): SkPaint {
    const paint = this.scope.add(this.skia.Paint());
    paint.setAntiAlias(true);
    paint.setColor(this.skia.Color(color));
    return paint;
  }

  private createSilhouettePaint({ texture }: Figure, color: string): SkPaint {
    const paint = this.createPaint(color);
    if (texture) {
      paint.setShader(texture);
      paint.setColorFilter(this.scope.add(this.skia.ColorFilter.MakeBlend(this.skia.Color(color), BLEND_SOURCE_IN)));
    }
    return paint;
  }

  private createOutlinePaint(figure: Figure, { color, width, isGlow }: Outline): SkPaint {
    const { ImageFilter } = this.skia;
    const paint = this.createSilhouettePaint(figure, color);
    if (isGlow) {
      paint.setImageFilter(this.scope.add(ImageFilter.MakeBlur(width, width, TILE_DECAL)));
    } else if (figure.texture) {
      paint.setImageFilter(this.scope.add(ImageFilter.MakeDilate(width, width)));
    } else {
      paint.setStyle(STYLE_STROKE);
      paint.setStrokeWidth(2 * width);
      paint.setStrokeJoin(JOIN_ROUND);
    }
    return paint;
  }

  private createBaseShader(color: string, shader: ColorShader | undefined, bounds: Rect): SkShader {
    const { Shader } = this.skia;
    if (!shader || shader.kind === "hsv") return Shader.MakeColor(this.skia.Color(color));
    const colors = shader.colors.map((gradientColor) => this.skia.Color(gradientColor));
    if (shader.kind === "radialGradient") {
      const radius = Math.max(bounds.width, bounds.height) * Math.max(shader.scale, 0.001);
      return Shader.MakeRadialGradient(getRelativePoint(bounds, 0, 0), radius, colors, null, TILE_CLAMP);
    }
    const start = getRelativePoint(bounds, shader.scale / 2, shader.angle);
    const end = getRelativePoint(bounds, -shader.scale / 2, shader.angle);
    return Shader.MakeLinearGradient(start, end, colors, null, TILE_CLAMP);
  }

  private createFillPaint({ bounds, texture }: Figure, { color, shader }: DrawItem): SkPaint {
    const paint = this.createPaint(color);
    if (!shader && !texture) return paint;
    let fill = this.scope.add(this.createBaseShader(color, shader, bounds));
    if (texture) fill = this.scope.add(this.skia.Shader.MakeBlend(BLEND_MODULATE, texture, fill));
    if (shader?.kind === "hsv") {
      const offsets = [shader.hue, shader.saturation, shader.value];
      fill = this.scope.add(this.assets.getHsvEffect().makeShaderWithChildren(offsets, [fill]));
    }
    paint.setShader(fill);
    return paint;
  }
}
