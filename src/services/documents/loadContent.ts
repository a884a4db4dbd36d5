import { jobContent } from '@/report/jobContent';
import type { SummaryEntry } from '@/types/document';
import type { Photo } from '@/types/photo';
import type { Locale } from '@/types/preferences';
import { listJobIssues } from '../issues/listIssues';
import { loadJobRecord } from '../jobRecord';
import { whenShotsStored } from '../photos/inbox';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import type { Services } from '../services';

export async function loadJobContent(services: Services, jobId: string, locale: Locale) {
  await whenShotsStored(services);
  const record = await loadJobRecord(services, jobId);
  const included = record.photos.filter(({ excluded }) => !excluded);
  const unreadablePhotos = await findUnreadablePhotos(services, included);
  return { content: jobContent(record, locale, unreadablePhotos), unreadablePhotos };
}

/** The jobs' open issues, with those carried from earlier visits. Each counts once, under its own job if present. */
export async function loadOpenIssues(services: Services, jobIds: string[]) {
  const entries = new Map<string, SummaryEntry>();
  for (const jobId of jobIds) {
    const { own, carried } = await listJobIssues(services, jobId);
    for (const { issue, photo } of [...own, ...carried]) {
      if (issue.status !== 'open' || (entries.has(issue.id) && issue.jobId !== jobId)) continue;
      entries.set(issue.id, { issue, jobId, photo: photo?.excluded ? null : photo });
    }
  }
  const found = [...entries.values()];
  const unreadablePhotos = await findUnreadablePhotos(
    services,
    found.flatMap(({ photo }) => photo ?? []),
  );
  const openIssues = found.map((entry) =>
    unreadablePhotos.some(({ id }) => id === entry.photo?.id) ? { ...entry, photo: null } : entry,
  );
  return { openIssues, unreadablePhotos };
}

/** A photo that both a job and an issue show is named once. */
export const unreadableIn = (parts: { unreadablePhotos: Photo[] }[]) => [
  ...new Map(
    parts.flatMap((part) => part.unreadablePhotos.map((photo) => [photo.id, photo] as const)),
  ).values(),
];
