import { translator } from '@/locales';
import { jobFileName } from '@/report/jobContent';
import { jobDocument } from '@/report/jobDocument';
import type { DocumentPlan } from '@/types/document';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { documentOptions } from './documentOptions';
import { loadJobContent, loadOpenIssues, unreadableIn } from './loadContent';

export async function planJobDocument(services: Services, jobId: string): Promise<DocumentPlan> {
  const locale = await loadLocale(services);
  const loaded = await loadJobContent(services, jobId, locale);
  const { content } = loaded;
  const options = await documentOptions(services, content.job);
  const summary = await loadOpenIssues(services, options.issueSummary ? [jobId] : []);
  const context = { t: translator(locale.language), locale, issuer: options.issuer };
  const pages = jobDocument(context, content, options, summary.openIssues);
  return {
    title: content.title,
    fileName: jobFileName(content.job, content.title, '.pdf'),
    language: locale.language,
    pages,
    pageCount: pages.length,
    unreadablePhotos: unreadableIn([loaded, summary]),
  };
}
