import { jobContent } from '@/report/jobContent';
import type { Locale } from '@/types/preferences';
import { loadJobRecord } from '../jobRecord';
import { whenShotsStored } from '../photos/inbox';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import type { Services } from '../services';

/** Reads a job for a recipient, less the files that can't be read. */
export async function loadJobContent(services: Services, jobId: string, locale: Locale) {
  await whenShotsStored(services);
  const record = await loadJobRecord(services, jobId);
  const { job, signature } = record;
  const included = record.photos.filter(({ excluded }) => !excluded);
  const photos = await findUnreadablePhotos(services, included);
  const signatureImage = !!signature && !(await services.files.documents.size(signature.imagePath));
  return {
    record,
    content: jobContent(record, locale, { photos, signatureImage }),
    unreadable: photos.map((photo) => ({ job, photo })),
  };
}
