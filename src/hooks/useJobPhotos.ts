import { loadJobPhotos } from '@/services/photos/jobPhotos';
import { useStored } from './useStored';

export const useJobPhotos = (jobId: string) =>
  useStored(['photos', jobId], ['photos'], (services) => loadJobPhotos(services, jobId));
