/** Dial surfaces, and the parts that are set into them. */
import {
  createCirclePath,
  createRectanglePath,
  mixColors,
  type Paint,
  type Shape,
} from "../../../src/Model/PhotoWatch/artwork";
import { cosDegrees, createLinePath, divideCircle, getNoise, getPolarPoint, moveShapes, listIndexes } from "./geometry";
import { paintTicks } from "./indices";
import { createPolish, createSweep, LIGHT_ANGLE, type Tones } from "./materials";

/** A disc of this radius covers the corners of the face. */
const FULL_RADIUS = 364;
const [ENGRAVING_SHADOW, ENGRAVING_HIGHLIGHT] = ["#0000003d", "#ffffff38"];

export function paintDisc(paint: Paint, radius = FULL_RADIUS): Shape[] {
  return [{ path: createCirclePath(radius), paint }];
}

export function paintRing(paint: Paint, innerRadius: number, outerRadius: number): Shape[] {
  return [{ path: createCirclePath((innerRadius + outerRadius) / 2), paint, strokeWidth: outerRadius - innerRadius }];
}

export function createVerticalGradient(colors: string[], top = -256, bottom = 256): Paint {
  return { type: "linear", colors, from: { x: 0, y: top }, to: { x: 0, y: bottom } };
}

/** Radial brushing, which catches the light in two opposite sectors. */
export function paintSunburst({ light, dark }: Tones, radius = FULL_RADIUS): Shape[] {
  const paint = createSweep(900, (angle) => {
    const sheen = Math.abs(cosDegrees(angle - LIGHT_ANGLE)) ** 3;
    return mixColors(dark, light, 0.08 + sheen * 0.78 + getNoise(angle) * 0.14);
  });
  return paintDisc(paint, radius);
}

/** Lacquer or enamel with a soft highlight. */
export function paintLacquer({ light, dark }: Tones): Shape[] {
  return paintDisc({ type: "linear", colors: [light, dark], from: { x: -140, y: -220 }, to: { x: 140, y: 220 } });
}

/** Straight brushing. Two crossed passes give linen. */
export function paintBrushing(rotation: number, radius = FULL_RADIUS): Shape[] {
  const getColor = (index: number) =>
    `rgba(${index % 2 ? "255,255,255" : "0,0,0"},${(getNoise(index) * 0.08).toFixed(3)})`;
  return [{ path: createCirclePath(radius), paint: createVerticalGradient(listIndexes(420).map(getColor)), rotation }];
}

/** Darkens the dial towards its edge, as on a fumé dial. */
export function paintVignette(opacity: number, radius = 250): Shape[] {
  const colors = listIndexes(12).map((index) => `rgba(0,0,0,${((index / 11) ** 2.6 * opacity).toFixed(3)})`);
  return paintDisc({ type: "radial", colors, radius });
}

function engravePaths(paths: string[], strokeWidth: number): Shape[] {
  return paths.flatMap((path) => [
    { path, paint: ENGRAVING_HIGHLIGHT, strokeWidth: strokeWidth * 0.7, x: strokeWidth * 0.5, y: strokeWidth * 0.7 },
    { path, paint: ENGRAVING_SHADOW, strokeWidth },
  ]);
}

/** Concentric grooves. */
export function paintGrooves(innerRadius: number, outerRadius: number, pitch: number): Shape[] {
  const radii = listIndexes(Math.floor((outerRadius - innerRadius) / pitch) + 1).map(
    (index) => innerRadius + index * pitch,
  );
  return engravePaths(
    radii.map((radius) => createCirclePath(radius)),
    pitch * 0.22,
  );
}

/** Guilloché: nested rosettes, each turned by `twist` degrees of its wave against the previous one. */
export function paintRosettes(outerRadius: number, lobeCount: number, twist: number): Shape[] {
  const pitch = 7;
  const paths = listIndexes(Math.floor(outerRadius / pitch)).map((index) => {
    const radius = (index + 1) * pitch;
    const amplitude = Math.min(3.6, radius / 24);
    const getPoint = (angle: number) =>
      getPolarPoint(radius - 3 + amplitude * cosDegrees(angle * lobeCount + index * twist), angle);
    return `${createLinePath(divideCircle(lobeCount * 10).map(getPoint))}Z`;
  });
  return engravePaths(paths, 1.5);
}

export function paintWaves(pitch: number): Shape[] {
  const paths = listIndexes(Math.ceil(540 / pitch)).map((row) =>
    createLinePath(
      listIndexes(65).map((step) => ({
        x: step * 8 - 256,
        y: row * pitch - 270 + 6 * cosDegrees(step * 30 + row * 36),
      })),
    ),
  );
  return engravePaths(paths, 2.2);
}

