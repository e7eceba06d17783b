import type { Database, Statement } from "../../Services/Database";
import type { WatchFace } from "./WatchFace";

export interface IndexEntry {
  id: string;
  installedAt: number;
  /** The sizes and times of the face's files when they were read; "" forces a read. */
  fingerprint: string;
  readAt: number;
  /** Null between an install and the next scan. */
  face: WatchFace | null;
}

interface WatchRow {
  id: string;
  installed_at: number;
  fingerprint: string;
  read_at: number;
  face_json: string | null;
}

function createSaveStatement({ id, installedAt, fingerprint, readAt, face }: IndexEntry): Statement {
  return {
    sql: "INSERT OR REPLACE INTO watches (id, installed_at, fingerprint, read_at, face_json) VALUES (?, ?, ?, ?, ?)",
    parameters: [id, installedAt, fingerprint, readAt, face && JSON.stringify(face)],
  };
}

function compareNewestFirst(left: WatchFace, right: WatchFace): number {
  return right.installedAt - left.installedAt || (left.id < right.id ? 1 : -1);
}

/** The installed faces as last scanned: in memory for the screens, and in SQLite for the next start. */
export class WatchIndex {
  private readonly listeners = new Set<() => void>();
  private sortedFaces: WatchFace[] | null = null;

  private constructor(
    private readonly database: Database,
    private readonly entries: Map<string, IndexEntry>,
  ) {}

  static async load(database: Database): Promise<WatchIndex> {
    const entries = new Map<string, IndexEntry>();
    for (const row of await database.query<WatchRow>("SELECT * FROM watches")) {
      const face = row.face_json === null ? null : (JSON.parse(row.face_json) as WatchFace);
      const { id, fingerprint } = row;
      entries.set(id, { id, installedAt: row.installed_at, fingerprint, readAt: row.read_at, face });
    }
    return new WatchIndex(database, entries);
  }

  /** Newest first. The same array is returned until the index changes. */
  getFaces(): WatchFace[] {
    this.sortedFaces ??= [...this.entries.values()].flatMap((entry) => entry.face ?? []).sort(compareNewestFirst);
    return this.sortedFaces;
  }

  getFace(id: string): WatchFace | undefined {
    return this.entries.get(id)?.face ?? undefined;
  }

  getEntry(id: string): IndexEntry | undefined {
    return this.entries.get(id);
  }

  getIds(): string[] {
    return [...this.entries.keys()];
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async update(savedEntries: IndexEntry[], removedIds: string[]): Promise<void> {
    if (savedEntries.length + removedIds.length === 0) return;
    await this.database.execute([
      ...savedEntries.map(createSaveStatement),
      ...removedIds.map((id) => ({ sql: "DELETE FROM watches WHERE id = ?", parameters: [id] })),
    ]);
    for (const entry of savedEntries) this.entries.set(entry.id, entry);
    for (const id of removedIds) this.entries.delete(id);
    this.sortedFaces = null;
    for (const listener of this.listeners) listener();
  }

  /**
   * Makes the next scan read the face again, even if a coarse file time hides the change. Returns the statement that
   * stores this, for the transaction that completes the change.
   */
  invalidate(id: string, installedAt: number | undefined): Statement {
    const previous = this.entries.get(id);
    const entry: IndexEntry = {
      id,
      installedAt: installedAt ?? previous?.installedAt ?? Date.now(),
      fingerprint: "",
      readAt: 0,
      face: previous?.face ?? null,
    };
    this.entries.set(id, entry);
    return {
      sql: `INSERT INTO watches (id, installed_at, fingerprint, read_at) VALUES (?, ?, '', 0)
            ON CONFLICT (id) DO UPDATE SET installed_at = excluded.installed_at, fingerprint = '', read_at = 0`,
      parameters: [id, entry.installedAt],
    };
  }
}
