import type { Scene } from "../Scene";

const TOOL_LABELS = ["Light", "Digital time", "Batteries", "Temperature", "Remove dim", "Hide seconds in dim"];

export const SCENES: Scene[] = [
  {
    name: "edit",
    async run(app, capture) {
      await app.selectWatches("Field Officer", "Gallery White", "Night Runner");
      await app.startTool("Date");
      await app.tapText("Day + date");
      await capture("date-options");
      await app.tapButton("Continue");
      await app.waitForText(/\?$/);
      await capture("date");
      for (const label of TOOL_LABELS) {
        await app.tapButton("Cancel");
        await app.startTool(label);
        await app.waitForText(/\?$/);
        await capture(label.toLowerCase().replaceAll(" ", "-"));
      }
    },
  },
  {
    name: "date-options-narrow",
    width: 360,
    height: 640,
    async run(app, capture) {
      await app.selectWatches("Field Officer");
      await app.startTool("Date");
      await app.waitForText("Date options");
      await capture("default");
    },
  },
];
