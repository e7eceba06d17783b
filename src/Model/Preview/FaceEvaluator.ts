import type { Chunk } from "luaparse";
import { DATA_TAG_PATTERN } from "../Format/dataTags";
import { getAttribute, getNumber, type XmlElement } from "../Format/definition";
import type { WatchSource } from "../Format/layers";
import { parseExpression } from "../Format/lua";
import { FaceScript } from "./FaceScript";
import {
  convertToNumber,
  convertToString,
  isTruthy,
  LuaError,
  MAX_STRING_LENGTH,
  StepBudget,
  type LuaValue,
} from "./Lua/values";
import { getTagValue, type TagValue } from "./tagValues";
import type { WatchState } from "./WatchState";

/** Why a value may differ from the one on the watch. */
export type EvaluationIssue = "script" | "expression" | "liveData";

const MAX_ATTRIBUTE_STEPS = 10_000;
/** For all attributes together. Parsing costs one step a character. */
const MAX_STEPS_PER_STATE = 200_000;
const MAX_CACHED_EXPRESSIONS = 2000;
const DATA_TAG = new RegExp(DATA_TAG_PATTERN, "g");
/** The host reads a lone name as a variable only if it has the `var_` prefix. */
const PLAIN_WORD = /^\s*(?!var_)[A-Za-z_]\w*\s*$/;
/** The host shows other text as written, even if it is valid Lua, such as a phrase in quotation marks. */
const DYNAMIC_TEXT = /[{(]|var_|tweens\./;
/** Tells failed code from prose that happens to compile, such as "Semi-Automatic". */
const CODE_MARKER = /\b(var_|tweens\.|math\.|string\.)|\w\(/;

/** Shared by all faces, which repeat the same few expressions. */
const parsedExpressions = new Map<string, Chunk | null>();

function parseCached(source: string): Chunk | null {
  let chunk = parsedExpressions.get(source);
  if (chunk === undefined) {
    if (parsedExpressions.size >= MAX_CACHED_EXPRESSIONS) parsedExpressions.clear();
    chunk = parseExpression(source);
    parsedExpressions.set(source, chunk);
  }
  return chunk;
}

/**
 * Evaluates the attributes of one face in a given state. No method throws or runs for long, whatever the face holds.
 * Construction is free: the script runs when the first attribute needs Lua.
 */
export class FaceEvaluator {
  private readonly valueIssues = new Set<EvaluationIssue>();
  private script: FaceScript | null = null;
  private remainingSteps = MAX_STEPS_PER_STATE;

  constructor(
    private readonly watch: WatchSource,
    private state: WatchState,
  ) {}

  get isDim(): boolean {
    return this.state.isDim;
  }

  /** The issues of everything evaluated so far. */
  get issues(): EvaluationIssue[] {
    return this.script?.hasFailed ? ["script", ...this.valueIssues] : [...this.valueIssues];
  }

  /** Moves to `state` and runs the script's timer and display callbacks that are due. */
  setState(state: WatchState): void {
    this.state = state;
    this.remainingSteps = MAX_STEPS_PER_STATE;
    this.script?.setState(state);
  }

  /** Runs Lua statements, such as a tap script, in the face's environment. */
  runStatements(source: string): void {
    this.getScript().runStatements(source);
  }

  /** Null if the attribute is missing, empty or not a finite number. nil and false count as 0. */
  getNumber(layer: XmlElement, name: string): number | null {
    const literal = getNumber(layer, name);
    if (literal !== null) return literal;
    const value = this.evaluate(getAttribute(layer, name));
    const number = isTruthy(value) ? convertToNumber(value) : 0;
    return number !== undefined && Number.isFinite(number) ? number : null;
  }

  getText(layer: XmlElement, name: string): string {
    const source = getAttribute(layer, name);
    return DYNAMIC_TEXT.test(source) ? convertToString(this.evaluate(source) ?? "") : source;
  }

  /** Like the host, pastes the tags in as text and returns that text unless it is a working Lua expression. */
  evaluate(source: string): LuaValue {
    if (source.length > MAX_STRING_LENGTH || this.remainingSteps <= 0) {
      this.valueIssues.add("expression");
      return "";
    }
    const text = source.replace(DATA_TAG, (_, tag: string) => String(this.readTag(tag.toLowerCase())));
    // A number stays text, so that {dmz} keeps its leading zero.
    if (text.trim() === "" || PLAIN_WORD.test(text) || convertToNumber(text) !== undefined) return text;
    if (!parsedExpressions.has(text)) this.remainingSteps -= text.length;
    const chunk = parseCached(text);
    if (!chunk) return text;

    const budget = new StepBudget(MAX_ATTRIBUTE_STEPS);
    try {
      return this.getScript().evaluate(chunk, budget);
    } catch (error) {
      if (!(error instanceof LuaError) || CODE_MARKER.test(text)) this.valueIssues.add("expression");
      return text;
    } finally {
      this.remainingSteps -= MAX_ATTRIBUTE_STEPS - Math.max(budget.remainingSteps, 0);
    }
  }

  private getScript(): FaceScript {
    return (this.script ??= new FaceScript(this.watch.script, this.state, (tag) => this.readTag(tag)));
  }

  private readTag(tag: string): TagValue {
    if (tag === "ucolor") return getAttribute(this.watch.definition.root, "ucolor_default") || "ffffff";
    const value = getTagValue(tag, this.state);
    if (value === undefined) this.valueIssues.add("liveData");
    return value ?? 0;
  }
}
