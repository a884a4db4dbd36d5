import { createJob } from '@/services/jobs/createJob';
import { importPhoto } from '@/services/photos/importPhoto';
import { loadJobPhotos } from '@/services/photos/jobPhotos';
import type { Photo } from '@/types/photo';
import { drawPhotoFile, type PhotoOptions } from './photos';
import { testServices } from './services';

/** A fresh install with one empty before/after job. */
export async function photoJob(services = testServices()) {
  const job = await createJob(services, { templateId: 'before-after' });
  const picture = (options?: PhotoOptions) =>
    drawPhotoFile(services, { width: 160, height: 120, ...options });
  const listed = async (folder: string) =>
    (await services.files.documents.list(folder)).map(({ path }) => path);
  return {
    services,
    job,
    picture,
    place: { jobId: job.id, section: 'before' },
    add: async (details: Partial<Photo> = {}, options?: PhotoOptions) =>
      importPhoto(services, { jobId: job.id, section: 'before', uri: await picture(options), ...details }),
    photos: () => loadJobPhotos(services, job.id),
    storedFiles: async () => [...(await listed('inbox')), ...(await listed('photos'))].sort(),
  };
}

/** A row alone, for rules that never open the file. */
export const photoRow = (id: string, details: Partial<Photo> = {}): Photo => ({
  id,
  jobId: 'job',
  section: 'before',
  filePath: `photos/${id}.jpg`,
  width: 2048,
  height: 1536,
  byteSize: 1,
  rotation: 0,
  caption: '',
  area: '',
  takenAt: null,
  lat: null,
  lng: null,
  order: 0,
  beforePhotoId: null,
  marks: [],
  excluded: false,
  updatedAt: 0,
  ...details,
});
