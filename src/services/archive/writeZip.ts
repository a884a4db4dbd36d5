import { Zip, ZipPassThrough } from 'fflate';
import type { Services } from '../services';

export const ZIP_MIME_TYPE = 'application/zip';

export type AddEntry = (name: string, content: Uint8Array, modifiedAt?: number | null) => Promise<void>;

// ZIP can't date an entry outside these years, and a camera with a flat battery can.
const EARLIEST = Date.UTC(1980, 0, 3);
const LATEST = Date.UTC(2099, 0, 1);

/** Streams a ZIP into the cache, holding one entry at a time. One that fails or is cancelled is removed. */
export async function writeZip(
  { files, now }: Pick<Services, 'files' | 'now'>,
  path: string,
  fill: (add: AddEntry) => Promise<void>,
) {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const writer = await files.cache.openWriter(path);

  async function flush() {
    for (const chunk of chunks.splice(0)) await writer.append(chunk);
  }

  const add: AddEntry = (name, content, modifiedAt) => {
    // Nothing is compressed: photos don't shrink, and fflate holds on to each deflater until the end.
    const entry = new ZipPassThrough(name);
    entry.mtime = Math.min(Math.max(modifiedAt ?? now(), EARLIEST), LATEST);
    zip.add(entry);
    entry.push(content, true);
    return flush();
  };

  try {
    await fill(add);
    zip.end();
    await flush();
    await writer.close();
  } catch (error) {
    // The first error is the one that names the cause.
    await writer.close().catch(() => undefined);
    await files.cache.remove(path).catch(() => undefined);
    throw error;
  }
}
