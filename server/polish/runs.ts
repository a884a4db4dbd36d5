import type { PolishStatus } from '@tsuzuri/contract';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { wallets } from '../credits/schema';
import { appendEntry, selectWalletOf, walletIdOf, walletTransaction } from '../credits/wallets';
import type { Db, Tx } from '../db/connect';
import { fault } from '../fault';
import { HttpError } from '../http/errors';
import { polishes } from './schema';

/** Longer than any live server spends on a run. */
const LEASE_MS = 35_000;
const KEEP_RESULT_MS = 24 * 60 * 60 * 1000;
/** The result that was paid for, and one more if it is asked for after it has been dropped. */
const RESULTS_PER_CREDIT = 2;
const NOT_RUNNING = { runId: null, runningUntil: null };

type Context = Pick<ServerContext, 'db' | 'now'>;
type Polish = typeof polishes.$inferSelect;

interface Run {
  id: string;
  runId: string;
}

export interface PolishOrder {
  installId: string;
  key: string | null;
  draftDigest: string;
}

const isRun = ({ id, runId }: Run) => and(eq(polishes.id, id), eq(polishes.runId, runId));
const inWalletOf = (db: Db | Tx, installId: string) => inArray(polishes.walletId, walletIdOf(db, installId));
const selectByKey = (db: Db | Tx, installId: string, key: string) =>
  db
    .select()
    .from(polishes)
    .where(and(inWalletOf(db, installId), eq(polishes.key, key)));
const keptResult = ({ result, keptUntil }: Polish, now: Date) =>
  keptUntil && keptUntil > now ? result : null;

/** Takes the credit before the model works, so that requests made at once can't spend the same one. */
export async function startRun(context: Context, { installId, key, draftDigest }: PolishOrder) {
  const { db, now } = context;
  await cancelAbandonedRuns(context, installId);
  return walletTransaction(db, async (tx): Promise<Run | { result: string } | 'running'> => {
    const [wallet] = await selectWalletOf(tx, installId).for('no key update');
    const [earlier] = key === null ? [] : await selectByKey(tx, installId, key);
    const lease = { runId: randomUUID(), runningUntil: new Date(now().getTime() + LEASE_MS) };

    if (earlier) {
      if (earlier.draftDigest !== draftDigest) {
        throw new HttpError(422, 'key_reused', 'This Idempotency-Key was used with another text.');
      }
      if (earlier.runId) return 'running';
      const result = keptResult(earlier, now());
      if (result) return { result };
      if (earlier.resultCount < RESULTS_PER_CREDIT) {
        await tx.update(polishes).set(lease).where(eq(polishes.id, earlier.id));
        return { id: earlier.id, runId: lease.runId };
      }
      await tx.delete(polishes).where(eq(polishes.id, earlier.id));
    }

    if (!wallet || wallet.balance <= 0)
      throw new HttpError(402, 'no_credits', 'There are no AI credits left.');
    const id = randomUUID();
    await appendEntry(tx, { walletId: wallet.id, amount: -1, reason: 'polish', reference: id });
    await tx.insert(polishes).values({ id, walletId: wallet.id, key, draftDigest, ...lease });
    return { id, runId: lease.runId };
  });
}

/** Without a key nobody can ask for the result again, so it isn't kept. */
export async function finishRun({ db, now }: Context, run: Run, { key }: PolishOrder, result: string) {
  const keptUntil = new Date(now().getTime() + KEEP_RESULT_MS);
  const finished = { ...NOT_RUNNING, result, keptUntil, resultCount: sql`${polishes.resultCount} + 1` };
  const { rowCount } = await (key === null ? db.delete(polishes) : db.update(polishes).set(finished)).where(
    isRun(run),
  );
  if (!rowCount) throw fault('run_outlasted_lease');
}

/** Ends a run that gave no result, and gives back the credit if it took one. Safe to repeat. */
export function cancelRun({ db }: Context, run: Run) {
  return walletTransaction(db, async (tx) => {
    // The wallet is locked first, as in `startRun`, so that the two can't deadlock.
    const walletId = tx.select({ id: polishes.walletId }).from(polishes).where(isRun(run));
    await tx.select().from(wallets).where(inArray(wallets.id, walletId)).for('no key update');

    const [charged] = await tx
      .delete(polishes)
      .where(and(isRun(run), eq(polishes.resultCount, 0)))
      .returning();
    if (charged)
      await appendEntry(tx, {
        walletId: charged.walletId,
        amount: 1,
        reason: 'polish_failed',
        reference: run.id,
      });
    else await tx.update(polishes).set(NOT_RUNNING).where(isRun(run));
  });
}

/** Gives back what a crashed server took. Whatever shows or spends a balance calls it first. */
export async function cancelAbandonedRuns(context: Context, installId: string) {
  const { db, now } = context;
  const abandoned = await db
    .select({ id: polishes.id, runId: polishes.runId })
    .from(polishes)
    .where(and(inWalletOf(db, installId), lte(polishes.runningUntil, now())));
  for (const { id, runId } of abandoned) if (runId) await cancelRun(context, { id, runId });
}

export async function polishStatus(context: Context, installId: string, key: string): Promise<PolishStatus> {
  const { db, now } = context;
  await cancelAbandonedRuns(context, installId);
  const [polish] = await selectByKey(db, installId, key);
  if (!polish) return 'unpaid';
  if (polish.runId) return 'running';
  return polish.resultCount < RESULTS_PER_CREDIT || keptResult(polish, now()) ? 'paid' : 'unpaid';
}

export async function dropOldResults({ db, now }: Context) {
  await db.update(polishes).set({ result: null, keptUntil: null }).where(lte(polishes.keptUntil, now()));
}
