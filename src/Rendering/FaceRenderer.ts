import type { SkCanvas, SkImage } from "@shopify/react-native-skia";
import { isWidgetLayer } from "../Model/Edits/Widgets/widgetLayers";
import { decodeUnprotected, type WatchFiles } from "../Model/Format/archive";
import { FACE_SIZE, isSquareFace, type WatchSource } from "../Model/Format/layers";
import { decodeText } from "../Model/Format/text";
import { createDrawList } from "../Model/Preview/createDrawList";
import type { DrawItem, PreviewIssue } from "../Model/Preview/DrawList";
import { FaceEvaluator } from "../Model/Preview/FaceEvaluator";
import type { WatchState } from "../Model/Preview/WatchState";
import { FaceAssets } from "./FaceAssets";
import { ItemPainter } from "./ItemPainter";
import { FILTER_LINEAR, MIPMAP_NEAREST, runInScope, type SkiaApi } from "./skiaApi";

/** What a drawn frame shows. It is exact if `issues` is empty. */
export interface FrameReport {
  /** "stored" is the host's own preview with this app's widgets on top; "none" is a blank frame. */
  source: "live" | "stored" | "none";
  issues: PreviewIssue[];
}

/** The width and height of the result, centred on the origin. */
const FACE_BOUNDS = { x: -FACE_SIZE / 2, y: -FACE_SIZE / 2, width: FACE_SIZE, height: FACE_SIZE };

/** Draws one face. The script's variables persist from frame to frame. Call `dispose` after the last one. */
export class FaceRenderer {
  /** Null if the face is protected. */
  readonly watch: WatchSource | null;
  private readonly assets: FaceAssets;
  private evaluator: FaceEvaluator | null = null;

  /** Throws a DefinitionError if the definition is unreadable. `defaultFont` is the content of Roboto-Regular.ttf. */
  constructor(
    private readonly skia: SkiaApi,
    private readonly files: WatchFiles,
    defaultFont: Uint8Array,
  ) {
    const definition = decodeUnprotected(files);
    this.watch = definition && { definition, script: files.parts.script ? decodeText(files.parts.script) : "" };
    this.assets = new FaceAssets(skia, files.resources, defaultFont);
  }

  get isSquare(): boolean {
    return this.watch !== null && isSquareFace(this.watch.definition);
  }

  /** Fills the square from the canvas's origin to (`size`, `size`). The caller cuts it to the face's outline. */
  draw(canvas: SkCanvas, size: number, state: WatchState): FrameReport {
    canvas.save();
    try {
      canvas.scale(size / FACE_SIZE, size / FACE_SIZE);
      canvas.translate(FACE_SIZE / 2, FACE_SIZE / 2);
      return this.watch ? this.drawWatch(canvas, this.watch, state) : this.drawProtected(canvas, state);
    } finally {
      canvas.restore();
    }
  }

  dispose(): void {
    this.assets.dispose();
  }

  private drawProtected(canvas: SkCanvas, state: WatchState): FrameReport {
    const storedPreview = this.findStoredPreview(state.isDim);
    if (storedPreview) this.drawStoredPreview(canvas, storedPreview);
    return { source: storedPreview ? "stored" : "none", issues: ["protected"] };
  }

  private drawWatch(canvas: SkCanvas, watch: WatchSource, state: WatchState): FrameReport {
    const { definition } = watch;
    if (this.evaluator) this.evaluator.setState(state);
    else this.evaluator = new FaceEvaluator(watch, state);
    const drawList = createDrawList(definition, this.evaluator);
    const issues = [...new Set([...drawList.issues, ...drawList.items.flatMap((item) => this.findAssetIssues(item))])];

    const storedPreview = issues.length > 0 ? this.findStoredPreview(state.isDim) : null;
    if (storedPreview) {
      // Without the script, which may be what failed.
      const evaluator = new FaceEvaluator({ definition, script: "" }, state);
      this.drawStoredPreview(canvas, storedPreview);
      this.drawItems(canvas, createDrawList(definition, evaluator, definition.layers.filter(isWidgetLayer)).items);
      return { source: "stored", issues };
    }
    canvas.drawColor(this.skia.Color(drawList.backgroundColor));
    this.drawItems(canvas, drawList.items);
    return { source: "live", issues };
  }

  private findAssetIssues({ content }: DrawItem): PreviewIssue[] {
    if (content.kind === "image" && !this.assets.getImage(content.imageName)) return ["image"];
    return content.kind === "text" && !this.assets.hasFont(content.fontName) ? ["font"] : [];
  }

  private findStoredPreview(isDim: boolean): SkImage | null {
    const content = isDim ? this.files.parts.dimPreview : this.files.parts.preview;
    return content ? this.assets.openImage(content) : null;
  }

  private drawStoredPreview(canvas: SkCanvas, image: SkImage): void {
    const imageBounds = { x: 0, y: 0, width: image.width(), height: image.height() };
    canvas.drawImageRectOptions(image, imageBounds, FACE_BOUNDS, FILTER_LINEAR, MIPMAP_NEAREST);
  }

  private drawItems(canvas: SkCanvas, items: DrawItem[]): void {
    runInScope((scope) => {
      const painter = new ItemPainter(this.skia, canvas, this.assets, scope);
      for (const item of items) painter.drawItem(item);
    });
  }
}
