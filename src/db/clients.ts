import { eq } from 'drizzle-orm';
import type { Client } from '@/types/business';
import type { Db } from './database';
import { clients } from './schema';

export const selectClients = (db: Db) => db.select().from(clients).orderBy(clients.name, clients.id);

export const upsertClient = (db: Db, client: Client) =>
  db.insert(clients).values(client).onConflictDoUpdate({ target: clients.id, set: client });

export const deleteClientRow = (db: Db, clientId: string) =>
  db.delete(clients).where(eq(clients.id, clientId));
