import { readIfPresent } from "../../Services/storageQueries";
import { isUnused, readResourceUsage, type ResourceUsage } from "../Collection/readResourceUsage";
import { SkipError } from "../errors";
import type { FileChange } from "../Operations/OperationPlan";
import type { Workspace } from "../Workspace";
import type { ImageAsset } from "./ImageAsset";

export interface HashedFile {
  path: string;
  /** The SHA-1, or null for a file that must not exist. */
  hash: string | null;
}

/**
 * Proves again, during the run, what a cleanup plan relies on: the user may have left the review open and worked in
 * the host app. Each fact is read once, when the first item needs it, and never from the stored hashes.
 */
export class RunVerifier {
  private usage: Promise<ResourceUsage> | undefined;
  private readonly hashesByPath = new Map<string, Promise<string | null>>();

  constructor(private readonly workspace: Workspace) {}

  /** It rejects while a step is pending, so every item of a plan that uses it must await it before its own step. */
  readUsage(): Promise<ResourceUsage> {
    return (this.usage ??= readResourceUsage(this.workspace));
  }

  /** Skips the item with `cause` unless each file still has its hash. */
  async assertUnchanged(files: HashedFile[], cause: string): Promise<void> {
    for (const { path, hash } of files) {
      const currentHash = this.hashesByPath.get(path) ?? this.readHash(path);
      this.hashesByPath.set(path, currentHash);
      if ((await currentHash) !== hash) throw new SkipError("failed", cause);
    }
  }

  /** The change that deletes `image`. Skips the item if a face has come to use it. */
  async prepareImageDeletion({ path, hash }: ImageAsset): Promise<FileChange> {
    const usage = await this.readUsage();
    const resource = usage.catalog.find(path);
    if (!resource) throw new SkipError("notApplicable", "Already gone");
    if (!isUnused(usage, resource)) throw new SkipError("notApplicable", "A watch has started using it");
    return { area: "host", path, expectedHash: hash, content: null };
  }

  private async readHash(path: string): Promise<string | null> {
    const content = await readIfPresent(this.workspace.host, path);
    return content && this.workspace.computeSha1(content);
  }
}
