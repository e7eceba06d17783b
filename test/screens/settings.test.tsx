import { fireEvent, screen } from "@testing-library/react-native";
import {
  confirmOperation,
  pressButton,
  pressText,
  renderApp,
  selectWatches,
  startApp,
  startTool,
} from "../support/renderApp";

async function openSettings() {
  const standIns = await renderApp();
  await pressButton("Settings");
  return standIns;
}

test("shows the storage location", async () => {
  const { documents } = await openSettings();
  expect(await screen.findByText(`Backups and SD watches are in ${documents.location}`)).toBeOnTheScreen();
});

test.each([
  ["Temperature unit", "Fahrenheit (°F)"],
  ["Theme", "Dark"],
])("keeps the choice for %s after a restart", async (title, choice) => {
  const standIns = await openSettings();
  await pressButton(title);
  await pressText(choice);
  screen.unmount();
  await startApp(standIns);
  await pressButton("Settings");
  expect(await screen.findByText(choice)).toBeOnTheScreen();
});

test("switches the black background on", async () => {
  await openSettings();
  fireEvent.press(await screen.findByRole("switch", { name: "Black background" }));
  expect(await screen.findByRole("switch", { name: "Black background", checked: true })).toBeOnTheScreen();
});

test("says when a setting cannot be saved", async () => {
  const { services } = await openSettings();
  jest.spyOn(services.settingsStore, "setItem").mockRejectedValue(new Error("disk full"));
  await pressText("Black background");
  expect(await screen.findByText(/Can't save this setting/)).toBeOnTheScreen();
});

test("shows the size of the undo data", async () => {
  await renderApp({ faces: [{ title: "Diver" }] });
  await selectWatches("Diver");
  await startTool("Stopwatch");
  await confirmOperation("Update 1");
  await screen.findByText("1 updated");
  await pressButton("Settings");
  expect(await screen.findByText(/^[1-9]\d* K?B · /)).toBeOnTheScreen();
});

test("opens History from the undo data", async () => {
  await openSettings();
  await pressButton("Undo data");
  expect(await screen.findByRole("heading", { name: "History" })).toBeOnTheScreen();
});

test.each([
  ["Help", "helpUrl"],
  ["Privacy", "privacyUrl"],
] as const)("opens the %s page", async (title, urlName) => {
  const { services } = await openSettings();
  await pressButton(title);
  expect(services.openUrl).toHaveBeenCalledWith(services[urlName]);
});

test("says when a page cannot be opened", async () => {
  const { services } = await openSettings();
  jest.mocked(services.openUrl).mockRejectedValue(new Error("no browser"));
  await pressButton("Help");
  expect(await screen.findByText(`Can't open ${services.helpUrl}`)).toBeOnTheScreen();
});

test("states in About that the app is independent", async () => {
  await openSettings();
  await pressButton("About");
  expect(await screen.findByText(/independent app\. It is not endorsed by the maker of WatchMaker/)).toBeOnTheScreen();
});

test("lists the packages under a licence", async () => {
  await openSettings();
  await pressButton("About");
  await pressButton("Apache License 2.0");
  expect(await screen.findByText("crc-32")).toBeOnTheScreen();
});
