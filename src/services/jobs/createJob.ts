import { putRows } from '@/db/rows';
import { updatePreferences } from '@/db/settings';
import type { Job } from '@/types/job';
import type { Services } from '../services';
import { listTemplates, requireTemplate, templateFields } from '../templates/listTemplates';
import { checkedFields, loadClientDefaults } from './jobChanges';
import { toJobRow } from './jobRow';
import { BLANK_DETAILS } from './jobRules';
import { addBlankChecks, type CheckName } from './templateChecks';

const BLANK_JOB = {
  ...BLANK_DETAILS,
  templateName: null,
  status: 'draft',
  sentAt: null,
  draftText: '',
  finalText: null,
  layout: 'report',
  coverEnabled: null,
  customerAbsent: false,
  previousJobId: null,
} satisfies Partial<Job>;

export async function storeNewJob(
  services: Services,
  fields: Partial<Job> & Pick<Job, 'templateId' | 'sections'>,
  checks: CheckName[],
): Promise<Job> {
  const now = services.now();
  const job: Job = { ...BLANK_JOB, id: services.newId(), createdAt: now, ...fields, updatedAt: now };
  await services.database.write(async (db) => {
    await putRows(db, 'jobs', [toJobRow(job)]);
    await addBlankChecks(services, db, job.id, checks);
    await updatePreferences(db, { lastTemplateId: job.templateId }, now);
  });
  return job;
}

/** Makes a job with its template's sections and checks. Fields that are given outrank a client's defaults. */
export async function createJob(services: Services, fields: Partial<Job> & Pick<Job, 'templateId'>) {
  const templates = await listTemplates(services);
  const template = requireTemplate(templates, fields.templateId);
  const fromClient = await loadClientDefaults(services, fields.clientId, templates);
  return storeNewJob(
    services,
    { ...fromClient, ...templateFields(template), ...checkedFields(fields) },
    template.checks,
  );
}
