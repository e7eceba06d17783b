import JSZip from "jszip";
import { createTextLayer, createDefinitionSource, createImageLayer, HAND_LAYERS } from "../../../test/support/faces";
import type { AppPage } from "../AppPage";
import type { Scene } from "../Scene";

const FRAME_COUNT = 216;
const DRAWING_TIME_MS = 1500;

/** Restarts the app with faces that the samples lack: an approximate animation, and an unreadable one. */
async function addUnusualFaces({ page }: AppPage): Promise<void> {
  await page.route("**/samples.zip", async (route) => {
    const zip = await JSZip.loadAsync(await (await route.fetch()).body());
    const preview = (await zip.file("host/preview/u12.jpg")?.async("uint8array")) ?? "";
    const frameNames = Array.from({ length: FRAME_COUNT }, (_, index) => `frame${index}.jpg`);
    const layers = [createImageLayer(frameNames.join("`"), { type: "image_gif" }), createTextLayer("{tglucose}")];
    for (const name of frameNames.slice(0, -1)) zip.file(`host/images/${name}`, preview);
    zip.file("host/preview/u101.jpg", preview);
    zip.file(
      "host/watches/u101.xml",
      createDefinitionSource({ title: "Glucose", layers: [...layers, ...HAND_LAYERS] }),
    );
    zip.file("host/watches/u102.xml", createDefinitionSource({ title: "Half Copied" }).slice(0, 200));
    // The newest date in the bundle becomes the present.
    const date = zip.file("host/watches/u18.xml")?.date;
    for (const file of zip.file(/u10[12]|frame/)) file.date = date ?? file.date;
    await route.fulfill({ body: await zip.generateAsync({ type: "nodebuffer" }) });
  });
  await page.reload();
}

async function waitForDrawing(app: AppPage, label: string): Promise<void> {
  await app.page.getByRole("img", { name: label }).locator("canvas").waitFor();
  await app.page.waitForTimeout(DRAWING_TIME_MS);
}

async function openDetail(app: AppPage, title: string): Promise<void> {
  await app.tapText(title);
  await waitForDrawing(app, "Preview in bright mode");
}

async function openComparison(app: AppPage, toolLabel: string): Promise<void> {
  await app.startTool(toolLabel);
  await waitForDrawing(app, "The watch after the change");
}

export const SCENES: Scene[] = [
  {
    name: "detail",
    async run(app, capture) {
      await openDetail(app, "Blue Diver");
      await capture("bright");
      await app.tapText("Dim");
      await waitForDrawing(app, "Preview in dim mode");
      await capture("dim");
      await app.tapText("Bright");
      await app.tapButton("Add a widget");
      await capture("add");
      await app.tapButton("Temperature");
      await app.tapButton("Update 1");
      await app.waitForText("1 updated");
      await waitForDrawing(app, "Preview in bright mode");
      await capture("edited");
      await app.tapButton("Back");
      await capture("thumbnail");
      await openDetail(app, "Salmon Sector");
      await capture("protected");
      await app.tapButton("Back");
      await openDetail(app, "Field Officer");
      await app.tapButton("Delete");
      await app.tapButton("Delete 1");
      await app.waitForText("This watch is no longer installed");
      await capture("deleted");
    },
  },
  {
    name: "detail-unusual",
    async run(app, capture) {
      await addUnusualFaces(app);
      await app.tapText("Half Copied");
      await capture("unreadable");
      await app.tapButton("Back");
      await openDetail(app, "Glucose");
      await capture("approximate");
      await app.findText(/missing/).scrollIntoViewIfNeeded();
      await capture("frames");
      await app.tapButton("Add a widget");
      await app.tapButton("Temperature");
      await waitForDrawing(app, "The watch after the change");
      await capture("comparison");
    },
  },
  {
    name: "detail-no-access",
    scenarios: ["serverStopped"],
    async run(app, capture) {
      await app.waitForText("FTP required – not connected");
      await app.tapText("Blue Diver");
      await capture("cached");
    },
  },
  {
    name: "detail-narrow",
    width: 360,
    height: 640,
    async run(app, capture) {
      await openDetail(app, "Gallery White");
      await capture("bright");
      await app.tapButton("Add a widget");
      await app.tapButton("Stopwatch");
      await waitForDrawing(app, "The watch after the change");
      await capture("comparison");
    },
  },
  {
    name: "comparison",
    async run(app, capture) {
      await app.selectWatches("Blue Diver", "Gallery White", "Salmon Sector", "Racing Green");
      for (const toolLabel of ["Stopwatch", "Light", "Digital time", "Remove dim", "Hide seconds in dim"]) {
        await openComparison(app, toolLabel);
        await capture(toolLabel.toLowerCase().replaceAll(" ", "-"));
        await app.tapButton("Cancel");
      }
    },
  },
];
