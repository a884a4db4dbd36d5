import type { DocumentOptions, Page, SummaryEntry } from '@/types/document';
import type { Layout } from '@/types/job';
import { siteFields } from './blocks/jobParts';
import { cover } from './chapters/cover';
import { issueSummary } from './chapters/issueSummary';
import type { DocumentContext, JobContent } from './jobContent';
import { layouts } from './layouts';
import { framePages, type Chapter } from './page/frame';
import { paginate } from './page/paginate';

export const jobChapter = (context: DocumentContext, content: JobContent, layout: Layout): Chapter => ({
  title: content.title,
  pages: paginate(layouts[layout].blocks(context, content)),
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
