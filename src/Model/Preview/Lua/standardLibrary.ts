/** The parts of Lua's standard library that faces use. Nothing here reaches files, the network or other code. */
import { isLess } from "./operators";
import { STRING_LIBRARY } from "./stringLibrary";
import {
  convertToNumber,
  convertToString,
  createUnsupportedFunctions,
  getTypeName,
  isTruthy,
  LuaError,
  LuaTable,
  requireFunction,
  requireInteger,
  requireNumber,
  requireString,
  requireTable,
  type LuaFunction,
  type LuaValue,
  type StepBudget,
} from "./values";

const NATIVE_MATH_NAMES = "abs acos asin atan ceil cos cosh exp floor log log10 sin sinh sqrt tan tanh".split(" ");

function createUnaryFunction(calculate: (value: number) => number): LuaFunction {
  return ([value]) => [calculate(requireNumber(value))];
}

function createBinaryFunction(calculate: (left: number, right: number) => number): LuaFunction {
  return ([left, right]) => [calculate(requireNumber(left), requireNumber(right))];
}

const MATH_LIBRARY: Record<string, LuaValue> = {
  ...Object.fromEntries(NATIVE_MATH_NAMES.map((name) => [name, createUnaryFunction(Math[name as "abs"])])),
  pi: Math.PI,
  huge: Infinity,
  rad: createUnaryFunction((degrees) => degrees * (Math.PI / 180)),
  deg: createUnaryFunction((radians) => radians / (Math.PI / 180)),
  atan2: createBinaryFunction(Math.atan2),
  pow: createBinaryFunction(Math.pow),
  fmod: createBinaryFunction((left, right) => left % right),
  modf: ([value]) => [Math.trunc(requireNumber(value)), requireNumber(value) % 1],
  min: ([first, ...others]) => [Math.min(requireNumber(first), ...others.map(requireNumber))],
  max: ([first, ...others]) => [Math.max(requireNumber(first), ...others.map(requireNumber))],
  // Always the middle of the range, so that a face draws the same before and after an edit.
  random: (bounds) => {
    const [high, low = 1] = bounds.map(requireInteger).reverse();
    return [high === undefined ? 0.5 : Math.floor((low + high) / 2)];
  },
  randomseed: () => [],
};

function listItems(table: LuaValue, budget: StepBudget, start: LuaValue = 1, end?: LuaValue): LuaValue[] {
  const items = requireTable(table);
  const firstIndex = requireInteger(start);
  const length = Math.max(requireInteger(end ?? items.length) - firstIndex + 1, 0);
  budget.spend(length);
  return Array.from({ length }, (_, offset) => items.get(firstIndex + offset));
}

/** Applies `update` to the items of `table` from `position` on. */
function updateItems(table: LuaValue, position: number, budget: StepBudget, update: (items: LuaValue[]) => LuaValue) {
  const items = listItems(table, budget, position);
  const oldLength = items.length;
  const result = update(items);
  for (let offset = 0; offset < Math.max(oldLength, items.length); offset++) {
    requireTable(table).set(position + offset, items[offset]);
  }
  return result;
}

const TABLE_LIBRARY: Record<string, LuaFunction> = {
  getn: ([table]) => [requireTable(table).length],
  insert: ([table, ...args], budget) => {
    const position = args.length > 1 ? requireInteger(args[0]) : requireTable(table).length + 1;
    updateItems(table, position, budget, (items) => items.unshift(args.at(-1)));
    return [];
  },
  remove: ([table, position], budget) => [
    updateItems(table, requireInteger(position ?? requireTable(table).length), budget, (items) => items.shift()),
  ],
  concat: ([table, separator = "", start, end], budget) => {
    const texts = listItems(table, budget, start, end).map(requireString);
    budget.spendOnString(texts.reduce((length, text) => length + text.length + requireString(separator).length, 0));
    return [texts.join(requireString(separator))];
  },
  sort: ([table, comparator], budget) => {
    const comesFirst = (left: LuaValue, right: LuaValue) => {
      budget.spend(1);
      return comparator ? isTruthy(requireFunction(comparator)([left, right], budget)[0]) : isLess(left, right);
    };
    updateItems(table, 1, budget, (items) => items.sort((left, right) => (comesFirst(left, right) ? -1 : 1)).length);
    return [];
  },
};

const getNextItem: LuaFunction = ([table, previousIndex]) => {
  const index = requireNumber(previousIndex) + 1;
  const value = requireTable(table).get(index);
  return value === undefined ? [] : [index, value];
};

const BASE_LIBRARY: Record<string, LuaFunction> = {
  ...createUnsupportedFunctions(["setmetatable", "getmetatable", "next", "load", "loadstring", "require", "xpcall"]),
  print: () => [],
  type: ([value]) => [getTypeName(value)],
  tostring: ([value]) => [convertToString(value)],
  tonumber: ([value, base = 10]) => {
    const number = base === 10 ? convertToNumber(value) : parseInt(requireString(value), requireInteger(base));
    return [Number.isNaN(number) ? undefined : number];
  },
  select: ([index, ...values]) => {
    if (index === "#") return [values.length];
    return values.slice(requireInteger(index) > 0 ? requireInteger(index) - 1 : requireInteger(index));
  },
  unpack: ([table, start, end], budget) => listItems(table, budget, start, end),
  ipairs: ([table]) => [getNextItem, requireTable(table), 0],
  pairs: ([table]) => {
    const entries = requireTable(table).entries.entries();
    return [() => entries.next().value ?? []];
  },
  error: ([message]) => {
    throw new LuaError(convertToString(message));
  },
  assert: (args) => {
    if (!isTruthy(args[0])) throw new LuaError(convertToString(args[1] ?? "assertion failed!"));
    return args;
  },
  pcall: ([callee, ...args], budget) => {
    try {
      return [true, ...requireFunction(callee)(args, budget)];
    } catch (error) {
      if (error instanceof LuaError) return [false, error.message];
      throw error;
    }
  },
};

const OS_LIBRARY = createUnsupportedFunctions(["clock", "date", "difftime", "time"]);

/** Each face gets its own library tables, because scripts replace functions such as `math.sin`. */
export function createGlobals(hostGlobals: Record<string, LuaValue>): LuaTable {
  return new LuaTable({
    ...BASE_LIBRARY,
    math: new LuaTable(MATH_LIBRARY),
    string: new LuaTable(STRING_LIBRARY),
    table: new LuaTable(TABLE_LIBRARY),
    os: new LuaTable(OS_LIBRARY),
    ...hostGlobals,
  });
}
