import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { clients } from './schema';

export const selectClients = (db: Db) => db.select().from(clients).orderBy(clients.name, clients.id);

export const selectClient = async (db: Db, id: string) =>
  (await db.select().from(clients).where(eq(clients.id, id)))[0] ?? null;
