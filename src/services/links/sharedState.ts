import { jobText } from '@/report/jobLabels';
import type { ShareLink } from '@/types/link';
import type { Photo } from '@/types/photo';
import { digestOf } from '@/utils/digest';
import type { JobPlan } from '../documents/planJobDocument';

// Values by position, never whole objects: a restore may hand back the same record with its keys reordered.
const marksOf = ({ marks }: Photo) =>
  marks.map((mark) => {
    const points = mark.kind === 'freehand' ? mark.points : [mark.from, mark.to];
    return [mark.kind, points.map(({ x, y }) => [x, y])] as const;
  });

const maskKeys = (photo: Photo) =>
  marksOf(photo)
    .filter(([kind]) => kind === 'mask')
    .map((mask) => digestOf(mask).slice(0, 12));

/** A digest of the parts of a job that a link shows. The app's language and the job's status are not among them. */
export function sharedDigest({
  record,
  options,
  openIssues,
}: Omit<JobPlan['source'], 'context' | 'content'>) {
  const { job, photos, checks, signature } = record;
  return digestOf([
    [job.title, job.templateId, job.propertyName, job.address, job.addressee, job.createdAt, jobText(job)],
    [options.layout, job.customerAbsent, signature?.signerName, signature?.signedAt],
    job.sections.map(({ key, label }) => [key, label]),
    photos
      .filter((photo) => !photo.excluded)
      .map((photo) => [
        [photo.id, photo.section, photo.beforePhotoId, photo.rotation, photo.caption, photo.area],
        marksOf(photo),
      ]),
    checks.map((check) => [check.area, check.label, check.result, check.reading, check.note, check.photoId]),
    openIssues.map(({ issue }) => [issue.description, issue.priority, issue.photoId]),
  ]);
}

export const photoMasksOf = (photos: Photo[]): ShareLink['photoMasks'] =>
  Object.fromEntries(photos.map((photo) => [photo.id, maskKeys(photo).join(' ')]));

/** Whether the link shows a photo that has since been left out, or has gained a mask. */
export function showsWhatIsHidden({ photoMasks }: ShareLink, photo: Photo): boolean {
  const masksThen = photoMasks[photo.id];
  if (masksThen === undefined) return false;
  return photo.excluded || maskKeys(photo).some((key) => !masksThen.includes(key));
}
