/** The exported app in Chromium, on the sample collection, used as a new user would. */
import { AppPage } from "../../dev/screenshots/AppPage";
import { launchChromium } from "../../dev/screenshots/launchChromium";
import { serveExport } from "../../dev/screenshots/serveExport";

let browser;
let server;
let app: AppPage;

beforeAll(async () => {
  [browser, server] = await Promise.all([launchChromium(), serveExport()]);
});
afterAll(async () => {
  await browser.close();
  server.close();
});
beforeEach(async () => {
  app = await AppPage.open(browser, server.url);
});
afterEach(() => app.close());

function countStopwatchIcons(name: string): Promise<number> {
  return app.page.getByRole("button", { name }).getByLabel("Stopwatch").count();
}

test("installs from SD Watches, adds stopwatch hands, explains the skips and undoes", async () => {
  await app.openTab("SD Watches");
  await app.tapText("Oxblood");
  await app.tapText("Arctic Pilot");
  await app.tapButton("Install 2");
  await app.waitForText("Install 2 watches?");
  await app.tapButton("Install 2");
  await app.waitForText("2 installed");

  await app.openTab("Installed");
  await app.selectWatches("Oxblood", "Arctic Pilot", "Night Runner", "Salmon Sector");
  await app.startTool("Stopwatch");
  await app.waitForText("Add stopwatch hands to 2 watches?");
  await app.tapButton("Update 2");
  await app.waitForText("2 updated, 2 skipped");
  await app.findText("Oxblood").scrollIntoViewIfNeeded();
  expect(await countStopwatchIcons("Oxblood")).toBe(1);

  await app.tapButton("Details");
  expect(await app.page.getByRole("dialog").innerText()).toMatch(
    /Night Runner\s+Has no hands[^]*Salmon Sector\s+Protected/,
  );
  await app.tapButton("Undo");
  await app.waitForText("2 undone");
  expect(await countStopwatchIcons("Oxblood")).toBe(0);
  expect(app.pageErrors).toEqual([]);
});

test("makes no request outside the preview's own server", async () => {
  await app.tapText("Blue Diver");
  await app.waitForText("Bright");
  const urls = await app.page.evaluate(() => performance.getEntriesByType("resource").map((entry) => entry.name));
  expect(urls.filter((url) => !url.startsWith(server.url))).toEqual([]);
});
