import { act, screen, waitFor } from "@testing-library/react-native";
import { applyScenarios } from "../../dev/scenarios";
import type { StandIns } from "../../dev/standIns/createStandIns";
import { StorageError } from "../../src/Services/StorageError";
import { createBackupZip, listBackupNames } from "../support/backups";
import { createArchive, createZip, PROTECTED_ROOT, type FaceSpec } from "../support/faces";
import {
  confirmOperation,
  findDialog,
  openTab,
  pressButton,
  pressText,
  renderApp,
  startTool,
} from "../support/renderApp";

const FACES = [{ title: "Diver [blue]" }, { title: "Pilot" }, { title: "Field [daily]" }];
const FILE_NAME = "backup-20240309-1405.zip";

/** Opens the Backups tab, with premium and one backup of `backedUpFaces`. */
async function renderBackupsTab(backedUpFaces: FaceSpec[] = FACES): Promise<StandIns> {
  const content = await createBackupZip(backedUpFaces);
  const standIns = await renderApp({
    isPremium: true,
    prepare: ({ documents }) => documents.write(`Backups/${FILE_NAME}`, content),
  });
  await openTab("Backups");
  return standIns;
}

async function importFile(name: string, content: Uint8Array): Promise<StandIns> {
  const standIns = await renderApp({ isPremium: true });
  standIns.fileExchange.chooseFiles = async () => [{ name, content }];
  await openTab("Backups");
  await pressButton("Import file");
  return standIns;
}

async function openWithApp(name: string, content: Uint8Array, isPremium = true): Promise<StandIns> {
  const standIns = await renderApp({ isPremium });
  await act(() => standIns.fileExchange.openWithApp({ name, content }));
  return standIns;
}

describe("the Backups tab", () => {
  test("leads to Purchase without premium", async () => {
    await renderApp();
    await openTab("Backups");
    await pressButton("Unlock Premium");
    expect(await screen.findByRole("button", { name: /^Buy/ })).toBeOnTheScreen();
  });

  test("shows the date, the number of watches and the size of a backup", async () => {
    await renderBackupsTab();
    expect(await screen.findByText("9 Mar 2024, 14:05")).toBeOnTheScreen();
    expect(screen.getByText(/^3 watches · \d+ KB$/)).toBeOnTheScreen();
  });

  test("lists a new backup at once", async () => {
    await renderApp({ faces: FACES, isPremium: true });
    await openTab("Backups");
    await pressButton("Create backup");
    await confirmOperation("Back up 3");
    expect(await screen.findByText(/^3 watches · /)).toBeOnTheScreen();
  });

  test("opens after Export collection", async () => {
    await renderApp({ faces: FACES, isPremium: true });
    await startTool("Export collection");
    await confirmOperation("Back up 3");
    expect(await screen.findByRole("button", { name: /^Browse/ })).toBeOnTheScreen();
  });

  test("lists a damaged file as such, without Browse", async () => {
    await renderApp({
      isPremium: true,
      prepare: ({ documents }) => documents.write("Backups/cut.zip", new Uint8Array(9)),
    });
    await openTab("Backups");
    expect(await screen.findByText("Damaged, or not a valid backup")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Browse/ })).toBeNull();
  });

  test("says so when the folder cannot be read", async () => {
    const { documents } = await renderApp({ isPremium: true });
    jest.spyOn(documents, "list").mockRejectedValue(new StorageError("failed", "Backups", "I/O error"));
    await openTab("Backups");
    expect(await screen.findByText("Can't read your backups")).toBeOnTheScreen();
  });

  test("disables Create backup without access to the host app folder", async () => {
    await renderApp({ isPremium: true, prepare: (standIns) => applyScenarios(standIns, ["serverStopped"]) });
    await openTab("Backups");
    await waitFor(() => expect(screen.getByRole("button", { name: "Create backup" })).toBeDisabled());
  });

  test("shares the backup file", async () => {
    const { fileExchange, documents } = await renderBackupsTab();
    await pressButton(/^Share/);
    await waitFor(() => expect(fileExchange.sharedUris).toEqual([documents.getUri(`Backups/${FILE_NAME}`)]));
  });

  test("saves a copy under the backup's name", async () => {
    const { fileExchange } = await renderBackupsTab();
    await pressButton(/^Save a copy/);
    await screen.findByText("Copy saved");
    expect(fileExchange.savedNames).toEqual([FILE_NAME]);
  });

  test("shows a copy that fails", async () => {
    const { fileExchange } = await renderBackupsTab();
    jest.spyOn(fileExchange, "saveCopy").mockRejectedValue(new StorageError("failed", FILE_NAME, "no space"));
    await pressButton(/^Save a copy/);
    expect(await screen.findByText(`Can't read or write ${FILE_NAME}`)).toBeOnTheScreen();
  });

  test("warns that Delete cannot be undone, and keeps the backup on Cancel", async () => {
    const { documents } = await renderBackupsTab();
    await pressButton(/^Delete backup/);
    expect((await findDialog("Delete this backup?")).getByText(/This cannot be undone/)).toBeOnTheScreen();
    await pressButton("Cancel");
    expect(await listBackupNames(documents)).toEqual([FILE_NAME]);
  });

  test("deletes a backup once confirmed", async () => {
    await renderBackupsTab();
    await pressButton(/^Delete backup/);
    await confirmOperation("Delete");
    expect(await screen.findByText("No backups yet")).toBeOnTheScreen();
  });
});

