import type { Db } from '@/db/database';
import { forgetDeletions } from '@/db/deletions';
import { putRows } from '@/db/rows';
import { deleteSignatureRow } from '@/db/signatures';
import type { Photo } from '@/types/photo';
import { idsOf } from '@/utils/lists';
import type { JobFile } from '../backup/format';
import { toJobRow } from '../jobs/jobRow';
import { resortPhotos } from '../jobs/resortPhotos';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import { compareJob, type JobComparison } from './compareJob';
import { rowsToTake } from './mergeRows';
import { placeFiles, type Restoring } from './placeFiles';

const pathsOf = (photos: Photo[]) => photos.map(({ filePath }) => filePath);

/** The phone's rows that lost their link to a photo, with the link again now that the photo is back. */
function relink<Column extends string, Row extends { id: string } & Record<Column, string | null>>(
  column: Column,
  { held, saved }: { held: Row[]; saved: Row[] },
  addedPhotoIds: Set<string | null>,
): Row[] {
  const savedLinks = new Map(saved.map((row) => [row.id, row[column]]));
  return held
    .filter((row) => row[column] === null)
    .map((row) => ({ ...row, [column]: savedLinks.get(row.id) ?? null }))
    .filter((row) => addedPhotoIds.has(row[column]));
}

async function putPhotosAndFindings(
  db: Db,
  saved: JobFile,
  compared: JobComparison,
  bringBackDeleted: boolean,
) {
  const held = compared.held ?? { photos: [], checks: [], issues: [] };
  const photos = rowsToTake(compared.photos, bringBackDeleted);
  const heldIds = new Set<string | null>(idsOf(held.photos));
  const addedIds = new Set<string | null>(idsOf(photos).filter((id) => !heldIds.has(id)));
  await putRows(db, 'photos', relink('beforePhotoId', { held: held.photos, saved: saved.photos }, addedIds));
  await putRows(db, 'photos', photos);

  for (const table of ['checks', 'issues'] as const) {
    type Finding = JobFile[typeof table][number];
    // Its photo may have stayed deleted, or be in another part.
    const taken = rowsToTake<Finding>(compared[table], bringBackDeleted).map((row) =>
      heldIds.has(row.photoId) || addedIds.has(row.photoId) ? row : { ...row, photoId: null },
    );
    await putRows(
      db,
      table,
      relink<'photoId', Finding>('photoId', { held: held[table], saved: saved[table] }, addedIds),
    );
    await putRows(db, table, taken);
  }
}

/** Call it in a transaction, so that a job arrives whole or not at all. Its files go in place first. */
export async function restoreJob(restoring: Restoring, db: Db, saved: JobFile) {
  const { services, bringBackDeleted } = restoring;
  const compared = await compareJob(db, saved);
  const { held } = compared;
  const [takenJob] = rowsToTake(compared.jobs, bringBackDeleted);
  const job = takenJob ?? held?.job;
  if (!job) return;

  const heldPhotos = held?.photos ?? [];
  const signatures = rowsToTake(compared.signatures, bringBackDeleted);
  const signaturePath = (signatures[0] ?? held?.signature)?.imagePath;
  const paths = new Set([
    signaturePath,
    ...pathsOf([...heldPhotos, ...rowsToTake(compared.photos, bringBackDeleted)]),
  ]);
  const files = saved.files.filter(({ path }) => paths.has(path));
  await placeFiles(restoring, files, pathsOf(await findUnreadablePhotos(services, heldPhotos)));

  if (takenJob) await putRows(db, 'jobs', [toJobRow(takenJob)]);
  await putPhotosAndFindings(db, saved, compared, bringBackDeleted);
  if (held?.signature?.imagePath !== signaturePath) await deleteSignatureRow(db, job.id, services.now());
  await putRows(db, 'signatures', signatures);
  if (bringBackDeleted) {
    for (const table of ['jobs', 'photos', 'checks', 'issues', 'signatures'] as const) {
      await forgetDeletions(db, table, idsOf(compared[table].deleted));
    }
  }
  // The two sides may have had different templates, and every photo needs one of the sections that won.
  if (held) await resortPhotos(db, takenJob ? held.job : saved.job, job.sections, services.now());
}
