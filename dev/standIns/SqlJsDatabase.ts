import type { Database as SqlJsConnection } from "sql.js";
import type { Database, SqlValue, Statement } from "../../src/Services/Database";

/** SQLite compiled to WebAssembly, in memory, in place of expo-sqlite. */
export class SqlJsDatabase implements Database {
  constructor(private readonly connection: SqlJsConnection) {}

  async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = this.connection.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  async execute(statements: Statement[]): Promise<void> {
    this.connection.run("BEGIN");
    try {
      for (const { sql, parameters = [] } of statements) this.connection.run(sql, parameters);
      this.connection.run("COMMIT");
    } catch (error) {
      this.connection.run("ROLLBACK");
      throw error;
    }
  }
}

/** An `openDatabase` that returns the same database for the same file name, as a disk would. */
export function createDatabaseOpener(
  createConnection: () => Promise<SqlJsConnection>,
): (fileName: string) => Promise<Database> {
  const databasesByFileName = new Map<string, Promise<Database>>();
  return (fileName) => {
    const database =
      databasesByFileName.get(fileName) ?? createConnection().then((connection) => new SqlJsDatabase(connection));
    databasesByFileName.set(fileName, database);
    return database;
  };
}
