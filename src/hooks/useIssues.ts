import { listJobIssues, listOpenIssues } from '@/services/issues/listIssues';
import { useStored } from './useStored';

const TABLES = ['issues', 'jobs', 'photos'] as const;

/** Every job's open issues. They are read only while `shown`, since a tab stays mounted behind other screens. */
export const useOpenIssues = (shown: boolean) =>
  useStored(['openIssues'], TABLES, listOpenIssues, { enabled: shown });

export const useJobIssues = (jobId: string) =>
  useStored(['jobIssues', jobId], TABLES, (services) => listJobIssues(services, jobId));
