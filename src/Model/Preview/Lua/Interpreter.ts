/** Runs luaparse's syntax tree as Lua 5.1, without metatables and coroutines. Code reaches nothing but `globals`. */
import type * as Ast from "luaparse";
import { applyBinaryOperator, applyUnaryOperator } from "./operators";
import { decodeStringLiteral } from "./stringLiterals";
import {
  isTruthy,
  LuaError,
  LuaLimitError,
  LuaTable,
  requireFunction,
  requireNumber,
  requireTable,
  StepBudget,
  type LuaFunction,
  type LuaValue,
} from "./values";

const MAX_CALL_DEPTH = 50;

/** One local variable, linked to those declared before it. A closure keeps the chain that it was created in. */
interface Local {
  name: string;
  value: LuaValue;
  outer: Local | null;
}

interface Scope {
  locals: Local | null;
  varargs: LuaValue[];
}

/** How a block ended: with return values, with `break`, or (undefined) at its last statement. */
type Completion = LuaValue[] | "break" | undefined;
type Call = Ast.CallExpression | Ast.StringCallExpression | Ast.TableCallExpression;
type Target = Ast.Identifier | Ast.MemberExpression | Ast.IndexExpression;

function declareLocals(scope: Scope, identifiers: Ast.Identifier[], values: LuaValue[]): Scope {
  identifiers.forEach(({ name }, index) => (scope.locals = { name, value: values[index], outer: scope.locals }));
  return scope;
}

export class Interpreter {
  private budget = new StepBudget(0);
  private callDepth = 0;

  constructor(private readonly globals: LuaTable) {}

  /** Throws a LuaError or a LuaLimitError. */
  runChunk(chunk: Ast.Chunk, budget: StepBudget): LuaValue[] {
    return this.createClosure([], chunk.body, null)([], budget);
  }

  private createClosure(parameters: Ast.Identifier[], body: Ast.Statement[], outerLocals: Local | null): LuaFunction {
    return (args, budget) => {
      if (this.callDepth >= MAX_CALL_DEPTH) throw new LuaLimitError(`call depth exceeds ${MAX_CALL_DEPTH}`);
      this.budget = budget;
      this.callDepth++;
      try {
        budget.spend(parameters.length + args.length);
        const scope = { locals: outerLocals, varargs: args.slice(parameters.length) };
        const completion = this.runBlock(body, declareLocals(scope, parameters, args));
        return Array.isArray(completion) ? completion : [];
      } finally {
        this.callDepth--;
      }
    };
  }

  private createFunction(node: Ast.FunctionDeclaration, scope: Scope): LuaFunction {
    this.budget.spend(node.parameters.length);
    const parameters = node.parameters.filter((parameter) => parameter.type === "Identifier");
    const isMethod = node.identifier?.type === "MemberExpression" && node.identifier.indexer === ":";
    if (isMethod) parameters.unshift({ type: "Identifier", name: "self" });
    return this.createClosure(parameters, node.body, scope.locals);
  }

  /** Declares the block's locals in `scope`, so pass a copy. */
  private runBlock(body: Ast.Statement[], scope: Scope): Completion {
    this.budget.spend(1 + body.length);
    for (const statement of body) {
      const completion = this.runStatement(statement, scope);
      if (completion) return completion;
    }
    return undefined;
  }

  /** `startIteration` returns the scope for the next run of `body`, or null at the end of the loop. */
  private runLoop(body: Ast.Statement[], startIteration: () => Scope | null): Completion {
    for (let scope = startIteration(); scope; scope = startIteration()) {
      const completion = this.runBlock(body, scope);
      if (completion) return completion === "break" ? undefined : completion;
    }
    return undefined;
  }

  private runStatement(node: Ast.Statement, scope: Scope): Completion {
    switch (node.type) {
      case "ReturnStatement":
        return this.evaluateList(node.arguments, scope);
      case "BreakStatement":
        return "break";
      case "DoStatement":
        return this.runBlock(node.body, { ...scope });
      case "IfStatement": {
        const clause = node.clauses.find(
          (candidate) => candidate.type === "ElseClause" || isTruthy(this.evaluate(candidate.condition, scope)),
        );
        return clause && this.runBlock(clause.body, { ...scope });
      }
      case "WhileStatement":
        return this.runLoop(node.body, () => (isTruthy(this.evaluate(node.condition, scope)) ? { ...scope } : null));
      case "RepeatStatement": {
        let bodyScope: Scope | null = null;
        return this.runLoop(node.body, () =>
          bodyScope && isTruthy(this.evaluate(node.condition, bodyScope)) ? null : (bodyScope = { ...scope }),
        );
      }
      case "ForNumericStatement": {
        const start = requireNumber(this.evaluate(node.start, scope));
        const end = requireNumber(this.evaluate(node.end, scope));
        const step = node.step ? requireNumber(this.evaluate(node.step, scope)) : 1;
        let counter = start - step;
        return this.runLoop(node.body, () => {
          counter += step;
          const isInRange = step > 0 ? counter <= end : counter >= end;
          return isInRange ? declareLocals({ ...scope }, [node.variable], [counter]) : null;
        });
      }
      case "ForGenericStatement": {
        const [iterator, state, initialKey] = this.evaluateList(node.iterators, scope);
        let values = [initialKey];
        return this.runLoop(node.body, () => {
          this.budget.spend(node.variables.length);
          values = requireFunction(iterator)([state, values[0]], this.budget);
          return values[0] === undefined ? null : declareLocals({ ...scope }, node.variables, values);
        });
      }
      case "LocalStatement":
        this.budget.spend(node.variables.length);
        declareLocals(scope, node.variables, this.evaluateList(node.init, scope));
        return undefined;
      case "AssignmentStatement": {
        const setters = node.variables.map((target) => this.resolveTarget(target, scope));
        const values = this.evaluateList(node.init, scope);
        setters.forEach((setValue, index) => setValue(values[index]));
        return undefined;
      }
      case "FunctionDeclaration":
        if (node.isLocal && node.identifier?.type === "Identifier") declareLocals(scope, [node.identifier], []);
        if (node.identifier) this.resolveTarget(node.identifier, scope)(this.createFunction(node, scope));
        return undefined;
      case "CallStatement":
        this.evaluateCall(node.expression, scope);
        return undefined;
      default:
        throw new LuaError(`Lua 5.1 has no ${node.type}`);
    }
  }

