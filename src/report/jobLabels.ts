import { BUILT_IN_TEMPLATES, findBuiltInTemplate } from '@/constants/templates';
import { translator } from '@/locales';
import type { Job, Section } from '@/types/job';
import type { Language, Locale } from '@/types/preferences';
import { formatDate } from '@/utils/dates';

type TitledJob = Pick<Job, 'title' | 'templateId' | 'templateName' | 'createdAt'>;

const SECTION_LABELS = new Map(
  BUILT_IN_TEMPLATES.flatMap(({ sections }) => sections.map(({ key, label }) => [key, label] as const)),
);

// The user may have named a template 巡回報告書, and the title adds that word itself.
const TRAILING_REPORT = /\s*(報告書?|\breport)$/i;

/** The title, less the date that ends an unedited one. */
export function undatedTitle(job: TitledJob, language: Language): string {
  if (job.title) return job.title;
  const name = job.templateName ?? findBuiltInTemplate(job.templateId)?.name[language] ?? '';
  return translator(language)('jobs.reportName', { template: name.replace(TRAILING_REPORT, '') }).trim();
}

/** The user's own title, or else one that follows the template, date and language. */
export const jobTitle = (job: TitledJob, locale: Locale): string =>
  job.title || `${undatedTitle(job, locale.language)} ${formatDate(job.createdAt, locale)}`;

export const placeOf = (job: Job, locale: Locale) => job.propertyName || jobTitle(job, locale);

export const sectionLabel = ({ key, label }: Section, language: Language): string =>
  label ?? SECTION_LABELS.get(key)?.[language] ?? key;

/** The one text that shows and prints. */
export const jobText = (job: Pick<Job, 'draftText' | 'finalText'>): string => job.finalText ?? job.draftText;
