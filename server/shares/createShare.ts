import { findExceededLimit, SHARE_LIFETIME_MS, type CreatedShare, type NewShare } from '@tsuzuri/contract';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { hashSecret, newSecret } from '../secrets';
import { reserveStorage } from './quota';
import { shareFiles, shares } from './schema';

const ABANDONED_AFTER_MS = 6 * 60 * 60 * 1000;
/** Counted for each file's thumbnail and row, so that tiny files are not free. */
const FILE_OVERHEAD_BYTES = 30_000;

export async function createShare(
  { db, settings, now }: ServerContext,
  installId: string,
  { report, files }: NewShare,
): Promise<CreatedShare> {
  const exceeded = findExceededLimit(files);
  if (exceeded) throw new HttpError(413, exceeded.code, exceeded.message);

  const id = randomUUID();
  const token = newSecret();
  const revokeKey = newSecret();
  const expiresAt = new Date(now().getTime() + SHARE_LIFETIME_MS);
  const storedBytes = files.reduce(
    (sum, { size }) => sum + size + FILE_OVERHEAD_BYTES,
    Buffer.byteLength(JSON.stringify(report)),
  );

  await db.transaction(async (tx) => {
    await tx.insert(shares).values({
      id,
      installId,
      tokenHash: hashSecret(token),
      revokeKeyHash: hashSecret(revokeKey),
      report,
      filesAwaited: files.length,
      storedBytes,
      expiresAt,
      sweepAt: new Date(now().getTime() + ABANDONED_AFTER_MS),
    });
    await tx.insert(shareFiles).values(files.map((file) => ({ ...file, shareId: id })));
    await reserveStorage(tx, settings, installId, storedBytes);
  });
  return {
    id,
    token,
    url: `${settings.PUBLIC_URL}/s/${token}`,
    expiresAt: expiresAt.toISOString(),
    revokeKey,
  };
}
