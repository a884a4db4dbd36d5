import { listChecks } from '@/services/checks/listChecks';
import { useStored } from './useStored';

// Deleting a photo unlinks it from its check without a write to `checks`.
export const useChecks = (jobId: string) =>
  useStored(['checks', jobId], ['checks', 'photos'], (services) => listChecks(services, jobId));
