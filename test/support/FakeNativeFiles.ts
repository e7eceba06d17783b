import {
  ACCESS_DENIED_CODE,
  type NativeDocuments,
  type NativePathFiles,
} from "../../modules/watchroll-files/NativeFiles";
import type { FileEntry } from "../../src/Services/FileStorage";
import { getDirectory, getExtension, getFileName, getStem } from "../../src/Services/paths";

export const SHARED_STORAGE = "/storage/emulated/0";

interface Node {
  /** In the case that it was created with. */
  path: string;
  /** Null for a directory. */
  content: Uint8Array | null;
  modifiedAt: number;
}

function describeNode({ path, content, modifiedAt }: Node): FileEntry {
  return { name: getFileName(path), isDirectory: content === null, sizeBytes: content?.length ?? 4096, modifiedAt };
}

/**
 * The Kotlin module over an in-memory, case-insensitive volume. The document functions follow Android's
 * FileSystemProvider; they show how the storages handle its behaviour, not that the Kotlin code is right.
 */
export class FakeNativeFiles implements NativePathFiles, NativeDocuments {
  isGrantRevoked = false;
  /** How the provider answers for a directory that it cannot read. */
  listingFailure: "none" | "error" | "empty" = "none";
  /** The provider of API 28 throws after a rename that took effect. */
  throwsAfterRename = false;
  canSetFileTime = true;
  listingCount = 0;
  private readonly nodesByKey = new Map<string, Node>();

  constructor() {
    this.createDirectories(SHARED_STORAGE);
  }

  createDirectories(path: string): void {
    if (path === "" || this.findNode(path)) return;
    this.createDirectories(getDirectory(path));
    this.putNode(path, null);
  }

  removeTree(path: string): void {
    for (const key of this.nodesByKey.keys()) {
      if (`${key}/`.startsWith(`${path.toLowerCase()}/`)) this.nodesByKey.delete(key);
    }
  }

  async statFile(path: string): Promise<FileEntry | null> {
    const node = this.findNode(path);
    return node ? describeNode(node) : null;
  }

  async listFiles(path: string): Promise<FileEntry[]> {
    this.listingCount++;
    if (this.listingFailure === "error" || this.getNode(path).content) throw new Error(`Cannot list ${path}`);
    const nodes = [...this.nodesByKey].filter(([key]) => getDirectory(key) === path.toLowerCase());
    return nodes.map(([, node]) => describeNode(node));
  }

  async readFile(path: string): Promise<Uint8Array> {
    const { content } = this.getNode(path);
    if (!content) throw new Error(`EISDIR: ${path}`);
    return content.slice();
  }

  async readFileRange(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return (await this.readFile(path)).slice(offset, offset + byteCount);
  }

  async writeFile(path: string, content: Uint8Array, isAppend: boolean): Promise<void> {
    this.createDirectories(getDirectory(path));
    const node = this.findNode(path);
    if (node?.content === null || this.getNode(getDirectory(path)).content) throw new Error(`Cannot open ${path}`);
    const keptContent = (isAppend && node?.content) || new Uint8Array();
    this.putNode(node?.path ?? path, new Uint8Array(Buffer.concat([keptContent, content])));
  }

  async renameFile(sourcePath: string, targetPath: string): Promise<void> {
    const node = this.getNode(sourcePath);
    this.nodesByKey.delete(sourcePath.toLowerCase());
    this.nodesByKey.set(targetPath.toLowerCase(), { ...node, path: targetPath });
  }

  async deleteFile(path: string): Promise<void> {
    this.removeTree(this.getNode(path).path);
  }

  async setFileTime(path: string, modifiedAt: number): Promise<boolean> {
    const node = this.findNode(path);
    if (!node || !this.canSetFileTime) return false;
    node.modifiedAt = modifiedAt;
    return true;
  }

  async statDocument(uri: string): Promise<FileEntry | null> {
    return this.statFile(this.resolveUri(uri));
  }

  async listDocuments(directoryUri: string): Promise<FileEntry[]> {
    const entries = await this.listFiles(this.resolveUri(directoryUri));
    return this.listingFailure === "empty" ? [] : entries;
  }

  async readDocument(uri: string): Promise<Uint8Array> {
    return this.readFile(this.resolveUri(uri));
  }

  async writeDocument(uri: string, content: Uint8Array): Promise<void> {
    await this.writeFile(this.getNode(this.resolveUri(uri)).path, content, false);
  }

  async createDocument(directoryUri: string, name: string, isDirectory: boolean): Promise<string> {
    const directory = this.getNode(this.resolveUri(directoryUri));
    if (directory.content) throw new Error(`ENOTDIR: ${directory.path}`);
    const path = this.chooseFreePath(directory.path, name);
    this.putNode(path, isDirectory ? null : new Uint8Array());
    return this.createUri(directoryUri, path);
  }

  async renameDocument(uri: string, name: string): Promise<string> {
    const sourcePath = this.resolveUri(uri);
    const targetPath = this.chooseFreePath(getDirectory(sourcePath), name);
    await this.renameFile(sourcePath, targetPath);
    if (this.throwsAfterRename) throw new Error(`FileNotFoundException: ${sourcePath}`);
    return this.createUri(uri, targetPath);
  }

  async deleteDocument(uri: string): Promise<void> {
    await this.deleteFile(this.resolveUri(uri));
  }

  async readDisplayName(uri: string): Promise<string | null> {
    return (await this.statDocument(uri))?.name ?? null;
  }

  async copyContent(sourceUri: string, targetUri: string): Promise<void> {
    await this.writeDocument(targetUri, await this.readDocument(sourceUri));
  }

  private resolveUri(uri: string): string {
    if (uri.startsWith("file://")) return decodeURIComponent(new URL(uri).pathname);
    if (this.isGrantRevoked) throw Object.assign(new Error("Permission Denial"), { code: ACCESS_DENIED_CODE });
    const documentId = decodeURIComponent(/\/document\/([^/?#]+)$/.exec(uri)?.[1] ?? "");
    if (!/^primary:(?!\/)/.test(documentId)) throw new Error(`Invalid document URI ${uri}`);
    return documentId.replace("primary:", `${SHARED_STORAGE}/`).replace(/\/$/, "");
  }

  private createUri(relatedUri: string, path: string): string {
    const documentId = path.replace(`${SHARED_STORAGE}/`, "primary:");
    return relatedUri.replace(/[^/]+$/, () => encodeURIComponent(documentId));
  }

  private chooseFreePath(directory: string, requestedName: string): string {
    const name = requestedName.replace(/["*/:<>?\\|\p{Cc}]/gu, "_");
    let path = `${directory}/${name}`;
    for (let copyNumber = 1; this.findNode(path); copyNumber++) {
      path = `${directory}/${getStem(name)} (${copyNumber})${getExtension(name)}`;
    }
    return path;
  }

  private findNode(path: string): Node | undefined {
    return this.nodesByKey.get(path.toLowerCase());
  }

  private getNode(path: string): Node {
    const node = this.findNode(path);
    if (!node) throw new Error(`ENOENT: ${path}`);
    return node;
  }

  private putNode(path: string, content: Uint8Array | null): void {
    this.nodesByKey.set(path.toLowerCase(), { path, content, modifiedAt: Date.now() });
  }
}
