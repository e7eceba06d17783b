export type SqlValue = string | number | Uint8Array | null;

export interface Statement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite database. Calls take effect in the order in which they are made. */
export interface Database {
  /** Runs one statement outside a transaction and returns its rows. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  execute(statements: Statement[]): Promise<void>;
}
