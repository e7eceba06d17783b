import type { Database } from "../Services/Database";
import { UserError } from "./errors";

/** The statements that take schema version N to N + 1. Append to this list; never edit a released entry. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE watches (
       id TEXT PRIMARY KEY,
       installed_at INTEGER NOT NULL,
       fingerprint TEXT NOT NULL,
       read_at INTEGER NOT NULL,
       face_json TEXT
     )`,
    `CREATE TABLE file_facts (
       kind TEXT NOT NULL,
       path TEXT NOT NULL,
       fingerprint TEXT NOT NULL,
       value_json TEXT NOT NULL,
       PRIMARY KEY (kind, path)
     )`,
    `CREATE TABLE operations (
       id INTEGER PRIMARY KEY,
       action TEXT NOT NULL,
       label TEXT NOT NULL,
       started_at INTEGER NOT NULL,
       result_json TEXT
     )`,
    `CREATE TABLE steps (
       id INTEGER PRIMARY KEY,
       operation_id INTEGER NOT NULL,
       item_id TEXT,
       title TEXT NOT NULL,
       state TEXT NOT NULL,
       edits_json TEXT
     )`,
    `CREATE TABLE step_files (
       step_id INTEGER NOT NULL,
       position INTEGER NOT NULL,
       area TEXT NOT NULL,
       path TEXT NOT NULL,
       is_shared INTEGER NOT NULL,
       original_hash TEXT,
       new_hash TEXT,
       original_modified_at INTEGER,
       original_installed_at INTEGER,
       original_content BLOB,
       PRIMARY KEY (step_id, position)
     )`,
    "CREATE INDEX steps_by_operation ON steps (operation_id)",
    "CREATE INDEX steps_by_state ON steps (state)",
    "CREATE INDEX step_files_by_path ON step_files (path)",
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  // auto_vacuum returns the space of cleared undo data to the phone; it must be set before the first table exists.
  await database.query("PRAGMA auto_vacuum = FULL");
  await database.query("PRAGMA journal_mode = WAL");
  await database.query("PRAGMA synchronous = NORMAL");

  const [row] = await database.query<{ user_version: number }>("PRAGMA user_version");
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new UserError("This data is from a newer Watchroll. Update the app.");
  if (version === MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await database.execute(statements.map((sql) => ({ sql })));
}
