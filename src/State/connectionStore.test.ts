import { computeSha1, readWidgetFont } from "../../dev/node/nodeRuntime";
import { createStandIns } from "../../dev/standIns/createStandIns";
import { FakeFtpClient, TEST_FTP_LOGIN } from "../../dev/standIns/FakeFtpClient";
import type { MemoryKeyValueStore } from "../../dev/standIns/MemoryKeyValueStore";
import { createAccessRequest } from "../../test/support/access";
import { writeInstalledFaces } from "../../test/support/faces";
import { createTestDatabaseOpener } from "../../test/support/workspace";
import { SubdirectoryStorage } from "../Services/SubdirectoryStorage";
import { loadConnectionStore, type ConnectionState } from "./connectionStore";

afterEach(() => jest.restoreAllMocks());

async function createPhone(androidApiLevel: number) {
  const standIns = createStandIns({
    openDatabase: jest.fn(createTestDatabaseOpener()),
    computeSha1,
    readWidgetFont,
    photos: { pickPhoto: jest.fn(), cropToJpeg: jest.fn() },
    openUrl: jest.fn(),
    copyToClipboard: jest.fn(),
  });
  standIns.hostAccess.androidApiLevel = androidApiLevel;
  await writeInstalledFaces(standIns.host, [{ title: "Diver" }]);
  const startApp = async () => {
    const { getState } = await loadConnectionStore(standIns.services);
    await getState().refresh();
    return getState;
  };
  const settingsStore = standIns.services.settingsStore as MemoryKeyValueStore;
  const secureStore = standIns.services.secureStore as MemoryKeyValueStore;
  return { ...standIns, settingsStore, secureStore, startApp };
}

async function createFtpPhone() {
  const phone = await createPhone(36);
  const getState = await phone.startApp();
  await getState().connect(createAccessRequest());
  await getState().refresh();
  return { ...phone, getState };
}

function getTitles({ workspace }: ConnectionState) {
  return workspace?.index.getFaces().map((face) => face.title);
}

/** The fake server accepts one login; this makes it accept any password. */
function acceptAnyPassword() {
  const { connect } = FakeFtpClient.prototype;
  return jest.spyOn(FakeFtpClient.prototype, "connect").mockImplementation(function (this: FakeFtpClient) {
    return connect.call(this, TEST_FTP_LOGIN);
  });
}

describe("first start", () => {
  test("connects directly where that already works", async () => {
    const getState = await (await createPhone(29)).startApp();
    expect(getState()).toMatchObject({ status: "connected", settings: { mode: "direct" } });
  });

  test("needs Setup on a restricted system", async () => {
    expect((await (await createPhone(30)).startApp())()).toMatchObject({ status: "needsSetup", workspace: null });
  });

  test("needs Setup without the storage permission", async () => {
    const phone = await createPhone(29);
    phone.hostAccess.hasStoragePermission = false;
    expect((await phone.startApp())().status).toBe("needsSetup");
  });

  test.each(["{", '{"mode":"ftp"}'])("needs Setup when the stored settings are %s", async (json) => {
    const phone = await createPhone(36);
    await phone.settingsStore.setItem("access.v1", json);
    expect((await phone.startApp())().status).toBe("needsSetup");
  });
});

describe("saved settings", () => {
  test("reconnect after a restart", async () => {
    expect((await (await createFtpPhone()).startApp())().status).toBe("connected");
  });

  test("have the password in the secure store only", async () => {
    const { settingsStore, secureStore } = await createFtpPhone();
    expect([...secureStore.items.values()]).toEqual([TEST_FTP_LOGIN.password]);
    expect([...settingsStore.items.values()].join()).not.toContain(TEST_FTP_LOGIN.password);
  });

  test("lose the password when another mode replaces FTP", async () => {
    const { getState, hostAccess, secureStore } = await createFtpPhone();
    await getState().connect(
      createAccessRequest({ mode: "folderGrant", treeUri: (await hostAccess.requestFolderGrant())! }),
    );
    expect(secureStore.items.size).toBe(0);
  });

  test("stay in use after a failed test", async () => {
    const { getState } = await createFtpPhone();
    await expect(getState().connect(createAccessRequest({ password: "wrong" }))).rejects.toThrow("loginRefused");
    await getState().refresh();
    expect(getState().status).toBe("connected");
  });

  test("stay after a cancelled test", async () => {
    const getState = await (await createPhone(29)).startApp();
    await getState().connect(createAccessRequest(), { signal: AbortSignal.abort() });
    expect(getState().settings?.mode).toBe("direct");
  });

  test("keep their password when new settings cannot be stored", async () => {
    const { getState, settingsStore, startApp } = await createFtpPhone();
    const connect = acceptAnyPassword();
    jest.spyOn(settingsStore, "setItem").mockRejectedValueOnce(new Error("disk full"));
    await expect(getState().connect(createAccessRequest({ password: "new" }))).rejects.toThrow("disk full");
    await startApp();
    expect(connect).toHaveBeenLastCalledWith(TEST_FTP_LOGIN);
  });

  test("lead to Setup when they were restored without their password", async () => {
    const { secureStore, startApp } = await createFtpPhone();
    secureStore.items.clear();
    expect((await startApp())()).toMatchObject({ status: "needsSetup", settings: { user: TEST_FTP_LOGIN.user } });
  });

  test("report lost access when they were restored without their grant", async () => {
    const { getState, hostAccess, startApp } = await createFtpPhone();
    await getState().connect(
      createAccessRequest({ mode: "folderGrant", treeUri: (await hostAccess.requestFolderGrant())! }),
    );
    hostAccess.grantedTreeUris.clear();
    expect((await startApp())()).toMatchObject({ status: "lost", errorMessage: "No access to the host app folder" });
  });
});

