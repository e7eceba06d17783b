import type { SkImage, SkRuntimeEffect } from "@shopify/react-native-skia";
import { getImagePath, ResourceLookup } from "../Model/Collection/ResourceLookup";
import { measureTypeface, type MeasuredTypeface } from "./fontSizing";
import { createData, DisposalScope, runInScope, type SkiaApi } from "./skiaApi";

const MAX_IMAGE_PIXELS = 3200 * 3200;
const MAX_FACE_PIXELS = 4 * MAX_IMAGE_PIXELS;
/** The font that is always at hand: it is the host's default, and the added widgets use it. */
const DEFAULT_FONT_NAMES = ["", "Roboto-Regular"];

const HSV_SHADER_SOURCE = `
uniform shader source;
uniform float3 offset;

half4 main(float2 position) {
  float4 color = source.eval(position);
  float3 rgb = color.rgb / max(color.a, 0.0001);
  float value = max(rgb.r, max(rgb.g, rgb.b));
  float chroma = max(value - min(rgb.r, min(rgb.g, rgb.b)), 0.0001);
  float sector = value == rgb.r ? (rgb.g - rgb.b) / chroma
    : value == rgb.g ? 2.0 + (rgb.b - rgb.r) / chroma
    : 4.0 + (rgb.r - rgb.g) / chroma;
  float3 hsv = float3(sector / 6.0, chroma / max(value, 0.001), value) + offset;
  float3 pureColor = saturate(abs(fract(hsv.x + float3(3.0, 2.0, 1.0) / 3.0) * 6.0 - 3.0) - 1.0);
  return half4(saturate(hsv.z) * mix(float3(1.0), pureColor, saturate(hsv.y)) * color.a, color.a);
}`;

function countPixels(image: SkImage): number {
  return image.width() * image.height();
}

/** Null if `content` is not an image or is too large. Skia reads only the header here and decodes when it draws. */
export function openImage(skia: SkiaApi, content: Uint8Array, maxPixels = MAX_IMAGE_PIXELS): SkImage | null {
  const image = runInScope((scope) => skia.Image.MakeImageFromEncoded(scope.add(createData(skia, content))));
  if (!image || countPixels(image) <= maxPixels) return image;
  image.dispose();
  return null;
}

/** The Skia objects that outlive a frame, each created on first use. */
export class FaceAssets {
  private readonly scope = new DisposalScope();
  private readonly lookup: ResourceLookup<{ path: string; content: Uint8Array }>;
  private readonly images = new Map<Uint8Array, SkImage | null>();
  private readonly typefaces = new Map<Uint8Array, MeasuredTypeface | null>();
  private hsvEffect: SkRuntimeEffect | null = null;
  private remainingPixels = MAX_FACE_PIXELS;

  constructor(
    private readonly skia: SkiaApi,
    resources: ReadonlyMap<string, Uint8Array>,
    private readonly defaultFont: Uint8Array,
  ) {
    this.lookup = new ResourceLookup([...resources].map(([path, content]) => ({ path, content })));
  }

  getImage(imageName: string): SkImage | null {
    const content = this.lookup.find(getImagePath(imageName))?.content;
    return content ? this.openImage(content) : null;
  }

  openImage(content: Uint8Array): SkImage | null {
    if (!this.images.has(content)) {
      const image = this.scope.add(openImage(this.skia, content, Math.min(this.remainingPixels, MAX_IMAGE_PIXELS)));
      if (image) this.remainingPixels -= countPixels(image);
      this.images.set(content, image);
    }
    return this.images.get(content) ?? null;
  }

  hasFont(fontName: string): boolean {
    return DEFAULT_FONT_NAMES.includes(fontName) || this.findTypeface(fontName) !== null;
  }

  /** Falls back to the default font. */
  getTypeface(fontName: string): MeasuredTypeface {
    const typeface = this.findTypeface(fontName) ?? this.openTypeface(this.defaultFont);
    if (!typeface) throw new Error("defaultFont is not a font file");
    return typeface;
  }

  getHsvEffect(): SkRuntimeEffect {
    this.hsvEffect ??= this.scope.add(this.skia.RuntimeEffect.Make(HSV_SHADER_SOURCE));
    if (!this.hsvEffect) throw new Error("HSV_SHADER_SOURCE does not compile");
    return this.hsvEffect;
  }

  dispose(): void {
    this.scope.dispose();
  }

  private findTypeface(fontName: string): MeasuredTypeface | null {
    const file = this.lookup.findFontFiles(fontName).find(({ path }) => /\.[ot]tf$/i.test(path));
    return file ? this.openTypeface(file.content) : null;
  }

  private openTypeface(content: Uint8Array): MeasuredTypeface | null {
    if (!this.typefaces.has(content)) {
      const data = this.scope.add(createData(this.skia, content));
      const typeface = this.scope.add(this.skia.Typeface.MakeFreeTypeFaceFromData(data));
      this.typefaces.set(content, typeface && measureTypeface(this.skia, typeface));
    }
    return this.typefaces.get(content) ?? null;
  }
}
