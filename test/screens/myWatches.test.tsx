import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, BackHandler } from "react-native";
import { StorageError } from "../../src/Services/StorageError";
import { createDefinitionSource, createTextLayer, HAND_LAYERS, PROTECTED_ROOT, toBytes } from "../support/faces";
import {
  confirmOperation,
  findDialog,
  pressButton,
  pressText,
  renderApp,
  selectWatches,
  startApp,
  startTool,
} from "../support/renderApp";
import { readTree } from "../support/workspace";

const FACES = [
  { title: "Diver [blue] [sport]" },
  { title: "Pilot [sport]", layers: [createTextLayer("{dd}"), ...HAND_LAYERS] },
  { title: "Sector", root: PROTECTED_ROOT },
  { title: "Chrono", layers: [createTextLayer("{sws}"), ...HAND_LAYERS] },
];

function getListedNames() {
  return screen.queryAllByText(/^(Diver|Pilot|Sector|Chrono)$/).map((element) => element.props.children);
}

async function addStopwatchToDiver() {
  await selectWatches("Diver");
  await startTool("Stopwatch");
  await confirmOperation("Update 1");
}

function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === "change");
  act(() => listeners.forEach(([, listener]) => listener("active")));
}

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => jest.restoreAllMocks());

describe("the list", () => {
  test("labels a protected watch and a watch's widgets for screen readers", async () => {
    await renderApp({ faces: FACES });
    await screen.findByText("Chrono");
    for (const label of ["Protected", "Date", "Stopwatch"]) expect(screen.getAllByLabelText(label)).toHaveLength(1);
  });

  test("shows why a watch cannot be read", async () => {
    await renderApp({ faces: [{ definition: '<Watch name="Diver"><Layer' }] });
    expect(await screen.findByText("The definition is cut off")).toBeOnTheScreen();
  });

  test("narrows to the search", async () => {
    await renderApp({ faces: FACES });
    fireEvent.changeText(await screen.findByLabelText("Search watches"), "pil");
    await waitFor(() => expect(getListedNames()).toEqual(["Pilot"]));
  });

  test("narrows to a tag", async () => {
    await renderApp({ faces: FACES });
    await pressButton("Tag sport, 2 watches");
    await waitFor(() => expect(getListedNames()).toEqual(["Diver", "Pilot"]));
  });

  test("narrows to the watches that lack a widget", async () => {
    await renderApp({ faces: FACES });
    await screen.findByText("Chrono");
    await pressButton("Filter by missing widget");
    await pressText("No date · 2");
    await waitFor(() => expect(getListedNames().sort()).toEqual(["Chrono", "Diver"]));
  });

  test("adds a missing widget to every watch that lacks it", async () => {
    await renderApp({ faces: FACES });
    await screen.findByText("Chrono");
    await pressButton("Filter by missing widget");
    await pressText("No stopwatch · 2");
    await pressButton("Add to 2 watches");
    await confirmOperation("Update 2");
    expect(await screen.findByText("2 updated")).toBeOnTheScreen();
  });

  test("offers a way back from a search without matches", async () => {
    await renderApp({ faces: FACES });
    fireEvent.changeText(await screen.findByLabelText("Search watches"), "nothing");
    await pressButton("Show all watches");
    await waitFor(() => expect(getListedNames()).toHaveLength(4));
  });

  test("remembers the tile layout after a restart", async () => {
    const standIns = await renderApp({ faces: FACES });
    await pressButton("Show as tiles");
    screen.unmount();
    await startApp(standIns);
    expect(await screen.findByRole("button", { name: "Show as list" })).toBeOnTheScreen();
  });
});

