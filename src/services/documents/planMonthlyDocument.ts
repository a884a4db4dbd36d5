import { documentOptions } from '@/report/documentOptions';
import { jobChapter } from '@/report/jobDocument';
import { monthlyDocument } from '@/report/monthlyDocument';
import type { DocumentPlan } from '@/types/document';
import type { Job } from '@/types/job';
import type { TaskOptions } from '@/types/task';
import { formatIsoDate } from '@/utils/dates';
import { AppError } from '@/utils/errors';
import { safeFileName } from '@/utils/fileName';
import { checkpoint } from '@/utils/tasks';
import { requirePro } from '../pro';
import type { Services } from '../services';
import { loadDocumentSettings } from './documentSettings';
import { loadJobContent } from './loadContent';
import { loadOpenIssues } from './loadOpenIssues';
import { findMonthlyJobs, jobCountProblem, mixedRecipients, type Period } from './monthlyRules';
import { namePhotos } from './namePhotos';

/** One recipient's newest addressee and choice of cover. Several recipients have neither. */
async function recipientChoices(services: Services, jobs: Job[]) {
  const isMixed = (await mixedRecipients(services, jobs)).length > 0;
  const newestFirst = isMixed ? [] : [...jobs].reverse();
  return {
    addressee: newestFirst.find((job) => job.addressee)?.addressee ?? '',
    coverEnabled: newestFirst.find((job) => job.coverEnabled !== null)?.coverEnabled ?? null,
  };
}

/** The jobs of the period that `jobIds` names, as one document. */
export async function planMonthlyDocument(
  services: Services,
  { from, to, jobIds }: Period & { jobIds: string[] },
  { signal }: TaskOptions = {},
): Promise<DocumentPlan> {
  await requirePro(services);
  const chosen = (await findMonthlyJobs(services, { from, to })).filter(({ id }) => jobIds.includes(id));
  const problem = jobCountProblem(chosen.length);
  if (problem) throw problem;
  if (chosen.length < new Set(jobIds).size) throw new AppError('documents.errors.jobsChanged');

  const { context, ...settings } = await loadDocumentSettings(services);
  const { t, locale } = context;
  const { addressee, coverEnabled } = await recipientChoices(services, chosen);
  const { cover, issueSummary } = documentOptions(settings, { layout: 'report', coverEnabled });

  const jobs = [];
  for (const { id } of chosen) {
    await checkpoint(signal);
    const loaded = await loadJobContent(services, id, locale);
    jobs.push({ ...loaded, chapter: jobChapter(context, loaded.content, loaded.record.job.layout) });
  }
  const summary = await loadOpenIssues(
    services,
    chosen.map(({ id }) => id),
  );
  await checkpoint(signal);

  const { openIssues } = summary;
  const { title, pages } = monthlyDocument(context, {
    from,
    to,
    addressee,
    cover,
    issueSummary,
    jobs,
    openIssues,
  });
  const nameParts = [formatIsoDate(from), formatIsoDate(to), t('documents.headings.monthly'), addressee];
  const unreadable = (issueSummary ? [...jobs, summary] : jobs).flatMap((part) => part.unreadable);
  return {
    title,
    fileName: safeFileName(nameParts, '.pdf'),
    language: locale.language,
    pages,
    pageCount: pages.length,
    unreadablePhotos: namePhotos(unreadable, locale),
  };
}
