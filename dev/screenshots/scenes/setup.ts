import { TEST_FTP_LOGIN } from "../../standIns/FakeFtpClient";
import type { AppPage } from "../AppPage";
import type { Scene } from "../Scene";

function fillField({ page }: AppPage, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).fill(text);
}

async function openPurchase(app: AppPage): Promise<void> {
  await app.tapButton("Settings");
  await app.tapButton("Premium");
}

function createPurchaseScene(scenario: string, stateName: string, pressesBuy: boolean): Scene {
  return {
    name: `purchase-${stateName}`,
    scenarios: [scenario],
    async run(app, capture) {
      await openPurchase(app);
      if (pressesBuy) await app.tapButton("Buy");
      await capture("notice");
    },
  };
}

export const SCENES: Scene[] = [
  {
    name: "setup-first-run",
    scenarios: ["firstRun"],
    async run(app, capture) {
      await capture("1-welcome");
      await fillField(app, "Port", "70000");
      await app.tapButton("Test connection");
      await app.findText(/^Watchroll looks for/).scrollIntoViewIfNeeded();
      await capture("2-invalid");
      await fillField(app, "Port", "2211");
      await fillField(app, "Username", TEST_FTP_LOGIN.user);
      await fillField(app, "Password", "wrong");
      await app.tapButton("Test connection");
      await capture("3-unreachable");
      await app.tapButton("Close");
      await fillField(app, "Port", String(TEST_FTP_LOGIN.port));
      await app.tapButton("Test connection");
      await capture("4-login-refused");
      await app.tapButton("Close");
      await app.tapText("Folder grant");
      await app.tapButton("Choose folder");
      await capture("5-folder-grant");
      await app.tapButton("Test connection");
      await app.waitForText("My Watches");
      await capture("6-connected");
    },
  },
  {
    name: "setup-direct",
    async run(app, capture) {
      await app.tapButton("Settings");
      await app.tapButton("Access and FTP settings");
      await capture("1-reachable");
      await fillField(app, "Folder", "Faces");
      await app.tapButton("Back");
      await capture("2-discard");
    },
  },
  {
    name: "setup-lost",
    width: 360,
    height: 720,
    scenarios: ["serverStopped"],
    async run(app, capture) {
      await app.waitForText("FTP required – not connected");
      await capture("1-banner");
      await app.tapButton("Set up");
      await capture("2-setup");
      await app.page.evaluate(`dispatchEvent(new CustomEvent("setFtpServerState", { detail: "Times out" }))`);
      await app.tapButton("Test connection");
      await capture("3-testing");
      await app.tapButton("Cancel");
      await app.tapButton("Back");
      await app.tapButton("Tools");
      await capture("4-tools");
    },
  },
  { name: "setup-host-missing", scenarios: ["hostMissing"], run: (_, capture) => capture("notice") },
  {
    name: "settings",
    scenarios: ["restricted"],
    async run(app, capture) {
      await app.tapButton("Settings");
      await capture("1-list");
      await app.tapButton("Theme");
      await capture("2-theme");
      await app.tapButton("Cancel");
      await app.tapButton("About");
      await capture("3-about");
      await app.tapButton("MIT License");
      await capture("4-licenses");
      await app.tapButton("Close");
      await app.tapButton("Back");
      await app.tapText("Black background");
      await capture("5-black");
    },
  },
  {
    name: "purchase-offer",
    width: 360,
    height: 720,
    async run(app, capture) {
      await app.startTool("Duplicates");
      await capture("1-requested");
      await app.tapButton("Restore");
      await capture("2-nothing-to-restore");
      await app.tapButton("Buy");
      await capture("3-owned");
    },
  },
  createPurchaseScene("purchaseRefused", "refused", true),
  createPurchaseScene("purchasePending", "pending", true),
  createPurchaseScene("storeUnavailable", "unavailable", false),
  createPurchaseScene("offline", "offline", false),
  {
    name: "web",
    async run(app, capture) {
      for (const pageName of ["ftp-help", "privacy"]) {
        await app.page.goto(new URL(`/web/${pageName}.html`, app.page.url()).href);
        await capture(pageName);
      }
    },
  },
];
