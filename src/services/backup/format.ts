// The stored form of a backup, as docs/formats.md describes it.
import { z } from 'zod';
import { deletions } from '@/db/schema';
import * as rows from './rowSchemas';

export const BACKUP_FORMAT = 'genba-tsuzuri-backup';
export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';

const entry = z.object({ name: z.string(), size: z.number(), sha256: z.string() });
export type Entry = z.infer<typeof entry>;

/** `path` is where the file lives on the phone. A file that was already lost there has no entry. */
const storedFile = entry.extend({ path: z.string(), damaged: z.boolean() });
export type StoredFile = z.infer<typeof storedFile>;

/** What every version begins with, so that an older app can tell a newer backup from a foreign file. */
export const manifestHead = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

export const manifestSchema = manifestHead.extend({
  backupId: z.string(),
  createdAt: z.number(),
  part: z.int().positive(),
  partCount: z.int().positive().max(10_000),
  settings: entry,
  jobs: z.array(entry),
  digest: z.string(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const jobFileSchema = z
  .object({
    job: rows.jobRow,
    photos: z.array(rows.photoRow),
    checks: z.array(rows.checkRow),
    issues: z.array(rows.issueRow),
    signature: rows.signatureRow.nullable(),
    files: z.array(storedFile),
  })
  .refine(({ job, photos, checks, issues, signature }) =>
    [...photos, ...checks, ...issues, signature].every((row) => !row || row.jobId === job.id),
  );
export type JobFile = z.infer<typeof jobFileSchema>;

export const settingsFileSchema = z.object({
  company: rows.companyRow,
  preferences: rows.preferencesRow,
  clients: z.array(rows.clientRow),
  templates: z.array(rows.templateRow),
  phrases: z.array(rows.phraseRow),
  shareLinks: z.array(rows.linkRow),
  pendingRevokes: z.array(z.object({ id: rows.id, revokeKey: z.string() })),
  deletions: z.array(
    z.object({ tableName: z.enum(deletions.tableName.enumValues), rowId: z.string(), deletedAt: z.number() }),
  ),
  files: z.array(storedFile),
});
export type SettingsFile = z.infer<typeof settingsFileSchema>;
