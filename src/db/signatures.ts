import { eq } from 'drizzle-orm';
import type { Signature } from '@/types/findings';
import type { Db } from './database';
import { jobs, signatures } from './schema';

/** Replaces the job's signature, and its note that the customer was absent. */
export async function upsertSignature(db: Db, signature: Signature) {
  const { jobId, updatedAt } = signature;
  await db
    .insert(signatures)
    .values(signature)
    .onConflictDoUpdate({ target: signatures.jobId, set: signature });
  await db.update(jobs).set({ customerAbsent: false, updatedAt }).where(eq(jobs.id, jobId));
}

export const deleteSignatureRow = (db: Db, jobId: string) =>
  db.delete(signatures).where(eq(signatures.jobId, jobId));

/** Call it whenever a job's text or one of its captions is written. */
export const noteTextChange = (db: Db, jobId: string, now: number) =>
  db.update(signatures).set({ textUpdatedAt: now, updatedAt: now }).where(eq(signatures.jobId, jobId));
