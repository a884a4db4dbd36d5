import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { Database, TableName } from '@/db/database';
import { useServices } from './ServicesContext';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

function createQueryClient() {
  // Without `always`, React Query would stop reading the phone's own database when there is no signal.
  const local = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...local, staleTime: Infinity, gcTime: 60_000 }, mutations: local },
  });
}

/** After each write, reads again what is on screen and forgets the rest, so no screen opens on old data. */
function followDatabase(client: QueryClient, database: Database) {
  return database.onChange((written) => {
    const predicate = (query: Query) => query.meta?.tables.some((table) => written.has(table)) ?? false;
    client.removeQueries({ type: 'inactive', predicate });
    // A first read that is under way began before the write, and would otherwise count as fresh.
    void client.cancelQueries({ predicate }).then(() => client.invalidateQueries({ predicate }));
  });
}

export function StoredDataProvider({ children }: { children: ReactNode }) {
  const { database } = useServices();
  const [client] = useState(createQueryClient);
  useEffect(() => followDatabase(client, database), [client, database]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
