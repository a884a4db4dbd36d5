import { useState } from 'react';
import { inSectionOrder } from '@/report/photoSections';
import type { Photo } from '@/types/photo';
import type { JobPhotos } from './useJobPhotos';
import { usePhotoNames } from './usePhotoNames';

export interface PhotoCursor {
  photo: Photo;
  name: string;
  index: number;
  photos: Photo[];
  goTo(index: number): void;
}

/** A place among a job's photos. It follows a photo that is moved, and passes to the next when it is deleted. */
export function usePhotoCursor(job: JobPhotos, isStart: (photo: Photo) => boolean): PhotoCursor | null {
  const nameOf = usePhotoNames(job);
  const photos = inSectionOrder(job, job.photos);
  const [place, setPlace] = useState(() => ({ id: photos.find(isStart)?.id, index: 0 }));

  const found = photos.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  if (photo.id !== place.id || index !== place.index) setPlace({ id: photo.id, index });

  const goTo = (next: number) => setPlace({ id: photos[next]?.id, index: next });
  return { photo, name: nameOf(photo), index, photos, goTo };
}
