/**
 * Turns `text_size` into a font size. The host's rule is not documented. This one is fitted to the stored previews of
 * ten fonts, and is within 10% for each.
 */
import type { SkFont, SkTypeface } from "@shopify/react-native-skia";
import { HINTING_NONE, runInScope, type SkiaApi } from "./skiaApi";

const CAP_HEIGHT_PER_TEXT_SIZE = 0.96;
const MIN_EM_PER_TEXT_SIZE = 1.26;
const MAX_EM_PER_TEXT_SIZE = 1.35;
/** A font whose capitals fill its em is exempt from the minimum. */
const FULL_CAP_HEIGHT_PER_EM = 0.95;
const DEFAULT_CAP_HEIGHT_PER_EM = 0.71;
const MEASURING_FONT_SIZE = 256;

export interface MeasuredTypeface {
  typeface: SkTypeface;
  capHeightPerEm: number;
}

/** Bisects for the top of "M" with glyph intercepts, the only outline query that native Skia and CanvasKit share. */
function measureCapHeight(skia: SkiaApi, typeface: SkTypeface): number {
  return runInScope((scope) => {
    const font = scope.add(skia.Font(typeface, MEASURING_FONT_SIZE));
    const glyphIds = font.getGlyphIDs("M");
    const limit = 2 * MEASURING_FONT_SIZE;
    let [low, high] = [0, limit];
    while (high - low > 1) {
      const height = (low + high) / 2;
      if (font.getGlyphIntercepts(glyphIds, [skia.Point(0, 0)], -limit, -height).length > 0) low = height;
      else high = height;
    }
    return glyphIds[0] && low > 0 ? low / MEASURING_FONT_SIZE : DEFAULT_CAP_HEIGHT_PER_EM;
  });
}

export function measureTypeface(skia: SkiaApi, typeface: SkTypeface): MeasuredTypeface {
  return { typeface, capHeightPerEm: measureCapHeight(skia, typeface) };
}

/** The caller disposes of `font`. */
export function createFont(
  skia: SkiaApi,
  { typeface, capHeightPerEm }: MeasuredTypeface,
  textSize: number,
): { font: SkFont; capHeight: number } {
  const minScale = capHeightPerEm < FULL_CAP_HEIGHT_PER_EM ? MIN_EM_PER_TEXT_SIZE : 0;
  const scale = Math.min(Math.max(CAP_HEIGHT_PER_TEXT_SIZE / capHeightPerEm, minScale), MAX_EM_PER_TEXT_SIZE);
  const font = skia.Font(typeface, textSize * scale);
  // setSubpixel is left out: the native binding throws on its boolean argument.
  font.setLinearMetrics(true);
  font.setHinting(HINTING_NONE);
  return { font, capHeight: textSize * scale * capHeightPerEm };
}
