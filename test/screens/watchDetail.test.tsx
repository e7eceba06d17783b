import { screen } from "@testing-library/react-native";
import {
  createDefinitionSource,
  createImageLayer,
  createTextLayer,
  HAND_LAYERS,
  PROTECTED_ROOT,
  toBytes,
  type FaceSpec,
} from "../support/faces";
import { confirmOperation, pressButton, pressText, renderApp, startApp } from "../support/renderApp";

async function openDetail(spec: FaceSpec = {}) {
  const standIns = await renderApp({ faces: [{ title: "Diver", ...spec }] });
  await pressText("Diver");
  await screen.findByText("Modified");
  return standIns;
}

async function addLight(): Promise<void> {
  await pressButton("Add a widget");
  await pressButton("Light");
  await confirmOperation("Update 1");
  await screen.findByText("1 updated");
}

test("the size includes the images", async () => {
  await openDetail({ layers: [createImageLayer("a.png")], resources: { "images/a.png": new Uint8Array(200 * 1024) } });
  expect(await screen.findByLabelText("Size: 200 KB")).toBeOnTheScreen();
});

test("the 216 frames of an animation unfold in pages", async () => {
  const names = Array.from({ length: 216 }, (_, index) => `frame${index}.jpg`);
  const resources = Object.fromEntries(names.map((name) => [`images/${name}`, name]));
  await openDetail({ layers: [createImageLayer(names.join("`"), { type: "image_gif" })], resources });
  await pressButton("Show 24 more");
  expect(await screen.findAllByLabelText(/^frame\d+\.jpg/)).toHaveLength(32);
});

test("a missing image is named", async () => {
  await openDetail({ layers: [createImageLayer("lost.png")] });
  expect(await screen.findByText("1 file is missing: lost.png")).toBeOnTheScreen();
});

test("a widget shows its evidence", async () => {
  await openDetail({ layers: [createTextLayer("{dd}")] });
  expect(await screen.findByText("{dd}")).toBeOnTheScreen();
});

test("the switch shows dim mode", async () => {
  await openDetail();
  await screen.findByLabelText("Preview in bright mode");
  await pressText("Dim");
  expect(await screen.findByLabelText("Preview in dim mode")).toBeOnTheScreen();
});

test("a script that never ends leaves the screen working and the preview marked", async () => {
  await openDetail({ layers: [...HAND_LAYERS, createTextLayer("var_x")], script: "while true do end" });
  expect(await screen.findByText(/^Approximate: its script can't run here/)).toBeOnTheScreen();
});

test("an added widget appears as a chip", async () => {
  await openDetail();
  await addLight();
  expect(await screen.findByText("Light")).toBeOnTheScreen();
});

test("an edit that the host app overwrote can be applied again", async () => {
  const standIns = await openDetail();
  await addLight();
  screen.unmount();
  await standIns.host.write("watches/u1.xml", toBytes(createDefinitionSource({ title: "Diver" })));
  await startApp(standIns);
  await screen.findByText("The host app overwrote your edit");
  await pressText("Diver");
  await screen.findByText("Modified");
  await pressButton("Apply again");
  expect(await screen.findByText("Apply your edits again to 1 watch?")).toBeOnTheScreen();
});

test("a protected watch offers no widgets", async () => {
  await openDetail({ root: PROTECTED_ROOT });
  expect(screen.getByText(/^Protected by its maker/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Add a widget")).toBeNull();
});

test("an unreadable watch names the cause", async () => {
  await openDetail({ definition: '<Watch name="Diver"><Layer' });
  expect(screen.getByText(/^The definition is cut off, so/)).toBeOnTheScreen();
});

test("Undo brings a deleted watch back to the screen", async () => {
  await openDetail();
  await pressButton("Delete");
  await confirmOperation("Delete 1");
  await screen.findByText("This watch is no longer installed");
  await pressButton("Undo");
  expect(await screen.findByText("Modified")).toBeOnTheScreen();
});
