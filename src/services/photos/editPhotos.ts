import { z } from 'zod';
import { MAX_AREA_CHARACTERS, MAX_CAPTION_CHARACTERS } from '@/constants/photos';
import { selectPhoto, selectPhotosById, updatePhotoRows } from '@/db/photos';
import { noteTextChange } from '@/db/signatures';
import type { Photo, Rotation } from '@/types/photo';
import { optionalText, validate } from '@/utils/validation';
import type { Services } from '../services';

export const wordingRules = z.object({
  caption: optionalText(MAX_CAPTION_CHARACTERS),
  area: optionalText(MAX_AREA_CHARACTERS),
});

type PhotoChanges = Partial<Pick<Photo, 'caption' | 'area' | 'excluded' | 'rotation' | 'marks'>>;

/** Gives every one of the photos the same values. */
export async function editPhotos({ database, now }: Services, ids: string[], changes: PhotoChanges) {
  const wording = validate(wordingRules.partial(), changes);
  return database.write(async (db) => {
    await updatePhotoRows(db, ids, { ...changes, ...wording }, now());
    const edited = await selectPhotosById(db, ids);
    if (Object.keys(wording).length > 0) {
      for (const jobId of new Set(edited.map((photo) => photo.jobId))) await noteTextChange(db, jobId, now());
    }
    return edited;
  });
}

const quarterTurn = (rotation: Rotation) => ((rotation + 90) % 360) as Rotation;

/** Turns from what is stored, not from what the screen shows, so two quick taps make half a turn. */
export const rotatePhoto = ({ database, now }: Services, id: string) =>
  database.write(async (db) => {
    const photo = await selectPhoto(db, id);
    if (photo) await updatePhotoRows(db, [id], { rotation: quarterTurn(photo.rotation) }, now());
  });

export const withPhrase = (caption: string, phrase: string) => `${caption.trim()} ${phrase}`.trim();
