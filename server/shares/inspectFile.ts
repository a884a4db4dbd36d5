import { mediaTypeOf, SHARE_LIMITS, startsLikeItsType, type ListedFile } from '@tsuzuri/contract';
import type { FileHandle } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { HttpError } from '../http/errors';
import { readRange } from './spool';

/** Sharp on a phone at two photos across, and about a twentieth of the photo's bytes. */
const THUMBNAIL = { edge: 480, quality: 70 };
const PDF_TRAILER_BYTES = 1024;
const HEADER_BYTES = 16;

// Bounds the images held in memory, and leaves one of Node's four worker threads to file reads.
const whenDecoderIsFree = pLimit(3);
// No image is decoded twice.
sharp.cache(false);

interface InspectedImage {
  thumbnail: Buffer;
  width: number;
  height: number;
}

const wrongType = (name: string) =>
  new HttpError(415, 'unsupported_type', `${name} is not a whole file of type ${mediaTypeOf(name)}.`);

async function decodeImage(bytes: Buffer, name: string): Promise<InspectedImage> {
  const refuse = () => Promise.reject(wrongType(name));
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(refuse)).autoOrient;
  if (width * height > SHARE_LIMITS.imagePixels) {
    throw new HttpError(413, 'too_many_pixels', `${name} has over ${SHARE_LIMITS.imagePixels} pixels.`);
  }
  const thumbnail = await image
    .resize(THUMBNAIL.edge, THUMBNAIL.edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: THUMBNAIL.quality })
    .toBuffer()
    .catch(refuse);
  return { thumbnail, width, height };
}

/** Refuses a file that is not what its name says. An image is decoded whole; a PDF gives null. */
export async function inspectFile(
  file: FileHandle,
  { name, size }: ListedFile,
): Promise<InspectedImage | null> {
  const type = mediaTypeOf(name);
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  if (!startsLikeItsType(await readRange(file, 0, HEADER_BYTES), type)) throw wrongType(name);

  if (type !== 'application/pdf') {
    return whenDecoderIsFree(async () => decodeImage(await readRange(file, 0, size), name));
  }
  const trailer = await readRange(file, Math.max(0, size - PDF_TRAILER_BYTES), size);
  if (!/startxref\s+\d+\s+%%EOF/.test(trailer.toString('latin1'))) throw wrongType(name);
  return null;
}
