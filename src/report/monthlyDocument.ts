import type { Page, SummaryEntry } from '@/types/document';
import { formatDate } from '@/utils/dates';
import type { Field } from './blocks/table';
import { cover } from './chapters/cover';
import { issueSummary } from './chapters/issueSummary';
import { monthlyIndex } from './chapters/monthlyIndex';
import type { DocumentContext, JobContent } from './jobContent';
import { framePages, type Chapter } from './page/frame';
import { paginate } from './page/paginate';

interface MonthlyContent {
  from: number;
  to: number;
  /** Empty when the jobs don't share one. */
  addressee: string;
  cover: boolean;
  issueSummary: boolean;
  /** Oldest first, each already in its own layout. */
  jobs: { content: JobContent; chapter: Chapter }[];
  openIssues: SummaryEntry[];
}

function describeProperties({ t }: DocumentContext, names: string[]): string {
  const [name = '', ...others] = new Set(names.filter(Boolean));
  return others.length > 0 ? t('documents.andOthers', { name, count: others.length }) : name;
}

function indexEntries({ jobs, openIssues }: MonthlyContent, pagesBefore: number) {
  let lastPage = pagesBefore;
  return jobs.map(({ content, chapter }) => {
    const page = lastPage + 1;
    lastPage += chapter.pages.length;
    return { content, page, openIssues: openIssues.filter(({ jobId }) => jobId === content.job.id).length };
  });
}

export function monthlyDocument(
  context: DocumentContext,
  monthly: MonthlyContent,
): { title: string; pages: Page[] } {
  const { t, locale } = context;
  const { addressee, jobs } = monthly;
  const name = t('documents.headings.monthly');
  const period = t('documents.dateRange', {
    from: formatDate(monthly.from, locale),
    to: formatDate(monthly.to, locale),
  });
  const properties = new Map(jobs.map(({ content: { job } }) => [job.id, job.propertyName]));
  const fields: Field[] = [
    [t('documents.fields.property'), describeProperties(context, [...properties.values()])],
    [t('documents.fields.period'), period],
    [t('documents.fields.jobCount'), t('documents.jobCount', { count: jobs.length })],
  ];

  const coverPages = paginate(monthly.cover ? cover(context, { addressee, title: name, fields }) : []);
  const summary = monthly.issueSummary ? monthly.openIssues : [];
  const summaryPages = paginate(
    issueSummary(context, summary, fields, ({ jobId }) => properties.get(jobId) ?? ''),
  );
  const indexFields: Field[] = [[t('documents.fields.addressee'), addressee], ...fields];
  const indexPages = (pagesBefore: number) =>
    paginate(monthlyIndex(context, indexEntries(monthly, pagesBefore), indexFields));
  // The numbers in the index depend on its own length, which doesn't depend on them.
  const frontPageCount = coverPages.length + indexPages(0).length + summaryPages.length;

  const title = `${name} ${period}`;
  const pages = framePages([
    { title: null, pages: coverPages },
    { title, pages: [...indexPages(frontPageCount), ...summaryPages] },
    ...jobs.map(({ chapter }) => chapter),
  ]);
  return { title, pages };
}
