import type { Scene } from "../Scene";

export const SCENES: Scene[] = [
  {
    name: "core",
    async run(app, capture) {
      await capture("list");
      await app.openTab("SD Watches");
      await app.tapText("Orbit");
      await app.tapText("Rays");
      await capture("sd");
      await app.tapButton("Install 2");
      await capture("confirm-install");
      await app.tapButton("Install 2");
      await app.openTab("Installed");
      await app.selectWatches("Orbit", "Circles 1");
      await app.tapButton("Select all");
      await capture("selection");
      await app.tapButton("Tools");
      await capture("tools");
      await app.tapButton("Stopwatch");
      await capture("confirm");
      await app.tapButton(/Update/);
      await capture("result");
      await app.tapButton("History");
      await capture("history");
    },
  },
];
