import type { DocumentOptions, Page, SummaryEntry } from '@/types/document';
import type { Layout } from '@/types/job';
import { siteFields } from './blocks/jobParts';
import type { DocumentContext, JobContent } from './jobContent';
import { album } from './layouts/album';
import { cover } from './layouts/cover';
import { inspection } from './layouts/inspection';
import { issueSummary } from './layouts/issueSummary';
import { ledger } from './layouts/ledger';
import { workReport } from './layouts/workReport';
import type { Block } from './page/block';
import { framePages, type Chapter } from './page/frame';
import { paginate } from './page/paginate';

const layouts: Record<Layout, (context: DocumentContext, content: JobContent) => Block[]> = {
  report: workReport,
  ledger,
  inspection,
  album,
};

export const jobChapter = (context: DocumentContext, content: JobContent, layout: Layout): Chapter => ({
  title: content.title,
  pages: paginate(layouts[layout](context, content)),
});

export function jobDocument(
  context: DocumentContext,
  content: JobContent,
  options: Pick<DocumentOptions, 'layout' | 'cover'>,
  summary: SummaryEntry[],
): Page[] {
  const { job, title } = content;
  const fields = siteFields(context, content);
  const front = options.cover ? cover(context, { addressee: job.addressee, title, fields }) : [];
  return framePages([
    { title: null, pages: paginate(front) },
    jobChapter(context, content, options.layout),
    { title, pages: paginate(issueSummary(context, summary, fields)) },
  ]);
}
