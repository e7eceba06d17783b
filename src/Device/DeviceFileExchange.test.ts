import { FakeNativeFiles, SHARED_STORAGE } from "../../test/support/FakeNativeFiles";
import type { ReceivedFile } from "../Services/FileExchange";
import { listFiles } from "../Services/storageQueries";
import { DeviceFileExchange, type ExchangePlatform } from "./DeviceFileExchange";
import { DirectStorage } from "./Storage/DirectStorage";
import { createDocumentUri } from "./Storage/documentUris";

const CONTENT = Uint8Array.of(1, 2, 3);
const WATCH_URI = createDocumentUri("primary:Download", "Blue #1.watch");
const MISSING_URI = createDocumentUri("primary:Download", "missing.watch");

async function createExchange() {
  const native = new FakeNativeFiles();
  const cache = new DirectStorage(native, "/cache");
  const sdCard = new DirectStorage(native, "/card");
  const downloads = new DirectStorage(native, `${SHARED_STORAGE}/Download`);
  await downloads.write("Blue #1.watch", CONTENT);
  await sdCard.write("backup 1.zip", CONTENT);

  const openedUris: string[] = [];
  const listeners = new Set<() => void>();
  const platform = {
    documents: native,
    intents: {
      takeOpenedUris: async () => openedUris.splice(0),
      addListener(_event, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      showSaveDialog: (name) => native.createDocument(createDocumentUri("primary:Download", ""), name, false),
    },
    pickDocuments: jest.fn(),
    canShareInPlace: (fileUri) => fileUri.startsWith("file:///cache/"),
    shareFile: jest.fn(),
    shareCachedFiles: jest.fn(),
  } satisfies ExchangePlatform;
  const openWithApp = (uri: string): void => {
    openedUris.push(uri);
    listeners.forEach((listener) => listener());
  };
  return { exchange: new DeviceFileExchange(platform, cache), platform, cache, sdCard, downloads, openWithApp };
}

function waitForOpenedFile(exchange: DeviceFileExchange): Promise<ReceivedFile> {
  return new Promise((resolve, reject) => exchange.subscribeToOpenedFiles(resolve, reject));
}

describe("pickFiles", () => {
  it("copies a picked file into the cache, whatever its name", async () => {
    const { exchange, platform, cache } = await createExchange();
    platform.pickDocuments.mockResolvedValue([{ uri: WATCH_URI, name: "../a.watch" }]);
    const [file] = await exchange.pickFiles({ allowsMultiple: true });
    expect(await cache.read(file!.cachePath)).toEqual(CONTENT);
  });

  it("names a file that cannot be read, and leaves no copy", async () => {
    const { exchange, platform, cache } = await createExchange();
    platform.pickDocuments.mockResolvedValue([
      { uri: WATCH_URI, name: "a.watch" },
      { uri: MISSING_URI, name: "missing.watch" },
    ]);
    await expect(exchange.pickFiles({ allowsMultiple: true })).rejects.toMatchObject({ path: "missing.watch" });
    expect(await listFiles(cache, "received")).toEqual([]);
  });
});

describe("subscribeToOpenedFiles", () => {
  it("reports a file that was opened before the subscription", async () => {
    const { exchange, openWithApp } = await createExchange();
    openWithApp(WATCH_URI);
    expect((await waitForOpenedFile(exchange)).name).toBe("Blue #1.watch");
  });

  it("reports a file that is opened later", async () => {
    const { exchange, openWithApp, cache } = await createExchange();
    const openedFile = waitForOpenedFile(exchange);
    openWithApp(WATCH_URI);
    expect(await cache.read((await openedFile).cachePath)).toEqual(CONTENT);
  });

  it("reports a file that cannot be read as an error", async () => {
    const { exchange, openWithApp } = await createExchange();
    openWithApp(MISSING_URI);
    await expect(waitForOpenedFile(exchange)).rejects.toMatchObject({ code: "failed", path: "missing.watch" });
  });
});

describe("shareFiles", () => {
  it("shares a cached file in place", async () => {
    const { exchange, platform, cache } = await createExchange();
    await exchange.shareFiles([cache.getUri("a.watch")]);
    expect(platform.shareFile).toHaveBeenCalledWith("file:///cache/a.watch", "application/octet-stream");
  });

  it("shares a file on the SD card through a copy in the cache", async () => {
    const { exchange, platform, cache, sdCard } = await createExchange();
    await exchange.shareFiles([sdCard.getUri("backup 1.zip")]);
    expect(platform.shareFile).toHaveBeenCalledWith("file:///cache/outgoing/backup%201.zip", "application/zip");
    expect(await cache.read("outgoing/backup 1.zip")).toEqual(CONTENT);
  });

  it("keeps only the latest copy", async () => {
    const { exchange, cache, sdCard, downloads } = await createExchange();
    await exchange.shareFiles([sdCard.getUri("backup 1.zip")]);
    await exchange.shareFiles([downloads.getUri("Blue #1.watch")]);
    expect(await listFiles(cache, "outgoing")).toMatchObject([{ name: "Blue #1.watch" }]);
  });

  it("shares several files in one sheet", async () => {
    const { exchange, platform, cache } = await createExchange();
    const fileUris = [cache.getUri("a.watch"), cache.getUri("b.watch")];
    await exchange.shareFiles(fileUris);
    expect(platform.shareCachedFiles).toHaveBeenCalledWith(fileUris);
  });
});

describe("saveCopy", () => {
  it("copies the file to the chosen document", async () => {
    const { exchange, sdCard, downloads } = await createExchange();
    await exchange.saveCopy(sdCard.getUri("backup 1.zip"), "copy.zip");
    expect(await downloads.read("copy.zip")).toEqual(CONTENT);
  });

  it("resolves to false when the user cancels", async () => {
    const { exchange, platform, sdCard } = await createExchange();
    jest.spyOn(platform.intents as ExchangePlatform["intents"], "showSaveDialog").mockResolvedValue(null);
    expect(await exchange.saveCopy(sdCard.getUri("backup 1.zip"), "copy.zip")).toBe(false);
  });

  it("deletes the document when the copy fails", async () => {
    const { exchange, sdCard, downloads } = await createExchange();
    await expect(exchange.saveCopy(sdCard.getUri("missing.zip"), "copy.zip")).rejects.toMatchObject({ code: "failed" });
    expect(await downloads.stat("copy.zip")).toBeNull();
  });
});
