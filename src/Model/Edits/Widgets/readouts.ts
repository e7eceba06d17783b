/** The widgets that show a reading: what each shows, and its preferred positions. */
import type { WatchSource } from "../../Format/layers";
import type { EditOutcome } from "../Edit";
import { completeAngles, listDialPoints } from "../Geometry/areas";
import { addReadouts } from "./addReadouts";
import type { Positions } from "./placeReadouts";
import { designGauge, designWindow } from "./widgetLayers";

type TemperatureUnit = "celsius" | "fahrenheit";

export interface WidgetOptions {
  /** Celsius by default. */
  temperatureUnit?: TemperatureUnit;
  /** True by default. */
  uses24HourClock?: boolean;
}

/** Numerals that are painted into a dial image cannot be measured, and they lie near the rim. */
const INNER_DISTANCES = [112, 95, 80, 130, 148];
const OUTER_DISTANCES = [170, 195, 220, 270];

/** Each list keeps the order of its angles. */
function createPositions(classicAngles: number[], allAngles: number[] = completeAngles(classicAngles)): Positions {
  const inner = listDialPoints(allAngles, INNER_DISTANCES);
  return {
    first: listDialPoints(classicAngles.slice(0, 1), INNER_DISTANCES),
    classic: listDialPoints(classicAngles, INNER_DISTANCES),
    inner,
    all: [...inner, ...listDialPoints(allAngles, OUTER_DISTANCES)],
  };
}

const DATE_POSITIONS = createPositions([90, 270, 0, 180]);
const TIME_POSITIONS = createPositions([180, 0, 270, 90]);
const TEMPERATURE_POSITIONS = createPositions([270, 0, 180, 90]);
/** At 128 degrees a subdial fits between a window at 3 o'clock and one at 6 o'clock. */
const BOTTOM_RIGHT_ANGLES = [128, 138, 118, 148, 108, 158];
const BOTTOM_LEFT_ANGLES = BOTTOM_RIGHT_ANGLES.map((angle) => 360 - angle);
const BOTTOM_RIGHT_POSITIONS = createPositions(BOTTOM_RIGHT_ANGLES.slice(0, 2), BOTTOM_RIGHT_ANGLES);
const BOTTOM_LEFT_POSITIONS = createPositions(BOTTOM_LEFT_ANGLES.slice(0, 2), BOTTOM_LEFT_ANGLES);

export function addDate(watch: WatchSource): EditOutcome {
  return addReadouts(watch, [{ ...designWindow("date", 54, "{dd}", 22), positions: DATE_POSITIONS }]);
}

export function addDayDate(watch: WatchSource): EditOutcome {
  return addReadouts(watch, [{ ...designWindow("day and date", 106, "{ddw} {dd}", 18), positions: DATE_POSITIONS }]);
}

export function addDigitalTime(watch: WatchSource, { uses24HourClock = true }: WidgetOptions): EditOutcome {
  const text = uses24HourClock ? "{dh23z}:{dmz}" : "{dh}:{dmz}";
  return addReadouts(watch, [{ ...designWindow("digital time", 92, text, 22), positions: TIME_POSITIONS }]);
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
  return addReadouts(watch, [{ ...designWindow("temperature", 86, text, 20), positions: TEMPERATURE_POSITIONS }]);
}
