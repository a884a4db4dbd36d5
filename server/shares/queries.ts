import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { hashSecret } from '../secrets';
import { shareFiles, shares } from './schema';

/** Neither revoked nor expired. Expiry never waits for the sweep. */
export const isLive = (now: Date) => and(isNotNull(shares.report), gt(shares.expiresAt, now));

export const fileNamed = (name: string) => and(eq(shareFiles.shareId, shares.id), eq(shareFiles.name, name));

const opensWith = (token: string, now: Date) =>
  and(eq(shares.tokenHash, hashSecret(token)), eq(shares.filesAwaited, 0), isLive(now));

export async function findOpenShare({ db, now }: ServerContext, token: string) {
  const [share] = await db
    .select({ id: shares.id, report: shares.report, expiresAt: shares.expiresAt })
    .from(shares)
    .where(opensWith(token, now()));
  if (!share?.report) return null;
  const files = await db.select().from(shareFiles).where(eq(shareFiles.shareId, share.id));
  return {
    token,
    report: share.report,
    expiresAt: share.expiresAt,
    files: new Map(files.map((file) => [file.name, file])),
  };
}
export type OpenShare = NonNullable<Awaited<ReturnType<typeof findOpenShare>>>;

/** Undefined if the link doesn't open, and a null `file` if it has none of that name. */
export async function findOpenFile({ db, now }: ServerContext, token: string, name: string) {
  const [found] = await db
    .select({ shareId: shares.id, file: shareFiles })
    .from(shares)
    .leftJoin(shareFiles, fileNamed(name))
    .where(opensWith(token, now()));
  return found;
}
