import { and, eq } from 'drizzle-orm';
import type { Db } from './database';
import { pendingWork } from './schema';

/** The stored queue of one kind of work for the server. A key holds one payload. */
export function pendingQueue<Payload extends object>(kind: typeof pendingWork.$inferSelect.kind) {
  const ofKind = eq(pendingWork.kind, kind);
  return {
    async list(db: Db) {
      const rows = await db.select().from(pendingWork).where(ofKind).orderBy(pendingWork.updatedAt);
      return rows.map(({ key, payload }) => ({ key, payload: payload as Payload }));
    },
    put: (db: Db, key: string, payload: Payload, now: number) =>
      db
        .insert(pendingWork)
        .values({ kind, key, payload, updatedAt: now })
        .onConflictDoUpdate({
          target: [pendingWork.kind, pendingWork.key],
          set: { payload, updatedAt: now },
        }),
    remove: (db: Db, key: string) => db.delete(pendingWork).where(and(ofKind, eq(pendingWork.key, key))),
  };
}
