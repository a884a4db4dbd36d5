import { selectPhotos } from '@/db/jobRecord';
import { selectLiveLinks } from '@/db/links';
import type { Services } from '../services';
import { showsWhatIsHidden } from './sharedState';

/**
 * The links that still show something masked, left out or just deleted in this job. A later visit's link counts too,
 * since its issue summary can carry this job's photos.
 */
export const findExposingLinks = ({ database, now }: Services, jobId: string, deletedIds: string[] = []) =>
  database.read(async (db) => {
    const photos = await selectPhotos(db, jobId);
    const links = await selectLiveLinks(db, now());
    return links
      .filter((link) => !link.revokePending)
      .filter(
        (link) =>
          deletedIds.some((id) => id in link.photoMasks) ||
          photos.some((photo) => showsWhatIsHidden(link, photo)),
      );
  });
