import { updateEntitlement } from '@/db/settings';
import { deleteCheck } from '@/services/checks/deleteCheck';
import { saveCheck } from '@/services/checks/saveCheck';
import { saveClient } from '@/services/clients';
import { saveCompany, saveLogo, saveTradeName } from '@/services/company';
import { saveIssue } from '@/services/issues/saveIssue';
import { loadJobRecord } from '@/services/jobRecord';
import { createJob } from '@/services/jobs/createJob';
import { importPhoto } from '@/services/photos/importPhoto';
import { savePreferences } from '@/services/preferences';
import type { Services } from '@/services/services';
import { saveSignature } from '@/services/signature/saveSignature';
import { PHASES, type Job } from '@/types/job';
import { jobsFileSchema, type ParsedJobsFile } from './jobsFile';

const SIGNATURE_LONG_EDGE = 900;

/** Copies the picture at a path of the file to a temporary one, and gives its URI. */
type OpenPhoto = (filePath: string) => Promise<string>;
type JobEntry = ParsedJobsFile['jobs'][number];

/** The file is well formed, but its entries don't fit together. */
export class JobsFileError extends Error {}

/** From the ids written in the file to those of the stored rows. */
function idTable(kind: string) {
  const stored = new Map<string, string>();
  return {
    add(written: string | undefined, id: string) {
      if (!written) return;
      if (stored.has(written)) throw new JobsFileError(`More than one ${kind} has the id "${written}".`);
      stored.set(written, id);
    },
    find(written: string | undefined) {
      if (!written) return undefined;
      if (!stored.has(written)) throw new JobsFileError(`No earlier ${kind} has the id "${written}".`);
      return stored.get(written);
    },
  };
}

/** By key or by phase. A phase that the template lacks goes to its first section, as in the app. */
function sectionKey({ sections, templateId }: Job, name: string | undefined): string {
  const mayFallBack = !name || PHASES.some((phase) => phase === name);
  const section =
    sections.find(({ key }) => key === name) ??
    sections.find(({ phase }) => phase === name) ??
    (mayFallBack ? sections[0] : undefined);
  if (section) return section.key;
  const keys = sections.map(({ key }) => key).join(', ');
  throw new JobsFileError(`The template "${templateId}" has no section "${name}". It has: ${keys}.`);
}

async function loadSettings(services: Services, file: ParsedJobsFile, openPhoto: OpenPhoto) {
  const { locale: language, calendar, pdfSize, pro: proUnlocked } = file;
  const { tradeName, logoPath, ...details } = file.company;
  await savePreferences(services, { language, calendar, pdfSize });
  await services.database.write((db) => updateEntitlement(db, { proUnlocked }, services.now()));
  await saveCompany(services, details);
  if (tradeName !== undefined) await saveTradeName(services, tradeName);
  if (logoPath) await saveLogo(services, await openPhoto(logoPath));
}

async function loadPhotos(services: Services, job: Job, entries: JobEntry['photos'], openPhoto: OpenPhoto) {
  const ids = idTable('photo');
  const beforesFirst = entries
    .map((entry, index) => ({ ...entry, order: entry.order ?? index }))
    .sort((a, b) => Number(!!a.beforePhotoId) - Number(!!b.beforePhotoId));
  for (const { id, filePath, section, beforePhotoId, ...details } of beforesFirst) {
    const photo = await importPhoto(services, {
      ...details,
      jobId: job.id,
      section: sectionKey(job, section),
      beforePhotoId: ids.find(beforePhotoId),
      uri: await openPhoto(filePath),
    });
    ids.add(id, photo.id);
  }
  return ids;
}

async function readAsPng({ files, images }: Services, uri: string) {
  const reader = await files.openReader(
    (await images.resize(uri, SIGNATURE_LONG_EDGE, { format: 'png' })).uri,
  );
  return reader.read(0, reader.size).finally(() => reader.close());
}

async function loadContents(services: Services, job: Job, entry: JobEntry, openPhoto: OpenPhoto) {
  const jobId = job.id;
  const photoIds = await loadPhotos(services, job, entry.photos, openPhoto);
  const linked = ({ photoId }: { photoId?: string }) => ({ jobId, photoId: photoIds.find(photoId) ?? null });
  for (const issue of entry.issues) await saveIssue(services, { ...issue, ...linked(issue) });
  if (entry.checks) {
    for (const { id } of (await loadJobRecord(services, jobId)).checks) await deleteCheck(services, id);
    for (const check of entry.checks) await saveCheck(services, { ...check, ...linked(check) });
  }
  if (entry.signature) {
    const png = await readAsPng(services, await openPhoto(entry.signature.imagePath));
    await saveSignature(services, { ...entry.signature, jobId, png });
  }
}

/** Enters a jobs file through the app's own services, so whatever the app refuses is refused here. */
export async function loadJobsFile(services: Services, json: unknown, openPhoto: OpenPhoto) {
  const file = jobsFileSchema.parse(json);
  await loadSettings(services, file, openPhoto);

  const clientIds = idTable('client');
  for (const client of file.clients) clientIds.add(client.id, (await saveClient(services, client)).id);

  const visitIds = idTable('job');
  const jobIds: string[] = [];
  for (const entry of file.jobs) {
    const { id, photos: _photos, issues: _issues, checks: _checks, signature: _signature, ...fields } = entry;
    const job = await createJob(services, {
      ...fields,
      clientId: clientIds.find(fields.clientId),
      previousJobId: visitIds.find(fields.previousJobId),
    });
    await loadContents(services, job, entry, openPhoto);
    visitIds.add(id, job.id);
    jobIds.push(job.id);
  }
  return {
    jobIds,
    period: file.period && { ...file.period, clientId: clientIds.find(file.period.clientId) },
  };
}
