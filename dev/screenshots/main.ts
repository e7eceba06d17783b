/**
 * Captures every scene in dev/screenshots/scenes, in light and dark, into screenshots/.
 * Usage: npm run screenshots -- [--url <running server>] [--scheme light|dark] [scene name prefix]...
 */
import { execSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import type { Browser } from "playwright-core";
import { AppPage } from "./AppPage";
import { launchChromium } from "./launchChromium";
import type { Scene } from "./Scene";
import { serveExport } from "./serveExport";

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const ANIMATION_MS = 700;

async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  const modules = await Promise.all(
    fs
      .readdirSync(SCENE_DIRECTORY)
      .map((name) => import(path.join(SCENE_DIRECTORY, name)) as Promise<{ SCENES: Scene[] }>),
  );
  const scenes = modules.flatMap((sceneModule) => sceneModule.SCENES);
  return scenes.filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
}

async function captureScene(browser: Browser, url: string, scene: Scene, colorScheme: "light" | "dark"): Promise<void> {
  const app = await AppPage.open(browser, url, { ...scene, colorScheme });
  const capture = async (stateName: string): Promise<void> => {
    const fileName = `${scene.name}-${stateName}-${colorScheme}.png`;
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(ANIMATION_MS);
    await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    console.log(fileName);
  };
  try {
    await scene.run(app, capture);
    if (app.pageErrors[0]) throw app.pageErrors[0];
  } catch (error) {
    console.error(`Scene "${scene.name}" failed:`, error, ...app.pageErrors);
    process.exitCode = 1;
    await capture("FAILED");
  }
  await app.close();
}

async function captureScenes(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { url: { type: "string" }, scheme: { type: "string" } },
    allowPositionals: true,
  });
  if (!values.url) execSync("npm run export:browser", { stdio: "inherit" });
  const server = values.url ? undefined : await serveExport();
  const browser = await launchChromium();
  const colorSchemes = (["light", "dark"] as const).filter((scheme) => scheme === (values.scheme ?? scheme));
  for (const scene of await loadScenes(positionals)) {
    for (const colorScheme of colorSchemes)
      await captureScene(browser, values.url ?? server?.url ?? "", scene, colorScheme);
  }
  await browser.close();
  server?.close();
}

void captureScenes();
