import type { PhotoService } from "../../src/Services/PhotoService";

const JPEG_QUALITY = 0.92;

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*" });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** The browser's file chooser in place of the gallery. A canvas holds pixels only, so its JPEG has no metadata. */
export const browserPhotos: PhotoService = {
  async pickPhoto() {
    const file = await chooseImageFile();
    if (!file) return { status: "cancelled" };
    const { src, naturalWidth, naturalHeight } = await loadImage(URL.createObjectURL(file));
    return { status: "picked", photo: { uri: src, width: naturalWidth, height: naturalHeight } };
  },

  async cropToJpeg(photo, { x, y, size }, outputSize) {
    const canvas = new OffscreenCanvas(outputSize, outputSize);
    const context = canvas.getContext("2d");
    if (!context) throw new Error("OffscreenCanvas has no 2d context");
    context.imageSmoothingQuality = "high";
    context.drawImage(await loadImage(photo.uri), x, y, size, size, 0, 0, outputSize, outputSize);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
