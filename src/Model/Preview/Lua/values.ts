/** Lua's values. `undefined` is nil, and a string counts UTF-16 code units where Lua counts bytes. */
export type LuaValue = undefined | boolean | number | string | LuaTable | LuaFunction;
export type LuaFunction = (args: LuaValue[], budget: StepBudget) => LuaValue[];

export const MAX_STRING_LENGTH = 10_000;
const MAX_TABLE_SIZE = 10_000;
const CHARACTERS_PER_STEP = 16;
const DECIMAL_NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;
const HEXADECIMAL_NUMBER = /^0x[\da-f]+$/i;

/** An error that real Lua raises too. */
export class LuaError extends Error {}

/** The code exceeds a limit of this interpreter or needs a feature that it lacks. `pcall` does not catch it. */
export class LuaLimitError extends Error {}

export class StepBudget {
  constructor(public remainingSteps: number) {}

  spend(stepCount: number): void {
    this.remainingSteps -= stepCount;
    if (this.remainingSteps < 0) throw new LuaLimitError("step limit exceeded");
  }

  /** Call before building a string of `length` characters. */
  spendOnString(length: number): void {
    if (length > MAX_STRING_LENGTH) throw new LuaLimitError(`string length ${length} exceeds ${MAX_STRING_LENGTH}`);
    this.spend(length / CHARACTERS_PER_STEP);
  }
}

/** Backed by a Map, so no key reaches a JavaScript prototype. */
export class LuaTable {
  readonly entries: Map<LuaValue, LuaValue>;
  private lengthHint = 0;

  constructor(fields: Record<string, LuaValue> = {}) {
    this.entries = new Map(Object.entries(fields));
  }

  get(key: LuaValue): LuaValue {
    return this.entries.get(key);
  }

  set(key: LuaValue, value: LuaValue): void {
    if (key === undefined || Number.isNaN(key)) throw new LuaError("table index is nil or NaN");
    if (value === undefined) this.entries.delete(key);
    else this.entries.set(key, value);
    if (this.entries.size > MAX_TABLE_SIZE) throw new LuaLimitError(`table size exceeds ${MAX_TABLE_SIZE}`);
  }

  get length(): number {
    while (this.lengthHint > 0 && !this.entries.has(this.lengthHint)) this.lengthHint--;
    while (this.entries.has(this.lengthHint + 1)) this.lengthHint++;
    return this.lengthHint;
  }
}

export function isTruthy(value: LuaValue): boolean {
  return value !== undefined && value !== false;
}

export function getTypeName(value: LuaValue): string {
  return value === undefined ? "nil" : value instanceof LuaTable ? "table" : typeof value;
}

/** Lua's `tonumber`. */
export function convertToNumber(value: LuaValue): number | undefined {
  if (typeof value !== "string") return typeof value === "number" ? value : undefined;
  const text = value.trim();
  return DECIMAL_NUMBER.test(text) || HEXADECIMAL_NUMBER.test(text) ? Number(text) : undefined;
}

/** Lua's `tostring`, which prints 14 significant digits. */
export function convertToString(value: LuaValue): string {
  if (typeof value === "number") return String(Number.isInteger(value) ? value : Number(value.toPrecision(14)));
  return typeof value === "string" || typeof value === "boolean" ? String(value) : getTypeName(value);
}

export function requireNumber(value: LuaValue): number {
  const number = convertToNumber(value);
  if (number === undefined) throw new LuaError(`number expected, got ${getTypeName(value)}`);
  return number;
}

export function requireInteger(value: LuaValue): number {
  return Math.trunc(requireNumber(value)) || 0;
}

export function requireString(value: LuaValue): string {
  if (typeof value === "string" || typeof value === "number") return convertToString(value);
  throw new LuaError(`string expected, got ${getTypeName(value)}`);
}

export function requireTable(value: LuaValue): LuaTable {
  if (value instanceof LuaTable) return value;
  throw new LuaError(`table expected, got ${getTypeName(value)}`);
}

export function requireFunction(value: LuaValue): LuaFunction {
  if (typeof value === "function") return value;
  throw new LuaError(`attempt to call a ${getTypeName(value)} value`);
}

/** Stands in for library functions that are not implemented, so that calling one is reported and not mistaken for nil. */
export function createUnsupportedFunctions(names: string[]): Record<string, LuaFunction> {
  const createFunction = (name: string) => () => {
    throw new LuaLimitError(`${name} is not implemented`);
  };
  return Object.fromEntries(names.map((name) => [name, createFunction(name)]));
}
