/**
 * The drawing code takes the Skia API as a parameter and imports only types from the package, whose entry point
 * needs React Native. Node passes in the package's headless API. The enum values are therefore repeated here.
 */
import type {
  BlendMode,
  ClipOp,
  FilterMode,
  FontHinting,
  ImageFormat,
  MipmapMode,
  PaintStyle,
  SkCanvas,
  SkData,
  Skia,
  StrokeJoin,
  TileMode,
} from "@shopify/react-native-skia";

export type SkiaApi = typeof Skia;

export const BLEND_SOURCE_IN: BlendMode.SrcIn = 5;
export const BLEND_MODULATE: BlendMode.Modulate = 13;
export const CLIP_DIFFERENCE: ClipOp.Difference = 0;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const HINTING_NONE: FontHinting.None = 0;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const STYLE_STROKE: PaintStyle.Stroke = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const TILE_DECAL: TileMode.Decal = 3;

const IMAGE_FORMATS = { jpeg: 3 as ImageFormat.JPEG, png: 4 as ImageFormat.PNG };
const JPEG_QUALITY = 90;

export type ImageFormatName = keyof typeof IMAGE_FORMATS;

/** Collects Skia objects, whose memory the garbage collector does not see, to dispose of them together. */
export class DisposalScope {
  private readonly objects: { dispose(): void }[] = [];

  add<SkiaObject extends { dispose(): void } | null>(object: SkiaObject): SkiaObject {
    if (object) this.objects.push(object);
    return object;
  }

  dispose(): void {
    for (const object of this.objects.splice(0).reverse()) object.dispose();
  }
}

export function runInScope<Result>(run: (scope: DisposalScope) => Result): Result {
  const scope = new DisposalScope();
  try {
    return run(scope);
  } finally {
    scope.dispose();
  }
}

/** Native Skia reads the whole underlying buffer of a typed array, so a view on a larger buffer is copied first. */
export function createData(skia: SkiaApi, content: Uint8Array): SkData {
  return skia.Data.fromBytes(content.byteLength === content.buffer.byteLength ? content : new Uint8Array(content));
}

/** Runs `draw` on a transparent raster surface and encodes the result as an image file. */
export function encodeDrawing(
  skia: SkiaApi,
  { width, height, format }: { width: number; height: number; format: ImageFormatName },
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  return runInScope((scope) => {
    const surface = scope.add(skia.Surface.Make(width, height));
    if (!surface) throw new Error(`Cannot create a surface of ${width}x${height} pixels`);
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color("transparent"));
    draw(canvas);
    return scope.add(surface.makeImageSnapshot()).encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY);
  });
}
