import { and, eq, isNull } from 'drizzle-orm';
import type { FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { inspectFile } from './inspectFile';
import { fileNamed, isLive } from './queries';
import { longerThanListed, notYourShare, shareGone } from './refusals';
import { shareFiles, shares, type ShareFile } from './schema';
import { spool } from './spool';
import { newStorageKey, shareFolder, thumbnailKey } from './storageKeys';

type Stored = Awaited<ReturnType<typeof storeFile>>;

interface Upload {
  installId: string;
  shareId: string;
  name: string;
  /** From Content-Length, or 0 if the sender gave none. */
  announcedSize: number;
  body: Readable;
}

async function findListedFile({ db, now }: ServerContext, { installId, shareId, name }: Upload) {
  const [share] = await db
    .select({ installId: shares.installId, file: shareFiles })
    .from(shares)
    .leftJoin(shareFiles, fileNamed(name))
    .where(and(eq(shares.id, shareId), isLive(now())));
  if (!share) throw shareGone();
  if (share.installId !== installId) throw notYourShare();
  if (!share.file) throw new HttpError(404, 'file_not_listed', `The share does not list ${name}.`);
  return share.file;
}

async function storeFile({ files }: ServerContext, listed: ShareFile, spooled: FileHandle) {
  const image = await inspectFile(spooled, listed);
  const storageKey = newStorageKey(listed.shareId, listed.name);
  if (image) await files.put(thumbnailKey(storageKey), image.thumbnail);
  await files.putStream(storageKey, spooled.createReadStream({ start: 0 }), { contentLength: listed.size });
  return { storageKey, width: image?.width, height: image?.height };
}

/** Counts the file as arrived, which opens the link if it is the last. */
function recordArrival({ db, now }: ServerContext, { shareId, name }: ShareFile, stored: Stored) {
  return db.transaction(async (tx) => {
    const [share] = await tx
      .select({ filesAwaited: shares.filesAwaited, expiresAt: shares.expiresAt })
      .from(shares)
      .where(and(eq(shares.id, shareId), isLive(now())))
      .for('no key update');
    if (!share) return 'closed';

    const { rowCount } = await tx
      .update(shareFiles)
      .set(stored)
      .where(and(eq(shareFiles.shareId, shareId), eq(shareFiles.name, name), isNull(shareFiles.storageKey)));
    if (rowCount === 0) return 'duplicate';

    const filesAwaited = share.filesAwaited - 1;
    await tx
      .update(shares)
      .set({ filesAwaited, ...(filesAwaited === 0 && { sweepAt: share.expiresAt }) })
      .where(eq(shares.id, shareId));
    return 'recorded';
  });
}

/** The listed digest pins each file, so sending one again is harmless and changing one is impossible. */
export async function receiveFile(context: ServerContext, upload: Upload) {
  const listed = await findListedFile(context, upload);
  if (upload.announcedSize > listed.size) throw longerThanListed(listed.name);

  const spooled = await spool(upload.body, listed);
  if (listed.storageKey) return spooled.close();
  const stored = await storeFile(context, listed, spooled).finally(() => spooled.close());

  const outcome = await recordArrival(context, listed, stored);
  if (outcome === 'duplicate') {
    await context.files.delete(stored.storageKey);
    await context.files.delete(thumbnailKey(stored.storageKey));
  } else if (outcome === 'closed') {
    await context.files.deleteAll(shareFolder(listed.shareId));
    throw shareGone();
  }
}
