import { useQuery } from "@tanstack/react-query";
import type { WatchFace } from "../Model/Collection/WatchFace";
import { getPartPath } from "../Model/Format/hostLayout";
import type { Workspace } from "../Model/Workspace";
import { useWorkspace } from "./storeHooks";

async function loadThumbnail({ cache, host, directoryKey }: Workspace, face: WatchFace): Promise<string | null> {
  if (!face.parts.includes("preview")) return null;
  const path = `thumbnails/${directoryKey}/${face.id}-${face.definitionHash}.jpg`;
  if (!(await cache.stat(path))) await cache.write(path, await host.read(getPartPath(face.id, "preview")));
  return cache.getUri(path);
}

/** The URI of the face's cached thumbnail, or null while there is none. */
export function useThumbnail(face: WatchFace): string | null {
  const workspace = useWorkspace();
  const queryKey = ["thumbnail", workspace.directoryKey, face.id, face.definitionHash];
  return useQuery({ queryKey, queryFn: () => loadThumbnail(workspace, face), staleTime: Infinity }).data ?? null;
}