describe("Import file", () => {
  test("adds a backup to the list", async () => {
    await importFile("from old phone.zip", await createBackupZip(FACES));
    expect(await screen.findByText(/^3 watches · /)).toBeOnTheScreen();
  });

  test("refuses another file", async () => {
    const { documents } = await importFile("diver.watch", await createArchive());
    expect(await screen.findByText("Not a valid backup")).toBeOnTheScreen();
    expect(await listBackupNames(documents)).toEqual([]);
  });
});

describe("Open with", () => {
  test("imports a backup whatever its name", async () => {
    await openWithApp("attachment.watch", await createBackupZip(FACES));
    expect(await screen.findByText(/^3 watches · /)).toBeOnTheScreen();
  });

  test("adds a watch to Downloaded whatever its name, without premium", async () => {
    await openWithApp("backup.zip", await createArchive({ title: "Diver" }), false);
    expect(await screen.findByText("Diver")).toBeOnTheScreen();
  });

  test("opens Purchase for a backup without premium, and keeps nothing", async () => {
    const { documents, cache } = await openWithApp(FILE_NAME, await createBackupZip(FACES), false);
    await screen.findByRole("button", { name: /^Buy/ });
    expect([...documents.getSnapshot().keys(), ...cache.getSnapshot().keys()]).toEqual([]);
  });

  test("refuses a foreign zip", async () => {
    await openWithApp("photos.zip", await createZip({ "photo.jpg": "bytes" }));
    expect(await screen.findByText("Not a valid backup")).toBeOnTheScreen();
  });
});

describe("the backup browser", () => {
  test("shows the titles before any watch has been read", async () => {
    const { cache } = await renderBackupsTab();
    await screen.findByText(/^3 watches · /);
    for (const method of ["write", "stat"] as const)
      jest.spyOn(cache, method).mockReturnValue(new Promise<never>(() => undefined));
    await pressButton(/^Browse/);
    expect(await screen.findByText("Field")).toBeOnTheScreen();
  });

  test("installs the selected watches with their tags", async () => {
    await renderBackupsTab();
    await pressButton(/^Browse/);
    await pressText("Field");
    await pressText("Diver");
    await pressButton("Install 2");
    await confirmOperation("Install 2");
    await screen.findByText("2 installed");
    await pressButton("Back");
    await openTab("Installed");
    expect((await screen.findAllByText(/^(Diver|Pilot|Field|blue|daily)$/)).map((text) => text.props.children)).toEqual(
      ["Diver", "blue", "Field", "daily"],
    );
  });

  test("installs everything but protected watches with Install all", async () => {
    await renderBackupsTab([...FACES, { title: "Locked", root: PROTECTED_ROOT }]);
    await pressButton(/^Browse/);
    await pressButton("Install all");
    await confirmOperation("Install 3");
    expect(await screen.findByText("3 installed, 1 skipped (protected)")).toBeOnTheScreen();
  });

  test("does not offer Install for a protected watch", async () => {
    await renderBackupsTab([{ title: "Locked", root: PROTECTED_ROOT }]);
    await pressButton(/^Browse/);
    await pressText("Locked");
    await screen.findByText("A backup can't install protected watches");
    expect(screen.getByRole("button", { name: "Install" })).toBeDisabled();
  });

  test("keeps the toast off the Install button", async () => {
    await renderBackupsTab();
    await pressButton(/^Save a copy/);
    await screen.findByText("Copy saved");
    await pressButton(/^Browse/);
    await pressText("Diver");
    expect(screen.queryByText("Copy saved")).toBeNull();
  });

  test("says so when the file is gone", async () => {
    const { documents } = await renderBackupsTab();
    await screen.findByText(/^3 watches · /);
    await documents.delete(`Backups/${FILE_NAME}`);
    await pressButton(/^Browse/);
    expect(await screen.findByText("Can't open this backup")).toBeOnTheScreen();
  });
});
