import { eq, isNull, lte } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { closeShare } from './closeShare';
import { shares } from './schema';
import { shareFolder } from './storageKeys';

const BATCH_SIZE = 100;

async function forgetShare({ db, files }: ServerContext, shareId: string) {
  await files.deleteAll(shareFolder(shareId));
  await db.delete(shares).where(eq(shares.id, shareId));
}

/** Closes expired and abandoned shares, and forgets closed ones. Any number of instances may run it at once. */
export async function sweepShares(context: ServerContext, signal?: AbortSignal) {
  const isDue = lte(shares.sweepAt, context.now());
  // A share whose files can't be deleted stays due. It is stepped over, so that it holds up no other.
  const failures: unknown[] = [];
  while (!signal?.aborted && failures.length < BATCH_SIZE) {
    const due = await context.db
      .select({ id: shares.id, closed: isNull(shares.report) })
      .from(shares)
      .where(isDue)
      .orderBy(shares.sweepAt)
      .offset(failures.length)
      .limit(BATCH_SIZE);
    if (due.length === 0) break;
    for (const { id, closed } of due) {
      // Still due, because its last file may have arrived since it was listed.
      const step = closed ? forgetShare(context, id) : closeShare(context, id, isDue);
      await step.catch((error: unknown) => failures.push(error));
    }
  }
  if (failures.length > 0) throw failures[0];
}
