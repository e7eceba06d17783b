import type { WatchFiles } from "../../src/Model/Format/archive";
import { FACE_SIZE } from "../../src/Model/Format/layers";
import { SHOWCASE_STATE, type WatchState } from "../../src/Model/Preview/WatchState";
import { renderFaceStill } from "../../src/Rendering/renderStills";
import type { ImageFormatName } from "../../src/Rendering/skiaApi";
import { loadSkia } from "./loadSkia";
import { readWidgetFont } from "./nodeRuntime";

export interface PreviewOptions {
  /** Replaces fields of SHOWCASE_STATE. */
  state?: Partial<WatchState>;
  /** The width and height in pixels. */
  size?: number;
  format?: ImageFormatName;
}

/** Renders a face to an image file with the app's own drawing code. */
export async function renderPreview(files: WatchFiles, options: PreviewOptions = {}): Promise<Uint8Array> {
  const { state, size = FACE_SIZE, format = "jpeg" } = options;
  const [skia, defaultFont] = await Promise.all([loadSkia(), readWidgetFont()]);
  return renderFaceStill(skia, files, { state: { ...SHOWCASE_STATE, ...state }, size, format, defaultFont });
}
