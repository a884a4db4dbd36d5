import { sectionLabel } from '@/report/jobLabels';
import { photosBySection } from '@/report/photoSections';
import type { Photo } from '@/types/photo';
import type { JobPhotos } from './useJobPhotos';
import { useLocale } from './useLocale';
import { useT } from './useT';

/** Names photos for a screen reader, as in "Before, photo 2, Bathroom, Mould on the grout". */
export function usePhotoNames(job: JobPhotos) {
  const t = useT();
  const { language } = useLocale();
  const places = new Map(
    photosBySection(job, job.photos).flatMap(({ section, photos }) =>
      photos.map(({ id }, index) => [id, { section: sectionLabel(section, language), number: index + 1 }]),
    ),
  );
  return (photo: Photo) =>
    [t('photos.name', places.get(photo.id)), photo.area, photo.caption, photo.excluded && t('photos.leftOut')]
      .filter(Boolean)
      .join(', ');
}
