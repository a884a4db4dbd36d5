import type { CreatedShare } from '@tsuzuri/contract';
import { selectJob } from '@/db/jobRecord';
import { setJobsSent } from '@/db/jobs';
import { insertLink, pendingRevokes } from '@/db/links';
import type { MessageKey } from '@/locales';
import type { ShareLink } from '@/types/link';
import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import { throwIfCancelled } from '@/utils/tasks';
import { ServerError } from '../ports/server';
import type { Services } from '../services';
import { prepareShare, type PreparedShare } from './prepareShare';
import { queueRevokes, sendPendingRevokes, sharesUnderWay } from './revoke';
import { uploadFiles } from './uploadFiles';

const REFUSALS: Record<string, MessageKey> = {
  unreachable: 'links.errors.interrupted',
  timeout: 'links.errors.interrupted',
  rate_limited: 'links.errors.tooOften',
  install_storage_full: 'links.errors.storageFull',
  server_storage_full: 'links.errors.server',
};

function inUsersWords(error: unknown) {
  if (!(error instanceof ServerError)) return error;
  const key =
    REFUSALS[error.code] ?? (error.status === 413 ? 'links.errors.tooLarge' : 'links.errors.server');
  return new AppError(key, {}, { cause: error });
}

/** Queued first and withdrawn last, so the share is rolled back even if the app is killed in between. */
async function queueRollback({ shares, database, now }: Services, share: CreatedShare) {
  try {
    await database.write((db) => queueRevokes(db, [share], now()));
  } catch (error) {
    // A full disk leaves one try. Failing that, the server sweeps the share as abandoned.
    await shares.remove(share).catch(() => undefined);
    throw error;
  }
}

function keepLink({ database, now }: Services, jobId: string, share: CreatedShare, prepared: PreparedShare) {
  const link: ShareLink = {
    ...share,
    jobId,
    digest: prepared.digest,
    photoMasks: prepared.photoMasks,
    createdAt: now(),
    expiresAt: Date.parse(share.expiresAt),
    revoked: false,
    updatedAt: now(),
  };
  return database.write(async (db) => {
    if (!(await selectJob(db, jobId))) throw new AppError('common.errors.jobGone');
    await pendingRevokes.remove(db, share.id);
    await insertLink(db, link);
    await setJobsSent(db, [jobId], now());
    return link;
  });
}

async function publish(services: Services, jobId: string, prepared: PreparedShare, task: TaskOptions) {
  const { shares } = services;
  const files = prepared.files.map(({ name, size, digest }) => ({ name, size, digest }));
  const share = await shares.create({ report: prepared.report, files });
  sharesUnderWay(services).add(share.id);
  try {
    await queueRollback(services, share);
    await uploadFiles(shares, share.id, prepared.files, task);
    throwIfCancelled(task.signal);
    return await keepLink(services, jobId, share, prepared);
  } finally {
    sharesUnderWay(services).delete(share.id);
  }
}

export interface LinkTask extends TaskOptions {
  /** Follows the upload in bytes, after `onProgress` has followed the making of the files. */
  onUpload?: TaskOptions['onProgress'];
}

/** Uploads a job's report and marks the job sent. If that fails or is cancelled, nothing of it is left. */
export async function createLink(services: Services, jobId: string, task: LinkTask = {}) {
  if (!(await services.network.isOnline())) throw new AppError('links.errors.offline');
  const prepared = await prepareShare(services, jobId, task);
  try {
    throwIfCancelled(task.signal);
    const link = await publish(services, jobId, prepared, { signal: task.signal, onProgress: task.onUpload });
    return { link, photosLeftOut: prepared.photosLeftOut };
  } catch (error) {
    await sendPendingRevokes(services);
    throw inUsersWords(error);
  } finally {
    await services.files.cache.remove(prepared.pdfPath);
  }
}
