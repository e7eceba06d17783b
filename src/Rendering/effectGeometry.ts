import type { SkPoint } from "@shopify/react-native-skia";
import type { Mask, Rect } from "../Model/Preview/DrawList";
import { placeOnCircle } from "../Model/Preview/shapePaths";

/** In multiples of the content's size: far enough that the sides of a mask's polygon pass outside the content. */
const MASK_EXTENT = 2;
const SECTOR_SIDE_COUNT = 8;

/** The point at `distance` from the centre of `bounds` in the direction `angle`, measured as if `bounds` were 1x1. */
export function getRelativePoint(bounds: Rect, distance: number, angle: number): SkPoint {
  const { x, y } = placeOnCircle(distance, angle);
  return { x: bounds.x + (0.5 + x) * bounds.width, y: bounds.y + (0.5 + y) * bounds.height };
}

/** A sector whose end is before its start passes through 12 o'clock. */
function getSweepAngle(startAngle: number, endAngle: number): number {
  const sweepAngle = endAngle - startAngle;
  return sweepAngle >= 0 ? Math.min(sweepAngle, 360) : (sweepAngle % 360) + 360;
}

function listMaskPoints(mask: Mask, bounds: Rect): SkPoint[] {
  const center = getRelativePoint(bounds, 0, 0);
  if (mask.kind === "sector") {
    const angleStep = getSweepAngle(mask.startAngle, mask.endAngle) / SECTOR_SIDE_COUNT;
    const getRimPoint = (_: unknown, index: number) =>
      getRelativePoint(bounds, MASK_EXTENT, mask.startAngle + index * angleStep);
    return [center, ...Array.from({ length: SECTOR_SIDE_COUNT + 1 }, getRimPoint)];
  }
  const getCorner = (fraction: number, side: number) => {
    const along = getRelativePoint(bounds, fraction - 0.5, mask.angle);
    const across = getRelativePoint(bounds, side * MASK_EXTENT, mask.angle + 90);
    return { x: along.x + across.x - center.x, y: along.y + across.y - center.y };
  };
  return [getCorner(mask.start, -1), getCorner(mask.start, 1), getCorner(mask.end, 1), getCorner(mask.end, -1)];
}

/** The inside of `mask` as SVG path data. */
export function createMaskPath(mask: Mask, bounds: Rect): string {
  const points = listMaskPoints(mask, bounds).map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  return `M${points.join("L")}Z`;
}
