import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { CropRegion, Photo, PhotoService } from "../Services/PhotoService";

const JPEG_QUALITY = 0.92;

/** Android refuses a crop that passes the bitmap's edge, even by a rounding error. */
function toPixelRectangle(
  photo: Photo,
  region: CropRegion,
): Record<"originX" | "originY" | "width" | "height", number> {
  const size = Math.max(1, Math.min(Math.round(region.size), photo.width, photo.height));
  const clampOrigin = (origin: number, length: number): number =>
    Math.max(0, Math.min(Math.round(origin), length - size));
  return {
    originX: clampOrigin(region.x, photo.width),
    originY: clampOrigin(region.y, photo.height),
    width: size,
    height: size,
  };
}

export const devicePhotos: PhotoService = {
  async pickPhoto() {
    // The system's photo picker grants access to the chosen photo, so no permission prompt precedes it.
    const asset = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0];
    if (!asset) return { status: "cancelled" };
    return { status: "picked", photo: { uri: asset.uri, width: asset.width, height: asset.height } };
  },

  async cropToJpeg(photo, region, outputSize) {
    const context = ImageManipulator.manipulate(photo.uri);
    try {
      context.crop(toPixelRectangle(photo, region)).resize({ width: outputSize, height: outputSize });
      const image = await context.renderAsync();
      const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
      image.release();
      const content = await file.bytes();
      file.delete();
      return content;
    } finally {
      context.release();
    }
  },
};
