import { selectJob, selectPhotos } from '@/db/jobRecord';
import { selectNextOrder, updatePhotoRows } from '@/db/photos';
import type { Photo } from '@/types/photo';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';

/** Puts the photos at the end of a section, in the order that they had. */
export const movePhotos = ({ database, now }: Services, jobId: string, ids: string[], section: string) =>
  database.write(async (db) => {
    const job = await selectJob(db, jobId);
    if (!job?.sections.some(({ key }) => key === section)) throw new AppError('photos.errors.sectionGone');

    const photos = await selectPhotos(db, jobId);
    const moving = photos.filter((photo) => ids.includes(photo.id) && photo.section !== section);
    const firstOrder = await selectNextOrder(db, jobId);
    for (const [index, { id }] of moving.entries()) {
      await updatePhotoRows(db, [id], { section, order: firstOrder + index }, now());
    }
    return moving;
  });

export type Direction = 'earlier' | 'later';

/** Each chosen photo passes the nearest other one, so that a run of them moves as a block. */
function steppedEarlier(photos: Photo[], chosen: Set<string>): Photo[] {
  const stepped: Photo[] = [];
  for (const photo of photos) {
    const last = stepped.at(-1);
    const passes = chosen.has(photo.id) && last && !chosen.has(last.id);
    stepped.splice(passes ? -1 : stepped.length, 0, photo);
  }
  return stepped;
}

/** Moves the photos one place within their sections. */
export const shiftPhotos = (
  { database, now }: Services,
  jobId: string,
  ids: string[],
  direction: Direction,
) =>
  database.write(async (db) => {
    const photos = await selectPhotos(db, jobId);
    const chosen = new Set(ids);
    // A restore can leave two photos with one number, which trading numbers would never part.
    for (const [index, photo] of photos.entries()) {
      const least = (photos[index - 1]?.order ?? -Infinity) + 1;
      if (photo.order >= least) continue;
      photo.order = least;
      await updatePhotoRows(db, [photo.id], { order: least }, now());
    }

    for (const section of new Set(photos.map((photo) => photo.section))) {
      const places = photos.filter((photo) => photo.section === section);
      if (direction === 'later') places.reverse();
      for (const [index, photo] of steppedEarlier(places, chosen).entries()) {
        const place = places[index];
        if (place && place !== photo) await updatePhotoRows(db, [photo.id], { order: place.order }, now());
      }
    }
  });
