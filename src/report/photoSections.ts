import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';

export type Sectioned = Pick<Job, 'sections'>;

/** A restore can bring a photo whose section the job no longer has. It then counts as in the first. */
export const sectionOf = ({ sections }: Sectioned, photo: Pick<Photo, 'section'>) =>
  sections.find(({ key }) => key === photo.section) ?? sections[0];

/** Every section of the job, empty or not, with its photos in the user's order. */
export const photosBySection = (job: Sectioned, photos: Photo[]) =>
  job.sections.map((section) => ({
    section,
    photos: photos.filter((photo) => sectionOf(job, photo) === section),
  }));

/** As the job's screen lists them. */
export const inSectionOrder = (job: Sectioned, photos: Photo[]) =>
  photosBySection(job, photos).flatMap((group) => group.photos);
