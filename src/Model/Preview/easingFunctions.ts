/** The host's Penner easing functions, such as `outQuad(elapsed, start, change, duration)`. */
import { requireNumber, type LuaFunction } from "./Lua/values";

/** Maps progress from 0 to 1 onto the eased fraction. */
type Curve = (progress: number) => number;

const BACK_OVERSHOOT = 1.70158;
const ELASTIC_PERIOD = 0.3;

function easeOutBounce(progress: number): number {
  const bounce = (center: number, floor: number) => 7.5625 * (progress - center / 2.75) ** 2 + floor;
  if (progress < 1 / 2.75) return bounce(0, 0);
  if (progress < 2 / 2.75) return bounce(1.5, 0.75);
  return progress < 2.5 / 2.75 ? bounce(2.25, 0.9375) : bounce(2.625, 0.984375);
}

const IN_CURVES: Record<string, Curve> = {
  Quad: (progress) => progress ** 2,
  Cubic: (progress) => progress ** 3,
  Quart: (progress) => progress ** 4,
  Quint: (progress) => progress ** 5,
  Sine: (progress) => 1 - Math.cos((progress * Math.PI) / 2),
  Expo: (progress) => (progress === 0 ? 0 : 2 ** (10 * (progress - 1))),
  Circ: (progress) => 1 - Math.sqrt(1 - progress ** 2),
  Back: (progress) => progress ** 2 * ((BACK_OVERSHOOT + 1) * progress - BACK_OVERSHOOT),
  Bounce: (progress) => 1 - easeOutBounce(1 - progress),
  Elastic: (progress) =>
    progress === 0 ? 0 : 2 ** (10 * (progress - 1)) * Math.cos(((progress - 1) * 2 * Math.PI) / ELASTIC_PERIOD),
};

function joinCurves(first: Curve, second: Curve): Curve {
  return (progress) => (progress < 0.5 ? first(progress * 2) : 1 + second(progress * 2 - 1)) / 2;
}

function createEasingFunction(curve: Curve): LuaFunction {
  return ([elapsed, start, change, duration]) => [
    requireNumber(start) + requireNumber(change) * curve(requireNumber(elapsed) / requireNumber(duration)),
  ];
}

export const EASING_FUNCTIONS: Record<string, LuaFunction> = Object.fromEntries([
  ["linear", createEasingFunction((progress) => progress)],
  ...Object.entries(IN_CURVES).flatMap(([name, easeIn]) => {
    const easeOut: Curve = (progress) => 1 - easeIn(1 - progress);
    return [
      [`in${name}`, createEasingFunction(easeIn)],
      [`out${name}`, createEasingFunction(easeOut)],
      [`inOut${name}`, createEasingFunction(joinCurves(easeIn, easeOut))],
      [`outIn${name}`, createEasingFunction(joinCurves(easeOut, easeIn))],
    ];
  }),
]);
