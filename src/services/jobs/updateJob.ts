import { selectJob } from '@/db/jobRecord';
import { putRows } from '@/db/rows';
import { updatePreferences } from '@/db/settings';
import { noteTextChange } from '@/db/signatures';
import { jobText } from '@/report/jobLabels';
import type { Job } from '@/types/job';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';
import { listTemplates, requireTemplate, templateFields } from '../templates/listTemplates';
import { checkedFields, loadClientDefaults, type JobChanges } from './jobChanges';
import { toJobRow } from './jobRow';
import { resortPhotos } from './resortPhotos';
import { swapTemplateChecks } from './templateChecks';

/**
 * Saves changes, with all that follows from them: a new client brings its defaults for the fields not
 * given, a new template brings its sections and checks, and photos move out of sections that are gone.
 */
export async function updateJob(services: Services, jobId: string, changes: JobChanges): Promise<Job> {
  const { templateId, clientId } = changes;
  const templates = templateId || clientId ? await listTemplates(services) : [];
  const fromClient = await loadClientDefaults(services, clientId, templates);

  return services.database.write(async (db) => {
    const before = await selectJob(db, jobId);
    if (!before) throw new AppError('common.errors.jobGone');
    const now = services.now();
    const clientChanged = clientId !== undefined && clientId !== before.clientId;
    let job: Job = { ...before, ...(clientChanged && fromClient), ...checkedFields(changes), updatedAt: now };

    if (job.templateId !== before.templateId) {
      const from = templates.find(({ id }) => id === before.templateId);
      const to = requireTemplate(templates, job.templateId);
      job = { ...job, ...templateFields(to) };
      await swapTemplateChecks(services, db, jobId, { from, to });
      await updatePreferences(db, { lastTemplateId: to.id }, now);
    }
    if (job.sections !== before.sections) await resortPhotos(db, before, job.sections, now);
    if (jobText(job) !== jobText(before)) await noteTextChange(db, jobId, now);
    await putRows(db, 'jobs', [toJobRow(job)]);
    return job;
  });
}
