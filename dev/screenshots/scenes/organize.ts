import type { AppPage } from "../AppPage";
import type { Scene } from "../Scene";

const SMALL_PHONE = { width: 360, height: 640 };

async function selectSamples(app: AppPage): Promise<void> {
  await app.selectWatches("Gallery White", "Blue Diver", "Field Officer", "Salmon Sector");
}

const runTagScene: Scene["run"] = async (app, capture) => {
  await selectSamples(app);
  await app.tapButton("Tags");
  await app.waitForText("Tags for 4 watches");
  await capture("editor");
  const field = app.page.getByLabel("New tag");
  await field.fill("summer");
  await app.tapButton("Add tag");
  const blueChip = app.page.getByRole("checkbox", { name: "blue", exact: true });
  await blueChip.click();
  await blueChip.click();
  await field.fill("[oops]");
  await app.tapButton("Apply");
  await app.waitForText("A tag can't contain [ or ]");
  await capture("error");
  await app.tapButton("Cancel");
  await capture("discard");
  await app.tapButton("Keep editing");
  await field.fill("");
  await app.tapButton("Apply");
  await app.waitForText(/^Change the tags/);
  await capture("confirm");
  await app.tapButton(/^Update/);
  await app.waitForText(/updated/);
  await capture("result");
};

export const SCENES: Scene[] = [
  {
    name: "organize",
    async run(app, capture) {
      await selectSamples(app);
      for (const label of ["Move to top", "Copy names", "Share", "Export to SD", "Delete"]) {
        await app.startTool(label);
        await app.waitForText(/\?$/);
        await capture(label.toLowerCase().replaceAll(" ", "-"));
        await app.tapButton("Cancel");
      }
      await app.tapButton("Delete");
      await app.tapButton("Delete 3");
      await app.waitForText(/deleted/);
      await capture("deleted");
    },
  },
  { name: "tags", run: runTagScene },
  { name: "tags-small", ...SMALL_PHONE, run: runTagScene },
];
