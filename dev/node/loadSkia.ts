import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import type { SkiaApi } from "../../src/Rendering/skiaApi";

/** The Skia API on Node, set up as the package's guide to headless use describes. */
export async function loadSkia(): Promise<SkiaApi> {
  await LoadSkiaWeb();
  return getSkiaExports().Skia as unknown as SkiaApi;
}
