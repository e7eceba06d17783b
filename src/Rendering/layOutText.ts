import type { SkFont } from "@shopify/react-native-skia";
import type { Anchor, Placement, Rect, TextLayout } from "../Model/Preview/DrawList";
import { placeOnCircle } from "../Model/Preview/shapePaths";

/** `text` starts at `offsetX` on a baseline at `offsetY`, both relative to the placement. */
export interface TextRun extends Placement {
  text: string;
  offsetX: number;
  offsetY: number;
}

export interface LaidOutText {
  runs: TextRun[];
  bounds: Rect;
}

const ORIGIN: Placement = { x: 0, y: 0, rotation: 0 };

/** Sums the glyph widths, because native Skia's getTextWidth truncates each one to an integer. */
function measureWidth(font: SkFont, text: string): number {
  return text === "" ? 0 : font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

function createSquare(radius: number): Rect {
  return { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
}

function layOutBlock(font: SkFont, capHeight: number, text: string, anchor: Anchor): LaidOutText {
  const { ascent, descent, leading } = font.getMetrics();
  const lineHeight = descent - ascent + leading;
  const lines = text.split(/\r?\n/).map((line) => ({ line, width: measureWidth(font, line) }));
  const width = Math.max(...lines.map((line) => line.width));
  const height = capHeight + (lines.length - 1) * lineHeight;
  const bounds = { x: -anchor.x * width, y: -anchor.y * height, width, height };
  const runs = lines.map(({ line, width: lineWidth }, index) => ({
    ...ORIGIN,
    text: line,
    offsetX: -anchor.x * lineWidth,
    offsetY: bounds.y + capHeight + index * lineHeight,
  }));
  return { runs, bounds };
}

/** Centred at 12 o'clock, or upright at 6 o'clock. */
function layOutArc(font: SkFont, capHeight: number, text: string, radius: number, isAtTop: boolean): LaidOutText {
  const signedRadius = isAtTop ? radius : -radius;
  const offsetY = capHeight / 2;
  let distance = -measureWidth(font, text) / 2;
  const runs = [...text].map((character) => {
    const width = measureWidth(font, character);
    const angle = ((distance + width / 2) / (signedRadius || 1)) * (180 / Math.PI);
    distance += width;
    return { ...placeOnCircle(signedRadius, angle), text: character, offsetX: -width / 2, offsetY };
  });
  return { runs, bounds: createSquare(radius) };
}

/** Text is aligned by the height of its capitals, as in the host. */
export function layOutText(font: SkFont, capHeight: number, layout: TextLayout): LaidOutText {
  switch (layout.kind) {
    case "block":
      return layOutBlock(font, capHeight, layout.text, layout.anchor);
    case "arc":
      return layOutArc(font, capHeight, layout.text, layout.radius, layout.isAtTop);
    case "labels": {
      const offsetY = capHeight / 2;
      const runs = layout.labels.map((label) => ({ ...label, offsetX: -measureWidth(font, label.text) / 2, offsetY }));
      return { runs, bounds: createSquare(Math.max(0, ...runs.map(({ x, y }) => Math.hypot(x, y)))) };
    }
  }
}
