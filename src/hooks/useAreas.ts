import { listAreas } from '@/services/templates/suggestions';
import { useStored } from './useStored';

const NONE: string[] = [];

/** The areas to offer for a job's photos and checks. */
export const useAreas = (jobId: string) =>
  useStored(['areas', jobId], ['jobs', 'photos', 'checks', 'preferences'], (services) =>
    listAreas(services, jobId),
  ).data ?? NONE;
