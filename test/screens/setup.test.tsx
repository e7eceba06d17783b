import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { applyScenarios, type ScenarioName } from "../../dev/scenarios";
import { TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";
import { SubdirectoryStorage } from "../../src/Services/SubdirectoryStorage";
import { writeInstalledFaces } from "../support/faces";
import { findDialog, pressButton, pressText, renderApp, selectWatches } from "../support/renderApp";

const BANNER_TEXT = "FTP required – not connected";

function renderScenario(...names: ScenarioName[]) {
  return renderApp({ faces: [{ title: "Diver" }], prepare: (standIns) => applyScenarios(standIns, names) });
}

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitLogin(password: string = TEST_FTP_LOGIN.password): Promise<void> {
  await fillField("Username", TEST_FTP_LOGIN.user);
  await fillField("Password", password);
  await pressButton("Test connection");
}

async function openSetup(): Promise<void> {
  await pressButton("Settings");
  await pressButton("Access and FTP settings");
}

function returnToForeground(): void {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener("active");
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe("first start", () => {
  test.each([
    [29, "Direct"],
    [31, "Folder grant"],
    [36, "FTP"],
  ])("on API level %i, recommends and selects %s", async (androidApiLevel, modeName) => {
    await renderApp({
      prepare: ({ hostAccess }) => Object.assign(hostAccess, { androidApiLevel, hasStoragePermission: false }),
    });
    expect(await screen.findByLabelText(`${modeName}, recommended`)).toBeChecked();
  });

  test("disables direct access on a restricted system", async () => {
    await renderScenario("firstRun");
    expect(await screen.findByLabelText("Direct")).toBeDisabled();
  });

  test("leads to My Watches after an FTP login", async () => {
    await renderScenario("firstRun");
    await submitLogin();
    expect(await screen.findByText("Diver")).toBeOnTheScreen();
  });

  test("leads to My Watches after a folder grant", async () => {
    await renderScenario("firstRun");
    await pressText("Folder grant");
    await pressButton("Choose folder");
    await screen.findByText("BeautifulWatches");
    await pressButton("Test connection");
    expect(await screen.findByText("Diver")).toBeOnTheScreen();
  });

  test("leads to My Watches after the storage permission", async () => {
    await renderApp({
      faces: [{ title: "Diver" }],
      prepare: ({ hostAccess }) => (hostAccess.hasStoragePermission = false),
    });
    await pressButton("Test connection");
    expect(await screen.findByText("Diver")).toBeOnTheScreen();
  });
});

describe("a failed test", () => {
  test("shows an invalid port beside its field", async () => {
    await renderScenario("firstRun");
    await fillField("Port", "70000");
    await submitLogin();
    expect(await screen.findByText("Enter 1 to 65535")).toBeOnTheScreen();
  });

  test("says what to try when the server is stopped", async () => {
    await renderScenario("firstRun", "serverStopped");
    await submitLogin();
    const dialog = await findDialog("File manager not reachable");
    expect(dialog.getByText("Start the FTP server in your file manager.")).toBeOnTheScreen();
  });

  test("links to the help page when the login is refused", async () => {
    const { services } = await renderScenario("firstRun");
    await submitLogin("wrong");
    await findDialog("Check FTP user/password");
    await pressButton("Help");
    expect(services.openUrl).toHaveBeenCalledWith(services.helpUrl);
  });

  test("keeps what the user typed", async () => {
    await renderScenario("firstRun");
    await submitLogin("wrong");
    await findDialog("Check FTP user/password");
    await pressButton("Close");
    expect(await screen.findByLabelText("Password")).toHaveDisplayValue("wrong");
  });
});

describe("changing the settings", () => {
  test("shows the other directory's watches, with nothing selected", async () => {
    const { sharedStorage, ftpServer } = await renderScenario("serverStopped");
    await screen.findByText(BANNER_TEXT);
    ftpServer.status = "running";
    await writeInstalledFaces(new SubdirectoryStorage(sharedStorage, "Old/BeautifulWatches"), [{ title: "Pilot" }]);
    await selectWatches("Diver");
    await pressButton("Set up");
    await fillField("Base path", "/Old");
    await pressButton("Test connection");
    await screen.findByRole("heading", { name: "My Watches" });
    expect(await screen.findByText("Pilot")).toBeOnTheScreen();
    expect(screen.queryByText("Diver")).toBeNull();
  });

  test("asks before it discards typed text", async () => {
    await renderScenario("restricted");
    await openSetup();
    await fillField("Username", "someone");
    await pressButton("Back");
    await findDialog("Discard your changes?");
    await pressButton("Discard");
    expect(await screen.findByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  test("asks for the password again after a restore to another phone", async () => {
    await renderApp({
      async prepare(standIns) {
        await applyScenarios(standIns, ["restricted"]);
        jest.spyOn(standIns.services.secureStore, "getItem").mockResolvedValue(null);
      },
    });
    expect(await screen.findByText("Enter the FTP password again")).toBeOnTheScreen();
    expect(screen.getByLabelText("Username")).toHaveDisplayValue(TEST_FTP_LOGIN.user);
  });
});

describe("lost access", () => {
  test("still lists the watches, under the banner", async () => {
    await renderScenario("serverStopped");
    await screen.findByText(BANNER_TEXT);
    expect(screen.getByText("Diver")).toBeOnTheScreen();
  });

  test("opens Setup from the banner", async () => {
    await renderScenario("serverStopped");
    await pressText(BANNER_TEXT);
    expect(await screen.findByText("WatchMaker folder not reachable")).toBeOnTheScreen();
  });

  test("ends when the app returns to the foreground with the server running", async () => {
    const { ftpServer } = await renderScenario("serverStopped");
    await screen.findByText(BANNER_TEXT);
    ftpServer.status = "running";
    returnToForeground();
    await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
  });

  test("does not mention FTP on a phone with direct access", async () => {
    const { hostAccess } = await renderScenario();
    await screen.findByText("Diver");
    hostAccess.hasStoragePermission = false;
    returnToForeground();
    expect(await screen.findByText("Host app folder not reachable")).toBeOnTheScreen();
  });
});

describe("a missing host app", () => {
  test("links to its store page", async () => {
    const { services } = await renderScenario("hostMissing");
    await screen.findByText("Install the host app (premium) to use this app");
    await pressButton("Get WatchMaker");
    expect(services.openUrl).toHaveBeenCalledWith("https://play.google.com/store/apps/details?id=slide.watchFrenzy");
  });

  test("gives way to My Watches once it is installed", async () => {
    const { hostAccess } = await renderScenario("hostMissing");
    await screen.findByText("Install the host app (premium) to use this app");
    hostAccess.isHostInstalled = true;
    await pressButton("Check again");
    expect(await screen.findByText("Diver")).toBeOnTheScreen();
  });
});
