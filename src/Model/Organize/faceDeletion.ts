/** The deletion of one face, as Delete and Duplicates both do it. */
import { getDirectory } from "../../Services/paths";
import { readIfPresent } from "../../Services/storageQueries";
import type { WatchFace } from "../Collection/WatchFace";
import { SkipError } from "../errors";
import { MAX_DEFINITION_BYTES } from "../Format/definition";
import { getPartPath, IMAGES_DIRECTORY } from "../Format/hostLayout";
import { readDefinitionHeader } from "../Format/protection";
import type { FileChange } from "../Operations/OperationPlan";
import { assertNotProtected } from "../Operations/planOperation";
import type { Workspace } from "../Workspace";

/** The SHA-1 of a face's definition and script when they were planned. */
export interface SourceHashes {
  definition: string;
  script?: string;
}

/** The scan stores no hash for a definition that is too large, or that it failed to read. */
async function readUnindexedHash({ host, computeSha1 }: Workspace, face: WatchFace): Promise<string> {
  const content = await host.read(face.path);
  // After a failed read, the index cannot tell whether the face is protected.
  if (content.length <= MAX_DEFINITION_BYTES) throw new SkipError("failed", "Couldn't be read just now. Try again.");
  assertNotProtected({ protected: readDefinitionHeader(content).isProtected });
  return computeSha1(content);
}

export async function readSourceHashes(workspace: Workspace, face: WatchFace): Promise<SourceHashes> {
  const { host, computeSha1 } = workspace;
  const definition = face.definitionHash || (await readUnindexedHash(workspace, face));
  if (!face.parts.includes("script")) return { definition };
  return { definition, script: await computeSha1(await host.read(getPartPath(face.id, "script"))) };
}

/** The definition goes first, so that the host app never lists a face that lacks its script. */
export async function prepareFaceDeletion(
  { host, computeSha1 }: Workspace,
  face: WatchFace,
  hashes: SourceHashes,
): Promise<FileChange[]> {
  const changes: FileChange[] = [];
  for (const part of [...face.parts].reverse()) {
    const path = getPartPath(face.id, part);
    const plannedHash = part === "definition" || part === "script" ? hashes[part] : undefined;
    // Previews are read only now, so that the Confirm dialog does not wait for them.
    const preview = plannedHash ? null : await readIfPresent(host, path);
    const expectedHash = plannedHash ?? (preview && (await computeSha1(preview)));
    if (expectedHash) changes.push({ area: "host", path, expectedHash, content: null });
  }
  return changes;
}

/** Fonts and sounds stay when their last face is deleted: the host app offers its stock ones to every new face. */
export function isImageFile({ path }: { path: string }): boolean {
  return getDirectory(path) === IMAGES_DIRECTORY;
}
