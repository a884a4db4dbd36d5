import { eq } from 'drizzle-orm';
import type { Signature } from '@/types/findings';
import type { Db } from './database';
import { deleteRows } from './deletions';
import { selectSignature } from './jobRecord';
import { jobs, signatures } from './schema';

export async function deleteSignatureRow(db: Db, jobId: string, now: number) {
  const signature = await selectSignature(db, jobId);
  if (signature) await deleteRows(db, 'signatures', [{ id: jobId, filePath: signature.imagePath }], now);
}

/** Takes the place of the job's signature, or of its note that the customer was absent. */
export async function replaceSignature(db: Db, signature: Signature) {
  const { jobId, updatedAt } = signature;
  await deleteSignatureRow(db, jobId, updatedAt);
  await db.insert(signatures).values(signature);
  await db.update(jobs).set({ customerAbsent: false, updatedAt }).where(eq(jobs.id, jobId));
}

/** Call it whenever a job's text or one of its captions is written. */
export const noteTextChange = (db: Db, jobId: string, now: number) =>
  db.update(signatures).set({ textUpdatedAt: now, updatedAt: now }).where(eq(signatures.jobId, jobId));
