import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import { loadJobPreview } from '@/services/jobPreview';
import { JOB_RECORD_TABLES } from './useJob';

const TABLES = [...JOB_RECORD_TABLES, 'company', 'preferences', 'entitlement'] as const;

/** Each new plan is printed, so none is made while `paused` or while another screen covers this one. */
export function useJobPreview(jobId: string, paused: boolean) {
  const services = useServices();
  return useQuery({
    queryKey: ['jobPreview', jobId],
    queryFn: () => loadJobPreview(services, jobId),
    meta: { tables: TABLES },
    enabled: useIsFocused() && !paused,
    // A plan also rests on files, so each opening makes a new one.
    gcTime: 0,
  });
}