describe("workspaces", () => {
  test("a new password keeps the workspace and its open database", async () => {
    const { getState, services } = await createFtpPhone();
    const { workspace } = getState();
    acceptAnyPassword();
    await getState().connect(createAccessRequest({ password: "new" }));
    expect(getState().workspace).toBe(workspace);
    expect(services.openDatabase).toHaveBeenCalledTimes(1);
  });

  test("the next refresh logs in with the new password", async () => {
    const { getState } = await createFtpPhone();
    const connect = acceptAnyPassword();
    await getState().connect(createAccessRequest({ password: "new" }));
    connect.mockClear();
    await getState().refresh();
    expect(connect).toHaveBeenLastCalledWith({ ...TEST_FTP_LOGIN, password: "new" });
  });

  test("another directory starts without the first one's index", async () => {
    const { getState, sharedStorage } = await createFtpPhone();
    await writeInstalledFaces(new SubdirectoryStorage(sharedStorage, "Old/BeautifulWatches"), [{ title: "Pilot" }]);
    await getState().connect(createAccessRequest({ basePath: "/Old" }));
    expect(getTitles(getState())).toEqual([]);
    await getState().refresh();
    expect(getTitles(getState())).toEqual(["Pilot"]);
  });

  test("FTP reaches the downloads directory beside the host directory", async () => {
    const { getState, downloads } = await createFtpPhone();
    await downloads.write("face.watch", new Uint8Array(1));
    await getState().connect(createAccessRequest());
    expect(await getState().workspace?.downloads?.list("")).toMatchObject([{ name: "face.watch" }]);
  });
});

describe("refresh", () => {
  test("keeps the index while the server is stopped", async () => {
    const { ftpServer, startApp } = await createFtpPhone();
    ftpServer.status = "stopped";
    const state = (await startApp())();
    expect([state.status, state.errorMessage, getTitles(state)]).toEqual([
      "lost",
      "File manager not reachable",
      ["Diver"],
    ]);
  });

  test("reconnects once the server runs again", async () => {
    const { getState, ftpServer } = await createFtpPhone();
    ftpServer.status = "stopped";
    await getState().refresh();
    ftpServer.status = "running";
    await getState().refresh();
    expect(getState()).toMatchObject({ status: "connected", errorMessage: null });
  });

  test("records when FTP last worked", async () => {
    const { getState } = await createFtpPhone();
    const laterTime = Date.now() + 60_000;
    jest.spyOn(Date, "now").mockReturnValue(laterTime);
    await getState().refresh();
    expect(getState().settings).toMatchObject({ lastOkAt: laterTime });
  });

  test("runs once more for any number of calls during a refresh", async () => {
    const { getState, hostAccess } = await createFtpPhone();
    const hostCheck = jest.spyOn(hostAccess, "isPackageInstalled");
    const runningRefresh = getState().refresh();
    await Promise.resolve();
    await Promise.all([runningRefresh, ...Array.from({ length: 10 }, () => getState().refresh())]);
    expect(hostCheck).toHaveBeenCalledTimes(2);
  });

  test("notices that the host app was installed", async () => {
    const phone = await createPhone(29);
    phone.hostAccess.isHostInstalled = false;
    const getState = await phone.startApp();
    expect(getState().status).toBe("hostMissing");
    phone.hostAccess.isHostInstalled = true;
    await getState().refresh();
    expect(getState().status).toBe("connected");
  });
});

test("holds at most 3 FTP connections, during a connection test too", async () => {
  const { hostAccess, startApp } = await createFtpPhone();
  const openClients = new Set<FakeFtpClient>();
  let peakCount = 0;
  const { createFtpClient } = hostAccess;
  const { close } = FakeFtpClient.prototype;
  jest.spyOn(hostAccess, "createFtpClient").mockImplementation(() => {
    const client = createFtpClient.call(hostAccess) as FakeFtpClient;
    peakCount = Math.max(peakCount, openClients.add(client).size);
    return client;
  });
  jest.spyOn(FakeFtpClient.prototype, "close").mockImplementation(function (this: FakeFtpClient) {
    openClients.delete(this);
    close.call(this);
  });
  const getState = await startApp();
  await Promise.all([getState().connect(createAccessRequest()), getState().refresh()]);
  expect(peakCount).toBe(3);
});
