/** The product's twelve acceptance checks, through the screens. */
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { applyScenarios } from "../dev/scenarios";
import { createTextLayer, FIRST_FILE_TIME, HAND_LAYERS, PROTECTED_ROOT } from "./support/faces";
import {
  confirmOperation,
  findDialog,
  openTab,
  pressButton,
  pressText,
  renderApp,
  selectWatches,
  startTool,
} from "./support/renderApp";
import { readText, readTree } from "./support/workspace";

const DAY_MS = 86_400_000;
const NAMES = ["Alpha", "Bravo", "Charlie", "Delta", "Echo"];

function createFaces(count) {
  return NAMES.slice(0, count).map((title) => ({ title }));
}

/** In the order of the rows on the screen: the list recycles its cells, so the tree's order says nothing. */
function getListedNames() {
  const getTop = (element) => element.props.style?.top ?? (element.parent ? getTop(element.parent) : 0);
  return screen
    .queryAllByText(new RegExp(`^(${NAMES.join("|")})$`))
    .sort((left, right) => getTop(left) - getTop(right))
    .map((element) => element.props.children);
}

async function listDefinitionNames(host) {
  return (await host.list("watches")).map((entry) => entry.name);
}

async function startDateTool() {
  await startTool("Date");
  await pressButton("Continue");
}

test("1. Duplicate check on an empty folder", async () => {
  await renderApp({ isPremium: true });
  expect(await screen.findByText("No watch faces found in the host app folder")).toBeOnTheScreen();
  await startTool("Duplicates");
  expect(await screen.findByText("0 duplicates")).toBeOnTheScreen();
});

test("2. Tagging", async () => {
  const { host } = await renderApp({ faces: createFaces(4) });
  await selectWatches("Alpha", "Bravo", "Charlie");
  await startTool("Tags");
  fireEvent.changeText(await screen.findByLabelText("New tag"), "blue");
  await pressButton("Apply");
  await confirmOperation("Update 3");
  await screen.findByText("3 updated");
  for (const id of ["u1", "u2", "u3"]) expect(await readText(host, `watches/${id}.xml`)).toMatch(/name="\w+ \[blue\]"/);

  fireEvent.changeText(screen.getByLabelText("Search watches"), "blue");
  await waitFor(() => expect(getListedNames()).toEqual(["Alpha", "Bravo", "Charlie"]));
});

test("3. Protected watches skipped", async () => {
  await renderApp({ faces: [...createFaces(2), { title: "Charlie", root: PROTECTED_ROOT }] });
  await selectWatches("Alpha", "Bravo", "Charlie");
  await startDateTool();
  await confirmOperation("Update 2");
  expect(await screen.findByText("2 updated, 1 skipped (protected)")).toBeOnTheScreen();
});

test("4. Similar widget skipped", async () => {
  const { host } = await renderApp({
    faces: [{ title: "Alpha", layers: [createTextLayer("{dd}"), ...HAND_LAYERS] }, { title: "Bravo" }],
  });
  const sourceBefore = await readText(host, "watches/u1.xml");
  await selectWatches("Alpha", "Bravo");
  await startDateTool();
  expect(await screen.findByText("Already shows the date")).toBeOnTheScreen();
  await confirmOperation("Update 1");
  expect(await screen.findByText("1 updated, 1 skipped (similar widget)")).toBeOnTheScreen();
  expect(await readText(host, "watches/u1.xml")).toBe(sourceBefore);
});

test("5. Duplicate removal", async () => {
  const { host } = await renderApp({
    isPremium: true,
    faces: [FIRST_FILE_TIME, FIRST_FILE_TIME + DAY_MS].map((modifiedAt) => ({ title: "Alpha", modifiedAt })),
  });
  await startTool("Duplicates");
  await confirmOperation("Delete 1");
  await screen.findByText("1 deleted");
  expect(await listDefinitionNames(host)).toEqual(["u2.xml"]);
});

test("6. Unused image cleanup", async () => {
  const resources = { "images/.img9.png": new Uint8Array(200 * 1024) };
  const { host } = await renderApp({ isPremium: true, faces: [{ title: "Alpha", resources }] });
  await startTool("Unused images");
  expect((await findDialog(/^Delete 1 unused image/)).getAllByText(/200 KB/)).not.toEqual([]);
  await confirmOperation("Delete 1");
  await screen.findByText("1 deleted");
  expect(await host.stat("images/.img9.png")).toBeNull();
});

test("7. Backup round trip", async () => {
  const { host } = await renderApp({ isPremium: true, faces: NAMES.map((name) => ({ title: `${name} [kept]` })) });
  await openTab("Backups");
  await pressButton("Create backup");
  await confirmOperation("Back up 5");
  await screen.findByText("5 backed up");

  await openTab("Installed");
  await selectWatches("Alpha");
  await pressButton("Select all");
  await pressButton("Delete");
  await confirmOperation("Delete 5");
  await screen.findByText("5 deleted");
  expect(await listDefinitionNames(host)).toEqual([]);

  await openTab("Backups");
  await pressButton(/^Browse/);
  await pressText("Bravo");
  await pressText("Delta");
  await pressButton("Install 2");
  await confirmOperation("Install 2");
  await screen.findByText("2 installed");
  await pressButton("Back");
  await openTab("Installed");
  expect(await screen.findByRole("button", { name: "Tag kept, 2 watches" })).toBeOnTheScreen();
  await waitFor(() => expect(getListedNames()).toEqual(["Bravo", "Delta"]));
});

test("8. Paid tool without purchase", async () => {
  await renderApp({ faces: createFaces(1) });
  await startTool("Export collection");
  expect(await screen.findByRole("button", { name: /^Buy/ })).toBeOnTheScreen();
});

test("9. FTP notice", async () => {
  const { host, services } = await renderApp({
    faces: createFaces(1),
    prepare: (standIns) => applyScenarios(standIns, ["serverStopped"]),
  });
  const treeBefore = await readTree(host);
  await screen.findByText("FTP required – not connected");
  await selectWatches("Alpha");
  await pressButton("Tools");
  const sheet = await findDialog("Tools");
  expect(sheet.getByText(/^FTP required/)).toBeOnTheScreen();
  const enabledLabels = sheet
    .getAllByRole("button", { disabled: false })
    .map((button) => button.props.accessibilityLabel);
  expect(enabledLabels).toEqual(["Help", "Copy names"]);

  await pressButton("Help");
  expect(services.openUrl).toHaveBeenCalledWith(services.helpUrl);
  expect(await readTree(host)).toEqual(treeBefore);
});

test("10. Move to top", async () => {
  await renderApp({ faces: ["Charlie", "Bravo", "Alpha"].map((title) => ({ title })) });
  await selectWatches("Alpha", "Bravo");
  await startTool("Move to top");
  await confirmOperation("Move 2");
  await waitFor(() => expect(getListedNames()).toEqual(["Alpha", "Bravo", "Charlie"]));
});

test("11. Copy names", async () => {
  const { services } = await renderApp({ faces: [{ title: "Alpha [blue]" }, { title: "Bravo" }] });
  await selectWatches("Alpha", "Bravo");
  await startTool("Copy names");
  await confirmOperation("Copy 2");
  await waitFor(() => expect(services.copyToClipboard).toHaveBeenCalledWith("Alpha [blue]\nBravo"));
});

test("12. Offline posts", async () => {
  await renderApp({ prepare: (standIns) => applyScenarios(standIns, ["premium", "offline"]) });
  await openTab("Popular");
  expect(await screen.findByText("Can't load posts – retry")).toBeOnTheScreen();
});
