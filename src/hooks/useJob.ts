import { useLocalSearchParams } from 'expo-router';
import { loadJob, loadJobRecord } from '@/services/jobRecord';
import { useStored } from './useStored';

/** The id in a /job/[id] route. */
export const useJobId = () => useLocalSearchParams<{ id: string }>().id;

export const useJob = (jobId: string) =>
  useStored(['job', jobId], ['jobs'], (services) => loadJob(services, jobId));

export const JOB_RECORD_TABLES = ['jobs', 'photos', 'checks', 'issues', 'signatures'] as const;

/** Reads every photo's row again after each write, so it is not for a screen where notes are typed. */
export const useJobRecord = (jobId: string) =>
  useStored(['jobRecord', jobId], JOB_RECORD_TABLES, (services) => loadJobRecord(services, jobId));
