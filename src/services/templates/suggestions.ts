import { DEFAULT_TEMPLATE, findBuiltInTemplate } from '@/constants/templates';
import { selectJob } from '@/db/jobRecord';
import { selectJobAreas } from '@/db/jobs';
import { loadLocale } from '../preferences';
import type { Services } from '../services';

/** The built-in template whose areas and phrases a job starts from. */
export async function loadSuggestions({ database }: Services, jobId: string) {
  const job = await database.read((db) => selectJob(db, jobId));
  return findBuiltInTemplate(job?.templateId ?? '') ?? DEFAULT_TEMPLATE;
}

/** The areas that the user named in this job, then the usual ones, which keep their places. */
export async function listAreas(services: Services, jobId: string): Promise<string[]> {
  const { language } = await loadLocale(services);
  const usual = (await loadSuggestions(services, jobId)).areas.map((area) => area[language]);
  const used = await services.database.read((db) => selectJobAreas(db, jobId));
  return [...used.filter((area) => area !== '' && !usual.includes(area)), ...usual];
}
