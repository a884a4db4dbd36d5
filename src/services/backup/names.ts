import type { ShownPhoto } from '@/report/jobContent';
import { placeOf, sectionLabel } from '@/report/jobLabels';
import { sectionOf } from '@/report/photoSections';
import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import type { Locale } from '@/types/preferences';
import { formatDate, formatIsoDate } from '@/utils/dates';
import { digestOf } from '@/utils/digest';
import { safeFileName } from '@/utils/fileName';

/** Keeps a whole path within the 260 characters that Windows Explorer unpacks. */
const NAME_BYTES = 80;

export const describeJob = (job: Job, locale: Locale) =>
  `${placeOf(job, locale)} · ${formatDate(job.createdAt, locale)}`;

export function sectionName(job: Job, photo: Photo, { language }: Locale): string {
  const section = sectionOf(job, photo);
  return section ? sectionLabel(section, language) : '';
}

export const describePhoto = (job: Job, photo: Photo, locale: Locale) =>
  [describeJob(job, locale), photo.area, sectionName(job, photo, locale)].filter(Boolean).join(' · ');

/** 2027-01/2027-01-07_山田様邸_3f9a1c. The ending tells two visits on one day apart. */
export function jobFolderName(job: Job, locale: Locale): string {
  const date = formatIsoDate(job.createdAt);
  const name = safeFileName([date, placeOf(job, locale)], '', NAME_BYTES);
  return `${date.slice(0, 7)}/${name}_${digestOf(job.id).slice(0, 6)}`;
}

/** 001_浴室_作業前.jpg */
export const photoFileName = ({ number, area, section }: Pick<ShownPhoto, 'number' | 'area' | 'section'>) =>
  safeFileName([String(number).padStart(3, '0'), area, section], '.jpg', NAME_BYTES);
