import { selectSettingsRows } from '@/db/backup';
import type { Job } from '@/types/job';
import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import { checkpoint } from '@/utils/tasks';
import type { JobFile, Manifest, SettingsFile, StoredFile } from '../backup/format';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';
import { requireRoom } from '../storage/space';
import { compareJob } from './compareJob';
import { rowsToTake, type Comparison } from './mergeRows';
import { withBackup } from './openBackup';
import { compareLists } from './restoreSettings';

export interface Tally {
  jobs: number;
  photos: number;
  others: number;
}

interface Part {
  file: PickedFile;
  manifest: Manifest;
  byteSize: number;
}

/** A backup that has been read to its end, and what restoring it would do. */
export interface Inspection {
  parts: Part[];
  createdAt: number;
  partCount: number;
  /** Numbers of the parts that were not chosen. */
  otherParts: number[];
  adds: Tally;
  addedBytes: number;
  /** What the backup holds and the user has since deleted. */
  deleted: Tally;
  deletedJobs: Job[];
}

async function openParts(services: Services, files: PickedFile[]): Promise<[Part, ...Part[]]> {
  const byNumber = new Map<number, Part>();
  let backupId: string | undefined;
  for (const file of files) {
    const part = await withBackup(services, file, ({ manifest, byteSize }) => ({ file, manifest, byteSize }));
    backupId ??= part.manifest.backupId;
    if (part.manifest.backupId !== backupId) throw new AppError('backup.refused.mixed', { file: file.name });
    byNumber.set(part.manifest.part, part);
  }
  const [first, ...rest] = [...byNumber.values()].sort((a, b) => a.manifest.part - b.manifest.part);
  if (!first) throw new Error('No file was chosen');
  return [first, ...rest];
}

function count(inspection: Inspection, kind: keyof Tally, compared: Comparison<unknown>) {
  inspection.adds[kind] += rowsToTake(compared, false).length;
  inspection.deleted[kind] += compared.deleted.length;
}

async function countSettings({ database }: Services, inspection: Inspection, saved: SettingsFile) {
  const lists = await database.read(async (db) => compareLists(db, saved, await selectSettingsRows(db)));
  for (const list of lists) count(inspection, 'others', list);
}

/** A job that spans parts comes up again in each, with only its photos new. */
async function countJob(services: Services, inspection: Inspection, saved: JobFile, again: boolean) {
  const { held, jobs, photos, ...findings } = await services.database.read((db) => compareJob(db, saved));
  if (!again) count(inspection, 'jobs', jobs);
  if (jobs.deleted.length > 0) {
    if (!again) inspection.deletedJobs.push(saved.job);
    inspection.deleted.photos += saved.photos.length;
    return;
  }
  count(inspection, 'photos', photos);
  inspection.addedBytes += photos.missing.reduce((sum, photo) => sum + photo.byteSize, 0);
  // Those of a job that comes whole need no count of their own.
  if (!held) return;
  if (!again) for (const compared of Object.values(findings)) count(inspection, 'others', compared);
  const whole = new Set(saved.files.filter(({ damaged }) => !damaged).map(({ path }) => path));
  const unreadable = await findUnreadablePhotos(services, held.photos);
  inspection.adds.photos += unreadable.filter(({ filePath }) => whole.has(filePath)).length;
}

/** Holds every byte of the chosen parts against its digest, and changes nothing. */
export async function inspectBackup(services: Services, files: PickedFile[], task: TaskOptions = {}) {
  const parts = await openParts(services, files);
  const { createdAt, partCount } = parts[0].manifest;
  const inspection: Inspection = {
    parts,
    createdAt,
    partCount,
    otherParts: Array.from({ length: partCount }, (_, index) => index + 1).filter((number) =>
      parts.every(({ manifest }) => manifest.part !== number),
    ),
    adds: { jobs: 0, photos: 0, others: 0 },
    addedBytes: 0,
    deleted: { jobs: 0, photos: 0, others: 0 },
    deletedJobs: [],
  };
  const total = parts.reduce((sum, part) => sum + part.byteSize, 0);
  const countedJobs = new Set<string>();
  let checked = 0;

  for (const { file } of parts) {
    await withBackup(services, file, async (backup) => {
      async function checkFiles<Saved extends { files: StoredFile[] }>(saved: Saved) {
        await checkpoint(task.signal);
        for (const entry of saved.files) {
          await backup.readFile(entry);
          task.onProgress?.((checked += entry.size), total);
          await checkpoint(task.signal);
        }
        return saved;
      }
      const settings = await checkFiles(await backup.readSettings());
      if (file === parts[0].file) await countSettings(services, inspection, settings);
      for (const entry of backup.manifest.jobs) {
        const saved = await checkFiles(await backup.readJob(entry));
        await countJob(services, inspection, saved, countedJobs.has(saved.job.id));
        countedJobs.add(saved.job.id);
      }
    });
  }
  await requireRoom(services, inspection.addedBytes);
  return inspection;
}
