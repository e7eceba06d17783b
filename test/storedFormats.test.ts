/** What a released version stored must open in every later one. Add cases here; never edit these. */
import fs from "node:fs";
import path from "node:path";
import initSqlJs from "sql.js";
import { MemoryKeyValueStore } from "../dev/standIns/MemoryKeyValueStore";
import { MemoryStorage } from "../dev/standIns/MemoryStorage";
import { SqlJsDatabase } from "../dev/standIns/SqlJsDatabase";
import { loadAccessSettings } from "../src/Model/Access/accessSettings";
import { openBackup } from "../src/Model/Backup/openBackup";
import { createUndoPlanner } from "../src/Model/Operations/planUndo";
import { loadSettingsStore } from "../src/State/settingsStore";
import { createArchive, createZip, toBytes } from "./support/faces";
import { createModelServices, openTestWorkspace, readText, runOperation } from "./support/workspace";

async function openVersion1Workspace() {
  const connection = new (await initSqlJs()).Database();
  connection.exec(fs.readFileSync(path.join(__dirname, "fixtures/collection-v1.sql"), "utf8"));
  const host = new MemoryStorage();
  await host.write("watches/u1.xml", toBytes('<Watch name="Diver [blue]"/>\n'));
  return openTestWorkspace({ ...createModelServices(), openDatabase: async () => new SqlJsDatabase(connection) }, host);
}

async function createStore(key, value) {
  const store = new MemoryKeyValueStore();
  await store.setItem(key, JSON.stringify(value));
  return store;
}

describe("data of release 1.0.0", () => {
  test("the index lists its face", async () => {
    const { index } = await openVersion1Workspace();
    expect(index.getFaces()).toMatchObject([{ id: "u1.xml", name: "Diver", tags: ["blue"] }]);
  });

  test("the journal undoes its edit", async () => {
    const workspace = await openVersion1Workspace();
    await runOperation(workspace, createUndoPlanner(1), []);
    expect(await readText(workspace.host, "watches/u1.xml")).toBe('<Watch name="Diver"/>\n');
  });

  test("the settings load", async () => {
    const settings = { theme: "dark", usesBlackBackground: true, temperatureUnit: "fahrenheit", layout: "tiles" };
    expect((await loadSettingsStore(await createStore("settings.v1", settings))).getState()).toMatchObject(settings);
  });

  test("the FTP settings load", async () => {
    const login = { mode: "ftp", host: "127.0.0.1", port: 2121, user: "watch", passwordRef: "ftpPassword.1" };
    const settings = { ...login, basePath: "/BeautifulWatches", downloadsPath: "/Download", lastOkAt: 1 };
    expect(await loadAccessSettings({ settingsStore: await createStore("access.v1", settings) })).toEqual(settings);
  });

  test("a backup opens", async () => {
    const watches = [{ file: "0001 Diver.watch", title: "Diver [blue]", tags: ["blue"] }];
    const manifest = JSON.stringify({ version: 1, createdAt: "2027-01-10T09:00:00.000Z", watches });
    const storage = new MemoryStorage();
    await storage.write(
      "b.zip",
      await createZip({ "0001 Diver.watch": await createArchive(), "manifest.json": manifest }),
    );
    expect((await openBackup(storage, "b.zip")).files).toMatchObject([{ title: "Diver [blue]" }]);
  });
});
