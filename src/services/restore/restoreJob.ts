import type { Db } from '@/db/database';
import { recordDeletions } from '@/db/deletions';
import { forgetDeletions, putRows } from '@/db/restore';
import type { JobFile } from '../backup/format';
import { toJobRow } from '../jobs/jobRow';
import { resortPhotos } from '../jobs/resortPhotos';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import { compareJob } from './compareJob';
import { idsOf, rowsToTake } from './mergeRows';
import { placeFiles, type Restoring } from './placeFiles';

interface Finding {
  id: string;
  photoId: string | null;
}

/** A finding points only to a photo that is on the phone, and finds its photo again when that comes back. */
function withPhotoLinks<Row extends Finding>(
  rows: { taken: Row[]; held: Row[]; saved: Row[] },
  photos: { held: Set<string | null>; added: Set<string | null> },
): Row[] {
  const savedLinks = new Map(rows.saved.map(({ id, photoId }) => [id, photoId]));
  const takenIds = new Set(idsOf(rows.taken));
  const relinked = rows.held
    .filter(({ id, photoId }) => photoId === null && !takenIds.has(id))
    .map((row) => ({ ...row, photoId: savedLinks.get(row.id) ?? null }))
    .filter(({ photoId }) => photos.added.has(photoId));
  const isHere = ({ photoId }: Row) => photos.held.has(photoId) || photos.added.has(photoId);
  return [...rows.taken.map((row) => (isHere(row) ? row : { ...row, photoId: null })), ...relinked];
}

/** Call it in a transaction, so that a job arrives whole or not at all. Its files go in place first. */
export async function restoreJob(restoring: Restoring, db: Db, saved: JobFile) {
  const { services, bringBackDeleted } = restoring;
  const { held, ...compared } = await compareJob(db, saved);
  const [takenJob] = rowsToTake(compared.jobs, bringBackDeleted);
  const job = takenJob ?? held?.job;
  if (!job) return;

  const heldPhotos = held?.photos ?? [];
  const photos = rowsToTake(compared.photos, bringBackDeleted);
  const signatures = rowsToTake(compared.signatures, bringBackDeleted);
  const signature = signatures[0] ?? held?.signature;
  const paths = new Set([
    signature?.imagePath,
    ...[...heldPhotos, ...photos].map(({ filePath }) => filePath),
  ]);
  await placeFiles(
    restoring,
    saved.files.filter(({ path }) => paths.has(path)),
    (await findUnreadablePhotos(services, heldPhotos)).map(({ filePath }) => filePath),
  );

  if (takenJob) await putRows(db, 'jobs', [toJobRow(takenJob)]);
  await putRows(db, 'photos', photos);
  await putRows(db, 'signatures', signatures);
  const heldIds = new Set(idsOf(heldPhotos));
  const photoIds = { held: heldIds, added: new Set(idsOf(photos).filter((id) => !heldIds.has(id))) };
  for (const table of ['checks', 'issues'] as const) {
    type Row = JobFile[typeof table][number];
    const taken = rowsToTake<Row>(compared[table], bringBackDeleted);
    await putRows(
      db,
      table,
      withPhotoLinks<Row>({ taken, held: held?.[table] ?? [], saved: saved[table] }, photoIds),
    );
  }

  if (bringBackDeleted) {
    for (const table of ['jobs', 'photos', 'checks', 'issues', 'signatures'] as const) {
      await forgetDeletions(db, table, idsOf(compared[table].deleted));
    }
  }
  // The two sides may have had different templates, and every photo needs one of the sections that won.
  if (held) await resortPhotos(db, takenJob ? held.job : saved.job, job.sections, services.now());
  if (held?.signature && held.signature.imagePath !== signature?.imagePath) {
    await recordDeletions(
      db,
      'signatures',
      [{ id: job.id, filePath: held.signature.imagePath }],
      services.now(),
    );
  }
}
