export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite in the app, libsql in Node. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement. Each row is an array of its columns. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
