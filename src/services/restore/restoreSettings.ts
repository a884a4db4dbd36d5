import { selectSettingsRows } from '@/db/backup';
import type { Db } from '@/db/database';
import { addDeletions, forgetDeletions, selectDeletedAmong } from '@/db/deletions';
import { hasAnyJob } from '@/db/jobs';
import { putRows } from '@/db/rows';
import { updateCompany, updatePreferences } from '@/db/settings';
import type { Company } from '@/types/business';
import { idsOf } from '@/utils/lists';
import type { SettingsFile } from '../backup/format';
import { queueRevokes } from '../links/revoke';
import { compareRows, rowsToTake } from './mergeRows';
import { placeFiles, type Restoring } from './placeFiles';

type HeldSettings = Awaited<ReturnType<typeof selectSettingsRows>>;

const LISTS = ['clients', 'templates', 'phrases'] as const;
type ListRow = SettingsFile[(typeof LISTS)[number]][number];

export async function compareLists(db: Db, saved: SettingsFile, held: HeldSettings) {
  const lists = [];
  for (const table of LISTS)
    lists.push({ table, ...(await compareRows<ListRow>(db, table, saved[table], held[table])) });
  return lists;
}

/**
 * The newer side wins. But a new phone asks for the trade name before anything can be restored, which would
 * make its nearly empty company the newer one: so until a phone has had a backup, its blanks are filled in.
 */
function mergeCompany(saved: Company, { company: held, preferences }: HeldSettings): Company {
  if (saved.updatedAt > held.updatedAt) return saved;
  if (preferences.lastBackupAt !== null) return held;
  const { tradeName, sealPath } = held.tradeName ? held : saved;
  return {
    tradeName,
    sealPath,
    businessName: held.businessName || saved.businessName,
    companyInfo: held.companyInfo || saved.companyInfo,
    logoPath: held.logoPath ?? saved.logoPath,
    coverEnabled: held.coverEnabled || saved.coverEnabled,
    issueSummaryEnabled: held.issueSummaryEnabled || saved.issueSummaryEnabled,
    updatedAt: held.updatedAt,
  };
}

/** A link that either side has revoked, or has begun to, ends up revoked whichever side is newer. */
async function restoreLinks(db: Db, saved: SettingsFile, held: HeldSettings, now: number) {
  const heldLinks = new Map(held.shareLinks.map((link) => [link.id, link]));
  const isRevokedHere = (id: string) => heldLinks.get(id)?.revoked ?? false;
  const taken = saved.shareLinks.filter(
    ({ id, revoked }) => !heldLinks.has(id) || (revoked && !isRevokedHere(id)),
  );
  await putRows(db, 'shareLinks', taken);

  const live = taken.filter(({ revoked, expiresAt }) => !revoked && expiresAt > now);
  const jobIds = live.map(({ jobId }) => jobId);
  const deletedJobs = await selectDeletedAmong(db, 'jobs', jobIds);
  const queued = new Set(idsOf(held.pendingRevokes));
  const due = [...saved.pendingRevokes, ...live.filter(({ jobId }) => deletedJobs.has(jobId))].filter(
    ({ id }) => !queued.has(id) && !isRevokedHere(id),
  );
  await queueRevokes(db, due, now);
}

/** Call it in a transaction. Returns the files of a seal or logo that was replaced, to remove afterwards. */
export async function restoreSettings(restoring: Restoring, db: Db, saved: SettingsFile): Promise<string[]> {
  const { services, backup, bringBackDeleted } = restoring;
  const held = await selectSettingsRows(db);

  const company = mergeCompany(saved.company, held);
  const pathsOf = ({ sealPath, logoPath }: Company) => [sealPath, logoPath].flatMap((path) => path ?? []);
  const files = saved.files.filter(({ path }) => pathsOf(company).includes(path));
  await placeFiles(restoring, files);
  await updateCompany(db, company, company.updatedAt);

  // Only on an empty phone does this backup hold all the work, and only there are the preferences not yet chosen.
  if (held.preferences.lastBackupAt === null && !(await hasAnyJob(db))) {
    const language = held.preferences.language ?? saved.preferences.language;
    const lastBackupAt = backup.manifest.createdAt;
    await updatePreferences(db, { ...saved.preferences, language, lastBackupAt }, services.now());
  }

  for (const list of await compareLists(db, saved, held)) {
    await putRows(db, list.table, rowsToTake(list, bringBackDeleted));
    if (bringBackDeleted) await forgetDeletions(db, list.table, idsOf(list.deleted));
  }
  await addDeletions(db, saved.deletions);
  await restoreLinks(db, saved, held, services.now());
  return pathsOf(held.company).filter((path) => !pathsOf(company).includes(path));
}
