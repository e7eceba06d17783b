import { screen, within } from "@testing-library/react-native";
import { applyScenarios } from "../../dev/scenarios";
import { getFileName } from "../../src/Services/paths";
import { StorageError } from "../../src/Services/StorageError";
import { PROTECTED_ROOT } from "../support/faces";
import { createImageFace } from "../support/imageFaces";
import { confirmOperation, openTab, pressButton, renderApp, selectWatches, startTool } from "../support/renderApp";
import { readTree } from "../support/workspace";

const FACES = [
  createImageFace({ "dial.png": "dial" }, { title: "Diver [blue]" }),
  { title: "Pilot" },
  { title: "Tank" },
  { title: "Locked", root: PROTECTED_ROOT },
];

test("Delete says what goes and when the space is freed", async () => {
  await renderApp({ faces: FACES.slice(0, 2) });
  await selectWatches("Diver");
  await pressButton("Delete");
  expect(await screen.findByText(/“Diver” and 1 image that only it uses.*clear undo data/)).toBeOnTheScreen();
});

test("Delete skips a protected watch", async () => {
  await renderApp({ faces: FACES });
  await selectWatches("Diver", "Locked");
  await startTool("Delete");
  await confirmOperation("Delete 1");
  expect(await screen.findByText("1 deleted, 1 skipped (protected)")).toBeOnTheScreen();
});

test("Undo in the toast brings a deleted watch back", async () => {
  const { host } = await renderApp({ faces: FACES });
  const expectedTree = await readTree(host);
  await selectWatches("Diver");
  await pressButton("Delete");
  await confirmOperation("Delete 1");
  await pressButton("Undo");
  await screen.findByText("1 undone");
  expect(await readTree(host)).toEqual(expectedTree);
});

test("Move to top keeps the selection order across a lost connection and Retry", async () => {
  const { host, sharedStorage } = await renderApp({ faces: FACES });
  await selectWatches("Locked", "Tank", "Pilot");
  await startTool("Move to top");
  await screen.findByRole("heading", { name: "Move 3 watches to the top?" });
  jest.spyOn(sharedStorage, "setModifiedTime").mockRejectedValueOnce(new StorageError("unreachable", "", "injected"));
  await confirmOperation("Move 3");
  await pressButton("Retry");
  await confirmOperation("Move 3");
  await screen.findByText("3 moved");
  const entries = (await host.list("watches")).sort((left, right) => right.modifiedAt - left.modifiedAt);
  expect(entries.map((entry) => entry.name)).toEqual(["u4.xml", "u3.xml", "u2.xml", "u1.xml"]);
});

test("Copy names works while the FTP server is stopped", async () => {
  const { services } = await renderApp({
    faces: FACES,
    prepare: (standIns) => applyScenarios(standIns, ["serverStopped"]),
  });
  await screen.findByText("FTP required – not connected");
  await selectWatches("Pilot", "Diver");
  await startTool("Copy names");
  await confirmOperation("Copy 2");
  await screen.findByText("2 copied");
  expect(services.copyToClipboard).toHaveBeenCalledWith("Pilot\nDiver [blue]");
});

test("Export to SD adds the watch to SD Watches, where it is recognised as installed", async () => {
  await renderApp({ faces: FACES });
  await selectWatches("Diver");
  await startTool("Export to SD");
  await confirmOperation("Export 1");
  await screen.findByText("1 exported");
  await openTab("SD Watches");
  expect(
    await within(await screen.findByRole("checkbox", { name: /^Diver/ })).findByText("Installed"),
  ).toBeOnTheScreen();
});

test("Share hands all selected watches to the share sheet", async () => {
  const { fileExchange } = await renderApp({ faces: FACES });
  await selectWatches("Pilot", "Diver");
  await pressButton("Share");
  await confirmOperation("Share 2");
  await screen.findByText("2 shared");
  expect(fileExchange.sharedUris.map(getFileName)).toEqual(["Pilot.watch", "Diver.watch"]);
});
