import dayjs from 'dayjs';
import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import type { Services } from '../services';

const exif = createReader({ formats: [jpeg, heic, png, webp], tags: [DateTimeOriginal, OffsetTimeOriginal] });

/** Cameras write EXIF at the front of the file. */
const HEAD_BYTES = 256 * 1024;
const EXIF_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const UTC_OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/** A time without an offset is read in the phone's zone. A camera whose clock was never set writes zeros. */
export function parseExifTime(time = '', offset = ''): number | null {
  if (!EXIF_TIME.test(time)) return null;
  const local = time.replace(EXIF_TIME, '$1-$2-$3T$4');
  // 31 February would otherwise roll over into March.
  if (dayjs(local).format('YYYY-MM-DDTHH:mm:ss') !== local) return null;
  return dayjs(UTC_OFFSET.test(offset) ? local + offset : local).valueOf();
}

async function readHead({ files }: Services, uri: string) {
  const reader = await files.openReader(uri);
  return reader.read(0, Math.min(reader.size, HEAD_BYTES)).finally(() => reader.close());
}

/** When the picture itself says that it was taken, or null. A file's own dates say nothing of that. */
export async function readCaptureTime(services: Services, uri: string): Promise<number | null> {
  try {
    const tags = (await exif.load(new Uint8Array(await readHead(services, uri)).buffer)).exif;
    return parseExifTime(tags?.DateTimeOriginal?.description, tags?.OffsetTimeOriginal?.description);
  } catch {
    // Whether it is a picture at all is for the decoder to say.
    return null;
  }
}
