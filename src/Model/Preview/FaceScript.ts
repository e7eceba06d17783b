import type { Chunk } from "luaparse";
import { DATA_TAG_PATTERN } from "../Format/dataTags";
import { LUA_COMMENT_PATTERN, LUA_STRING_PATTERN, parseScript } from "../Format/lua";
import { EASING_FUNCTIONS } from "./easingFunctions";
import { Interpreter } from "./Lua/Interpreter";
import { createGlobals } from "./Lua/standardLibrary";
import { LuaTable, requireString, StepBudget, type LuaFunction, type LuaValue } from "./Lua/values";
import type { TagValue } from "./tagValues";
import type { WatchState } from "./WatchState";

const MAX_SCRIPT_LENGTH = 100_000;
/** For the main chunk, and again for all callbacks of one state change together. */
const MAX_SCRIPT_STEPS = 50_000;
/** `{var_x}` is a table constructor, not a tag. */
const TAG_PATTERN = String.raw`(?!\{var_)${DATA_TAG_PATTERN}`;
const TAG = new RegExp(TAG_PATTERN, "g");
const TOKEN_WITH_TAGS = new RegExp(`${LUA_STRING_PATTERN}|${LUA_COMMENT_PATTERN}|${TAG_PATTERN}`, "g");
const SIDE_EFFECT_NAMES = "action sfx vibrate transition unschedule_all anim_set anim_start".split(" ");
const SIDE_EFFECT_FUNCTIONS = Object.fromEntries(SIDE_EFFECT_NAMES.map((name) => [`wm_${name}`, () => []]));

/** A script outlives the moment in which it starts, so its tags become calls and not pasted values. */
function convertTagsToCalls(source: string): string {
  return source.replace(TOKEN_WITH_TAGS, (token) => {
    const quote = /^["']/.exec(token)?.[0];
    const converted = token.replace(TAG, quote ? `${quote}..wm_tag('$1')..${quote}` : "wm_tag('$1')");
    return quote && converted !== token ? `(${converted})` : converted;
  });
}

/** A face's Lua environment: the host's globals, the face's script, and the callbacks that the script defines. */
export class FaceScript {
  /** Whether the script failed, so that its variables may differ from those on the watch. */
  hasFailed = false;
  private readonly tweens = new LuaTable();
  private readonly globals: LuaTable;
  private readonly interpreter: Interpreter;

  constructor(
    source: string,
    private state: WatchState,
    readTag: (tag: string) => TagValue,
  ) {
    this.globals = createGlobals({
      ...EASING_FUNCTIONS,
      ...SIDE_EFFECT_FUNCTIONS,
      tweens: this.tweens,
      is_bright: !state.isDim,
      wm_schedule: this.finishTweens,
      wm_tag: ([tag]) => [readTag(requireString(tag).replace(/[{}]/g, "").toLowerCase())],
    });
    this.interpreter = new Interpreter(this.globals);
    if (source.trim() === "") return;
    this.runStatements(source);
    this.runCallbacks(null);
  }

  /** Throws a LuaError or a LuaLimitError. */
  evaluate(expression: Chunk, budget: StepBudget): LuaValue {
    return this.interpreter.runChunk(expression, budget)[0];
  }

  runStatements(source: string): void {
    this.runGuarded((budget) => {
      if (source.length > MAX_SCRIPT_LENGTH) throw new RangeError(`script length exceeds ${MAX_SCRIPT_LENGTH}`);
      const chunk = parseScript(convertTagsToCalls(source));
      if (!chunk) throw new SyntaxError("script is not valid Lua");
      this.interpreter.runChunk(chunk, budget);
    });
  }

  setState(state: WatchState): void {
    const previousState = this.state;
    this.state = state;
    this.globals.set("is_bright", !state.isDim);
    this.runCallbacks(previousState);
  }

  /** A failed script is never resumed, so an endless callback costs its step limit once. */
  private runGuarded(run: (budget: StepBudget) => void): void {
    if (this.hasFailed) return;
    try {
      run(new StepBudget(MAX_SCRIPT_STEPS));
    } catch {
      this.hasFailed = true;
    }
  }

  private runCallbacks(previousState: WatchState | null): void {
    const { time, isDim } = this.state;
    const date = new Date(time);
    const [hour, minute, second] = [date.getHours(), date.getMinutes(), date.getSeconds()];
    const elapsedMs = previousState ? time - previousState.time : Infinity;
    const hasEntered = (secondsIntoPeriod: number) =>
      elapsedMs < 0 || elapsedMs > secondsIntoPeriod * 1000 + date.getMilliseconds();
    const callbacks: [name: string, isDue: boolean, args: LuaValue[]][] = [
      [isDim ? "on_display_not_bright" : "on_display_bright", isDim !== previousState?.isDim, []],
      ["on_hour", hasEntered(minute * 60 + second), [hour]],
      ["on_minute", hasEntered(second), [hour, minute]],
      ["on_second", hasEntered(0), [hour, minute, second]],
      ["on_millisecond", true, [previousState ? Math.max(elapsedMs, 0) : 0]],
    ];
    this.runGuarded((budget) => {
      for (const [name, isDue, args] of callbacks) {
        const callback = this.globals.get(name);
        if (isDue && typeof callback === "function") callback(args, budget);
      }
    });
  }

  /** Animations are not played: each scheduled tween jumps to its end value. */
  private readonly finishTweens: LuaFunction = ([schedule], budget) => {
    if (!(schedule instanceof LuaTable)) return [];
    budget.spend(schedule.entries.size);
    for (const action of [schedule, ...schedule.entries.values()]) {
      if (action instanceof LuaTable && action.get("action") === "tween") {
        this.tweens.set(action.get("tween"), action.get("to"));
      }
    }
    return [];
  };
}