  private findLocal(name: string, scope: Scope): Local | null {
    let local = scope.locals;
    let distance = 0;
    for (; local && local.name !== name; distance++) local = local.outer;
    this.budget.spend(1 + distance / 10);
    return local;
  }

  private resolveTarget(target: Target, scope: Scope): (value: LuaValue) => void {
    if (target.type === "Identifier") {
      const local = this.findLocal(target.name, scope);
      return local ? (value) => (local.value = value) : (value) => this.globals.set(target.name, value);
    }
    const table = requireTable(this.evaluate(target.base, scope));
    const key = target.type === "MemberExpression" ? target.identifier.name : this.evaluate(target.index, scope);
    return (value) => table.set(key, value);
  }

  private getField(base: LuaValue, key: LuaValue): LuaValue {
    return requireTable(typeof base === "string" ? this.globals.get("string") : base).get(key);
  }

  private evaluateCall(node: Call, scope: Scope): LuaValue[] {
    const argumentNodes = node.type === "StringCallExpression" ? [node.argument] : [node.arguments].flat();
    if (node.base.type === "MemberExpression" && node.base.indexer === ":") {
      const receiver = this.evaluate(node.base.base, scope);
      const method = requireFunction(this.getField(receiver, node.base.identifier.name));
      return method([receiver, ...this.evaluateList(argumentNodes, scope)], this.budget);
    }
    return requireFunction(this.evaluate(node.base, scope))(this.evaluateList(argumentNodes, scope), this.budget);
  }

  /** A call or `...` in the last position contributes all of its values. */
  private evaluateList(nodes: Ast.Expression[], scope: Scope): LuaValue[] {
    const values = nodes.flatMap((node, index) => {
      if (index < nodes.length - 1) return [this.evaluate(node, scope)];
      if (node.type === "VarargLiteral") return scope.varargs;
      return node.type.endsWith("CallExpression")
        ? this.evaluateCall(node as Call, scope)
        : [this.evaluate(node, scope)];
    });
    this.budget.spend(values.length);
    return values;
  }

  private createTable({ fields }: Ast.TableConstructorExpression, scope: Scope): LuaTable {
    const table = new LuaTable();
    const itemNodes: Ast.Expression[] = [];
    for (const field of fields) {
      if (field.type === "TableValue") itemNodes.push(field.value);
      else if (field.type === "TableKeyString") table.set(field.key.name, this.evaluate(field.value, scope));
      else table.set(this.evaluate(field.key, scope), this.evaluate(field.value, scope));
    }
    this.evaluateList(itemNodes, scope).forEach((value, index) => table.set(index + 1, value));
    return table;
  }

  private evaluate(node: Ast.Expression, scope: Scope): LuaValue {
    this.budget.spend(1);
    switch (node.type) {
      case "NumericLiteral":
      case "BooleanLiteral":
        return node.value;
      case "NilLiteral":
        return undefined;
      case "StringLiteral":
        this.budget.spendOnString(node.raw.length);
        return decodeStringLiteral(node.raw);
      case "VarargLiteral":
        return scope.varargs[0];
      case "Identifier": {
        const local = this.findLocal(node.name, scope);
        return local ? local.value : this.globals.get(node.name);
      }
      case "MemberExpression":
        return this.getField(this.evaluate(node.base, scope), node.identifier.name);
      case "IndexExpression":
        return this.getField(this.evaluate(node.base, scope), this.evaluate(node.index, scope));
      case "LogicalExpression": {
        const left = this.evaluate(node.left, scope);
        return isTruthy(left) === (node.operator === "or") ? left : this.evaluate(node.right, scope);
      }
      case "BinaryExpression": {
        const left = this.evaluate(node.left, scope);
        return applyBinaryOperator(node.operator, left, this.evaluate(node.right, scope), this.budget);
      }
      case "UnaryExpression":
        return applyUnaryOperator(node.operator, this.evaluate(node.argument, scope));
      case "FunctionDeclaration":
        return this.createFunction(node, scope);
      case "TableConstructorExpression":
        return this.createTable(node, scope);
      default:
        return this.evaluateCall(node, scope)[0];
    }
  }
}
