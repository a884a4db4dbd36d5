import { PHOTO_FOLDERS } from '@/constants/storage';
import * as schema from '@/db/schema';
import type { Services } from '@/services/services';
import { listFolders } from '@/services/storage/usage';

type Rows = { [Name in keyof typeof schema]: (typeof schema)[Name]['$inferSelect'][] };

const byJson = (a: unknown, b: unknown) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1);

/** Every table of the schema, so that one added later is compared without anyone remembering to. */
export const storedRows = ({ database }: Services) =>
  database.read(async (db) => {
    const tables = [];
    for (const [name, table] of Object.entries(schema)) {
      tables.push([name, (await db.select().from(table)).sort(byJson)]);
    }
    return Object.fromEntries(tables) as Rows;
  });

/** The digest of each kept file, by path. */
export async function storedFiles({ files: { documents }, sha256 }: Services) {
  const digests: Record<string, string> = {};
  for (const { path } of await listFolders(documents, [...PHOTO_FOLDERS, 'signatures', 'company'])) {
    digests[path] = await sha256(await documents.read(path));
  }
  return digests;
}

export const storedState = async (services: Services) => ({
  rows: await storedRows(services),
  files: await storedFiles(services),
});

/** What a backup carries: all but the entitlement, and when things happened on this install. */
export async function portableState(services: Services) {
  const { entitlement: _entitlement, preferences, pendingWork, ...rows } = await storedRows(services);
  const ofInstall = { firstRunDone: false, lastBackupAt: null, updatedAt: 0 };
  return {
    rows: {
      ...rows,
      preferences: preferences.map((row) => ({ ...row, ...ofInstall })),
      pendingWork: pendingWork.map((row) => ({ ...row, updatedAt: 0 })),
    },
    files: await storedFiles(services),
  };
}
