/** Printed scales and applied hour markers. `radius` is where the outer end of a mark lies. */
import { createCirclePath, createRectanglePath, type Shape } from "../../../src/Model/PhotoWatch/artwork";
import { createLinePath, divideCircle, getPolarPoint, getSquareRadius, listIndexes } from "./geometry";
import { createPolish, shadeFacet, type Tones } from "./materials";

export const ALL_HOURS = listIndexes(12).map((index) => index + 1);

export function getHoursExcept(...omittedHours: number[]): number[] {
  return ALL_HOURS.filter((hour) => !omittedHours.includes(hour));
}

interface TickSpec {
  count: number;
  radius: number;
  length: number;
  width: number;
  color: string;
  isSquare?: boolean;
}

export function paintTicks({ count, radius, length, width, color, isSquare }: TickSpec): Shape[] {
  return divideCircle(count).map((angle) => {
    const radii = [radius, radius - length].map((value) => (isSquare ? getSquareRadius(value, angle) : value));
    return {
      path: createLinePath(radii.map((value) => getPolarPoint(value, angle))),
      paint: color,
      strokeWidth: width,
    };
  });
}

export function paintMinuteTrack(radius: number, color: string): Shape[] {
  return [
    ...paintTicks({ count: 60, radius, length: 9, width: 1.4, color }),
    ...paintTicks({ count: 12, radius, length: 9, width: 3.4, color }),
  ];
}

/** A minute track between two rails. */
export function paintRailTrack(radius: number, color: string, isSquare = false): Shape[] {
  const rails = [radius, radius - 12].map((railRadius) => ({
    path: isSquare ? createRectanglePath(2 * railRadius, 2 * railRadius) : createCirclePath(railRadius),
    paint: color,
    strokeWidth: 1.3,
  }));
  return [
    ...rails,
    ...paintTicks({ count: 60, radius, length: 12, width: 1.3, color, isSquare }),
    ...paintTicks({ count: 12, radius, length: 12, width: 4.5, color, isSquare }),
  ];
}

function castShadow(shape: Shape): Shape {
  return { ...shape, paint: "#00000080", blur: 1.6, x: (shape.x ?? 0) + 1.2, y: (shape.y ?? 0) + 2.2 };
}

interface MarkerSpec {
  radius: number;
  length: number;
  width: number;
  /** The width at the inner end; 0 gives a wedge. */
  innerWidth?: number;
  metal: Tones;
  lume?: string;
  hours?: number[];
}

/** Ridged metal markers, whose two facets are shaded by their angle to the light. */
export function paintMarkers(spec: MarkerSpec): Shape[] {
  const { radius, length, width, innerWidth = width, metal, lume, hours = ALL_HOURS } = spec;
  const createOutline = (inset: number) => {
    const [outerHalf, innerHalf] = [width / 2 - inset * (innerWidth ? 1 : 1.4), Math.max(0, innerWidth / 2 - inset)];
    const innerY = length - radius - inset * (innerWidth ? 1 : 2.6);
    return `M${-outerHalf} ${inset - radius}H${outerHalf}L${innerHalf} ${innerY}H${-innerHalf}Z`;
  };
  const rightFacet = `M0 ${-radius}H${width / 2}L${innerWidth / 2} ${length - radius}H0Z`;
  return hours.flatMap((hour) => {
    const rotation = hour * 30;
    const body = { path: createOutline(0), paint: shadeFacet(metal, rotation - 90), rotation };
    return [
      castShadow(body),
      body,
      { path: rightFacet, paint: shadeFacet(metal, rotation + 90), rotation },
      { ...body, paint: metal.light, strokeWidth: 0.5 },
      ...(lume ? [{ path: createOutline(2.8), paint: lume, rotation }] : []),
    ];
  });
}

/** Round markers in a polished setting. */
export function paintPlots(radius: number, diameter: number, metal: Tones, lume: string, hours: number[]): Shape[] {
  return hours.flatMap((hour) => {
    const center = getPolarPoint(radius - diameter / 2, hour * 30);
    const setting = { path: createCirclePath(diameter / 2), paint: createPolish(metal), ...center };
    return [castShadow(setting), setting, { path: createCirclePath(diameter * 0.39), paint: lume, ...center }];
  });
}
