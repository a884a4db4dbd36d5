import { jobTitle, sectionLabel } from '@/report/jobLabels';
import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import type { Locale } from '@/types/preferences';
import { formatIsoDate } from '@/utils/dates';
import { digestOf } from '@/utils/digest';
import { safeFileName } from '@/utils/fileName';

/** Keeps a whole path within the 260 characters that Windows Explorer unpacks. */
const NAME_BYTES = 80;

export const datedJobName = (job: Job, locale: Locale) =>
  safeFileName(
    [formatIsoDate(job.createdAt), job.propertyName.trim() || jobTitle(job, locale)],
    '',
    NAME_BYTES,
  );

/** 2027-01/2027-01-07_山田様邸_3f9a1c. The ending tells two visits on one day apart. */
export function jobFolderName(job: Job, locale: Locale): string {
  const month = formatIsoDate(job.createdAt).slice(0, 7);
  return `${month}/${datedJobName(job, locale)}_${digestOf(job.id).slice(0, 6)}`;
}

/** 001_浴室_作業前.jpg */
export function photoFileName(job: Job, photo: Photo, number: number, { language }: Locale): string {
  const section = job.sections.find(({ key }) => key === photo.section);
  const parts = [String(number).padStart(3, '0'), photo.area, section ? sectionLabel(section, language) : ''];
  return safeFileName(parts, '.jpg', NAME_BYTES);
}
