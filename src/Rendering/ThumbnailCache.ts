import { createStore } from "zustand/vanilla";
import type { WatchFace } from "../Model/Collection/WatchFace";
import { isWidgetLayer } from "../Model/Edits/Widgets/widgetLayers";
import { decodeDefinition, type Definition } from "../Model/Format/definition";
import { getPartPath } from "../Model/Format/hostLayout";
import { FACE_SIZE } from "../Model/Format/layers";
import { applySplices, setAttribute } from "../Model/Format/splices";
import { encodeText } from "../Model/Format/text";
import { readPreviewFiles } from "../Model/Preview/readPreviewFiles";
import { SHOWCASE_STATE } from "../Model/Preview/WatchState";
import type { Workspace } from "../Model/Workspace";
import { Mutex } from "../Services/Mutex";
import { listFiles } from "../Services/storageQueries";
import { renderFaceStill, shrinkImage } from "./renderStills";
import type { SkiaApi } from "./skiaApi";

export const THUMBNAIL_SIZE = 384;

/** Groups: the face's version, the hash of its appearance, and its id. */
const FILE_NAME = /^([\da-f]+-\d+)~([\da-f]+)~(.+)\.jpg$/;
const HASH_LENGTH = 12;

interface Thumbnail {
  path: string;
  version: string;
  /** Stays the same when only the title changes. */
  appearanceHash: string;
}

/** Changes with the definition, and with the size of the script or a stored preview. */
function getVersion(face: WatchFace): string {
  return `${face.definitionHash.slice(0, HASH_LENGTH)}-${face.sizeBytes}`;
}

/** One image file for each installed face, in the app's cache directory. File names hold all of its state. */
export class ThumbnailCache {
  /** By face id. A thumbnail stays until its replacement is ready. */
  readonly store = createStore<Record<string, Thumbnail>>(() => ({}));
  private readonly directory: string;
  private readonly mutexesById = new Map<string, Mutex>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly skia: SkiaApi,
    private readonly workspace: Workspace,
  ) {
    this.directory = `thumbnails/${workspace.directoryKey}`;
  }

  /** Finds the cached files, and deletes those of faces that are gone. It needs no access to the host directory. */
  load(): Promise<void> {
    this.loading ??= this.readDirectory().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  async isCurrent(face: WatchFace): Promise<boolean> {
    await this.load();
    const thumbnail = this.store.getState()[face.id];
    // Android clears the cache directory when space runs low.
    return thumbnail?.version === getVersion(face) && (await this.workspace.cache.stat(thumbnail.path)) !== null;
  }

  /** Brings the face's thumbnail up to date. Updates of one face run one after another. */
  update(face: WatchFace): Promise<void> {
    const mutex = this.mutexesById.get(face.id) ?? new Mutex();
    this.mutexesById.set(face.id, mutex);
    return mutex.run(async () => {
      if (!(await this.isCurrent(face))) await this.replaceThumbnail(face);
    });
  }

  private async readDirectory(): Promise<void> {
    const { cache, index } = this.workspace;
    const thumbnails: Record<string, Thumbnail> = {};
    for (const { name } of await listFiles(cache, this.directory)) {
      const path = `${this.directory}/${name}`;
      const [, version = "", appearanceHash = "", id = ""] = FILE_NAME.exec(name) ?? [];
      if (index.getFace(id) && !thumbnails[id]) thumbnails[id] = { path, version, appearanceHash };
      else await cache.delete(path);
    }
    this.store.setState(thumbnails);
  }

  private async replaceThumbnail(face: WatchFace): Promise<void> {
    const { cache, host, computeSha1 } = this.workspace;
    const content = await host.read(face.path);
    // The file changed after the last scan. The next scan brings a new version of the face, and with it a new request.
    if ((await computeSha1(content)) !== face.definitionHash) return;
    const definition = face.protected || face.unreadableCause !== null ? null : decodeDefinition(content);
    const untitledSource = definition && applySplices(definition.source, [setAttribute(definition.root, "name", "")]);
    const appearance = `${face.sizeBytes - content.length} ${untitledSource ?? face.definitionHash}`;
    const appearanceHash = (await computeSha1(encodeText(appearance))).slice(0, HASH_LENGTH);
    const version = getVersion(face);
    const path = `${this.directory}/${version}~${appearanceHash}~${face.id}.jpg`;

    const previous = this.store.getState()[face.id];
    const isReusable = previous?.appearanceHash === appearanceHash && (await cache.stat(previous.path));
    const picture = isReusable ? await cache.read(previous.path) : await this.createPicture(face, definition);
    if (!picture) return;
    await cache.write(`${path}.tmp`, picture);
    await cache.rename(`${path}.tmp`, path);
    this.store.setState({ [face.id]: { path, version, appearanceHash } });
    if (previous && previous.path !== path) await cache.delete(previous.path);
  }

  /** The host's own preview is the truest picture. Of this app's edits, only widgets change a bright face at rest. */
  private async createPicture(face: WatchFace, definition: Definition | null): Promise<Uint8Array | null> {
    const { skia, workspace } = this;
    if (face.parts.includes("preview") && !definition?.layers.some(isWidgetLayer)) {
      const picture = shrinkImage(skia, await workspace.host.read(getPartPath(face.id, "preview")), FACE_SIZE, "jpeg");
      if (picture) return picture;
    }
    if (!definition) return null;
    const [files, defaultFont] = await Promise.all([readPreviewFiles(workspace, face), workspace.readWidgetFont()]);
    return renderFaceStill(skia, files, { state: SHOWCASE_STATE, size: THUMBNAIL_SIZE, format: "jpeg", defaultFont });
  }
}
