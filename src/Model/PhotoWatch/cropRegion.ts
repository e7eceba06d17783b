/**
 * The square of the photo that the crop frame shows. It never leaves the photo. Gestures call these functions on the UI
 * thread, hence the directives.
 */
import type { CropRegion, Photo } from "../../Services/PhotoService";
import type { Point } from "./artwork";

type PhotoSize = Pick<Photo, "width" | "height">;

export const MAX_ZOOM = 5;
export const FRAME_CENTER: Point = { x: 0.5, y: 0.5 };

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

function confineRegion(photo: PhotoSize, { x, y, size }: CropRegion): CropRegion {
  "worklet";
  return { x: clampValue(x, 0, photo.width - size), y: clampValue(y, 0, photo.height - size), size };
}

/** The largest square, centred. */
export function getInitialRegion({ width, height }: PhotoSize): CropRegion {
  const size = Math.min(width, height);
  return { x: (width - size) / 2, y: (height - size) / 2, size };
}

/** 1 when the frame spans the photo's shorter side. */
export function getZoom(photo: PhotoSize, region: CropRegion): number {
  "worklet";
  return Math.min(photo.width, photo.height) / region.size;
}

/** Drags the photo under the frame by `distance`, in frame widths. */
export function panRegion(photo: PhotoSize, { x, y, size }: CropRegion, distance: Point): CropRegion {
  "worklet";
  return confineRegion(photo, { x: x - distance.x * size, y: y - distance.y * size, size });
}

/** Magnifies by `factor`. The pixel under `focus`, in frame widths from the frame's top left, stays in place. */
export function zoomRegion(photo: PhotoSize, region: CropRegion, factor: number, focus: Point): CropRegion {
  "worklet";
  const size = Math.min(photo.width, photo.height) / clampValue(getZoom(photo, region) * factor, 1, MAX_ZOOM);
  const reduction = region.size - size;
  return confineRegion(photo, { x: region.x + focus.x * reduction, y: region.y + focus.y * reduction, size });
}
