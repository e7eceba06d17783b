import type { FunctionDeclaration, Node, TableConstructorExpression } from "luaparse";
import { DATA_TAG_PATTERN, findDataTags } from "./dataTags";
import { getTapAction, getTapScript, type WatchSource } from "./layers";
import { findParsedTags, parseScript } from "./lua";

/** Pseudo-tags that `getSources` reports beside data tags. */
export const ASSIGNED_BY_TAP = "@tap";
export const ASSIGNED_BY_TIMER = "@timer";
export const UNPARSED_SCRIPT = "@unparsed";

/** The host's timer callbacks, with the data tag that each parameter equals. */
const TIMER_PARAMETERS = new Map([
  ["on_hour", ["dh23"]],
  ["on_minute", ["dh23", "dm"]],
  ["on_second", ["dh23", "dm", "ds"]],
  ["on_millisecond", []],
]);
const TAGS_BY_DATE_DIRECTIVE: Record<string, string[]> = {
  d: ["dd"],
  m: ["dn"],
  b: ["dnnn"],
  B: ["dnnnn"],
  Y: ["dyy"],
  y: ["dy"],
  H: ["dh23"],
  I: ["dh"],
  M: ["dm"],
  S: ["ds"],
};

/** A script without any of these gets no data tag and no timer, so `getAllTags` need not parse it. */
const LIVE_INPUT = new RegExp(String.raw`${DATA_TAG_PATTERN}|wm_tag|os\.|on_(hour|minute|second|millisecond)`);

