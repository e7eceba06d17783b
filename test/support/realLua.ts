/** Evaluates attribute expressions with the reference Lua 5.1, compiled to WebAssembly. */
import type * as Wasmoon from "wasmoon-lua5.1";

// The package calls import(), which Jest's module sandbox forbids, so Node's own loader loads it.
const { Lua } = process.getBuiltinModule("module").createRequire(__filename)("wasmoon-lua5.1") as typeof Wasmoon;

export type TagValues = Record<string, string | number | boolean>;

function padNumber(value: number, width: number): string {
  return String(value).padStart(width, "0");
}

/** The host's clock tags at `timeMs` after midnight. */
export function getClockTags(timeMs: number): TagValues {
  const date = new Date(timeMs);
  const [hour, minute, second] = [date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()];
  const millisecond = date.getUTCMilliseconds();
  const hours = { dh: hour % 12 || 12, dh11: hour % 12, dh23: hour, dh24: hour || 24 };
  const tags: TagValues = {
    drh: (hour % 12) * 30 + minute / 2,
    drh0: (hour % 12) * 30,
    drh24: hour * 15 + minute / 4,
    drm: minute * 6 + second / 10,
    drs: second * 6,
    drss: second * 6 + millisecond * 0.006,
    drms: millisecond * 0.36,
    dss: millisecond,
    dssz: padNumber(millisecond, 3),
    dsps: second * 1000 + millisecond,
    dtp: (timeMs % 86_400_000) / 86_400_000,
    da: hour < 12 ? "AM" : "PM",
  };
  for (const [name, value] of Object.entries({ ...hours, dm: minute, ds: second })) {
    const digitPrefix = name in hours ? `${name}t` : name;
    Object.assign(tags, {
      [name]: value,
      [`${name}z`]: padNumber(value, 2),
      [`${digitPrefix}t`]: Math.floor(value / 10),
      [`${digitPrefix}o`]: value % 10,
    });
  }
  return tags;
}

/** Pastes tag values into `source` as text, as the host does. A tag without a value is an error. */
export function substituteTags(source: string, tags: TagValues): string {
  return source.replace(/\{([A-Za-z]\w*)\}/g, (text, name: string) => {
    const value = tags[name.toLowerCase()];
    if (value === undefined) throw new Error(`No value for data tag ${text} in "${source}"`);
    return String(value);
  });
}

export interface RealLua {
  /** Runs statements in the shared global environment. */
  run(source: string, tags?: TagValues): unknown;
  evaluate(expression: string, tags?: TagValues): unknown;
}

export async function createRealLua(): Promise<RealLua> {
  const lua = await Lua.create();
  const run = (source: string, tags: TagValues = {}): unknown => {
    const stackSize = lua.global.getTop();
    try {
      return lua.doStringSync(substituteTags(source, tags));
    } finally {
      lua.global.setTop(stackSize);
    }
  };
  return { run, evaluate: (expression, tags) => run(`return ${expression}`, tags) };
}
