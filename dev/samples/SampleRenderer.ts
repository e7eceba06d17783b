import fs from "node:fs";
import type { WatchFiles } from "../../src/Model/Format/archive";
import { FONTS_DIRECTORY } from "../../src/Model/Format/hostLayout";
import { applySplices, setAttribute } from "../../src/Model/Format/splices";
import { encodeText } from "../../src/Model/Format/text";
import { parseArchiveDefinition } from "../../src/Model/Install/InstallCandidate";
import type { Artwork } from "../../src/Model/PhotoWatch/artwork";
import { assembleWatch, type ImageFile, type WatchDraft } from "../../src/Model/PhotoWatch/assembleWatch";
import { renderPreview } from "../node/renderPreview";
import { FONT_MODULES } from "./kit/fonts";
import type { Sample } from "./sampleCollection";

/** Turns drafts into files. Equal artwork is drawn once and has one name, so faces come to share images. */
export class SampleRenderer {
  private readonly imagesByArtwork = new Map<string, ImageFile>();
  private readonly previewsByLayers = new Map<WatchDraft["layers"], WatchFiles["parts"]>();
  private imageCount = 0;

  constructor(private readonly encodeImage: (artwork: Artwork) => Uint8Array) {}

  async renderFace({
    face,
    isProtected,
    lacksPreview,
    hasOwnImageNames,
  }: Omit<Sample, "ageInDays">): Promise<WatchFiles> {
    const files = assembleWatch(face, (artwork) => {
      const image = this.renderImage(artwork);
      return hasOwnImageNames ? { ...image, name: this.allocateName(artwork) } : image;
    });
    for (const [font, fontModule] of Object.entries(FONT_MODULES)) {
      if (!hasLayerWith(face, "font", font)) continue;
      files.resources.set(`${FONTS_DIRECTORY}/${font}.ttf`, fs.readFileSync(require.resolve(fontModule)));
    }
    if (!lacksPreview) Object.assign(files.parts, await this.renderPreviews(face, files));
    // The marker comes last, because a protected face cannot be rendered.
    if (isProtected) {
      const { source, root } = parseArchiveDefinition(files);
      files.parts.definition = encodeText(applySplices(source, [setAttribute(root, "protection", "y")]));
    }
    return files;
  }

  renderImage(artwork: Artwork): ImageFile {
    const key = JSON.stringify(artwork);
    const image = this.imagesByArtwork.get(key) ?? {
      name: this.allocateName(artwork),
      content: this.encodeImage(artwork),
    };
    this.imagesByArtwork.set(key, image);
    return image;
  }

  /** Only a face with dim-only layers has a dim preview. */
  private async renderPreviews(face: WatchDraft, files: WatchFiles): Promise<WatchFiles["parts"]> {
    const previews = this.previewsByLayers.get(face.layers) ?? {
      preview: await renderPreview(files),
      ...(hasLayerWith(face, "display", "d") && { dimPreview: await renderPreview(files, { state: { isDim: true } }) }),
    };
    this.previewsByLayers.set(face.layers, previews);
    return previews;
  }

  private allocateName(artwork: Artwork): string {
    return `.img${++this.imageCount}${artwork.extension}`;
  }
}

function hasLayerWith(face: WatchDraft, attributeName: string, value: string): boolean {
  return face.layers.flat().some(({ attributes }) => attributes[attributeName] === value);
}