const TAG_PREFIX = "tag:";
/** A variable that the host evaluates, or a call to a function outside the standard libraries. */
const SCRIPT_NAME = /\bvar_\w+(?:\.\w+)?|\btweens\.\w+|(?<![\w.:])(?!(?:and|or|not)\b)[A-Za-z_]\w*(?=\s*\()/g;

interface Scope {
  /** The graph node whose sources are whatever makes this code run. */
  trigger: string;
  /** The graph node of the enclosing function's result. */
  result: string;
  /** Graph nodes by local name. */
  locals: Map<string, string>;
}

function getChildren(node: Node): Node[] {
  const children: Node[] = [];
  for (const value of Object.values(node)) {
    if (Array.isArray(value)) children.push(...(value as Node[]));
    else if (typeof value === "object" && value !== null) children.push(value as Node);
  }
  return children;
}

/** The graph node of a variable or a field; an indexed table counts as a whole. */
function resolveName(node: Node, scope: Scope): string | null {
  if (node.type === "Identifier") return scope.locals.get(node.name) ?? node.name;
  if (node.type === "IndexExpression") return resolveName(node.base, scope);
  if (node.type !== "MemberExpression") return null;
  const baseName = resolveName(node.base, scope);
  return baseName && `${baseName}.${node.identifier.name}`;
}

function findDateSources(formatArgument: Node | undefined): string[] {
  const directives = formatArgument?.type === "StringLiteral" ? (formatArgument.raw.match(/%\w/g) ?? []) : [];
  const tags = directives.flatMap((directive) => TAGS_BY_DATE_DIRECTIVE[directive.slice(1)] ?? []);
  return [...tags, ASSIGNED_BY_TIMER].map((tag) => TAG_PREFIX + tag);
}

/** The graph nodes that the value of `node` is computed from. */
function findInputs(node: Node, scope: Scope): string[] {
  if (node.type === "FunctionDeclaration") return [];
  if (node.type === "StringLiteral") return findParsedTags(node.raw).map((tag) => TAG_PREFIX + tag);
  if (node.type === "Identifier" && node.name.startsWith("__tag_")) return [TAG_PREFIX + findParsedTags(node.name)[0]];
  if (node.type === "CallExpression") {
    const functionName = resolveName(node.base, scope);
    const [firstArgument] = node.arguments;
    if (functionName === "os.date" || functionName === "os.time") return findDateSources(firstArgument);
    if (functionName === "wm_tag" && firstArgument?.type === "StringLiteral" && /^.\w+.$/.test(firstArgument.raw)) {
      return [TAG_PREFIX + (findParsedTags(firstArgument.raw)[0] ?? firstArgument.raw.slice(1, -1).toLowerCase())];
    }
  }
  const children = node.type === "MemberExpression" ? [node.base] : getChildren(node);
  const inputs = children.flatMap((child) => findInputs(child, scope));
  const name = resolveName(node, scope);
  return name ? [name, ...inputs] : inputs;
}

/** Which data tags reach which script variables. The script is parsed on first use, and most faces never need it. */
export class ScriptDataFlow {
  private inputsByNode: Map<string, Set<string>> | null = null;
  private readonly sourcesByName = new Map<string, string[]>();
  private scopeCount = 0;
  private hasSyntaxError = false;
  private hasLiveInput: boolean | undefined;

  constructor(private readonly watch: WatchSource) {}

  /** The data tags and pseudo-tags that reach `expression` through script variables and functions. */
  getSources(expression: string): string[] {
    if (!expression.includes("_") && !expression.includes("(") && !expression.includes("tweens")) return [];
    return (expression.match(SCRIPT_NAME) ?? []).flatMap((name) => this.getNameSources(name));
  }

  /** The data tags in `expression`, followed by the data tags and timers that reach it through the scripts. */
  getAllTags(expression: string): string[] {
    this.hasLiveInput ??= [this.watch.script, ...this.listTapScripts()].some((source) => LIVE_INPUT.test(source));
    const tags = findDataTags(expression);
    return this.hasLiveInput ? [...tags, ...this.getSources(expression)] : tags;
  }

  private listTapScripts(): string[] {
    const tapLayers = this.watch.definition.layers.filter((layer) => layer.attributes.has("tap_action"));
    return [...new Set(tapLayers.flatMap((layer) => getTapScript(getTapAction(layer)) ?? []))];
  }

  private getNameSources(name: string): string[] {
    let sources = this.sourcesByName.get(name);
    if (!sources) {
      const isScriptName = name.startsWith("var_") || name.startsWith("tweens.") || this.watch.script.includes(name);
      sources = isScriptName ? this.collectSources(name) : [];
      this.sourcesByName.set(name, sources);
    }
    return sources;
  }

  private collectSources(name: string): string[] {
    if (!this.inputsByNode) this.buildGraph();
    const visited = new Set([name, ...(name.startsWith("var_") ? name.split(".", 1) : [])]);
    for (const node of visited) this.inputsByNode?.get(node)?.forEach((input) => visited.add(input));
    const tags = [...visited].filter((node) => node.startsWith(TAG_PREFIX)).map((tag) => tag.slice(TAG_PREFIX.length));
    return this.hasSyntaxError ? [...tags, UNPARSED_SCRIPT] : tags;
  }

  private buildGraph(): void {
    this.inputsByNode = new Map();
    const mainChunk = parseScript(this.watch.script);
    this.hasSyntaxError = mainChunk === null;
    // The host's Lua may accept what this parser refuses, so the lines that parse alone still count.
    const mainScope: Scope = { trigger: "main", result: "main", locals: new Map() };
    for (const chunk of mainChunk ? [mainChunk] : this.watch.script.split("\n").map(parseScript)) {
      if (chunk) this.visit(chunk, mainScope);
    }

    for (const chunk of this.listTapScripts().map(parseScript)) {
      if (chunk) this.visit(chunk, { trigger: TAG_PREFIX + ASSIGNED_BY_TAP, result: "tap", locals: new Map() });
    }
  }

  private addInputs(node: string | null, inputs: string[]): void {
    if (node === null) return;
    const knownInputs = this.inputsByNode?.get(node) ?? new Set();
    for (const input of inputs) knownInputs.add(input);
    this.inputsByNode?.set(node, knownInputs);
  }

  private visit(node: Node, scope: Scope): void {
    if (node.type === "FunctionDeclaration") {
      this.visitFunction(node, node.identifier && resolveName(node.identifier, scope), scope);
    } else if (node.type === "LocalStatement" || node.type === "AssignmentStatement") {
      node.variables.forEach((variable, index) => {
        const value = node.init[index] ?? node.init.at(-1);
        const inputs = value ? findInputs(value, scope) : [];
        if (node.type === "LocalStatement" && variable.type === "Identifier") this.declareLocal(variable.name, scope);
        const name = resolveName(variable, scope);
        if (value?.type === "FunctionDeclaration") this.visitFunction(value, name, scope);
        else this.addInputs(name, [...inputs, scope.trigger]);
        if (value && value.type !== "FunctionDeclaration") this.visit(value, scope);
      });
    } else {
      if (node.type === "ReturnStatement") this.addInputs(scope.result, findInputs(node, scope));
      if (node.type === "TableConstructorExpression") this.visitScheduleEntry(node, scope);
      if (node.type === "CallExpression") this.addInputs(`call:${resolveName(node.base, scope)}`, [scope.trigger]);
      for (const child of getChildren(node)) this.visit(child, scope);
    }
  }

  private declareLocal(name: string, scope: Scope): string {
    const node = `${this.scopeCount++}:${name}`;
    scope.locals.set(name, node);
    return node;
  }

  private visitFunction(node: FunctionDeclaration, name: string | null, outerScope: Scope): void {
    const scope: Scope = {
      trigger: name ? `call:${name}` : outerScope.trigger,
      result: name ?? outerScope.result,
      locals: new Map(outerScope.locals),
    };
    const parameterTags = TIMER_PARAMETERS.get(name ?? "");
    if (parameterTags) this.addInputs(scope.trigger, [TAG_PREFIX + ASSIGNED_BY_TIMER]);
    node.parameters.forEach((parameter, index) => {
      const tag = parameterTags?.[index];
      if (parameter.type !== "Identifier") return;
      this.addInputs(this.declareLocal(parameter.name, scope), tag ? [TAG_PREFIX + tag] : []);
    });
    for (const statement of node.body) this.visit(statement, scope);
  }

  /** An entry for wm_schedule assigns `tweens.<tween>` or calls `run_function`. */
  private visitScheduleEntry(table: TableConstructorExpression, scope: Scope): void {
    for (const field of table.fields) {
      if (field.type !== "TableKeyString") continue;
      if (field.key.name === "tween" && field.value.type === "StringLiteral") {
        const values = table.fields.flatMap((otherField) => findInputs(otherField.value, scope));
        this.addInputs(`tweens.${field.value.raw.slice(1, -1)}`, [...values, scope.trigger]);
      }
      if (field.key.name === "run_function") this.addInputs(`call:${resolveName(field.value, scope)}`, [scope.trigger]);
    }
  }
}
