import { useIsFocused } from 'expo-router';
import { loadJobPreview } from '@/services/jobPreview';
import { JOB_RECORD_TABLES } from './useJob';
import { useStored } from './useStored';

const TABLES = [...JOB_RECORD_TABLES, 'company', 'preferences', 'entitlement'] as const;

/** Each new plan is printed, so none is made while `paused` or while another screen covers this one. */
export function useJobPreview(jobId: string, paused: boolean) {
  return useStored(['jobPreview', jobId], TABLES, (services) => loadJobPreview(services, jobId), {
    enabled: useIsFocused() && !paused,
    // A plan also rests on files, so each opening makes a new one.
    gcTime: 0,
  });
}
