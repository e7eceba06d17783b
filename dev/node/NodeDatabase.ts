import Sqlite from "better-sqlite3";
import type { Database, SqlValue, Statement } from "../../src/Services/Database";

/** A SQLite file on the development machine. */
export class NodeDatabase implements Database {
  private readonly connection: Sqlite.Database;
  private readonly statementsBySql = new Map<string, Sqlite.Statement<SqlValue[]>>();

  constructor(filePath: string) {
    this.connection = new Sqlite(filePath);
  }

  async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = this.connection.prepare<SqlValue[], Row>(sql);
    if (statement.reader) return statement.all(...parameters);
    statement.run(...parameters);
    return [];
  }

  async execute(statements: Statement[]): Promise<void> {
    this.connection.transaction(() => {
      for (const { sql, parameters = [] } of statements) {
        const statement = this.statementsBySql.get(sql) ?? this.connection.prepare<SqlValue[]>(sql);
        this.statementsBySql.set(sql, statement);
        statement.run(...parameters);
      }
    })();
  }
}
