import { strToU8 } from 'fflate';
import { selectSettingsRows } from '@/db/backup';
import { selectJobRecord } from '@/db/jobRecord';
import { translator } from '@/locales';
import type { Locale } from '@/types/preferences';
import type { TaskOptions } from '@/types/task';
import { digestOf } from '@/utils/digest';
import { totalOf, writePart } from '../archive/parts';
import type { AddEntry } from '../archive/writeZip';
import { sharesUnderWay } from '../links/revoke';
import { findUnreadablePhotos } from '../photos/unreadablePhotos';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  jobFileSchema,
  MANIFEST_NAME,
  settingsFileSchema,
  type Entry,
  type Manifest,
  type StoredFile,
} from './format';
import { describePhoto, jobFolderName, photoFileName, sectionName } from './names';
import type { BackupPlan, JobSlice } from './planBackup';

interface Packing {
  services: Services;
  locale: Locale;
  add: AddEntry;
  /** The photos that were missing or damaged on the phone, in words. */
  unreadable: string[];
}

interface FileToPack {
  path: string | null | undefined;
  name: string;
  madeAt?: number | null;
  damaged?: boolean;
}

const asJson = (value: unknown) => strToU8(JSON.stringify(value, null, 1));

async function pack({ services, add }: Packing, name: string, bytes: Uint8Array, madeAt?: number | null) {
  await add(name, bytes, madeAt);
  return { name, size: bytes.length, sha256: await services.sha256(bytes) } satisfies Entry;
}

/** A damaged file goes in as it is, since a part of the picture may still be had from it. */
async function packFiles(packing: Packing, wanted: FileToPack[]) {
  const { documents } = packing.services.files;
  const packed: StoredFile[] = [];
  for (const { path, name, madeAt, damaged = false } of wanted) {
    if (!path || (await documents.size(path)) === null) continue;
    packed.push({ ...(await pack(packing, name, await documents.read(path), madeAt)), path, damaged });
  }
  return packed;
}

async function packSettings(packing: Packing): Promise<Entry> {
  const rows = await packing.services.database.read(selectSettingsRows);
  const files = await packFiles(packing, [
    { path: rows.company.sealPath, name: 'company/seal.png' },
    { path: rows.company.logoPath, name: 'company/logo.png' },
  ]);
  const pendingRevokes = rows.pendingRevokes.filter(({ id }) => !sharesUnderWay(packing.services).has(id));
  const content = settingsFileSchema.parse({ ...rows, pendingRevokes, files });
  return pack(packing, 'settings.json', asJson(content));
}

async function packJob(packing: Packing, { jobId, firstId, endId }: JobSlice): Promise<Entry[]> {
  const { services, locale } = packing;
  const record = await services.database.read((db) => selectJobRecord(db, jobId));
  if (!record) return [];

  const { job, signature } = record;
  const folder = jobFolderName(job, locale);
  const photos = record.photos.filter(({ id }) => (!firstId || id >= firstId) && (!endId || id < endId));
  const unreadable = await findUnreadablePhotos(services, photos);
  packing.unreadable.push(...unreadable.map((photo) => describePhoto(job, photo, locale)));
  const photoFiles = photos.map((photo) => {
    const number = record.photos.indexOf(photo) + 1;
    const name = photoFileName({ number, area: photo.area, section: sectionName(job, photo, locale) });
    return {
      path: photo.filePath,
      name: `${folder}/${name}`,
      madeAt: photo.takenAt,
      damaged: unreadable.includes(photo),
    };
  });

  const files = await packFiles(packing, [
    ...photoFiles,
    { path: signature?.imagePath, name: `${folder}/signature.png`, madeAt: signature?.signedAt },
  ]);
  const content = jobFileSchema.parse({ ...record, photos, files });
  return [await pack(packing, `${folder}/job.json`, asJson(content))];
}

/** Each part is a whole ZIP that restores on its own. Returns its path in the outbox. */
export async function writeBackupPart(
  services: Services,
  plan: BackupPlan,
  index: number,
  task: TaskOptions = {},
) {
  const slices = plan.parts[index] ?? [];
  const locale = await loadLocale(services);
  const part = {
    title: translator(locale.language)('backup.fileName'),
    madeAt: plan.createdAt,
    index,
    count: plan.parts.length,
    byteSize: totalOf(slices).byteSize,
  };
  const unreadable: string[] = [];
  const path = await writePart(services, part, task, async (add) => {
    const packing = { services, locale, add, unreadable };
    const manifest: Omit<Manifest, 'digest'> = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      backupId: plan.backupId,
      createdAt: plan.createdAt,
      part: index + 1,
      partCount: plan.parts.length,
      settings: await packSettings(packing),
      jobs: [],
    };
    for (const slice of slices) manifest.jobs.push(...(await packJob(packing, slice)));
    await add(MANIFEST_NAME, asJson({ ...manifest, digest: digestOf(manifest) }));
  });
  return { path, unreadable };
}
