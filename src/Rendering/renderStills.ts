import type { WatchFiles } from "../Model/Format/archive";
import type { WatchState } from "../Model/Preview/WatchState";
import { openImage } from "./FaceAssets";
import { FaceRenderer } from "./FaceRenderer";
import {
  encodeDrawing,
  FILTER_LINEAR,
  MIPMAP_NEAREST,
  runInScope,
  type ImageFormatName,
  type SkiaApi,
} from "./skiaApi";

export interface StillOptions {
  state: WatchState;
  /** The width and height in pixels. */
  size: number;
  format: ImageFormatName;
  /** The content of Roboto-Regular.ttf. */
  defaultFont: Uint8Array;
}

/** One frame of a face as an image file. Throws a DefinitionError if the face is unreadable. */
export function renderFaceStill(skia: SkiaApi, files: WatchFiles, options: StillOptions): Uint8Array {
  const { state, size, format, defaultFont } = options;
  return runInScope((scope) => {
    const renderer = scope.add(new FaceRenderer(skia, files, defaultFont));
    return encodeDrawing(skia, { width: size, height: size, format }, (canvas) => renderer.draw(canvas, size, state));
  });
}

/** An image file of at most `maxSize` pixels a side, or null if `content` is not an image or is too large. */
export function shrinkImage(
  skia: SkiaApi,
  content: Uint8Array,
  maxSize: number,
  format: ImageFormatName,
): Uint8Array | null {
  return runInScope((scope) => {
    const image = scope.add(openImage(skia, content));
    if (!image) return null;
    const source = { x: 0, y: 0, width: image.width(), height: image.height() };
    const scale = maxSize / Math.max(source.width, source.height);
    if (scale >= 1) return content;
    const target = { ...source, width: Math.ceil(source.width * scale), height: Math.ceil(source.height * scale) };
    return encodeDrawing(skia, { ...target, format }, (canvas) => {
      canvas.drawImageRectOptions(image, source, target, FILTER_LINEAR, MIPMAP_NEAREST);
    });
  });
}
