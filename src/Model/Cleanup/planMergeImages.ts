import { getFileName, getPathKey } from "../../Services/paths";
import { getImagePath } from "../Collection/ResourceLookup";
import { getDisplayName, type WatchFace } from "../Collection/WatchFace";
import { groupItems } from "../collections";
import { assertDefinitionSize, decodeDefinition, parseDefinition } from "../Format/definition";
import { rewriteReferences } from "../Format/references";
import { encodeText } from "../Format/text";
import { keepsDeletedImages } from "../Operations/history";
import type { FileChange, OperationPlan, PlannedItem, Planner } from "../Operations/OperationPlan";
import type { Workspace } from "../Workspace";
import { findImageCopies, type ImageCopy } from "./findImageCopies";
import { readImageUsage } from "./ImageAsset";
import { RunVerifier } from "./RunVerifier";

/** Its items are the faces that use a copy, then the copies that no face uses, with their path as the id. */
export interface MergePlan extends OperationPlan {
  copiesByItemId: ReadonlyMap<string, ImageCopy[]>;
  keepsDeletedImages: boolean;
}

/** The copies that `plan.items` make redundant. One that a left-out face uses stays. */
export function findFreedCopies({ items, copiesByItemId }: MergePlan): ImageCopy[] {
  const itemIds = new Set(items.map((item) => item.id));
  const copies = new Set(items.flatMap((item) => copiesByItemId.get(item.id) ?? []));
  return [...copies].filter((copy) => copy.usedBy.every((id) => itemIds.has(id)));
}

async function assertStillIdentical(verifier: RunVerifier, copies: ImageCopy[]): Promise<void> {
  await verifier.readUsage();
  for (const { path, keptPath, hash } of copies) {
    for (const filePath of [keptPath, path]) {
      const cause = `${getFileName(filePath)} has changed or was removed in the meantime`;
      await verifier.assertUnchanged([{ path: filePath, hash }], cause);
    }
  }
}

async function prepareRewrite({ host }: Workspace, face: WatchFace, copies: ImageCopy[]): Promise<FileChange> {
  const keptNamesByKey = new Map(copies.map((copy) => [getPathKey(copy.path), getFileName(copy.keptPath)]));
  const images = new Map(
    face.imageRefs.map((name) => [name, keptNamesByKey.get(getPathKey(getImagePath(name))) ?? name]),
  );
  const rewrittenSource = rewriteReferences(decodeDefinition(await host.read(face.path)), { images });
  // Parsing the result proves it well-formed before anything is written.
  const content = encodeText(parseDefinition(rewrittenSource).source);
  assertDefinitionSize(content.length);
  return { area: "host", path: face.path, expectedHash: face.definitionHash, content };
}

function groupCopiesByItem(copies: ImageCopy[]): Map<string, ImageCopy[]> {
  const uses = copies.flatMap((copy) =>
    (copy.usedBy.length > 0 ? copy.usedBy : [copy.path]).map((id) => ({ id, copy })),
  );
  const usesById = groupItems(uses, (use) => use.id);
  return new Map([...usesById].map(([id, itemUses]) => [id, itemUses.map((use) => use.copy)]));
}

/** Points every face at the first of each group of identical images. It ignores the ids. */
export const planMergeImages: Planner<MergePlan> = async (workspace, _ids, control) => {
  const { usage, images } = await readImageUsage(workspace);
  const { copies, skipped } = await findImageCopies(workspace, usage, images, control);
  const copiesByItemId = groupCopiesByItem(copies);
  const verifier = new RunVerifier(workspace);

  function planFace(face: WatchFace): PlannedItem[] {
    const usedCopies = copiesByItemId.get(face.id);
    if (!usedCopies) return [];
    const item: PlannedItem = {
      id: face.id,
      title: getDisplayName(face),
      releasedResources: usedCopies.map(({ path, hash }) => ({ path, expectedHash: hash })),
      async prepareChanges() {
        await assertStillIdentical(verifier, usedCopies);
        return [await prepareRewrite(workspace, face, usedCopies)];
      },
    };
    return [item];
  }

  function planUnusedCopy(copy: ImageCopy): PlannedItem {
    return {
      id: copy.path,
      title: getFileName(copy.path),
      async prepareChanges() {
        await assertStillIdentical(verifier, [copy]);
        return [await verifier.prepareImageDeletion(copy)];
      },
    };
  }

  const unusedCopies = copies.filter((copy) => copy.usedBy.length === 0);
  return {
    action: "mergeImages",
    label: "Merge images",
    items: [...workspace.index.getFaces().flatMap(planFace), ...unusedCopies.map(planUnusedCopy)],
    skipped,
    copiesByItemId,
    keepsDeletedImages: keepsDeletedImages(workspace),
  };
};
