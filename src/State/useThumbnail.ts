import { Skia } from "@shopify/react-native-skia";
import { useQuery } from "@tanstack/react-query";
import { fromByteArray } from "base64-js";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { Resource } from "../Model/Collection/ResourceCatalog";
import type { WatchFace } from "../Model/Collection/WatchFace";
import { readArchive } from "../Model/Format/archive";
import type { DescribedFile } from "../Model/Install/planFileOperations";
import { SHOWCASE_STATE } from "../Model/Preview/WatchState";
import type { Workspace } from "../Model/Workspace";
import { renderFaceStill, shrinkImage } from "../Rendering/renderStills";
import { THUMBNAIL_SIZE, ThumbnailCache } from "../Rendering/ThumbnailCache";
import { ThumbnailQueue } from "../Rendering/ThumbnailQueue";
import { getFingerprint } from "../Services/storageQueries";
import { useConnection, useHasHostAccess, useWorkspace } from "./storeHooks";

const IMAGE_THUMBNAIL_SIZE = 192;

const queue = new ThumbnailQueue();
const caches = new WeakMap<Workspace, ThumbnailCache>();

function getThumbnailCache(workspace: Workspace): ThumbnailCache {
  const cache = caches.get(workspace) ?? new ThumbnailCache(Skia, workspace);
  caches.set(workspace, cache);
  return cache;
}

/** The URI of the face's cached thumbnail, or null while there is none. */
export function useThumbnail(face: WatchFace): string | null {
  const workspace = useWorkspace();
  const connectionStatus = useConnection((state) => state.status);
  const hasHostAccess = useHasHostAccess();
  const cache = getThumbnailCache(workspace);
  useEffect(() => {
    const abortController = new AbortController();
    const updateThumbnail = async () => {
      if (!(await cache.isCurrent(face)) && hasHostAccess)
        await queue.run(() => cache.update(face), abortController.signal);
    };
    // After a failure the row keeps its old picture or its icon. The next change of connectionStatus tries again.
    updateThumbnail().catch(() => undefined);
    return () => abortController.abort();
  }, [cache, face, hasHostAccess, connectionStatus]);
  const path = useStore(cache.store, (thumbnails) => thumbnails[face.id]?.path);
  return path ? workspace.cache.getUri(path) : null;
}

/** For pictures too rare to keep on disk. Image views detect the format from the content. */
function useMemoryThumbnail(
  key: string[],
  isEnabled: boolean,
  render: () => Promise<Uint8Array | null>,
): string | null {
  const { data } = useQuery({
    queryKey: ["thumbnail", ...key],
    queryFn: async ({ signal }) => {
      const content = await queue.run(render, signal);
      return content && `data:image/png;base64,${fromByteArray(content)}`;
    },
    enabled: isEnabled,
    staleTime: Infinity,
  });
  return data ?? null;
}

/** The URI of a small copy of an installed image, or null while there is none. */
export function useImageThumbnail(image: Resource): string | null {
  const { host, directoryKey } = useWorkspace();
  return useMemoryThumbnail([directoryKey, image.path, getFingerprint(image)], useHasHostAccess(), async () =>
    shrinkImage(Skia, await host.read(image.path), IMAGE_THUMBNAIL_SIZE, "png"),
  );
}

/** The URI of an archive's stored preview, or of a drawing if it has none. */
export function useArchiveThumbnail(file: DescribedFile): string | null {
  const { cache, readWidgetFont } = useWorkspace();
  const { details } = file;
  const needsDrawing = details?.thumbnailPath === null && details.invalidCause === null && !details.protected;
  const drawingUri = useMemoryThumbnail([file.id, file.fingerprint], needsDrawing, async () => {
    const [files, defaultFont] = await Promise.all([file.readContent().then(readArchive), readWidgetFont()]);
    return renderFaceStill(Skia, files, { state: SHOWCASE_STATE, size: THUMBNAIL_SIZE, format: "jpeg", defaultFont });
  });
  return details?.thumbnailPath ? cache.getUri(details.thumbnailPath) : drawingUri;
}
