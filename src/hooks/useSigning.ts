import { loadSigning } from '@/services/signature/loadSigning';
import { useStored } from './useStored';

export const useSigning = (jobId: string) =>
  useStored(['signing', jobId], ['signatures', 'jobs', 'photos', 'checks'], (services) =>
    loadSigning(services, jobId),
  );
