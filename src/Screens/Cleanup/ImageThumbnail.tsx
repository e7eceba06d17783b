import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppIcon } from "../../Components/AppIcon";
import { useAppTheme } from "../../Components/theme";
import type { ImageAsset } from "../../Model/Cleanup/ImageAsset";
import type { Workspace } from "../../Model/Workspace";
import { getExtension, joinPath } from "../../Services/paths";
import { listFiles } from "../../Services/storageQueries";
import { useWorkspace } from "../../State/storeHooks";

const COPIES_DIRECTORY = "review-images";

/** An image view cannot read the host directory over FTP, so it shows a copy in the cache. */
async function copyToCache({ cache, host }: Workspace, { path, hash }: ImageAsset): Promise<string> {
  const cachePath = joinPath(COPIES_DIRECTORY, hash + getExtension(path));
  if (!(await cache.stat(cachePath))) await cache.write(cachePath, await host.read(path));
  return cache.getUri(cachePath);
}

async function deleteCopies({ cache }: Workspace): Promise<void> {
  for (const { name } of await listFiles(cache, COPIES_DIRECTORY)) await cache.delete(joinPath(COPIES_DIRECTORY, name));
}

/** Deletes the thumbnails' copies when the review closes, or they would take the space that cleanup frees. */
export function useThumbnailCleanup(): void {
  const workspace = useWorkspace();
  // A copy that cannot be deleted now is deleted after the next review.
  useEffect(() => () => void deleteCopies(workspace).catch(() => undefined), [workspace]);
}

/** Hands and markers are often white or black on transparency. A mid-grey ground shows both. */
export function ImageThumbnail({ image, size }: { image: ImageAsset; size: number }): ReactElement {
  const { palette } = useAppTheme();
  const workspace = useWorkspace();
  const { data: uri, isError } = useQuery({
    queryKey: ["reviewImage", image.hash],
    queryFn: () => copyToCache(workspace, image),
    gcTime: 0,
  });
  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: palette.fieldOutline }]}>
      {uri && <Image source={{ uri }} resizeMode="contain" resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      {isError && <AppIcon name="image-off-outline" size={size / 2} color={palette.dialog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: 8, overflow: "hidden" },
});
