/** Renders the whole app on stand-ins, and drives it by what a user sees. */
import { fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { computeSha1, readWidgetFont } from "../../dev/node/nodeRuntime";
import { createStandIns, type StandIns } from "../../dev/standIns/createStandIns";
import { App } from "../../src/App";
import { writeInstalledFaces, type FaceSpec } from "./faces";
import { createTestDatabaseOpener } from "./workspace";

function createTestStandIns(): StandIns {
  return createStandIns({
    openDatabase: createTestDatabaseOpener(),
    computeSha1,
    readWidgetFont,
    photos: { pickPhoto: jest.fn(), cropToJpeg: jest.fn() },
    openUrl: jest.fn(async () => undefined),
    copyToClipboard: jest.fn(async () => undefined),
  });
}

interface AppOptions {
  /** Installed as u1.xml, u2.xml and so on, and listed in this order. */
  faces?: FaceSpec[];
  isPremium?: boolean;
  /** Runs before the app starts. */
  prepare?(standIns: StandIns): unknown;
}

export async function renderApp({ faces = [], isPremium = false, prepare }: AppOptions = {}): Promise<StandIns> {
  const standIns = createTestStandIns();
  standIns.billing.isPremium = isPremium;
  await writeInstalledFaces(standIns.host, faces);
  await prepare?.(standIns);
  await startApp(standIns);
  return standIns;
}

/** After `screen.unmount()`, this is a restart with the same stored data. */
export async function startApp({ services }: StandIns): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole("heading");
}

/** Presses the topmost button with that name: dialogs and sheets come after the screen. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
}

export async function pressText(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("tab", { name }));
}

/** Selects watches in My Watches, in the given order. */
export async function selectWatches(firstName: string, ...otherNames: string[]): Promise<void> {
  fireEvent(await screen.findByText(firstName), "longPress");
  for (const name of otherNames) await pressText(name);
}

/** Queries inside the dialog or sheet with that title. */
export async function findDialog(title: string | RegExp) {
  // A dialog is not one accessibility element, so a role query does not find it.
  return waitFor(() => {
    const dialog = screen.getAllByLabelText(title).find((element) => element.props.role === "dialog");
    if (!dialog) throw new Error(`No dialog has the title ${title}`);
    return within(dialog);
  });
}

export async function startTool(label: string): Promise<void> {
  await pressButton("Tools");
  await screen.findByRole("heading", { name: "Tools" });
  await pressButton(label);
}

/** Presses the Confirm dialog's button, such as "Update 2", once the plan is shown. */
export async function confirmOperation(buttonLabel: string): Promise<void> {
  await screen.findByRole("heading", { name: /\?$/ });
  await pressButton(buttonLabel);
}
