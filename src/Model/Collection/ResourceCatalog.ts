import type { FileEntry } from "../../Services/FileStorage";
import { getDirectory, getExtension, getFileName, isSafeFileName } from "../../Services/paths";
import { getFingerprint, listFiles } from "../../Services/storageQueries";
import { groupItems } from "../collections";
import { isResourcePath, RESOURCE_DIRECTORIES } from "../Format/hostLayout";
import { isTemporaryPath } from "../temporaryPaths";
import type { Workspace } from "../Workspace";
import { FileFactCache } from "./FileFactCache";
import { ResourceLookup } from "./ResourceLookup";

/** An image, font or sound in the host directory. */
export interface Resource extends FileEntry {
  path: string;
}

function getSizeKey(path: string, sizeBytes: number): string {
  return `${getDirectory(path)}:${getExtension(path)}:${sizeBytes}`;
}

/** The host's resources as listed at one moment. Hashes are computed on demand and cached across runs. */
export class ResourceCatalog extends ResourceLookup<Resource> {
  private readonly resourcesBySizeKey: Map<string, Resource[]>;
  private readonly lookupsByPath = new Map<string, Promise<FileEntry | null>>();
  private readonly hashesByPath = new Map<string, Promise<string>>();

  private constructor(
    private readonly workspace: Workspace,
    private readonly hashCache: FileFactCache<string>,
    resources: Resource[],
  ) {
    super(resources);
    this.resourcesBySizeKey = groupItems(resources, (resource) => getSizeKey(resource.path, resource.sizeBytes));
  }

  static async load(workspace: Workspace): Promise<ResourceCatalog> {
    const resources: Resource[] = [];
    for (const directory of RESOURCE_DIRECTORIES) {
      for (const entry of await listFiles(workspace.host, directory)) {
        if (!isTemporaryPath(entry.name)) resources.push({ ...entry, path: `${directory}/${entry.name}` });
      }
    }
    return new ResourceCatalog(workspace, await FileFactCache.load(workspace.database, "sha1"), resources);
  }

  /** Like `find`, but asks the storage about an unlisted path: some FTP servers hide dot-files. */
  async resolve(path: string): Promise<Resource | undefined> {
    const listedResource = this.find(path);
    if (listedResource || !isResourcePath(path) || !isSafeFileName(getFileName(path))) {
      return listedResource;
    }
    const lookup = this.lookupsByPath.get(path) ?? this.workspace.host.stat(path);
    this.lookupsByPath.set(path, lookup);
    const entry = await lookup;
    return entry ? { ...entry, path } : undefined;
  }

  getHash(resource: Resource): Promise<string> {
    const { host, computeSha1 } = this.workspace;
    const { path } = resource;
    const hash =
      this.hashesByPath.get(path) ??
      this.hashCache.get(path, getFingerprint(resource), async () => computeSha1(await host.read(path)));
    this.hashesByPath.set(path, hash);
    return hash;
  }

  /** A listed resource with the given content, in the directory and with the extension of `path`. */
  async findByContent(path: string, sizeBytes: number, hash: string): Promise<Resource | undefined> {
    for (const candidate of this.resourcesBySizeKey.get(getSizeKey(path, sizeBytes)) ?? []) {
      if ((await this.getHash(candidate)) === hash) return candidate;
    }
    return undefined;
  }
}
