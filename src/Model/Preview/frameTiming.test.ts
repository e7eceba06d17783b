import { createHandLayer, createWatchSource } from "../../../test/support/faces";
import { getFrameDelay, movesSmoothly } from "./frameTiming";

test.each([
  ["{drs}", false],
  ["{drss}", true],
])("for a hand on %s, movesSmoothly is %s", (rotation, expected) => {
  expect(movesSmoothly(createWatchSource([createHandLayer(rotation)]))).toBe(expected);
});

test("a stepping face is drawn again at the next full second", () => {
  expect(getFrameDelay(false, 12_300, 1)).toBe(700);
});

test("a slow face is drawn less often", () => {
  expect(getFrameDelay(true, 0, 100)).toBe(400);
});
