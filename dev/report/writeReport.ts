import { makeWorkbook } from '@/services/documents/makeWorkbook';
import { findMonthlyJobs } from '@/services/documents/monthlyRules';
import { planJobDocument } from '@/services/documents/planJobDocument';
import { planMonthlyDocument } from '@/services/documents/planMonthlyDocument';
import { printDocument } from '@/services/documents/printDocument';
import { loadJobRecord } from '@/services/jobRecord';
import { loadPreferences } from '@/services/preferences';
import type { Services } from '@/services/services';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, extname, resolve } from 'node:path';
import type { NodeServices } from '../node/services';
import { jobsFileSchema } from '../samples/jobsFile';
import { JobsFileError, loadJobsFile } from '../samples/loadJobsFile';

type Loaded = Awaited<ReturnType<typeof loadJobsFile>>;

function firstJobId({ jobIds: [jobId] }: Loaded): string {
  if (!jobId) throw new JobsFileError('The file has no jobs.');
  return jobId;
}

async function plan(services: Services, loaded: Loaded) {
  if (!loaded.period) return planJobDocument(services, firstJobId(loaded));
  const jobs = await findMonthlyJobs(services, loaded.period);
  return planMonthlyDocument(services, { ...loaded.period, jobIds: jobs.map(({ id }) => id) });
}

const pdf = async (services: Services, loaded: Loaded) =>
  printDocument(services, await plan(services, loaded), (await loadPreferences(services)).pdfSize);

async function workbook(services: Services, loaded: Loaded) {
  const { job } = await loadJobRecord(services, firstJobId(loaded));
  return makeWorkbook(services, job.id, job.layout === 'inspection' ? 'inspection' : 'ledger');
}

/** The process stands in for the phone, so it takes the file's zone before any date is read. */
function adoptTimeZone(json: unknown) {
  const { timeZone } = jobsFileSchema.pick({ timeZone: true }).parse(json);
  if (timeZone) process.env.TZ = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

/** Returns the size of the file that it wrote. */
export async function writeReport(services: NodeServices, input: string, output: string): Promise<number> {
  // The decoder drops the byte order mark that Windows editors write, and refuses Shift_JIS.
  const json: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(input)));
  adoptTimeZone(json);
  const loaded = await loadJobsFile(services, json, async (filePath) =>
    services.writeTemporary(await readFile(resolve(dirname(input), filePath))),
  );
  const { path } = await (extname(output).toLowerCase() === '.xlsx' ? workbook : pdf)(services, loaded);
  const bytes = await services.files.cache.read(path);
  await mkdir(dirname(output), { recursive: true });
  await writeFile(output, bytes);
  return bytes.length;
}
