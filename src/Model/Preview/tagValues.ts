/** The value of each data tag in a given state. Battery, weather and sensor readings are plausible constants. */
import dayjs from "dayjs";
import type { WatchState } from "./WatchState";

/** A zero-padded number is a string. */
export type TagValue = string | number | boolean;
type TagReader = (date: Date, state: WatchState) => TagValue;
type NumberReader = (date: Date) => number;

const DAY_MS = 86_400_000;
/** Long enough for a wake-up animation to have ended. */
const TIME_SINCE_BRIGHT_MS = 60_000;
const SMALL_NUMBER_WORDS = [
  ..."zero one two three four five six seven eight nine ten".split(" "),
  ..."eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" "),
];
const TENS_WORDS = ["", "", "twenty", "thirty", "forty", "fifty"];

function padNumber(value: number, width = 2): string {
  return String(value).padStart(width, "0");
}

function spellNumber(value: number): string {
  const ones = value % 10 === 0 ? "" : ` ${SMALL_NUMBER_WORDS[value % 10]}`;
  return SMALL_NUMBER_WORDS[value] ?? `${TENS_WORDS[Math.floor(value / 10)]}${ones}`;
}

function getUtcMidnight(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

function getDayOfYear(date: Date): number {
  return (getUtcMidnight(date) - Date.UTC(date.getFullYear(), 0, 0)) / DAY_MS;
}

function getIsoWeek(date: Date): number {
  const thursday = dayjs(date).add(3 - ((date.getDay() + 6) % 7), "day");
  return Math.ceil(getDayOfYear(thursday.toDate()) / 7);
}

const getHour12: NumberReader = (date) => date.getHours() % 12 || 12;
const getMinuteOfDay: NumberReader = (date) => date.getHours() * 60 + date.getMinutes();
const getMillisecondOfMinute: NumberReader = (date) => date.getSeconds() * 1000 + date.getMilliseconds();

/** The tag itself, its zero-padded form, and its tens and ones digits under `digitPrefix`. */
function createCounterReaders(tag: string, digitPrefix: string, read: NumberReader): Record<string, TagReader> {
  return {
    [tag]: read,
    [`${tag}z`]: (date) => padNumber(read(date)),
    [`${digitPrefix}t`]: (date) => Math.floor(read(date) / 10),
    [`${digitPrefix}o`]: (date) => read(date) % 10,
  };
}

function createWeekdayReaders(suffix: string, dayOffset: number): Record<string, TagReader> {
  const getName = (date: Date) => dayjs(date).add(dayOffset, "day").format("dddd");
  return {
    [`ddw1${suffix}`]: (date) => getName(date).slice(0, 1),
    [`ddw2${suffix}`]: (date) => getName(date).slice(0, 2),
    [`ddw${suffix}`]: (date) => getName(date).slice(0, 3),
    [`ddww${suffix}`]: getName,
  };
}

const CLOCK_READERS: Record<string, TagReader> = {
  ...createCounterReaders("dh", "dht", getHour12),
  ...createCounterReaders("dh11", "dh11t", (date) => date.getHours() % 12),
  ...createCounterReaders("dh23", "dh23t", (date) => date.getHours()),
  ...createCounterReaders("dh24", "dh24t", (date) => date.getHours() || 24),
  ...createCounterReaders("dm", "dm", (date) => date.getMinutes()),
  ...createCounterReaders("ds", "ds", (date) => date.getSeconds()),
  dht: (date) => spellNumber(getHour12(date)),
  dh24t: (date) => spellNumber(date.getHours() || 24),
  dmat: (date) => spellNumber(date.getMinutes()),
  dsat: (date) => spellNumber(date.getSeconds()),
  da: (date) => (date.getHours() < 12 ? "AM" : "PM"),
  dss: (date) => date.getMilliseconds(),
  dssz: (date) => padNumber(date.getMilliseconds(), 3),
  dsps: getMillisecondOfMinute,
  depoch: (date) => Math.floor(date.getTime() / 1000),
  dtp: (date) => (getMinuteOfDay(date) * 60_000 + getMillisecondOfMinute(date)) / DAY_MS,
  dhutc12: (date) => date.getUTCHours() % 12 || 12,
  dhutc12z: (date) => padNumber(date.getUTCHours() % 12 || 12),
  dhutc24: (date) => date.getUTCHours(),
  dhutc24z: (date) => padNumber(date.getUTCHours()),
  drh: (date) => (getMinuteOfDay(date) % 720) / 2,
  drh0: (date) => (date.getHours() % 12) * 30,
  drh24: (date) => getMinuteOfDay(date) / 4,
  drm: (date) => (date.getMinutes() * 60 + date.getSeconds()) / 10,
  drs: (date) => date.getSeconds() * 6,
  drss: (date) => (getMillisecondOfMinute(date) * 6) / 1000,
  drms: (date) => (date.getMilliseconds() * 360) / 1000,
};

const DATE_READERS: Record<string, TagReader> = {
  ...createWeekdayReaders("", 0),
  ...createWeekdayReaders("_1", 1),
  ddw0: (date) => date.getDay(),
  dd: (date) => date.getDate(),
  ddz: (date) => padNumber(date.getDate()),
  ddy: getDayOfYear,
  ddim: (date) => dayjs(date).daysInMonth(),
  dn: (date) => date.getMonth() + 1,
  dnn: (date) => padNumber(date.getMonth() + 1),
  dnnn: (date) => dayjs(date).format("MMM"),
  dnnnn: (date) => dayjs(date).format("MMMM"),
  dy: (date) => padNumber(date.getFullYear() % 100),
  dyy: (date) => date.getFullYear(),
  dw: getIsoWeek,
  dwm: (date) => Math.ceil(date.getDate() / 7),
};

const MODE_READERS: Record<string, TagReader> = {
  abright: (_, { isDim }) => !isDim,
  abss: (_, { isDim }) => (isDim ? -1 : TIME_SINCE_BRIGHT_MS),
  swr: (_, { stopwatchMs }) => stopwatchMs > 0,
  swsst: (_, { stopwatchMs }) => stopwatchMs,
  swh: (_, { stopwatchMs }) => Math.floor(stopwatchMs / 3_600_000),
  swm: (_, { stopwatchMs }) => Math.floor(stopwatchMs / 60_000) % 60,
  sws: (_, { stopwatchMs }) => Math.floor(stopwatchMs / 1000) % 60,
  swss: (_, { stopwatchMs }) => padNumber(Math.floor(stopwatchMs / 10) % 100),
  swsss: (_, { stopwatchMs }) => padNumber(stopwatchMs % 1000, 3),
  swrm: (_, { stopwatchMs }) => (Math.floor(stopwatchMs / 1000) % 3600) / 10,
  swrs: (_, { stopwatchMs }) => (Math.floor(stopwatchMs / 1000) % 60) * 6,
  swrss: (_, { stopwatchMs }) => ((stopwatchMs % 60_000) * 6) / 1000,
};

function createBatteryValues(prefix: string, level: number): Record<string, TagValue> {
  const values = { l: level, lp: `${level}%`, r: (level * 36) / 10, c: "Discharging" };
  const temperatures = { tc: 30, tf: 86, tcd: "30°C", tfd: "86°F" };
  return Object.fromEntries(
    Object.entries({ ...values, ...temperatures }).map(([tag, value]) => [prefix + tag, value]),
  );
}

const CONSTANT_VALUES: Record<string, TagValue> = {
  ...createBatteryValues("b", 82),
  ...createBatteryValues("pb", 64),
  ...{ wt: 21, wtd: "21°C", wm: "C", wth: 24, wthd: "24°C", wtl: 14, wtld: "14°C", wci: "02d", wct: "Few clouds" },
  ...{ wh: 55, whp: "55%", wp: 1013, wws: 8, wwd: 225, wwdb: "SW", wwdbb: "SW", wsr: "06:45", wss: "19:30", wmp: 3 },
  ...{ ssc: 6240, shr: 72, scr: 0, sct: 0 },
};

/** Forecast tags, such as {wf1dth} or {wf3hci}. Group 1 is the suffix of the matching current-weather tag. */
const FORECAST_TAG = /^wf\d+[dh](t|th|tl|ci|ct)$/;

const READERS = new Map(Object.entries({ ...CLOCK_READERS, ...DATE_READERS, ...MODE_READERS }));
const CONSTANTS = new Map(Object.entries(CONSTANT_VALUES));

/** Undefined for a tag whose value only the watch knows, such as a Tasker variable. `tag` is in lower case. */
export function getTagValue(tag: string, state: WatchState): TagValue | undefined {
  return READERS.get(tag)?.(new Date(state.time), state) ?? CONSTANTS.get(tag.replace(FORECAST_TAG, "w$1"));
}
