import { loadJob } from '@/services/jobRecord';
import { loadJobPhotos } from '@/services/photos/jobPhotos';
import type { Section } from '@/types/job';
import type { Photo } from '@/types/photo';
import { useStored } from './useStored';

export interface JobPhotos {
  jobId: string;
  sections: Section[];
  photos: Photo[];
}

/** Sections and photos are read apart, so that typing a job's notes neither reads nor redraws its photos. */
export function useJobPhotos(jobId: string) {
  const sections = useStored(
    ['sections', jobId],
    ['jobs'],
    async (services) => (await loadJob(services, jobId)).sections,
  );
  const photos = useStored(['photos', jobId], ['photos'], (services) => loadJobPhotos(services, jobId));
  const data: JobPhotos | undefined = sections.data &&
    photos.data && { jobId, sections: sections.data, photos: photos.data };
  return {
    data,
    error: sections.error ?? photos.error,
    refetch: () => Promise.all([sections.refetch(), photos.refetch()]),
  };
}
