import { selectChecks } from '@/db/jobRecord';
import type { Services } from '../services';

export const listChecks = ({ database }: Services, jobId: string) =>
  database.read((db) => selectChecks(db, jobId));
