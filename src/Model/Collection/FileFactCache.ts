import type { Database } from "../../Services/Database";

interface FactRow {
  path: string;
  fingerprint: string;
  value_json: string;
}

/** Values that are expensive to derive from a file, such as its hash, kept in SQLite until the file changes. */
export class FileFactCache<Value> {
  private constructor(
    private readonly database: Database,
    private readonly kind: string,
    private readonly rowsByPath: Map<string, FactRow>,
  ) {}

  static async load<Value>(database: Database, kind: string): Promise<FileFactCache<Value>> {
    const rows = await database.query<FactRow>("SELECT path, fingerprint, value_json FROM file_facts WHERE kind = ?", [
      kind,
    ]);
    return new FileFactCache(database, kind, new Map(rows.map((row) => [row.path, row])));
  }

  /** The stored value if it was computed for `fingerprint`; otherwise the result of `compute`, which is stored. */
  async get(path: string, fingerprint: string, compute: () => Promise<Value>): Promise<Value> {
    const storedRow = this.rowsByPath.get(path);
    if (storedRow?.fingerprint === fingerprint) return JSON.parse(storedRow.value_json) as Value;

    const value = await compute();
    const row = { path, fingerprint, value_json: JSON.stringify(value) };
    this.rowsByPath.set(path, row);
    await this.database.execute([
      {
        sql: "INSERT OR REPLACE INTO file_facts (kind, path, fingerprint, value_json) VALUES (?, ?, ?, ?)",
        parameters: [this.kind, path, fingerprint, row.value_json],
      },
    ]);
    return value;
  }
}
