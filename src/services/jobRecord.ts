import { selectJobRecord } from '@/db/jobRecord';
import type { JobRecord } from '@/types/job';
import { AppError } from '@/utils/errors';
import type { Services } from './services';

export async function loadJobRecord({ database }: Services, jobId: string): Promise<JobRecord> {
  const record = await database.read((db) => selectJobRecord(db, jobId));
  if (!record) throw new AppError('common.errors.jobGone');
  return record;
}
