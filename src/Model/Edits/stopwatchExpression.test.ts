import fc from "fast-check";
import { createRealLua, getClockTags, type RealLua } from "../../../test/support/realLua";
import { convertToStopwatch } from "./stopwatchExpression";

const DAY_MS = 86_400_000;
const NUMERIC_TAGS = Object.keys(getClockTags(0)).filter((tag) => tag !== "da");
const EXPRESSIONS = [
  ...NUMERIC_TAGS.map((tag) => `{${tag}}`),
  "360-{drh}",
  "-{drm}",
  "math.floor({drss})",
  "{drh24}+180",
  "({DM}*6) ",
  "180+{drs}+outQuad({dss},-6,6,1000)",
  "2^({ds}%4)",
  "128*math.sin(math.rad({drm}))",
  "{dh}%2==0 and {drm}/3 -60 or -({drm}/3-60)",
  "{ds}.{dssz}*6",
  "{dmz}{dsz}/10",
  "tonumber('{dmz}')*6",
  `"{dh23z}:{dmz}" < "12:30" and 0 or 180`,
  "'{da}'=='PM' and 180 or 0",
  "{drs} -- steps once a second, unlike {drss}",
  "{drm} --[[ {dht} ]] + 1\n+ {ds}",
];

const clockTime = fc.integer({ min: 0, max: DAY_MS - 1 });
const elapsedTime = fc.oneof(
  fc.constantFrom(1, 999, 1000, 59_999, 60_000, 3_599_999, 3_600_000, DAY_MS / 2, DAY_MS, DAY_MS + 1),
  fc.integer({ min: 1, max: 120_000 }),
  fc.integer({ min: 1, max: 3 * DAY_MS }),
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

let lua: RealLua;
beforeAll(async () => {
  lua = await createRealLua();
  lua.run("function outQuad(t, b, c, d) t = t / d return -c * t * (t - 2) + b end");
});

describe.each(EXPRESSIONS)("%j", (original) => {
  const converted = convertToStopwatch(original) ?? "";

  test("evaluates exactly as before while the stopwatch is at 0", () => {
    const property = fc.property(clockTime, (timeMs) => {
      const tags = { ...getClockTags(timeMs), dht: "one", swsst: 0 };
      expect(lua.evaluate(converted, tags)).toBe(lua.evaluate(original, tags));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("stands where the original stands at midnight plus the elapsed time", () => {
    const property = fc.property(clockTime, elapsedTime, (timeMs, elapsedMs) => {
      const actual = lua.evaluate(converted, { ...getClockTags(timeMs), dht: "one", swsst: elapsedMs });
      expect(actual).toBeCloseTo(lua.evaluate(original, { ...getClockTags(elapsedMs), dht: "one" }) as number, 6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  ["a word tag", "#'{dht}'*10"],
  ["the epoch, which has no elapsed equivalent", "{drs}+{depoch}%2"],
  ["a tag inside a variable name", "var_angle{ds}"],
])("refuses an expression with %s", (_, source) => {
  expect(convertToStopwatch(source)).toBeNull();
});

test("keeps data tags that are not the clock", () => {
  expect(convertToStopwatch("{bl}>15 and {drs} or 0")).toMatch(/^\{bl\}>15 and \(.* or \{drs\}\) or 0$/);
});
