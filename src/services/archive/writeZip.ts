import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { checkpoint } from '@/utils/tasks';
import type { Services } from '../services';
import { STORED } from './readZip';

export const ZIP_MIME_TYPE = 'application/zip';

export type AddEntry = (name: string, content: Uint8Array, modifiedAt?: number | null) => Promise<void>;

// ZIP can't date an entry outside these years, and a camera with a flat battery can.
const EARLIEST = Date.UTC(1980, 0, 3);
const LATEST = Date.UTC(2099, 0, 1);

// `unzip` garbles the Japanese names of entries that claim to come from DOS, as they do by default.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

const CHECKSUM_STEP = 128 * 1024;

/** Without a JIT this is most of an archive's time. It takes half as long as fflate's own, and lets the screen draw. */
async function checksumOf(content: Uint8Array) {
  let crc = 0;
  for (let at = 0; at < content.length; at += CHECKSUM_STEP) {
    crc = CRC32.buf(content.subarray(at, at + CHECKSUM_STEP), crc);
    await checkpoint();
  }
  return crc >>> 0;
}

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

  // Nothing is compressed: photos don't shrink, and fflate would hold on to each deflater until the end.
  const add: AddEntry = async (filename, content, modifiedAt) => {
    const entry: ZipInputFile = {
      ...UNIX_FILE,
      filename,
      size: content.length,
      crc: await checksumOf(content),
      compression: STORED,
      mtime: Math.min(Math.max(modifiedAt ?? now(), EARLIEST), LATEST),
    };
    zip.add(entry);
    entry.ondata?.(null, content as Uint8Array<ArrayBuffer>, true);
    await flush();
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
