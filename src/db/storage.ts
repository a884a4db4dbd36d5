import { count } from 'drizzle-orm';
import type { Db } from './database';
import { photos, signatures } from './schema';
import { selectCompany } from './settings';

/** Every file that a row points to. */
export async function selectPathsInUse(db: Db): Promise<Set<string | null>> {
  const { sealPath, logoPath } = await selectCompany(db);
  const rows = [
    ...(await db.select({ path: photos.filePath }).from(photos)),
    ...(await db.select({ path: signatures.imagePath }).from(signatures)),
  ];
  return new Set([sealPath, logoPath, ...rows.map(({ path }) => path)]);
}

export const countAllPhotos = async (db: Db) =>
  (await db.select({ total: count() }).from(photos))[0]?.total ?? 0;
