import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../db/connect';
import { HttpError } from '../http/errors';
import { installs } from '../installs/schema';
import type { Settings } from '../settings';
import { storageUse } from './schema';

/** Running totals, so that a check costs the same however many shares there are. */
async function addToTotals(tx: Tx, installId: string, bytes: number) {
  const [install] = await tx
    .update(installs)
    .set({ storedBytes: sql`${installs.storedBytes} + ${bytes}` })
    .where(eq(installs.id, installId))
    .returning({ bytes: installs.storedBytes });
  const [server] = await tx
    .insert(storageUse)
    .values({ id: 1, storedBytes: bytes })
    .onConflictDoUpdate({
      target: storageUse.id,
      set: { storedBytes: sql`${storageUse.storedBytes} + ${bytes}` },
    })
    .returning({ bytes: storageUse.storedBytes });
  return { installBytes: install?.bytes ?? 0, serverBytes: server?.bytes ?? 0 };
}

/** Call these last in a transaction: every instance waits on the server's total until it commits. */
export async function reserveStorage(tx: Tx, settings: Settings, installId: string, bytes: number) {
  const { installBytes, serverBytes } = await addToTotals(tx, installId, bytes);
  if (installBytes > settings.INSTALL_STORAGE_MB * 1e6) {
    const message = `An install's live links hold at most ${settings.INSTALL_STORAGE_MB} MB. Revoke some first.`;
    throw new HttpError(413, 'install_storage_full', message);
  }
  if (serverBytes > settings.TOTAL_STORAGE_MB * 1e6) {
    throw new HttpError(413, 'server_storage_full', 'The server has no room for more shares.');
  }
}

export const releaseStorage = (tx: Tx, installId: string, bytes: number) =>
  addToTotals(tx, installId, -bytes);
