import type { Scene } from "../Scene";

export const SCENES: Scene[] = [
  {
    name: "watches",
    async run(app, capture) {
      await capture("list");
      await app.tapButton("Filter by missing widget");
      await capture("missing-widget");
      await app.page.getByRole("menuitem", { name: "No date" }).click();
      await capture("filtered");
      await app.page.getByLabel("Search watches").fill("submarine");
      await capture("no-match");
      await app.tapButton("Show all watches");
      await app.tapButton("Show as tiles");
      await capture("tiles");
      await app.tapButton("Tools");
      await capture("tools-without-selection");
    },
  },
  {
    name: "stopwatch",
    async run(app, capture) {
      await app.selectWatches("Blue Diver", "Gallery White", "Salmon Sector", "Racing Green");
      await app.findText("Blue Diver").scrollIntoViewIfNeeded();
      await capture("selection");
      await app.tapButton("Tools");
      await capture("tools");
      await app.tapButton("Stopwatch");
      await app.waitForText("Before");
      await capture("confirm");
      await app.tapButton("Update 2");
      await app.waitForText("2 updated, 2 skipped");
      await capture("result");
      await app.tapButton("Details");
      await capture("details");
      await app.tapButton("Close");
      await app.tapButton("History");
      await capture("history");
      await app.tapButton("Undo Add stopwatch hands");
      await capture("undo");
      await app.tapButton("Undo 2");
      await app.tapButton("Clear");
      await capture("clear-undo-data");
    },
  },
  {
    name: "files",
    async run(app, capture) {
      await app.openTab("SD Watches");
      await app.waitForText("Oxblood");
      await capture("grid");
      for (const name of ["Oxblood", "Arctic Pilot", "Copper Deco"]) await app.tapText(name);
      await capture("selection");
      await app.tapButton("Select all");
      await app.tapButton(/^Install \d+$/);
      await app.waitForText(/^Install \d+ watches\?$/);
      await capture("confirm-install");
      await app.tapButton("Cancel");
      await app.tapButton("Delete");
      await capture("confirm-delete");
      await app.tapButton("Cancel");
      await app.tapButton("Leave selection");
      await app.tapText("Onyx Reserve");
      await app.tapButton("Install in host app");
      await capture("protected");
      await app.tapButton("Cancel");
      await app.openTab("Downloaded");
      await capture("downloaded");
    },
  },
  {
    name: "empty",
    scenarios: ["empty"],
    async run(app, capture) {
      await capture("watches");
      await app.openTab("SD Watches");
      await capture("sd-watches");
      await app.tapButton("History");
      await capture("history");
    },
  },
  {
    name: "large",
    scenarios: ["largeCollection"],
    async run(app, capture) {
      await app.page.getByPlaceholder("Search 2000 watches").waitFor({ timeout: 120_000 });
      await app.tapButton("Tools");
      await app.tapButton("Select all");
      await app.tapButton("Stopwatch");
      await app.waitForText(/^Add stopwatch hands to/);
      await capture("confirm");
      await app.tapButton(/^Update/);
      await capture("progress");
    },
  },
  {
    name: "narrow",
    width: 360,
    height: 640,
    async run(app, capture) {
      await app.selectWatches("Blue Diver", "Field Officer");
      await app.tapButton("Tags");
      for (const tag of ["anniversary edition", "weekend", "holiday", "gift", "titanium", "favourite", "lume", "sea"]) {
        await app.page.getByLabel("New tag").fill(tag);
        await app.page.keyboard.press("Enter");
        await app.waitForText(tag);
      }
      await app.tapButton("Apply");
      await app.tapButton("Update 2");
      await app.waitForText("2 updated");
      await capture("ten-tags");
      await app.selectWatches("Blue Diver");
      await app.tapButton("Select all");
      await capture("selection");
      await app.startTool("Stopwatch");
      await app.waitForText("Before");
      await capture("confirm");
    },
  },
];
