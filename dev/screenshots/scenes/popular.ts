import type { Scene } from "../Scene";

function createStateScene(stateName: string, scenarios: string[]): Scene {
  return {
    name: `popular-${stateName}`,
    scenarios,
    async run(app, capture) {
      await app.openTab("Popular");
      await capture("tab");
    },
  };
}

export const SCENES: Scene[] = [
  {
    name: "popular-feed",
    scenarios: ["premium", "slowNetwork"],
    async run(app, capture) {
      await app.openTab("Popular");
      await capture("1-loading");
      await app.waitForText("Panda Chrono");
      await capture("2-top");
      await app.tapButton("Download Panda Chrono");
      await app.waitForText("40%");
      await capture("3-progress");
      await app.waitForText(/is in Downloaded$/);
      await app.tapButton("Download Glacier Hobnail");
      await app.waitForText("20%");
      await capture("4-random");
    },
  },
  { ...createStateScene("narrow", ["premium"]), width: 360, height: 720 },
  createStateScene("offline", ["premium", "offline"]),
  createStateScene("empty", ["premium", "empty"]),
  createStateScene("locked", []),
];
