import type { SqlConnection, SqlValue } from '@/db/connection';
import Libsql from 'libsql';

export interface NodeConnection extends SqlConnection {
  close(): void;
}

export function openNodeConnection(file: string, pragmas = ''): NodeConnection {
  const sqlite = new Libsql(file);
  sqlite.exec(pragmas);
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
