import { screen } from "@testing-library/react-native";
import { createTextLayer, HAND_LAYERS, type FaceSpec } from "../support/faces";
import { pressButton, renderApp, selectWatches, startTool } from "../support/renderApp";

async function openComparison(toolLabel: string, firstSpec: FaceSpec = {}): Promise<void> {
  await renderApp({ faces: [{ title: "Diver", ...firstSpec }, { title: "Pilot" }] });
  await selectWatches("Diver", "Pilot");
  await startTool(toolLabel);
  await screen.findByLabelText("The watch after the change");
}

test("the pictures page through the selection", async () => {
  await openComparison("Batteries");
  expect(screen.getByText("Diver · 1 of 2")).toBeOnTheScreen();
  await pressButton("Next watch");
  expect(await screen.findByText("Pilot · 2 of 2")).toBeOnTheScreen();
});

test.each([
  ["Stopwatch", ["Start tap area", "Reset tap area"]],
  ["Light", ["Light tap area"]],
  ["Batteries", []],
])("%s marks the tap zones %j", async (toolLabel, expectedLabels) => {
  await openComparison(toolLabel);
  expect(screen.queryAllByLabelText(/tap area$/).map((mark) => mark.props["aria-label"])).toEqual(expectedLabels);
});

test("a dim tool shows both pictures in dim mode", async () => {
  await openComparison("Hide seconds in dim");
  expect(screen.getAllByText(/^(Before|After), dim$/)).toHaveLength(2);
});

test("a face that cannot be drawn exactly is marked approximate", async () => {
  await openComparison("Batteries", { layers: [...HAND_LAYERS, createTextLayer("{tglucose}")] });
  expect(await screen.findByText(/^Approximate: it shows data that only your watch has/)).toBeOnTheScreen();
});
