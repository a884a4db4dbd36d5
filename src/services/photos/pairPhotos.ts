import { selectJob } from '@/db/jobRecord';
import { selectPhoto, unpairFrom, updatePhotoRows } from '@/db/photos';
import { phaseOf } from '@/report/photoPairs';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';

/** Makes a before and an after, given in either order, a pair in place of any that they were in. Null only parts. */
export const pairPhotos = ({ database, now }: Services, id: string, partnerId: string | null) =>
  database.write(async (db) => {
    const photo = await selectPhoto(db, id);
    const job = photo && (await selectJob(db, photo.jobId));
    if (!photo || !job) throw new AppError('photos.errors.gone');
    await unpairFrom(db, partnerId ? [id, partnerId] : [id], now());
    if (!partnerId) return updatePhotoRows(db, [id], { beforePhotoId: null }, now());

    const both = [photo, await selectPhoto(db, partnerId)];
    const [before, after] = (['before', 'after'] as const).map((phase) =>
      both.find((member) => member?.jobId === job.id && phaseOf(job, member) === phase),
    );
    if (!before || !after) throw new AppError('photos.errors.notAPair');
    return updatePhotoRows(
      db,
      [after.id],
      { beforePhotoId: before.id, area: before.area || after.area },
      now(),
    );
  });
