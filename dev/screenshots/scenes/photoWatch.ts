import { createCirclePath, type Shape } from "../../../src/Model/PhotoWatch/artwork";
import { encodeArtwork } from "../../../src/Rendering/encodeArtwork";
import { loadSkia } from "../../node/loadSkia";
import { createVerticalGradient, paintDisc, paintRidge } from "../../samples/kit/dials";
import { getNoise, listIndexes } from "../../samples/kit/geometry";
import type { AppPage } from "../AppPage";
import type { Scene } from "../Scene";

function paintPine(index: number): Shape {
  const height = 40 + getNoise(index) * 50;
  const tiers = listIndexes(6).map(
    (tier) => `M0 ${height * (tier / 7 - 1)}l${4 + tier * 2.2} ${height / 3.5}h${-8 - tier * 4.4}Z`,
  );
  return { path: tiers.join(""), paint: "#0c2a2e", x: index * 13 - 256, y: 176 + getNoise(index + 0.5) * 20 };
}

/** A landscape in place of a gallery photo. */
async function drawPhoto(): Promise<Buffer> {
  const shapes: Shape[] = [
    ...paintDisc(createVerticalGradient(["#2a78b8", "#8ec5dd", "#ffd9a0", "#ffab6b"], -192, 40)),
    { path: createCirclePath(70, 70, -30), paint: "#fff3cf", blur: 26 },
    { path: createCirclePath(24, 70, -30), paint: "#fffdf2", blur: 2 },
    ...["#b9a5b5", "#7f8fad", "#4d7192", "#27506a"].map((color, index) => paintRidge(index * 38, index * 115, color)),
    ...listIndexes(40).map(paintPine),
    paintRidge(186, 0, "#0c2a2e"),
  ];
  const artwork = { shapes, width: 512, height: 384, pixelsPerUnit: 2, extension: ".jpg" } as const;
  return Buffer.from(encodeArtwork(await loadSkia(), artwork));
}

async function choosePhoto(app: AppPage, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tapButton("Choose photo")]);
  await chooser.setFiles({ name: "hills.jpg", mimeType: "image/jpeg", buffer });
}

async function dragPhoto(app: AppPage, distanceX: number): Promise<void> {
  await app.page.mouse.move(200, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(200 + distanceX, 300, { steps: 8 });
  await app.page.mouse.up();
}

function selectOption(app: AppPage, name: string): Promise<void> {
  return app.page.getByRole("radio", { name }).click();
}

export const SCENES: Scene[] = [
  {
    name: "photo",
    scenarios: ["premium"],
    async run(app, capture) {
      await app.startTool("Photo watch");
      await app.waitForText("Wear a photo");
      await capture("start");
      await choosePhoto(app, Buffer.from("not an image"));
      await app.waitForText(/Can't open this photo/);
      await capture("unreadable");
      await choosePhoto(app, await drawPhoto());
      await app.tapButton("Zoom in");
      await dragPhoto(app, -60);
      await capture("crop");
      await app.tapButton("Next");
      await app.tapButton("Create");
      await app.waitForText("Enter a title");
      await capture("title-missing");
      await app.page.getByRole("textbox", { name: "Title" }).fill("Morning Hills");
      await selectOption(app, "Classic");
      await selectOption(app, "Gold");
      await capture("design");
      await app.tapButton("Create");
      await app.waitForText("1 installed");
      await capture("created");
    },
  },
  {
    name: "photo-square",
    scenarios: ["premium"],
    width: 360,
    height: 640,
    async run(app, capture) {
      await app.startTool("Photo watch");
      await choosePhoto(app, await drawPhoto());
      await selectOption(app, "Square");
      await capture("crop");
      await app.tapButton("Next");
      await selectOption(app, "Vintage");
      await capture("design");
      await app.tapButton("Back");
      await app.waitForText("Next");
      await app.tapButton("Back");
      await app.waitForText("Discard this watch?");
      await capture("discard");
    },
  },
  {
    name: "photo-permission",
    scenarios: ["premium", "photosDenied"],
    async run(app, capture) {
      await app.startTool("Photo watch");
      await app.tapButton("Choose photo");
      await app.waitForText("No access to your photos");
      await capture("denied");
    },
  },
];
