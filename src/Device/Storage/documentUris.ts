/**
 * The URIs of Android's provider for internal storage and SD cards. Its document ids have the form "volume:path", so
 * the URI of a file follows from its path and no directory has to be listed to find it.
 */
const PROVIDER_URI = "content://com.android.externalstorage.documents";
const TREE_URI_PREFIX = `${PROVIDER_URI}/tree/`;

/** The id of the granted directory, or null if another provider, with opaque ids, granted `treeUri`. */
export function parseTreeId(treeUri: string): string | null {
  const encodedId = treeUri.startsWith(TREE_URI_PREFIX) && treeUri.slice(TREE_URI_PREFIX.length).split("/")[0];
  return encodedId ? decodeURIComponent(encodedId) : null;
}

export function createTreeUri(treeId: string): string {
  return TREE_URI_PREFIX + encodeURIComponent(treeId);
}

/** `path` is relative to the granted directory. */
export function createDocumentUri(treeId: string, path: string): string {
  const separator = path === "" || treeId.endsWith(":") ? "" : "/";
  return `${createTreeUri(treeId)}/document/${encodeURIComponent(treeId + separator + path)}`;
}

export function getDocumentName(documentUri: string): string {
  return decodeURIComponent(documentUri).replace(/^.*[/:]/, "");
}

/** The URI that makes the directory picker start at `directory`, which is relative to the root of shared storage. */
export function createInitialUri(directory: string): string {
  return `${PROVIDER_URI}/document/${encodeURIComponent(`primary:${directory}`)}`;
}
