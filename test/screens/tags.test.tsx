import { fireEvent, screen } from "@testing-library/react-native";
import type { StandIns } from "../../dev/standIns/createStandIns";
import { decodeDefinition, getTitle } from "../../src/Model/Format/definition";
import { confirmOperation, pressButton, renderApp, selectWatches } from "../support/renderApp";

const FACES = [{ title: "Diver [blue] [sport]" }, { title: "Pilot [blue]" }, { title: "Tank [dress]" }];

async function openTagEditor(faces = FACES): Promise<StandIns> {
  const standIns = await renderApp({ faces });
  await selectWatches("Diver", "Pilot");
  await pressButton("Tags");
  await screen.findByRole("heading", { name: "Tags for 2 watches" });
  return standIns;
}

function typeTag(text: string): void {
  fireEvent.changeText(screen.getByLabelText("New tag"), text);
}

async function pressChip(name: string, checked: boolean | "mixed"): Promise<void> {
  fireEvent.press(await screen.findByRole("checkbox", { name: new RegExp(`^${name}$`), checked }));
}

async function pressApply(): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name: "Apply", disabled: false }));
}

function readTitles({ host }: StandIns): Promise<string[]> {
  const readTitle = async (id: string) => getTitle(decodeDefinition(await host.read(`watches/${id}`)));
  return Promise.all(["u1.xml", "u2.xml"].map(readTitle));
}

test.each([
  ["all", "blue", true],
  ["some", "sport", "mixed"],
  ["none", "dress", false],
] as const)("shows a tag that %s of the selection has", async (_, tag, checked) => {
  await openTagEditor();
  expect(screen.getByRole("checkbox", { name: new RegExp(`^${tag}$`), checked })).toBeOnTheScreen();
});

test("applies a tag that is typed but not yet added", async () => {
  const standIns = await openTagEditor();
  typeTag("R&D");
  await pressApply();
  await confirmOperation("Update 2");
  await screen.findByText("2 updated");
  expect(await readTitles(standIns)).toEqual(["Diver [blue] [sport] [R&D]", "Pilot [blue] [R&D]"]);
});

test("removes the tag of an unticked chip, and leaves a partly set one alone", async () => {
  const standIns = await openTagEditor();
  await pressChip("blue", true);
  await pressApply();
  await confirmOperation("Update 2");
  await screen.findByText("2 updated");
  expect(await readTitles(standIns)).toEqual(["Diver [sport]", "Pilot"]);
});

test("ticks the existing chip for a tag that is typed in another case", async () => {
  await openTagEditor();
  typeTag("DRESS");
  await pressButton("Add tag");
  expect(await screen.findByRole("checkbox", { name: /^dress$/, checked: true })).toBeOnTheScreen();
});

test("shows why the typed text is not a tag, and keeps the text", async () => {
  await openTagEditor();
  typeTag("a".repeat(21));
  await pressApply();
  await screen.findByText("A tag has at most 20 characters");
  expect(screen.getByLabelText("New tag")).toHaveDisplayValue("a".repeat(21));
});

test("reports a watch at the limit as skipped", async () => {
  await openTagEditor([{ title: `Diver ${[..."abcdefghij"].map((tag) => `[${tag}]`).join(" ")}` }, { title: "Pilot" }]);
  typeTag("new");
  await pressApply();
  expect(await screen.findByText("A watch holds at most 10 tags")).toBeOnTheScreen();
});

test("asks before it discards typed text, and keeps the text on request", async () => {
  await openTagEditor();
  typeTag("summer");
  await screen.findByRole("button", { name: "Apply", disabled: false });
  await pressButton("Cancel");
  await pressButton("Keep editing");
  expect(await screen.findByLabelText("New tag")).toHaveDisplayValue("summer");
});

test("returns to the editor with its changes when the confirmation is cancelled", async () => {
  await openTagEditor();
  typeTag("summer");
  await pressApply();
  await screen.findByRole("heading", { name: "Change the tags of 2 watches?" });
  await pressButton("Cancel");
  expect(await screen.findByRole("checkbox", { name: /^summer$/, checked: true })).toBeOnTheScreen();
});
