import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { WatchFace } from "../Model/Collection/WatchFace";
import type { WatchFiles } from "../Model/Format/archive";
import { readPreviewFiles, replaceDimPreview } from "../Model/Preview/readPreviewFiles";
import { useHasHostAccess, useWorkspace } from "./storeHooks";

/** The files to draw an installed face from. Nothing is read without access, or for an unreadable face. */
export function usePreviewFiles(face: WatchFace): UseQueryResult<WatchFiles> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ["previewFiles", workspace.directoryKey, face.id, face.definitionHash, face.sizeBytes],
    queryFn: async () => {
      const files = await readPreviewFiles(workspace, face);
      return face.dimMode === "bright" && !face.protected ? replaceDimPreview(files) : files;
    },
    enabled: useHasHostAccess() && (face.protected || face.unreadableCause === null),
    // A face can hold megabytes of images.
    gcTime: 0,
  });
}
