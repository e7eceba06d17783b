import {
  createUnsupportedFunctions,
  isTruthy,
  LuaError,
  LuaLimitError,
  requireInteger,
  requireNumber,
  requireString,
  type LuaFunction,
  type LuaValue,
  type StepBudget,
} from "./values";

/** Groups: flags, width, precision, conversion. */
const FORMAT_SPECIFIER = /%([-+ #0]{0,5})(\d{0,2})(?:\.(\d{0,2}))?([^]?)/g;
const LITERAL_PATTERN = /^(?:[^$^*+?.([%-]|%[^A-Za-z\d])+$/;

function formatMagnitude(conversion: string, value: number, precision: number | undefined): string {
  const integer = Math.trunc(value);
  switch (conversion) {
    case "d":
    case "i":
    case "u":
      return String(integer).padStart(precision ?? 0, "0");
    case "x":
      return integer.toString(16).padStart(precision ?? 0, "0");
    case "X":
      return formatMagnitude("x", value, precision).toUpperCase();
    case "f":
      return value.toFixed(precision ?? 6);
    case "g":
      return String(Number(value.toPrecision(precision || 6)));
    default:
      throw /[ceEGoq]/.test(conversion)
        ? new LuaLimitError(`format conversion %${conversion} is not implemented`)
        : new LuaError(`invalid format conversion %${conversion}`);
  }
}

function formatString([template, ...values]: LuaValue[], budget: StepBudget): LuaValue[] {
  let length = requireString(template).length;
  budget.spendOnString(length);
  const formatValue = (_: string, flags: string, width: string, digits: string | undefined, conversion: string) => {
    if (conversion === "%") return "%";
    const precision = digits === undefined ? undefined : Number(digits);
    let text: string;
    if (conversion === "s") {
      text = requireString(values.shift()).slice(0, precision);
    } else {
      const value = conversion === "f" || conversion === "g" ? requireNumber(values[0]) : requireInteger(values[0]);
      values.shift();
      const sign = value < 0 ? "-" : (/\+/.exec(flags) ?? / /.exec(flags) ?? [""])[0];
      const zeroPaddedWidth = flags.includes("0") && !flags.includes("-") ? Number(width) - sign.length : 0;
      text = sign + formatMagnitude(conversion, Math.abs(value), precision).padStart(zeroPaddedWidth, "0");
    }
    text = flags.includes("-") ? text.padEnd(Number(width)) : text.padStart(Number(width));
    budget.spendOnString((length += text.length));
    return text;
  };
  return [requireString(template).replace(FORMAT_SPECIFIER, formatValue)];
}

/** Converts a 1-based position, which counts from the end if it is negative, to a positive one. */
function resolvePosition(position: LuaValue, text: string): number {
  const index = requireInteger(position);
  return index < 0 ? Math.max(text.length + index + 1, 0) : index;
}

function getSubstring(text: string, start: LuaValue, end: LuaValue): string {
  return text.slice(Math.max(resolvePosition(start, text), 1) - 1, resolvePosition(end, text));
}

/** The text that `pattern` matches. Only patterns without character classes and repetition are implemented. */
function requireLiteralPattern(pattern: LuaValue): string {
  const text = requireString(pattern);
  if (!LITERAL_PATTERN.test(text)) throw new LuaLimitError(`pattern "${text}" is not implemented`);
  return text.replace(/%([^])/g, "$1");
}

/** Charges for the length of the first argument, which bounds the work of `run`. */
function createTextFunction(run: (text: string, args: LuaValue[], budget: StepBudget) => LuaValue[]): LuaFunction {
  return ([value, ...args], budget) => {
    const text = requireString(value);
    budget.spendOnString(text.length);
    return run(text, args, budget);
  };
}

export const STRING_LIBRARY: Record<string, LuaFunction> = {
  ...createUnsupportedFunctions(["match", "gmatch"]),
  format: formatString,
  char: (codes) => [codes.map((code) => String.fromCharCode(requireInteger(code))).join("")],
  len: createTextFunction((text) => [text.length]),
  upper: createTextFunction((text) => [text.toUpperCase()]),
  lower: createTextFunction((text) => [text.toLowerCase()]),
  reverse: createTextFunction((text) => [[...text].reverse().join("")]),
  sub: createTextFunction((text, [start, end = -1]) => [getSubstring(text, start, end)]),
  byte: createTextFunction((text, [start = 1, end = start]) =>
    [...getSubstring(text, start, end)].map((character) => character.charCodeAt(0)),
  ),
  rep: createTextFunction((text, [count], budget) => {
    const repeatCount = text === "" ? 0 : Math.max(requireInteger(count), 0);
    budget.spendOnString(text.length * repeatCount);
    return [text.repeat(repeatCount)];
  }),
  find: createTextFunction((text, [pattern, start = 1, isPlain]) => {
    const needle = isTruthy(isPlain) ? requireString(pattern) : requireLiteralPattern(pattern);
    const index = text.indexOf(needle, resolvePosition(start, text) - 1);
    return index < 0 ? [undefined] : [index + 1, index + needle.length];
  }),
  gsub: createTextFunction((text, [pattern, replacement, maxCount], budget) => {
    const isPlainReplacement = typeof replacement === "string" && !replacement.includes("%");
    if (!isPlainReplacement || maxCount !== undefined) throw new LuaLimitError("this form of gsub is not implemented");
    const parts = text.split(requireLiteralPattern(pattern));
    budget.spendOnString(text.length + parts.length * replacement.length);
    return [parts.join(replacement), parts.length - 1];
  }),
};
