import { deleteJobRows } from '@/db/jobs';
import { selectLiveLinks } from '@/db/links';
import { queueJobRevokes, sendPendingRevokes } from '../links/revoke';
import { discardShotsOfJob } from '../photos/settleHeldShots';
import { removeDeletedFiles } from '../removeDeletedFiles';
import type { Services } from '../services';

/** Deletes a job with all that belongs to it, and revokes its links as soon as the server can be reached. */
export async function deleteJob(services: Services, jobId: string): Promise<{ linksStayLive: boolean }> {
  const { database, now } = services;
  const linkCount = await database.write(async (db) => {
    await deleteJobRows(db, jobId, now());
    return queueJobRevokes(db, jobId, now());
  });
  // The job is gone whatever becomes of its files, and start-up removes any that are left.
  await Promise.allSettled([removeDeletedFiles(services), discardShotsOfJob(services, jobId)]);
  if (linkCount === 0) return { linksStayLive: false };

  // The revokes are queued, so a failure only delays them.
  await sendPendingRevokes(services).catch(() => undefined);
  return { linksStayLive: (await database.read((db) => selectLiveLinks(db, now(), jobId))).length > 0 };
}
