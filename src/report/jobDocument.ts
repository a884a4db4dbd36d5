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
  // With the property, so that a page that comes loose can be filed again.
  title: `${content.title}　${content.job.propertyName}`,
  pages: paginate(layouts[layout].blocks(context, content)),
});

export function jobDocument(
  context: DocumentContext,
  content: JobContent,
  options: Pick<DocumentOptions, 'layout' | 'cover'>,
  summary: SummaryEntry[],
): Page[] {
  const { job, heading: title } = content;
  const fields = siteFields(context, content);
  const front = options.cover ? cover(context, { addressee: job.addressee, title, fields }) : [];
  const chapter = jobChapter(context, content, options.layout);
  return framePages([
    { title: null, pages: paginate(front) },
    chapter,
    { title: chapter.title, pages: paginate(issueSummary(context, summary, fields)) },
  ]);
}
