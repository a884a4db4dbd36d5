import type { SqlConnection, SqlValue } from '@/db/connection';
import Libsql from 'libsql';

export interface NodeConnection extends SqlConnection {
  close(): void;
}

export function openNodeConnection(file: string): NodeConnection {
  const sqlite = new Libsql(file);
  // Data in Node is thrown away, so no commit need wait for the disk. The journal still works.
  sqlite.exec('PRAGMA synchronous = OFF');
  return {
    execute: async (sql) => void sqlite.exec(sql),
    async query(sql, parameters) {
      const statement = sqlite.prepare(sql);
      if (statement.columns().length > 0) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    close: () => void sqlite.close(),
  };
}
