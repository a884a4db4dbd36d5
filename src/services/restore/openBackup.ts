import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { digestOf } from '@/utils/digest';
import { ArchiveError, type ZipArchive } from '../archive/readZip';
import {
  BACKUP_VERSION,
  jobFileSchema,
  MANIFEST_NAME,
  manifestHead,
  manifestSchema,
  settingsFileSchema,
  type Entry,
  type JobFile,
  type Manifest,
  type SettingsFile,
  type StoredFile,
} from '../backup/format';
import type { PickedFile } from '../ports/system';
import type { Services } from '../services';
import { withArchive } from './withArchive';

/** One part of a backup. All that it returns has been held against its digest. */
export interface Backup {
  manifest: Manifest;
  byteSize: number;
  readFile(entry: Entry): Promise<Uint8Array>;
  readSettings(): Promise<SettingsFile>;
  readJob(entry: Entry): Promise<JobFile>;
}

function parseJson<Value>(schema: z.ZodType<Value>, bytes: Uint8Array, refusal: ArchiveError): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw refusal;
  }
}

/** A computer that unpacks a backup and packs it again puts it all in one folder. */
function findRoot({ entries }: ZipArchive): string {
  const names = entries.map(({ name }) => name);
  const root = names.includes(MANIFEST_NAME) ? '' : `${names[0]?.split('/')[0]}/`;
  if (!names.includes(root + MANIFEST_NAME)) throw new ArchiveError('foreign');
  return root;
}

function parseManifest(bytes: Uint8Array): Manifest {
  const { version } = parseJson(manifestHead, bytes, new ArchiveError('foreign'));
  if (version > BACKUP_VERSION) throw new ArchiveError('newer');
  const altered = new ArchiveError('altered', MANIFEST_NAME);
  const manifest = parseJson(manifestSchema, bytes, altered);
  if (manifest.digest !== digestOf({ ...manifest, digest: undefined })) throw altered;
  return manifest;
}

/** Each row's file must lie directly in its own kind's folder, and no other file may come along. */
function checkPaths(files: StoredFile[], pathsByFolder: Record<string, (string | null | undefined)[]>) {
  for (const [folder, paths] of Object.entries(pathsByFolder)) {
    const inFolder = new RegExp(`^${folder}/[\\w-]+\\.(jpg|png)$`);
    const stray = paths.find((path) => typeof path === 'string' && !inFolder.test(path));
    if (typeof stray === 'string') throw new ArchiveError('unsafePath', stray);
  }
  const ofRows = new Set(Object.values(pathsByFolder).flat());
  const extra = files.find(({ path }) => !ofRows.has(path));
  if (extra) throw new ArchiveError('unsafePath', extra.path);
}

async function openBackup({ sha256 }: Services, zip: ZipArchive): Promise<Backup> {
  const root = findRoot(zip);
  const manifest = parseManifest(await zip.read(root + MANIFEST_NAME));

  async function readFile(entry: Entry) {
    const bytes = await zip.read(root + entry.name);
    if (bytes.length > entry.size) throw new ArchiveError('oversized', entry.name);
    if ((await sha256(bytes)) !== entry.sha256) throw new ArchiveError('altered', entry.name);
    return bytes;
  }
  const readJson = async <Value>(schema: z.ZodType<Value>, entry: Entry) =>
    parseJson(schema, await readFile(entry), new ArchiveError('altered', entry.name));

  return {
    manifest,
    byteSize: zip.byteSize,
    readFile,
    async readSettings() {
      const settings = await readJson(settingsFileSchema, manifest.settings);
      checkPaths(settings.files, { company: [settings.company.sealPath, settings.company.logoPath] });
      return settings;
    },
    async readJob(entry) {
      const saved = await readJson(jobFileSchema, entry);
      checkPaths(saved.files, {
        photos: saved.photos.map(({ filePath }) => filePath),
        signatures: [saved.signature?.imagePath],
      });
      return saved;
    },
  };
}

export const withBackup = <Result>(
  services: Services,
  picked: PickedFile,
  work: (backup: Backup) => Promise<Result> | Result,
) => withArchive(services, picked, async (zip) => work(await openBackup(services, zip)));
