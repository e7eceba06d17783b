import { computeInstalledContentHash } from "../Collection/contentHash";
import type { ResourceCatalog } from "../Collection/ResourceCatalog";
import type { WatchFace } from "../Collection/WatchFace";
import { groupItems } from "../collections";
import type { Workspace } from "../Workspace";

/** Tells whether a face is installed. Only installed faces with the same title are read and hashed. */
export class InstalledMatcher {
  private readonly facesByTitle: Map<string, WatchFace[]>;
  private readonly hashesById = new Map<string, Promise<string | null>>();

  constructor(
    private readonly workspace: Workspace,
    private readonly catalog: ResourceCatalog,
  ) {
    this.facesByTitle = groupItems(workspace.index.getFaces(), (face) => face.title);
  }

  hasTitle(title: string): boolean {
    return this.facesByTitle.has(title);
  }

  async isInstalled(title: string, contentHash: string): Promise<boolean> {
    for (const face of this.facesByTitle.get(title) ?? []) {
      const hash = this.hashesById.get(face.id) ?? computeInstalledContentHash(this.workspace, this.catalog, face);
      this.hashesById.set(face.id, hash);
      if ((await hash) === contentHash) return true;
    }
    return false;
  }
}
