/** What each layer type draws, before the position, opacity and effects that all types share. */
import { getImageNames } from "../Format/references";
import type { Content, DrawItem, Rect, TextLayout } from "./DrawList";
import type { LayerReader } from "./LayerReader";
import { createShapePath, placeOnCircle, SHAPE_NAMES, type ShapeName } from "./shapePaths";

/** The fields other than `content` replace the layer's own. */
export type LayerPart = Pick<DrawItem, "content"> & Partial<Pick<DrawItem, "color" | "scaleX" | "scaleY">>;

// Measured from the host's stored previews.
const MARK_SIZE_NAMES = ["Medium", "Small", "Large", "None"] as const;
const HOUR_MARK_SIZES = { Small: [6, 14], Medium: [8, 22], Large: [10, 29], None: [0, 0] } as const;
const MINUTE_MARK_SIZES = { Small: [2, 8], Medium: [4, 12], Large: [5, 16], None: [0, 0] } as const;

const MAX_RING_POSITIONS = 720;
const MAX_TEXT_LENGTH = 500;
const WHOLE_IMAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };
/** "1-12" counts up to 12 o'clock; "5 to 55" has its first and last number at the two ends of the arc. */
const RING_TYPE = /^(\d+)(-| to )(\d+)$/;

function listIndexes(reader: LayerReader, count: number): number[] {
  if (count > MAX_RING_POSITIONS) reader.reportUnsupported();
  return Array.from({ length: Math.min(Math.max(count, 0), MAX_RING_POSITIONS) }, (_, index) => index);
}

/** A negative width or height mirrors the content. */
function readSizedPart(reader: LayerReader, createContent: (bounds: Rect) => Content): LayerPart {
  const [signedWidth, signedHeight] = [reader.getNumber("width"), reader.getNumber("height")];
  const [width, height] = [Math.abs(signedWidth), Math.abs(signedHeight)];
  const anchor = reader.getAnchor();
  const content = createContent({ x: -anchor.x * width, y: -anchor.y * height, width, height });
  return { content, scaleX: Math.sign(signedWidth), scaleY: Math.sign(signedHeight) };
}

function readShape(reader: LayerReader): LayerPart {
  return readSizedPart(reader, (bounds) => {
    const { x, y, width, height } = bounds;
    const center = { x: x + width / 2, y: y + height / 2, rotation: 0 };
    return {
      kind: "path",
      path: createShapePath(reader.getChoice("shape", SHAPE_NAMES), width, height, center),
      bounds,
    };
  });
}

/** An animation shows its first frame. */
function readImage(reader: LayerReader, crop: Rect): LayerPart[] {
  const [imageName] = getImageNames(reader.layer);
  return imageName ? [readSizedPart(reader, (bounds) => ({ kind: "image", imageName, bounds, crop }))] : [];
}

function readSprite(reader: LayerReader): LayerPart[] {
  const [columnCount = 0, rowCount = 0] = reader.getRaw("cond_grid").split("x").map(Number);
  if (!(columnCount >= 1 && rowCount >= 1)) reader.reportUnsupported();
  const index = Math.floor(reader.getNumber("cond_value", 1)) - 1;
  if (!(index >= 0 && index < columnCount * rowCount)) return [];
  const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
  return readImage(reader, {
    x: column / columnCount,
    y: row / rowCount,
    width: 1 / columnCount,
    height: 1 / rowCount,
  });
}

function readText(reader: LayerReader): string {
  const text = reader.getText("text");
  if (text.length > MAX_TEXT_LENGTH) reader.reportUnsupported();
  const shownText = text.slice(0, MAX_TEXT_LENGTH);
  const transform = reader.getChoice("transform", ["n", "uc", "lc"]);
  return transform === "uc" ? shownText.toUpperCase() : transform === "lc" ? shownText.toLowerCase() : shownText;
}

function createTextPart(reader: LayerReader, layout: TextLayout): LayerPart {
  const textSize = Math.abs(reader.getNumber("text_size", 40));
  return { content: { kind: "text", fontName: reader.layer.attributes.get("font") ?? "", textSize, layout } };
}

