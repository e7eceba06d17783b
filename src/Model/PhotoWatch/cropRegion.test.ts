import fc from "fast-check";
import { FRAME_CENTER, getInitialRegion, getZoom, MAX_ZOOM, panRegion, zoomRegion } from "./cropRegion";

const PHOTO = { width: 4000, height: 3000 };
const INITIAL_REGION = getInitialRegion(PHOTO);

it("starts with the largest centred square", () => {
  expect(INITIAL_REGION).toEqual({ x: 500, y: 0, size: 3000 });
});

it("shows more of the left side when the photo is dragged to the right", () => {
  expect(panRegion(PHOTO, INITIAL_REGION, { x: 0.1, y: 0 })).toEqual({ x: 200, y: 0, size: 3000 });
});

it("keeps the pixel under the focus in place while zooming", () => {
  const { x, y, size } = zoomRegion(PHOTO, INITIAL_REGION, 2, { x: 0.25, y: 0.75 });
  expect([x + 0.25 * size, y + 0.75 * size]).toEqual([500 + 750, 2250]);
});

it("stops at the maximum zoom", () => {
  expect(getZoom(PHOTO, zoomRegion(PHOTO, INITIAL_REGION, 100, FRAME_CENTER))).toBe(MAX_ZOOM);
});

it("stays inside the photo through any sequence of gestures", () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  const coordinate = fc.double({ min: -3, max: 3, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });
  const gesture = fc.record({ distance: point, focus: point, factor: fc.double({ min: 0, max: 20, noNaN: true }) });
  const property = fc.property(fc.record({ width: side, height: side }), fc.array(gesture), (photo, gestures) => {
    const { x, y, size } = gestures.reduce(
      (region, { distance, factor, focus }) => zoomRegion(photo, panRegion(photo, region, distance), factor, focus),
      getInitialRegion(photo),
    );
    return size > 0 && x >= 0 && y >= 0 && x <= photo.width - size && y <= photo.height - size;
  });
  fc.assert(property, { seed: 1 });
});
