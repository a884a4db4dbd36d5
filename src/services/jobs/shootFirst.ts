import { selectJobRecord } from '@/db/jobRecord';
import { heldShotsOf } from '@/services/photos/heldShots';
import { whenShotsStored } from '@/services/photos/inbox';
import type { Services } from '@/services/services';
import { usualTemplateId } from '@/services/templates/listTemplates';
import { createJob } from './createJob';
import { deleteJob } from './deleteJob';

/** A job to take photos into at once, on the template last used. Its details can come later. */
export async function shootFirst(services: Services) {
  const job = await createJob(services, { templateId: await usualTemplateId(services) });
  const contents = async () =>
    JSON.stringify(await services.database.read((db) => selectJobRecord(db, job.id)));
  const blank = await contents();

  /** For when the user has left it, so that a stray tap adds nothing to the list. Abort if they may go back in. */
  async function dropIfBlank(signal?: AbortSignal) {
    await whenShotsStored(services);
    const hasHeldShot = heldShotsOf(services)
      .list()
      .some(({ jobId }) => jobId === job.id);
    if (!hasHeldShot && (await contents()) === blank && !signal?.aborted) await deleteJob(services, job.id);
  }
  return { job, dropIfBlank };
}
