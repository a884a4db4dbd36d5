import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { SqlConnection, SqlValue } from './connection';
import { migrate } from './migrate';
import type * as schema from './schema';
import { inTransaction } from './transaction';

export type Db = SqliteRemoteDatabase;
export type TableName = keyof typeof schema;
type ChangeListener = (tables: ReadonlySet<TableName>) => void;

/**
 * One connection behind one queue, since a write made during someone else's failing transaction would
 * report success and be rolled back. Work must therefore never call `read` or `write` itself.
 */
export interface Database {
  /** Connects and migrates. Everything else waits for it, and a failed attempt can be repeated. */
  open(): Promise<void>;
  read<Result>(work: (db: Db) => PromiseLike<Result>): Promise<Result>;
  /** Runs the work in a transaction, then tells listeners which tables it wrote to. */
  write<Result>(work: (db: Db) => PromiseLike<Result>): Promise<Result>;
  onChange(listener: ChangeListener): () => void;
}

const WRITTEN_TABLE = /^(?:insert into|update|delete from) "(\w+)"/;

export function createDatabase(connect: () => Promise<SqlConnection>): Database {
  const enqueue = pLimit(1);
  const listeners = new Set<ChangeListener>();
  let written = new Set<TableName>();
  let session: { connection: SqlConnection; db: Db } | undefined;

  async function startSession() {
    const connection = await connect();
    await migrate(connection);
    await connection.execute('PRAGMA foreign_keys = ON');
    const db = drizzle(async (sql, parameters, method) => {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table as TableName);
      const rows = await connection.query(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    });
    return { connection, db };
  }
  const opened = async () => (session ??= await startSession());

  return {
    open: () => enqueue(async () => void (await opened())),
    read: (work) => enqueue(async () => work((await opened()).db)),
    write: (work) =>
      enqueue(async () => {
        const { connection, db } = await opened();
        written = new Set();
        const result = await inTransaction(connection, () => work(db));
        if (written.size > 0) listeners.forEach((listener) => listener(written));
        return result;
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
