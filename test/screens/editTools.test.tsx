import { fireEvent, screen } from "@testing-library/react-native";
import type { StandIns } from "../../dev/standIns/createStandIns";
import { createHandLayer } from "../support/faces";
import { confirmOperation, pressButton, renderApp, selectWatches, startTool } from "../support/renderApp";
import { readText } from "../support/workspace";

const LAYERS = [createHandLayer("{drh}", { display: "b" }), createHandLayer("{drs}", { display: "d" })];

async function openTool(label: string, prepare?: (standIns: StandIns) => unknown): Promise<StandIns> {
  const standIns = await renderApp({ faces: [{ title: "Diver", layers: LAYERS }], prepare });
  await selectWatches("Diver");
  await startTool(label);
  return standIns;
}

/** Resolves to the edited definition. */
async function confirmEdit({ host }: StandIns): Promise<string> {
  await confirmOperation("Update 1");
  await screen.findByText("1 updated");
  return readText(host, "watches/u1.xml");
}

test("Date options adds the date alone by default", async () => {
  const standIns = await openTool("Date");
  await pressButton("Continue");
  expect(await confirmEdit(standIns)).toContain('text="{dd}"');
});

test("Date options adds day + date when it is chosen", async () => {
  const standIns = await openTool("Date");
  fireEvent.press(await screen.findByRole("radio", { name: "Day + date" }));
  await pressButton("Continue");
  expect(await confirmEdit(standIns)).toContain('text="{ddw} {dd}"');
});

test("cancelling Date options starts no operation", async () => {
  await openTool("Date");
  await pressButton("Cancel");
  expect(screen.queryByRole("heading", { name: /Date options|\?$/ })).toBeNull();
});

test("the temperature uses the unit from Settings", async () => {
  const settings = JSON.stringify({ temperatureUnit: "fahrenheit" });
  const standIns = await openTool("Temperature", ({ services }) =>
    services.settingsStore.setItem("settings.v1", settings),
  );
  expect(await confirmEdit(standIns)).toContain("°F");
});

test("digital time follows the phone's 12-hour setting", async () => {
  const standIns = await openTool("Digital time", ({ services }) => (services.uses24HourClock = () => false));
  expect(await confirmEdit(standIns)).toContain('text="{dh}:{dmz}"');
});

test("the Confirm dialog of the light says how to use it", async () => {
  await openTool("Light");
  expect(await screen.findByText(/Tap the centre of the watch/)).toBeOnTheScreen();
});

test("Remove dim shows the bright layers in dim", async () => {
  expect(await confirmEdit(await openTool("Remove dim"))).not.toContain('display="b"');
});

test("Hide seconds in dim switches off the dim second hand", async () => {
  expect(await confirmEdit(await openTool("Hide seconds in dim"))).toContain('display="n"');
});
