/** The widgets that show a reading: what each shows, and its preferred positions. */
import type { WatchSource } from "../../Format/layers";
import type { EditOutcome } from "../Edit";
import { getDialPoint, type Point } from "../Geometry/areas";
import { addReadouts } from "./addReadouts";
import { designGauge, designWindow } from "./widgetLayers";

type TemperatureUnit = "celsius" | "fahrenheit";

export interface WidgetOptions {
  /** Celsius by default. */
  temperatureUnit?: TemperatureUnit;
  /** True by default. */
  uses24HourClock?: boolean;
}

/** Numerals that are painted into a dial image cannot be measured, and they lie near the rim. */
const INNER_DISTANCES = [120, 95, 145];
const OUTER_DISTANCES = [170, 195, 220, 270];
const ANGLE_STEP = 15;

/** All inner positions come before the outer ones, and each group keeps the order of `angles`. */
function createPositions(angles: number[]): Point[] {
  return [INNER_DISTANCES, OUTER_DISTANCES].flatMap((distances) =>
    angles.flatMap((angle) => distances.map((distance) => getDialPoint(angle, distance))),
  );
}

/** `classicAngles`, then the rest of the dial from the top down, so that the batteries keep their room. */
function createWindowPositions(classicAngles: number[]): Point[] {
  const otherAngles = Array.from({ length: 360 / ANGLE_STEP }, (_, index) => index * ANGLE_STEP)
    .filter((angle) => !classicAngles.includes(angle))
    .sort((left, right) => Math.min(left, 360 - left) - Math.min(right, 360 - right));
  return createPositions([...classicAngles, ...otherAngles]);
}

const DATE_POSITIONS = createWindowPositions([90, 180, 270, 0]);
const TIME_POSITIONS = createWindowPositions([180, 0, 270, 90]);
const TEMPERATURE_POSITIONS = createWindowPositions([270, 0, 180, 90]);
/** The first lies between a window at 3 o'clock and one at 6 o'clock. */
const BOTTOM_RIGHT_POSITIONS = [{ x: 96, y: 74 }, ...createPositions([135, 125, 145, 115, 155, 105, 165])];
const BOTTOM_LEFT_POSITIONS = BOTTOM_RIGHT_POSITIONS.map(({ x, y }) => ({ x: -x, y }));

export function addDate(watch: WatchSource): EditOutcome {
  return addReadouts(watch, [{ ...designWindow("date", 54, "{dd}", 22), positions: DATE_POSITIONS }]);
}

export function addDayDate(watch: WatchSource): EditOutcome {
  return addReadouts(watch, [{ ...designWindow("day and date", 112, "{ddw} {dd}", 18), positions: DATE_POSITIONS }]);
}

export function addDigitalTime(watch: WatchSource, { uses24HourClock = true }: WidgetOptions): EditOutcome {
  const text = uses24HourClock ? "{dh23z}:{dmz}" : "{dh}:{dmz}";
  return addReadouts(watch, [{ ...designWindow("digital time", 96, text, 22), positions: TIME_POSITIONS }]);
}

export function addBatteries(watch: WatchSource): EditOutcome {
  return addReadouts(watch, [
    { ...designGauge("watch battery", "{bl}", "{blp}", "WATCH"), positions: BOTTOM_LEFT_POSITIONS },
    { ...designGauge("phone battery", "{pbl}", "{pblp}", "PHONE"), positions: BOTTOM_RIGHT_POSITIONS },
  ]);
}

/** {wt} is in the host's own unit, which {wm} names. It is quoted because it is no number before the first forecast. */
function createTemperatureText(unit: TemperatureUnit): string {
  const reading = "tonumber('{wt}')";
  const [fromFahrenheit, fromCelsius, symbol] =
    unit === "celsius" ? [`(${reading}-32)*5/9`, reading, "°C"] : [reading, `${reading}*9/5+32`, "°F"];
  const degrees = `string.find(string.upper('{wm}'),'F') and ${fromFahrenheit} or ${fromCelsius}`;
  return `(${reading} and math.floor((${degrees})+0.5) or '–')..'${symbol}'`;
}

export function addTemperature(watch: WatchSource, { temperatureUnit = "celsius" }: WidgetOptions): EditOutcome {
  const text = createTemperatureText(temperatureUnit);
  return addReadouts(watch, [{ ...designWindow("temperature", 88, text, 20), positions: TEMPERATURE_POSITIONS }]);
}
