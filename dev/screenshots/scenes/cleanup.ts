import type { Scene } from "../Scene";

const TOOL_LABELS = { merge: "Merge images", duplicates: "Duplicates", unused: "Unused images" };

const captureDialogs: Scene["run"] = async (app, capture) => {
  for (const [name, label] of Object.entries(TOOL_LABELS)) {
    await app.startTool(label);
    await app.waitForText(/\?$|^0 |^Nothing/);
    await capture(name);
    await app.tapButton(/^(Cancel|Close)$/);
  }
};

export const SCENES: Scene[] = [
  { name: "cleanup", scenarios: ["premium"], run: captureDialogs },
  { name: "cleanup-small", scenarios: ["premium"], width: 360, height: 640, run: captureDialogs },
  { name: "cleanup-empty", scenarios: ["premium", "empty"], run: captureDialogs },
  { name: "cleanup-large", scenarios: ["premium", "largeCollection"], run: captureDialogs },
  {
    name: "cleanup-run",
    scenarios: ["premium"],
    async run(app, capture) {
      await app.startTool(TOOL_LABELS.unused);
      await app.page.getByRole("checkbox", { name: /JPG/ }).last().click();
      await capture("left-out");
      await app.tapButton(/^Delete \d/);
      await app.waitForText(/deleted/);
      await capture("result");
    },
  },
];
