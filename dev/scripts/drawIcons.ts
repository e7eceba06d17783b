/** Draws the launcher icons and the splash image into assets/. Run it with `npx tsx dev/scripts/drawIcons.ts`. */
import CanvasKitInit, { type Canvas, type CanvasKit, type Paint } from "canvaskit-wasm";
import fs from "node:fs";
import path from "node:path";

const ASSETS_DIRECTORY = path.join(__dirname, "../../assets");
const IMAGE_SIZE = 1024;

// Lengths are in dp of an adaptive icon, from its centre. A launcher shows the middle 72 dp and may mask all but a
// circle of 66 dp.
const LAYER_SIZE = 108;
const VISIBLE_SIZE = 72;
const GAP_WIDTH = 1.5;

/** A null colour erases, so that the background layer shows through. */
type Color = string | null;

interface Palette {
  /** From the back of the roll to its front. */
  dials: [string, string, string];
  marks: Color;
  secondHand: Color;
}

const TEAL = "#00696B";
const COLOR_PALETTE: Palette = { dials: ["#F3BD6E", "#80D4D5", "#FFFFFF"], marks: "#003738", secondHand: "#E8622C" };
const MONOCHROME_PALETTE: Palette = { dials: ["#000000", "#000000", "#000000"], marks: null, secondHand: null };

interface Dial {
  x: number;
  radius: number;
}

const REAR_DIAL: Dial = { x: -14, radius: 15 };
const MIDDLE_DIAL: Dial = { x: -4, radius: 18 };
const FRONT_DIAL: Dial = { x: 8, radius: 21 };
const ALL_HOURS = Array.from({ length: 12 }, (_, hour) => hour);
/** The marks of a rear dial that the next dial leaves whole. */
const UNCOVERED_HOURS = [8, 9, 10];

class IconPainter {
  constructor(
    private readonly canvasKit: CanvasKit,
    private readonly canvas: Canvas,
  ) {}

  drawCircle(x: number, radius: number, color: Color): void {
    this.canvas.drawCircle(x, 0, radius, this.createPaint(color));
  }

  /** A roll of three dials that stand behind one another. The front one shows 10:09. */
  drawRoll(palette: Palette): void {
    this.canvas.saveLayer();
    this.drawDial(REAR_DIAL, UNCOVERED_HOURS, palette.dials[0], palette.marks);
    this.drawDial(MIDDLE_DIAL, UNCOVERED_HOURS, palette.dials[1], palette.marks);
    this.drawDial(FRONT_DIAL, ALL_HOURS, palette.dials[2], palette.marks);
    const { x } = FRONT_DIAL;
    this.drawRadialLine(x, 304, [0, 9.5], 3, palette.marks);
    this.drawRadialLine(x, 57, [0, 13], 2.4, palette.marks);
    this.drawRadialLine(x, 180, [-3.5, 12.5], 1.1, palette.secondHand);
    this.drawCircle(x, 2.2, palette.secondHand);
    this.drawCircle(x, 0.8, palette.dials[2]);
    this.canvas.restore();
  }

  private drawDial({ x, radius }: Dial, hours: number[], color: string, markColor: Color): void {
    this.drawCircle(x, radius + GAP_WIDTH, null);
    this.drawCircle(x, radius, color);
    for (const hour of hours) {
      const isQuarter = hour % 3 === 0;
      const span: [number, number] = [radius * (isQuarter ? 0.75 : 0.83), radius * 0.86];
      this.drawRadialLine(x, hour * 30, span, radius * (isQuarter ? 0.085 : 0.055), markColor);
    }
  }

  /** `degrees` run clockwise from 12 o'clock, and `span` holds the two distances from the dial's centre. */
  private drawRadialLine(x: number, degrees: number, span: [number, number], width: number, color: Color): void {
    const paint = this.createPaint(color);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(this.canvasKit.StrokeCap.Round);
    this.canvas.save();
    this.canvas.rotate(degrees, x, 0);
    this.canvas.drawLine(x, -span[0], x, -span[1], paint);
    this.canvas.restore();
  }

  private createPaint(color: Color): Paint {
    const paint = new this.canvasKit.Paint();
    paint.setAntiAlias(true);
    if (color) paint.setColor(this.canvasKit.parseColorString(color));
    else paint.setBlendMode(this.canvasKit.BlendMode.Clear);
    return paint;
  }
}

interface IconImage {
  fileName: string;
  /** The width of the image in dp. */
  size: number;
  palette: Palette;
  backgroundRadius: number;
}

const ICON_IMAGES: IconImage[] = [
  { fileName: "icon.png", size: VISIBLE_SIZE, palette: COLOR_PALETTE, backgroundRadius: LAYER_SIZE },
  { fileName: "adaptive-icon.png", size: LAYER_SIZE, palette: COLOR_PALETTE, backgroundRadius: 0 },
  { fileName: "monochrome-icon.png", size: LAYER_SIZE, palette: MONOCHROME_PALETTE, backgroundRadius: 0 },
  { fileName: "splash-icon.png", size: 80, palette: COLOR_PALETTE, backgroundRadius: 39.5 },
];

function renderPng(canvasKit: CanvasKit, { fileName, size, palette, backgroundRadius }: IconImage): Uint8Array {
  const surface = canvasKit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) throw new Error(`MakeSurface failed for ${fileName}`);
  const canvas = surface.getCanvas();
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.scale(IMAGE_SIZE / size, IMAGE_SIZE / size);
  const painter = new IconPainter(canvasKit, canvas);
  painter.drawCircle(0, backgroundRadius, TEAL);
  painter.drawRoll(palette);
  const content = surface.makeImageSnapshot().encodeToBytes();
  if (!content) throw new Error(`encodeToBytes failed for ${fileName}`);
  return content;
}

void CanvasKitInit().then((canvasKit) => {
  fs.mkdirSync(ASSETS_DIRECTORY, { recursive: true });
  for (const image of ICON_IMAGES) {
    fs.writeFileSync(path.join(ASSETS_DIRECTORY, image.fileName), renderPng(canvasKit, image));
  }
});
