import type { Database, SqlValue, Statement } from "../Services/Database";
import { Mutex } from "../Services/Mutex";

interface PreparedStatement {
  executeAsync(parameters: SqlValue[]): Promise<unknown>;
}

/** The part of expo-sqlite's SQLiteDatabase that is used here. */
export interface SqliteConnection {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  prepareAsync(sql: string): Promise<PreparedStatement>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

class ExpoDatabase implements Database {
  /** expo-sqlite runs calls on a thread pool, and a call that overlaps a transaction becomes part of it. */
  private readonly mutex = new Mutex();
  /** A statement that is prepared already takes one native call instead of three. */
  private readonly statementsBySql = new Map<string, PreparedStatement>();

  constructor(private readonly connection: SqliteConnection) {}

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.mutex.run(() => this.connection.getAllAsync<Row>(sql, parameters));
  }

  execute(statements: Statement[]): Promise<void> {
    return this.mutex.run(() =>
      this.connection.withTransactionAsync(async () => {
        for (const { sql, parameters = [] } of statements) {
          const statement = this.statementsBySql.get(sql) ?? (await this.connection.prepareAsync(sql));
          this.statementsBySql.set(sql, statement);
          await statement.executeAsync(parameters);
        }
      }),
    );
  }
}

/** Returns `AppServices.openDatabase`. A file is opened once, so that all calls to it share one order. */
export function createDatabaseOpener(
  openConnection: (fileName: string) => Promise<SqliteConnection>,
): (fileName: string) => Promise<Database> {
  const openingMutex = new Mutex();
  const databasesByFileName = new Map<string, Database>();
  return (fileName) =>
    openingMutex.run(async () => {
      const database = databasesByFileName.get(fileName) ?? new ExpoDatabase(await openConnection(fileName));
      databasesByFileName.set(fileName, database);
      return database;
    });
}
