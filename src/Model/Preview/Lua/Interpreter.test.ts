import fc from "fast-check";
import { createRealLua, type RealLua } from "../../../../test/support/realLua";
import { parseScript } from "../../Format/lua";
import { Interpreter } from "./Interpreter";
import { createGlobals } from "./standardLibrary";
import { LuaError, LuaLimitError, StepBudget } from "./values";

function runSource(source: string) {
  const chunk = parseScript(source);
  if (!chunk) throw new Error(`Invalid Lua: ${source}`);
  return new Interpreter(createGlobals({})).runChunk(chunk, new StepBudget(50_000))[0];
}

let realLua: RealLua;
beforeAll(async () => {
  realLua = await createRealLua();
});

describe("agrees with the reference Lua 5.1", () => {
  test.each([
    "return -7%3 .. ' ' .. 7%-3 .. ' ' .. 5.5%2",
    "return 2^3^2 + -2^2",
    "return '10'+5 .. 1/3",
    "return 0 and 'zero is true' or 'no'",
    "return 1=='1'",
    "return 'a'<'b' and #'abc'",
    String.raw`return 'a\n\065\'' .. [[b\n]]`,
    "return string.format('%02d:%5.1f|%-4s|%.2x%X%%|%+d|%g', 7, 3.14159, 'ab', 10.9, 255, 3, 0.5)",
    "return string.format('%05d', -42)",
    "return ('Sunday'):upper():sub(1,3) .. string.sub('hello', -3) .. string.sub('hello', 0, -10)",
    "return string.rep('ab', 3) .. string.reverse('abc') .. string.byte('A') .. string.char(66)",
    "return string.find('a.b', '%.') .. string.gsub('1:2:3', ':', '-')",
    "return tonumber('0x10') + tonumber(' 5 ') + tonumber('ff', 16) .. tostring(tonumber('5x'))",
    "return math.floor(-2.5) + math.max(1, '7') + math.fmod(-7, 3) + math.deg(math.pi)",
    "local sum = 0 for i = 10, 1, -3 do sum = sum + i end return sum",
    "local n = 0 while true do n = n + 1 if n > 4 then break end end return n",
    "local n = 0 repeat local done = n > 2 n = n + 1 until done return n",
    "local a, b = 1, 2 a, b = b, a return a .. b",
    "local x = 1 local function get() return x end local x = 2 return get()",
    "local t = {} for i = 1, 3 do t[i] = function() return i end end return t[1]() + t[3]()",
    "local function fib(n) if n < 2 then return n end return fib(n-1) + fib(n-2) end return fib(10)",
    "local function count(...) return select('#', ...) end return count(1, nil, unpack({1, 2}))",
    "local t = {n = 2} function t:twice() return self.n * 2 end return t:twice()",
    "local t = {3, 1} table.insert(t, 2) table.insert(t, 1, 9) table.remove(t, 2) table.sort(t) return table.concat(t, ',')",
    "local sum = 0 for _, v in pairs({1, a = 2, [5] = 4}) do sum = sum + v end return sum",
    "local sum = 0 for i, v in ipairs({5, 6, nil, 8}) do sum = sum + i * v end return sum",
    "return pcall(function() return nil + 1 end)",
  ])("%s", (source) => {
    expect(runSource(source)).toBe(realLua.run(`return (function() ${source} end)()`));
  });

  test("for random arithmetic and logic", () => {
    const { number } = fc.letrec<{ number: string }>((tie) => ({
      number: fc.oneof(
        { maxDepth: 4 },
        fc.integer({ min: -50, max: 50 }).map((value) => `(${value / 4})`),
        fc.tuple(tie("number"), fc.constantFrom("+", "-", "*"), tie("number")).map((parts) => parts.join(" ")),
        fc.tuple(tie("number"), fc.constantFrom("% 7", "/ 8", "% -3")).map((parts) => parts.join(" ")),
        fc
          .tuple(tie("number"), fc.constantFrom("<", "<=", ">", ">=", "==", "~="), tie("number"), tie("number"))
          .map(([left, operator, right, other]) => `(${left} ${operator} ${right} and ${left} or ${other})`),
      ),
    }));
    const property = fc.property(number, (expression) => {
      expect(runSource(`return ${expression}`)).toBeCloseTo(realLua.evaluate(expression) as number, 9);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});

describe("limits", () => {
  test.each([
    ["an endless loop", "while true do end"],
    ["an endless loop inside pcall", "while true do pcall(function() while true do end end) end"],
    ["endless recursion", "local function recurse() return 1 + recurse() end recurse()"],
    ["a string that doubles", "local text = 'x' for i = 1, 40 do text = text .. text end"],
    ["a huge repeated string", "return string.rep('x', 1e9)"],
    ["a huge unpack", "return unpack({}, 1, 1e9)"],
    ["a table that grows without end", "local items = {} for i = 1, 1e9 do table.insert(items, 1, i) end"],
  ])("stops %s", (_, source) => {
    expect(() => runSource(source)).toThrow(LuaLimitError);
  });

  test.each(["io", "({}).constructor", "({}).__proto__", "('').constructor", "globalThis"])("%s is nil", (source) => {
    expect(runSource(`return ${source}`)).toBeUndefined();
  });

  test("rejects an operator of a later Lua version", () => {
    expect(() => runSource("return 7 // 2")).toThrow(LuaError);
  });
});
