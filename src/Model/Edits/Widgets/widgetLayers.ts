/** The look of added widgets: text on a plate with a steel rim, like a window or a subdial. */
import { getAttribute, type XmlElement } from "../../Format/definition";
import { createBaseLayer, createShapeLayer } from "../../Format/layers";
import type { Attributes } from "../../Format/splices";
import { CENTER, createRing, type Area } from "../Geometry/areas";

export const WIDGET_FONT_NAME = "Roboto-Regular";
/** Starts the name of every layer of an added widget, in the host's editor too. */
const NAME_PREFIX = "Watchroll: ";
const RIM_WIDTH = 2;
const GAUGE_WIDTH = 4;
const WINDOW_HEIGHT = 38;
const SUBDIAL_DIAMETER = 78;

export interface WidgetPalette {
  rim: string;
  plate: string;
  text: string;
  label: string;
  gauge: string;
}

export const DARK_PALETTE = { rim: "7d858c", plate: "14171a", text: "f4f4f0", label: "c3c9ce", gauge: "5fd39a" };
export const LIGHT_PALETTE = { rim: "a9aeb3", plate: "fcfcf9", text: "16191c", label: "454b51", gauge: "17794d" };

export interface WidgetDesign {
  name: string;
  /** Its outline at full size, around the origin. */
  shape: Area;
  /** Its layers, lowest first, around the origin and at full size. */
  createLayers(palette: WidgetPalette): Attributes[];
}

export function isWidgetLayer(layer: XmlElement): boolean {
  return getAttribute(layer, "name").startsWith(NAME_PREFIX);
}

function createText(text: string, textSize: number, color: string, overrides: Attributes = {}): Attributes {
  const size = { text_size: textSize, anim_scale_x: 100, anim_scale_y: 100 };
  const style = { font: WIDGET_FONT_NAME, transform: "n", color_dim: color, color, display: "bd" };
  return createBaseLayer("text", { alignment: "cc", text, ...size, ...style, ...overrides });
}

function createDisc(diameter: number, color: string, overrides: Attributes = {}): Attributes {
  return createShapeLayer({ shape: "Circle", width: diameter, height: diameter, color, ...overrides });
}

/** A framed rectangular window with one line of text. */
export function designWindow(name: string, width: number, text: string, textSize: number): WidgetDesign {
  return {
    name,
    shape: { ...CENTER, width, height: WINDOW_HEIGHT },
    createLayers: (palette) => [
      createShapeLayer({ width, height: WINDOW_HEIGHT, color: palette.rim }),
      createShapeLayer({ width: width - RIM_WIDTH * 2, height: WINDOW_HEIGHT - RIM_WIDTH * 2, color: palette.plate }),
      createText(text, textSize, palette.text, { transform: "uc" }),
    ],
  };
}

/** A round subdial whose rim fills clockwise to `percent`, with `text` above `label`. */
export function designGauge(name: string, percent: string, text: string, label: string): WidgetDesign {
  const arc = { shader: "SegmentBetween", u_1: 0, u_2: `${percent}*3.6`, u_3: 100, u_4: 0 };
  return {
    name,
    shape: createRing(CENTER, 0, SUBDIAL_DIAMETER / 2),
    createLayers: (palette) => [
      createDisc(SUBDIAL_DIAMETER, palette.rim),
      createDisc(SUBDIAL_DIAMETER, palette.gauge, arc),
      createDisc(SUBDIAL_DIAMETER - GAUGE_WIDTH * 2, palette.plate),
      createText(text, 18, palette.text, { y: -7 }),
      createText(label, 10, palette.label, { y: 15 }),
    ],
  };
}

/** The layers of `design`, scaled and moved to fill `area`. */
export function createWidgetLayers(design: WidgetDesign, area: Area, palette: WidgetPalette): Attributes[] {
  const scale = area.width / design.shape.width;
  return design.createLayers(palette).map((layer) => {
    const placedLayer: Attributes = { name: NAME_PREFIX + design.name, ...layer };
    for (const name of ["x", "y", "width", "height", "text_size"]) {
      const offset = name === "x" ? area.x : name === "y" ? area.y : 0;
      if (name in layer) placedLayer[name] = offset + Math.round(Number(layer[name]) * scale);
    }
    return placedLayer;
  });
}
