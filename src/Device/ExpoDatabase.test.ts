import Sqlite from "better-sqlite3";
import { setImmediate } from "node:timers/promises";
import { migrateDatabase } from "../Model/schema";
import type { Database, SqlValue } from "../Services/Database";
import { createDatabaseOpener, type SqliteConnection } from "./ExpoDatabase";

/** Real SQLite behind expo-sqlite's asynchronous interface, where other calls can run between two statements. */
async function openConnection(): Promise<SqliteConnection> {
  const sqlite = new Sqlite(":memory:");
  async function runStatement<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    await setImmediate();
    const statement = sqlite.prepare<SqlValue[], Row>(sql);
    if (statement.reader) return statement.all(...parameters);
    statement.run(...parameters);
    return [];
  }
  return {
    getAllAsync: runStatement,
    prepareAsync: async (sql) => ({ executeAsync: (parameters) => runStatement(sql, parameters) }),
    async withTransactionAsync(task) {
      try {
        await runStatement("BEGIN");
        await task();
        await runStatement("COMMIT");
      } catch (error) {
        await runStatement("ROLLBACK");
        throw error;
      }
    },
  };
}

const insertId = (id: number) => ({ sql: "INSERT INTO items VALUES (?)", parameters: [id] });
const readIds = (database: Database) => database.query("SELECT id FROM items");

async function openItems(): Promise<Database> {
  const database = await createDatabaseOpener(openConnection)("test.db");
  await database.query("CREATE TABLE items (id INTEGER PRIMARY KEY)");
  return database;
}

it("answers a query after the transaction that was started before it", async () => {
  const database = await openItems();
  const [, rows] = await Promise.all([database.execute([insertId(1), insertId(2)]), readIds(database)]);
  expect(rows).toEqual([{ id: 1 }, { id: 2 }]);
});

it("rolls back a failed transaction and keeps an overlapping one", async () => {
  const database = await openItems();
  await Promise.allSettled([database.execute([insertId(1), insertId(1)]), database.execute([insertId(2)])]);
  expect(await readIds(database)).toEqual([{ id: 2 }]);
});

it("runs the schema's pragmas outside a transaction", async () => {
  const database = await createDatabaseOpener(openConnection)("test.db");
  await migrateDatabase(database);
  expect(await database.query("PRAGMA auto_vacuum")).toEqual([{ auto_vacuum: 1 }]);
});

it("opens a file once", async () => {
  const openDatabase = createDatabaseOpener(openConnection);
  const [first, second] = await Promise.all([openDatabase("test.db"), openDatabase("test.db")]);
  expect(second).toBe(first);
});

it("opens a file again after a failed attempt", async () => {
  const openDatabase = createDatabaseOpener(jest.fn(openConnection).mockRejectedValueOnce(new Error("SQLITE_FULL")));
  await expect(openDatabase("test.db")).rejects.toThrow("SQLITE_FULL");
  await expect(openDatabase("test.db")).resolves.toBeDefined();
});
