import { documentOptions } from '@/report/documentOptions';
import { jobFileName } from '@/report/jobContent';
import { jobDocument } from '@/report/jobDocument';
import type { DocumentPlan } from '@/types/document';
import type { Services } from '../services';
import { loadDocumentSettings } from './documentSettings';
import { loadJobContent } from './loadContent';
import { loadOpenIssues } from './loadOpenIssues';
import { namePhotos } from './namePhotos';

/** `source` is the one reading of the job that the pages came from, for whatever must agree with them. */
export async function planJobDocument(services: Services, jobId: string) {
  const { context, ...settings } = await loadDocumentSettings(services);
  const { record, content, unreadable } = await loadJobContent(services, jobId, context.locale);
  const options = documentOptions(settings, record.job);
  const summary = await loadOpenIssues(services, options.issueSummary ? [jobId] : []);
  const pages = jobDocument(context, content, options, summary.openIssues);
  const plan: DocumentPlan = {
    title: content.title,
    fileName: jobFileName(record.job, content.title, '.pdf'),
    language: context.locale.language,
    pages,
    pageCount: pages.length,
    unreadablePhotos: namePhotos([...unreadable, ...summary.unreadable], context.locale),
  };
  return { ...plan, source: { context, record, content, options, openIssues: summary.openIssues } };
}
export type JobPlan = Awaited<ReturnType<typeof planJobDocument>>;
