import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { hashSecret } from '../secrets';
import { releaseStorage } from './quota';
import { notYourShare } from './refusals';
import { shareFiles, shares } from './schema';
import { shareFolder } from './storageKeys';

/** Longer than any request, so the sweep's second pass catches a file that landed after the first. */
const FORGET_AFTER_MS = 2 * 60 * 60 * 1000;

/** Ends the link, then deletes its text and files. If that is cut off, the sweep finishes it. */
export async function closeShare({ db, files, now }: ServerContext, shareId: string, onlyIf?: SQL) {
  const closed = await db.transaction(async (tx) => {
    const [share] = await tx
      .update(shares)
      .set({ report: null, sweepAt: new Date(now().getTime() + FORGET_AFTER_MS) })
      .where(and(eq(shares.id, shareId), isNotNull(shares.report), onlyIf))
      .returning({ installId: shares.installId, storedBytes: shares.storedBytes });
    if (!share) return false;
    await tx.delete(shareFiles).where(eq(shareFiles.shareId, shareId));
    await releaseStorage(tx, share.installId, share.storedBytes);
    return true;
  });
  if (closed) await files.deleteAll(shareFolder(shareId));
}

/** Succeeds for a share that is already gone, so that a phone can repeat a revoke until it hears back. */
export async function revokeShare(
  context: ServerContext,
  shareId: string,
  { installId, revokeKey = '' }: { installId: string; revokeKey?: string },
) {
  const [share] = await context.db
    .select({ id: shares.id, installId: shares.installId, revokeKeyHash: shares.revokeKeyHash })
    .from(shares)
    .where(eq(shares.id, shareId));
  if (!share) return;
  if (share.installId !== installId && share.revokeKeyHash !== hashSecret(revokeKey)) throw notYourShare();
  await closeShare(context, share.id);
}
