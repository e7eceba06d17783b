import type { PhotoService } from "../../src/Services/PhotoService";

export const browserPhotos: PhotoService = {
  pickPhoto: async () => ({ status: "cancelled" }),
  cropToJpeg: async () => new Uint8Array(),
};
