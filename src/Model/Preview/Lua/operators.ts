import type { BinaryExpression, UnaryExpression } from "luaparse";
import {
  getTypeName,
  isTruthy,
  LuaError,
  requireNumber,
  requireString,
  requireTable,
  type LuaValue,
  type StepBudget,
} from "./values";

export function isLess(left: LuaValue, right: LuaValue): boolean {
  if (typeof left === "number" && typeof right === "number") return left < right;
  if (typeof left === "string" && typeof right === "string") return left < right;
  throw new LuaError(`attempt to compare ${getTypeName(left)} with ${getTypeName(right)}`);
}

function concatenateStrings(left: string, right: string, budget: StepBudget): string {
  budget.spendOnString(left.length + right.length);
  return left + right;
}

function applyArithmetic(operator: BinaryExpression["operator"], left: number, right: number): number {
  switch (operator) {
    case "+":
      return left + right;
    case "-":
      return left - right;
    case "*":
      return left * right;
    case "/":
      return left / right;
    case "%":
      return left - Math.floor(left / right) * right;
    case "^":
      return left ** right;
    default:
      throw new LuaError(`Lua 5.1 has no ${operator} operator`);
  }
}

export function applyBinaryOperator(
  operator: BinaryExpression["operator"],
  left: LuaValue,
  right: LuaValue,
  budget: StepBudget,
): LuaValue {
  switch (operator) {
    case "==":
      return left === right;
    case "~=":
      return left !== right;
    case "<":
      return isLess(left, right);
    case ">":
      return isLess(right, left);
    case "<=":
      return isLess(left, right) || left === right;
    case ">=":
      return isLess(right, left) || left === right;
    case "..":
      return concatenateStrings(requireString(left), requireString(right), budget);
    default:
      return applyArithmetic(operator, requireNumber(left), requireNumber(right));
  }
}

export function applyUnaryOperator(operator: UnaryExpression["operator"], operand: LuaValue): LuaValue {
  switch (operator) {
    case "not":
      return !isTruthy(operand);
    case "-":
      return -requireNumber(operand);
    case "#":
      return typeof operand === "string" ? operand.length : requireTable(operand).length;
    default:
      throw new LuaError(`Lua 5.1 has no ${operator} operator`);
  }
}