function readCurvedText(reader: LayerReader): LayerPart {
  const isAtTop = reader.getChoice("curve_dir", ["Up", "Down"]) === "Up";
  return createTextPart(reader, { kind: "arc", text: readText(reader), radius: reader.getNumber("radius"), isAtTop });
}

function readTextRing(reader: LayerReader): LayerPart[] {
  const [, firstText, separator, lastText] = RING_TYPE.exec(reader.getRaw("ring_type")) ?? [];
  if (!separator) {
    reader.reportUnsupported();
    return [];
  }
  reader.getChoice("rotated_text", ["n"]);
  const [first, last] = [Number(firstText), Number(lastText)];
  const origin = separator === "-" ? first - 1 : first;
  const [radius, interval] = [reader.getNumber("radius"), reader.getNumber("show_every", 1)];
  const [startAngle, endAngle] = [reader.getNumber("angle_start"), reader.getNumber("angle_end", 360)];
  const hiddenTexts = reader.getRaw("hide_text").split(/[\s,]+/);
  const labels = listIndexes(reader, Math.abs(last - first) + 1)
    .map((index) => first + index * Math.sign(last - first))
    .filter((number) => number % interval === 0 && !hiddenTexts.includes(String(number)))
    .map((number) => {
      const angle = startAngle + ((endAngle - startAngle) * (number - origin)) / (last - origin || 1);
      return { ...placeOnCircle(radius, angle), rotation: 0, text: String(number) };
    });
  return [createTextPart(reader, { kind: "labels", labels })];
}

/** The marks end at the layer's radius and extend inward. */
function createMarks(
  reader: LayerReader,
  shape: ShapeName,
  size: readonly [number, number],
  angles: number[],
): Content {
  const radius = reader.getNumber("radius");
  const [width, height] = size;
  const paths = angles.map((angle) => createShapePath(shape, width, height, placeOnCircle(radius - height / 2, angle)));
  return {
    kind: "path",
    path: paths.join(""),
    bounds: { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius },
  };
}

function readMarkers(reader: LayerReader): LayerPart {
  const count = reader.getNumber("m_count", 12);
  const angles = listIndexes(reader, count).map((index) => (index * 360) / count);
  const size = [reader.getNumber("m_width"), reader.getNumber("m_height")] as const;
  return { content: createMarks(reader, reader.getChoice("shape", SHAPE_NAMES), size, angles) };
}

function readClockMarkers(reader: LayerReader): LayerPart[] {
  const angles = listIndexes(reader, 60).map((minute) => minute * 6);
  const hourAngles = angles.filter((angle) => angle % 30 === 0);
  const minuteAngles = angles.filter((angle) => angle % 30 !== 0);
  const hourSize = HOUR_MARK_SIZES[reader.getChoice("m_hour", MARK_SIZE_NAMES)];
  const minuteSize = MINUTE_MARK_SIZES[reader.getChoice("m_minute", MARK_SIZE_NAMES)];
  return [
    { content: createMarks(reader, "Square", minuteSize, minuteAngles), color: reader.getColor("color2") },
    { content: createMarks(reader, "Square", hourSize, hourAngles) },
  ];
}

export function readLayerParts(reader: LayerReader): LayerPart[] {
  switch (reader.getRaw("type")) {
    case "shape":
      return [readShape(reader)];
    case "image":
    case "image_gif":
      return readImage(reader, WHOLE_IMAGE);
    case "image_cond":
      return readSprite(reader);
    case "text":
      return [createTextPart(reader, { kind: "block", text: readText(reader), anchor: reader.getAnchor() })];
    case "text_curved":
      return [readCurvedText(reader)];
    case "text_ring":
      return readTextRing(reader);
    case "markers":
      return [readMarkers(reader)];
    case "markers_hm":
      return readClockMarkers(reader);
    default:
      reader.reportUnsupported();
      return [];
  }
}
