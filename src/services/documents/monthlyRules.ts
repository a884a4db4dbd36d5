import dayjs from 'dayjs';
import { MONTHLY_MAX_DAYS, MONTHLY_MAX_JOBS } from '@/constants/documents';
import { selectJobsBetween } from '@/db/monthly';
import { placeOf } from '@/report/jobLabels';
import type { Job } from '@/types/job';
import { AppError } from '@/utils/errors';
import { foldText } from '@/utils/foldText';
import { listClients } from '../clients';
import { loadLocale } from '../preferences';
import type { Services } from '../services';

/** Any instant of the first day and of the last. Both days count whole, in the phone's zone. */
export interface Period {
  from: number;
  to: number;
}

/** Oldest first. There may be more than one PDF holds, so that the user can choose which to leave out. */
export async function findMonthlyJobs(
  { database }: Services,
  { from, to, clientId }: Period & { clientId?: string | null },
): Promise<Job[]> {
  const [first, last] = [dayjs(from).startOf('day'), dayjs(to).endOf('day')];
  if (last.isBefore(first)) throw new AppError('documents.errors.endBeforeStart');
  const days = Math.round(last.diff(first, 'day', true));
  if (days > MONTHLY_MAX_DAYS) {
    throw new AppError('documents.errors.periodTooLong', { days, max: MONTHLY_MAX_DAYS });
  }
  return database.read((db) => selectJobsBetween(db, first.valueOf(), last.valueOf(), clientId));
}

export function jobCountProblem(jobs: number): AppError | null {
  if (jobs === 0) return new AppError('documents.errors.noJobs');
  return jobs > MONTHLY_MAX_JOBS
    ? new AppError('documents.errors.tooManyJobs', { jobs, max: MONTHLY_MAX_JOBS })
    : null;
}

/** Beside jobs that name a recipient, one that names none may be anyone's, unless it is at the same property. */
function strangersAmong(jobs: Job[]): Job[] {
  const addressed = jobs.filter(({ clientId, addressee }) => clientId || addressee);
  if (addressed.length === 0) return [];
  const known = new Set(addressed.map(({ propertyName }) => foldText(propertyName)).filter(Boolean));
  return jobs.filter((job) => !addressed.includes(job) && !known.has(foldText(job.propertyName)));
}

/** Who the jobs are for, if that is more than one client or addressee. Otherwise empty. */
export async function mixedRecipients(services: Services, jobs: Job[]): Promise<string[]> {
  const clientIds = new Set(jobs.map(({ clientId }) => clientId).filter(Boolean));
  const addressees = new Set(jobs.map(({ addressee }) => foldText(addressee)).filter(Boolean));
  // A client with no addressee, beside an addressee with no client, makes two as well.
  const isLinked = jobs.some(({ clientId, addressee }) => clientId && addressee);
  const strangers = strangersAmong(jobs);
  if (strangers.length === 0 && clientIds.size + addressees.size <= (isLinked ? 2 : 1)) return [];

  const clientNames = new Map((await listClients(services)).map(({ id, name }) => [id, name]));
  const names = jobs.map(({ clientId, addressee }) => {
    const client = clientNames.get(clientId ?? '') ?? '';
    return addressees.size > 1 ? addressee || client : client || addressee;
  });
  const locale = await loadLocale(services);
  const properties = strangers.map((job) => placeOf(job, locale));
  return [...new Set([...names, ...properties])].filter(Boolean);
}
