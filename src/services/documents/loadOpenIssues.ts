import type { SummaryEntry } from '@/types/document';
import type { Job } from '@/types/job';
import { listJobIssues } from '../issues/listIssues';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import type { Services } from '../services';

/** The jobs' open issues, with those carried from earlier visits. Each counts once, under its own job if present. */
export async function loadOpenIssues(services: Services, jobIds: string[]) {
  const entries = new Map<string, SummaryEntry & { job: Job }>();
  for (const jobId of jobIds) {
    const { own, carried } = await listJobIssues(services, jobId);
    for (const { issue, job, photo } of [...own, ...carried]) {
      if (issue.status !== 'open' || (entries.has(issue.id) && issue.jobId !== jobId)) continue;
      entries.set(issue.id, { issue, job, jobId, photo: photo?.excluded ? null : photo });
    }
  }
  const found = [...entries.values()];
  const photos = found.flatMap(({ photo }) => photo ?? []);
  const lost = await findUnreadablePhotos(services, photos);
  return {
    openIssues: found.map((entry) =>
      entry.photo && lost.includes(entry.photo) ? { ...entry, photo: null } : entry,
    ),
    unreadable: found.flatMap(({ job, photo }) => (photo && lost.includes(photo) ? { job, photo } : [])),
  };
}
