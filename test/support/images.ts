/** Real image files for tests of the drawing code. */
import crc32 from "crc-32";
import { openImage } from "../../src/Rendering/FaceAssets";
import { encodeDrawing, runInScope, type SkiaApi } from "../../src/Rendering/skiaApi";

export function createSolidImage(skia: SkiaApi, color: string, size = 8): Uint8Array {
  return encodeDrawing(skia, { width: size, height: size, format: "png" }, (canvas) => canvas.clear(skia.Color(color)));
}

/** A small PNG whose header claims 30,000 by 30,000 pixels. */
export function createOversizedImage(skia: SkiaApi): Uint8Array {
  const content = createSolidImage(skia, "#ffffff");
  const view = new DataView(content.buffer, content.byteOffset);
  view.setUint32(16, 30_000);
  view.setUint32(20, 30_000);
  view.setInt32(29, crc32.buf(content.subarray(12, 29)));
  return content;
}

/** The colour at a position given in fractions of the image's size, as "#rgb", which absorbs JPEG noise. */
export function readColor(skia: SkiaApi, content: Uint8Array, x = 0.5, y = 0.5): string {
  return runInScope((scope) => {
    const image = scope.add(openImage(skia, content));
    if (!image) throw new Error("content is not an image");
    const rgba = { width: 1, height: 1, colorType: 4, alphaType: 3 };
    const pixel = image.readPixels(Math.floor(x * image.width()), Math.floor(y * image.height()), rgba) ?? [];
    return `#${[...pixel]
      .slice(0, 3)
      .map((channel) => Math.round(channel / 17).toString(16))
      .join("")}`;
  });
}