describe("selection", () => {
  test("a second long press selects the range", async () => {
    await renderApp({ faces: FACES });
    await selectWatches("Diver");
    await selectWatches("Sector");
    expect(await screen.findByText("3 selected")).toBeOnTheScreen();
  });

  test("Select all covers only the filtered watches", async () => {
    await renderApp({ faces: FACES });
    await pressButton("Tag sport, 2 watches");
    await selectWatches("Diver");
    await pressButton("Select all");
    expect(await screen.findByText("2 selected")).toBeOnTheScreen();
  });

  test("Back leaves it", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderApp({ faces: FACES });
    await selectWatches("Diver");
    act(() => void addListener.mock.lastCall[1]());
    expect(await screen.findByRole("heading", { name: "My Watches" })).toBeOnTheScreen();
  });
});

describe("an edit", () => {
  test("shows the count, each skip's cause and the reminder before it runs", async () => {
    await renderApp({ faces: FACES });
    await selectWatches("Diver", "Pilot", "Sector", "Chrono");
    await startTool("Stopwatch");
    const dialog = await findDialog("Add stopwatch hands to 2 watches?");
    for (const text of [
      "2 skipped",
      "Protected",
      "Already has a stopwatch",
      "Close this watch in the host app first",
    ]) {
      expect(dialog.getByText(text)).toBeOnTheScreen();
    }
  });

  test("changes nothing when it is cancelled", async () => {
    const { host } = await renderApp({ faces: FACES });
    const treeBefore = await readTree(host);
    await selectWatches("Diver");
    await startTool("Stopwatch");
    await findDialog(/^Add stopwatch/);
    await pressButton("Cancel");
    expect(await readTree(host)).toEqual(treeBefore);
  });

  test("keeps the screen awake only while it works", async () => {
    const setKeepAwake = jest.fn(async () => undefined);
    await renderApp({ faces: FACES, prepare: ({ services }) => Object.assign(services, { setKeepAwake }) });
    await addStopwatchToDiver();
    await screen.findByText("1 updated");
    expect(setKeepAwake.mock.calls.flat()).toEqual([true, false, true, false]);
  });

  test("is undone from the toast", async () => {
    const { host } = await renderApp({ faces: FACES });
    const treeBefore = await readTree(host);
    await addStopwatchToDiver();
    await pressButton("Undo");
    await screen.findByText("1 undone");
    expect(await readTree(host)).toEqual(treeBefore);
  });

  test("is undone from History after a restart", async () => {
    const standIns = await renderApp({ faces: FACES });
    const treeBefore = await readTree(standIns.host);
    await addStopwatchToDiver();
    await screen.findByText("1 updated");
    screen.unmount();
    await startApp(standIns);
    await pressButton("History");
    await pressButton("Undo Add stopwatch hands");
    await confirmOperation("Undo 1");
    await screen.findByText(/· Undone$/);
    expect(await readTree(standIns.host)).toEqual(treeBefore);
  });

  test("offers Retry after a lost connection", async () => {
    const { sharedStorage } = await renderApp({ faces: FACES });
    await selectWatches("Diver");
    jest.spyOn(sharedStorage, "write").mockRejectedValueOnce(new StorageError("unreachable", "", "injected"));
    await startTool("Stopwatch");
    await confirmOperation("Update 1");
    await pressButton("Retry");
    await confirmOperation("Update 1");
    expect(await screen.findByText("1 updated")).toBeOnTheScreen();
  });

  test("is offered again when the host app overwrote it", async () => {
    const { host } = await renderApp({ faces: FACES });
    await addStopwatchToDiver();
    await screen.findByText("1 updated");
    await host.write("watches/u1.xml", toBytes(createDefinitionSource(FACES[0])));
    returnToForeground();
    await pressButton("Apply again");
    await confirmOperation("Update 1");
    await waitFor(() => expect(screen.queryByText("The host app overwrote your edit")).toBeNull());
  });
});

test("clearing the undo data empties History", async () => {
  await renderApp({ faces: FACES });
  await addStopwatchToDiver();
  await screen.findByText("1 updated");
  await pressButton("History");
  await pressButton("Clear");
  await pressButton("Clear undo data");
  expect(await screen.findByText("No changes yet")).toBeOnTheScreen();
});
