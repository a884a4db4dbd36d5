import { recordDeletions } from '@/db/deletions';
import { selectJobRecord } from '@/db/jobRecord';
import { deleteJobRow } from '@/db/jobs';
import { queueJobRevokes, sendPendingRevokes } from '../links/revoke';
import { removeCopies } from '../photos/copies';
import { removeDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';

/** Deletes a job with all that belongs to it, and revokes its links as soon as the server can be reached. */
export async function deleteJob(services: Services, jobId: string): Promise<{ linksStayLive: boolean }> {
  const { photoIds, liveLinks } = await services.database.write(async (db) => {
    const record = await selectJobRecord(db, jobId);
    if (!record) return { photoIds: [], liveLinks: 0 };
    const { job, photos, checks, issues, signature } = record;
    const now = services.now();
    await recordDeletions(db, 'jobs', [job], now);
    await recordDeletions(db, 'photos', photos, now);
    await recordDeletions(db, 'checks', checks, now);
    await recordDeletions(db, 'issues', issues, now);
    if (signature)
      await recordDeletions(db, 'signatures', [{ id: jobId, filePath: signature.imagePath }], now);
    await deleteJobRow(db, job, now);
    return { photoIds: photos.map(({ id }) => id), liveLinks: await queueJobRevokes(db, jobId, now) };
  });
  // The job is gone whatever happens to its files, and start-up removes any that are left.
  await Promise.allSettled([removeDeletedFiles(services), removeCopies(services, photoIds)]);
  return { linksStayLive: liveLinks > 0 && (await sendPendingRevokes(services)) > 0 };
}
