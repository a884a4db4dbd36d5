import { selectJob, selectJobRecord } from '@/db/jobRecord';
import { AppError } from '@/utils/errors';
import type { Services } from './services';

function unlessGone<Found>(found: Found | null): Found {
  if (!found) throw new AppError('common.errors.jobGone');
  return found;
}

export const loadJob = async ({ database }: Services, jobId: string) =>
  unlessGone(await database.read((db) => selectJob(db, jobId)));

export const loadJobRecord = async ({ database }: Services, jobId: string) =>
  unlessGone(await database.read((db) => selectJobRecord(db, jobId)));
