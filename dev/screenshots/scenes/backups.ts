import JSZip from "jszip";
import { createZip, type Content } from "../../../test/support/faces";
import type { SamplePost } from "../../standIns/FakePostsApi";
import type { AppPage } from "../AppPage";
import type { Scene } from "../Scene";

const DAY_MS = 86_400_000;

/** A backup of the first `watchCount` sample posts. */
async function createSampleBackup(bundle: JSZip, watchCount: number, daysAgo: number): Promise<Uint8Array> {
  const posts = JSON.parse((await bundle.file("posts/posts.json")?.async("string")) ?? "") as SamplePost[];
  const watches = posts.slice(0, watchCount).map(({ id, title }) => ({ file: `${id}.watch`, title, tags: [] }));
  const manifest = { version: 1, createdAt: new Date(Date.now() - daysAgo * DAY_MS), watches };
  const entries: Record<string, Content> = { "manifest.json": JSON.stringify(manifest) };
  for (const { file } of watches) entries[file] = (await bundle.file(`posts/${file}`)?.async("uint8array")) ?? "";
  return createZip(entries, "STORE");
}

/** Restarts the app with two backups and a truncated one in its folder. */
async function addBackups(app: AppPage): Promise<void> {
  await app.page.route("**/samples.zip", async (route) => {
    const bundle = await JSZip.loadAsync(await (await route.fetch()).body());
    const backup = await createSampleBackup(bundle, 8, 1);
    bundle.file("documents/Backups/backup-1.zip", backup);
    bundle.file("documents/Backups/backup-2.zip", await createSampleBackup(bundle, 3, 40));
    bundle.file("documents/Backups/backup-20240309-1405.zip", backup.subarray(0, 900_000), {
      date: bundle.file("posts/posts.json")?.date,
    });
    await route.fulfill({ body: await bundle.generateAsync({ type: "nodebuffer" }) });
  });
  await app.page.reload();
  await app.openTab("Backups");
  await app.waitForText(/^8 watches/);
}

async function importFile(app: AppPage, name: string, content: Uint8Array): Promise<void> {
  const [fileChooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tapButton("Import file")]);
  await fileChooser.setFiles({ name, mimeType: "application/zip", buffer: Buffer.from(content) });
}

/** A backup whose one watch is damaged, padded so that its import takes a while. */
function createLargeBackup(): Promise<Uint8Array> {
  const watches = [{ file: "1.watch", title: "Old Favourite", tags: [] }];
  const manifest = JSON.stringify({ version: 1, createdAt: new Date(), watches });
  return createZip({ "manifest.json": manifest, "1.watch": "PK", padding: new Uint8Array(48_000_000) }, "STORE");
}

export const SCENES: Scene[] = [
  {
    name: "backups-create",
    scenarios: ["premium"],
    async run(app, capture) {
      await app.openTab("Backups");
      await app.waitForText("No backups yet");
      await capture("1-empty");
      await app.tapButton("Create backup");
      await app.waitForText(/^Back up \d+ watches\?$/);
      await capture("2-confirm");
      await app.tapButton(/^Back up \d+$/);
      await app.waitForText("Browse");
      await capture("3-result");
      await app.tapButton(/^Browse/);
      await app.waitForText("Installed");
      await app.tapText("Field Officer");
      await app.tapText("Salmon Sector");
      await capture("4-protected");
    },
  },
  {
    name: "backups-cancel",
    scenarios: ["premium", "largeCollection"],
    async run(app, capture) {
      await app.openTab("Backups");
      await app.tapButton("Create backup");
      await app.tapButton(/^Back up \d+$/);
      await app.waitForText(/^\d+ of \d+$/);
      await capture("1-progress");
      await app.tapButton("Cancel");
      await app.waitForText("Retry");
      await capture("2-result");
    },
  },
  {
    name: "backups-browse",
    scenarios: ["premium"],
    async run(app, capture) {
      await addBackups(app);
      await capture("1-list");
      await app.tapButton(/^Delete backup of Yesterday/);
      await capture("2-delete");
      await app.tapButton("Cancel");
      await app.tapButton(/^Browse, Yesterday/);
      await capture("3-grid");
      await app.tapText("Jade Wave");
      await app.tapText("Coral Reef");
      await capture("4-selection");
      await app.tapButton("Install 2");
      await app.waitForText("Install 2 watches?");
      await app.tapButton("Install 2");
      await app.waitForText("2 installed");
      await capture("5-result");
    },
  },
  {
    name: "backups-import",
    scenarios: ["premium"],
    async run(app, capture) {
      await app.openTab("Backups");
      await importFile(app, "holiday photos.zip", await createZip({ "beach.jpg": "bytes" }));
      await app.waitForText("Not a valid backup");
      await capture("1-invalid");
      await app.tapButton("Close");
      const devTools = await app.page.context().newCDPSession(app.page);
      await importFile(app, "backup.zip", await createLargeBackup());
      await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
      await app.waitForText("Import backup");
      await capture("2-progress");
      await devTools.send("Emulation.setCPUThrottlingRate", { rate: 1 });
      await app.waitForText("Backup of 1 watch imported");
      await app.tapButton("Browse");
      await capture("3-damaged-watch");
    },
  },
  {
    name: "backups-no-access",
    scenarios: ["premium", "serverStopped"],
    width: 360,
    height: 720,
    async run(app, capture) {
      await app.openTab("Backups");
      await capture("1-empty");
      await addBackups(app);
      await capture("2-list");
      await app.tapButton(/^Browse, Yesterday/);
      await app.tapText("Jade Wave");
      await capture("3-grid");
    },
  },
  {
    name: "backups-locked",
    async run(app, capture) {
      await app.openTab("Backups");
      await capture("tab");
    },
  },
];