/** A grid of raised squares. */
export function paintHobnail(pitch: number, rotation = 0): Shape[] {
  const offsets = listIndexes(Math.ceil(520 / pitch)).map((index) => (index - Math.ceil(260 / pitch) + 0.5) * pitch);
  const paths = offsets.flatMap((offset) => [`M${offset} -260v520`, `M-260 ${offset}h520`]);
  return engravePaths(paths, pitch * 0.14).map((shape) => ({ ...shape, rotation }));
}

/** A range of hills that fills the face below `baseline`. */
export function paintRidge(baseline: number, phase: number, color: string): Shape {
  const points = listIndexes(65).map((step) => ({
    x: step * 8 - 256,
    y: baseline + 17 * cosDegrees(step * 9 + phase) + 7 * cosDegrees(step * 23 + phase * 3),
  }));
  return { path: `${createLinePath(points)}V256H-256Z`, paint: color };
}

export function paintStars(count: number, height = 512): Shape[] {
  return listIndexes(count).map((index) => ({
    path: createCirclePath(0.4 + getNoise(index + 0.1) ** 8 * 1.5),
    paint: `rgba(${index % 4 ? "210,225,255" : "255,220,160"},${(0.25 + getNoise(index + 0.2) * 0.75).toFixed(2)})`,
    x: getNoise(index + 0.3) * 512 - 256,
    y: getNoise(index + 0.4) * height - 256,
  }));
}

/** The shadow that a raised ring of `radius` casts on the dial inside it. */
function paintInnerShadow(radius: number): Shape[] {
  const colors = listIndexes(40).map((index) => `rgba(0,0,0,${(Math.max(0, (index - 35) / 4) ** 2 * 0.4).toFixed(3)})`);
  return paintDisc({ type: "radial", colors, radius }, radius);
}

/** The polished rim of a round case. */
export function paintCase(metal: Tones, innerRadius = 242): Shape[] {
  return [
    ...paintInnerShadow(innerRadius + 1),
    ...paintRing(createPolish(metal), innerRadius, FULL_RADIUS),
    ...paintRing(createPolish(metal, 90), innerRadius, innerRadius + 4),
    ...paintRing("#00000055", innerRadius - 0.6, innerRadius + 0.4),
  ];
}

export function paintSquareCase(metal: Tones): Shape[] {
  const paintFrame = (size: number, strokeWidth: number, paint: Paint): Shape => ({
    path: createRectanglePath(size, size, size / 2 - 164),
    paint,
    strokeWidth,
  });
  return [
    { ...paintFrame(488, 10, "#00000066"), blur: 4 },
    paintFrame(564, 80, createPolish(metal)),
    paintFrame(486, 4, createPolish(metal, 90)),
  ];
}

/** A coin-edged bezel with a coloured insert, from radius 200 outwards. */
export function paintBezel(metal: Tones, insert: Shape[]): Shape[] {
  return [
    ...paintInnerShadow(199),
    ...paintRing(createPolish(metal), 198, FULL_RADIUS),
    ...paintTicks({ count: 120, radius: 257, length: 8, width: 4, color: "#00000066" }),
    ...insert,
    ...paintRing("#00000088", 202, 203.5),
    ...paintRing("#00000088", 246.5, 248),
  ];
}

/** A sunken, grooved subdial. */
export function paintSubdial(x: number, y: number, radius: number, tones: Tones, ink: string, rim: Tones): Shape[] {
  const shapes = [
    ...paintSunburst(tones, radius),
    ...paintGrooves(6, radius - 15, 3),
    ...paintTicks({ count: 60, radius: radius - 3, length: 4, width: 0.8, color: ink }),
    ...paintTicks({ count: 12, radius: radius - 3, length: 9, width: 2, color: ink }),
    ...paintInnerShadow(radius),
    ...paintRing(createPolish(rim, 90), radius - 0.5, radius + 2),
  ];
  return moveShapes(shapes, x, y);
}

export function paintWindow(x: number, y: number, width: number, metal: Tones, discColor: string): Shape[] {
  const path = createRectanglePath(width, 36, 3);
  const disc = createVerticalGradient(
    [mixColors(discColor, "#000000", 0.3), ...listIndexes(4).map(() => discColor)],
    -18,
    18,
  );
  const shapes: Shape[] = [
    { path, paint: "#00000080", strokeWidth: 4, blur: 1.5, x: 1, y: 2 },
    { path, paint: disc },
    { path, paint: createPolish(metal), strokeWidth: 3 },
  ];
  return moveShapes(shapes, x, y);
}
