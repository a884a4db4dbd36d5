import { STORED_PHOTO } from '@/constants/photos';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import type { Db } from '@/db/database';
import { selectDeletedAmong } from '@/db/deletions';
import { selectJob } from '@/db/jobRecord';
import { selectAftersOf, selectNextOrder, selectPhoto, unpairFrom } from '@/db/photos';
import { putRows } from '@/db/rows';
import type { Job } from '@/types/job';
import type { Photo } from '@/types/photo';
import { AppError, isAppError, isDiskFull } from '@/utils/errors';
import type { Services } from '../services';

type StoredFile = Pick<Photo, 'filePath' | 'width' | 'height' | 'byteSize'>;
export type PhotoDetails = Pick<Photo, 'jobId' | 'section'> & Partial<Photo>;
export type Arrival = PhotoDetails & { id: string; receivedAt: number };

export const storedPath = (id: string) => `photos/${id}.jpg`;

/** The fault is in this one file, so others may still be stored. */
export const isBadPicture = (error: unknown) =>
  !isDiskFull(error) &&
  (isAppError(error, 'photos.errors.notAPicture') || isAppError(error, 'photos.errors.emptyFile'));

/** Null on the word of a recorded deletion only: a job that is merely missing may come back in a restore. */
async function findJobFor(db: Db, { id, jobId }: Arrival): Promise<Job | null> {
  if ((await selectDeletedAmong(db, 'photos', [id])).has(id)) return null;
  const job = await selectJob(db, jobId);
  if (job || (await selectDeletedAmong(db, 'jobs', [jobId])).has(jobId)) return job;
  throw new AppError('storage.held.noJob');
}

/** The job may have changed its template while the picture waited, and an after must not land among the befores. */
function findSectionFor({ sections }: Job, { section }: Arrival): string {
  const isWanted = ({ key }: { key: string }) => key === section;
  const former = BUILT_IN_TEMPLATES.flatMap((template) => template.sections).find(isWanted);
  const found =
    sections.find(isWanted) ?? sections.find(({ phase }) => phase === former?.phase) ?? sections[0];
  return found?.key ?? section;
}

/** Null if the before is gone, or if its after was shot again while this one was held back. */
async function findBeforeFor(db: Db, { jobId, beforePhotoId, takenAt }: Arrival): Promise<Photo | null> {
  if (!beforePhotoId) return null;
  const rivals = await selectAftersOf(db, jobId, beforePhotoId);
  return rivals.some((rival) => (rival.takenAt ?? 0) > (takenAt ?? Infinity))
    ? null
    : selectPhoto(db, beforePhotoId);
}

async function storeFile({ files, images }: Services, id: string, sourcePath: string): Promise<StoredFile> {
  const { longEdge, quality } = STORED_PHOTO;
  const { uri, width, height } = await images
    .resize(await files.documents.uri(sourcePath), longEdge, { format: 'jpeg', quality })
    .catch((cause: unknown) => {
      throw new AppError('photos.errors.notAPicture', {}, { cause });
    });
  const filePath = storedPath(id);
  await files.documents.adopt(uri, filePath);
  const byteSize = await files.documents.size(filePath);
  if (!byteSize) throw new AppError('photos.errors.emptyFile');
  return { filePath, width, height, byteSize };
}

async function storeRow(db: Db, arrival: Arrival, file: StoredFile, now: number): Promise<Photo | null> {
  const job = await findJobFor(db, arrival);
  if (!job) return null;
  const before = await findBeforeFor(db, arrival);
  if (before) await unpairFrom(db, [before.id], now);

  const photo: Photo = {
    id: arrival.id,
    jobId: job.id,
    section: findSectionFor(job, arrival),
    ...file,
    rotation: arrival.rotation ?? 0,
    caption: arrival.caption ?? '',
    area: arrival.area ?? before?.area ?? '',
    takenAt: arrival.takenAt ?? null,
    lat: arrival.lat ?? null,
    lng: arrival.lng ?? null,
    order: arrival.order ?? (await selectNextOrder(db, job.id)),
    beforePhotoId: before?.id ?? null,
    marks: arrival.marks ?? [],
    excluded: arrival.excluded ?? false,
    updatedAt: now,
  };
  await putRows(db, 'photos', [photo]);
  return photo;
}

/** The file first, then its row. It can be repeated, and gives null if the photo or its job was deleted. */
export async function storePhoto(services: Services, arrival: Arrival, sourcePath: string) {
  const { database, now } = services;
  const stored = await database.read((db) => selectPhoto(db, arrival.id));
  if (stored) return stored;
  if (!(await database.read((db) => findJobFor(db, arrival)))) return null;

  const file = await storeFile(services, arrival.id, sourcePath);
  return database.write((db) => storeRow(db, arrival, file, now()));
}
