import type { Db } from '@/db/database';
import { selectJobRecord } from '@/db/jobRecord';
import type { Signature } from '@/types/findings';
import type { JobFile } from '../backup/format';
import { compareRows } from './mergeRows';

const asRows = (signature?: Signature | null) => (signature ? [{ ...signature, id: signature.jobId }] : []);

/** Of two signings the later wins, although editing a job's text also touches its signature's row. */
function datedBySigning(held?: Signature | null, saved?: Signature | null) {
  if (!held || !saved || held.imagePath === saved.imagePath) return held;
  return { ...held, updatedAt: saved.updatedAt + held.signedAt - saved.signedAt };
}

export async function compareJob(db: Db, saved: JobFile) {
  const held = await selectJobRecord(db, saved.job.id);
  return {
    held,
    jobs: await compareRows(db, 'jobs', [saved.job], held ? [held.job] : []),
    photos: await compareRows(db, 'photos', saved.photos, held?.photos ?? []),
    checks: await compareRows(db, 'checks', saved.checks, held?.checks ?? []),
    issues: await compareRows(db, 'issues', saved.issues, held?.issues ?? []),
    signatures: await compareRows(
      db,
      'signatures',
      asRows(saved.signature),
      asRows(datedBySigning(held?.signature, saved.signature)),
    ),
  };
}

export type JobComparison = Awaited<ReturnType<typeof compareJob>>;
