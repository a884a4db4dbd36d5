import { defaultTitlePart, searchTextPart } from '@/db/jobSearch';
import { jobTitle } from '@/report/jobLabels';
import type { Job } from '@/types/job';
import type { Locale } from '@/types/preferences';

const TITLE_LOCALES: Locale[] = [
  { language: 'ja', calendar: 'western' },
  { language: 'ja', calendar: 'japanese' },
  { language: 'en', calendar: 'western' },
];

/** A job as it is stored: with the text that search looks in. Every write of a whole job goes through it. */
export function toJobRow(job: Job): Job & { searchText: string } {
  const titles = job.title
    ? [searchTextPart('title', job.title)]
    : TITLE_LOCALES.map((locale) => searchTextPart(defaultTitlePart(locale), jobTitle(job, locale)));
  return { ...job, searchText: searchTextPart('property', job.propertyName) + titles.join('') };
}
