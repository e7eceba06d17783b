import type { ModelServices } from "../Services/AppServices";
import type { Database } from "../Services/Database";
import type { FileStorage } from "../Services/FileStorage";
import { Mutex } from "../Services/Mutex";
import { WatchIndex } from "./Collection/WatchIndex";
import { encodeText } from "./Format/text";
import { Journal } from "./Operations/Journal";
import { migrateDatabase } from "./schema";

/** The host app's directory, as one access mode reaches it. */
export interface HostConnection {
  /** Differs between directories. Each one gets its own index, journal and undo data. */
  directoryId: string;
  host: FileStorage;
  /** The system's downloads directory, if this access mode reaches it. */
  downloads: FileStorage | null;
}

export type StorageArea = "host" | "documents" | "downloads";

/** Everything that the model needs to work on one host directory. */
export interface Workspace extends HostConnection, Omit<ModelServices, "openDatabase"> {
  /** A short form of `directoryId` that is safe in a file name. */
  directoryKey: string;
  database: Database;
  index: WatchIndex;
  journal: Journal;
  /** Held by every scan, plan and run, so that none sees another's half-written files. */
  mutex: Mutex;
}

/** Opens the stored index and journal. It does not touch the host directory, so it works without access. */
export async function openWorkspace(services: ModelServices, connection: HostConnection): Promise<Workspace> {
  const { documents, cache, computeSha1, readWidgetFont } = services;
  const directoryKey = (await computeSha1(encodeText(connection.directoryId))).slice(0, 16);
  const database = await services.openDatabase(`collection-${directoryKey}.db`);
  await migrateDatabase(database);
  return {
    ...connection,
    documents,
    cache,
    computeSha1,
    readWidgetFont,
    directoryKey,
    database,
    index: await WatchIndex.load(database),
    journal: await Journal.load(database),
    mutex: new Mutex(),
  };
}

export function getStorage(workspace: Workspace, area: StorageArea): FileStorage {
  const storage = workspace[area];
  if (!storage) throw new Error(`Storage area "${area}" is not reachable in this access mode`);
  return storage;
}
