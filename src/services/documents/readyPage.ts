import { printCopySpec } from '@/report/printCopy';
import type { Page, PhotoShape, PictureShape, Shape, Sharpness } from '@/types/document';
import { AppError } from '@/utils/errors';
import { recipientImage } from '../photos/recipientImage';
import type { Folder } from '../ports/files';
import type { Services } from '../services';

export const BASE64_GROWTH = 4 / 3;

/** A page with its images in base64. */
export interface ReadyPage {
  page: Page;
  images: (readonly [Shape, string])[];
}

/** A file can go at any instant, as when the system empties the cache. Carrying on would print an empty slot. */
const readOrFail = (folder: Folder, path: string) =>
  folder.readBase64(path).catch((cause: unknown) => {
    throw new AppError('documents.errors.printFailed', {}, { cause });
  });

export async function imageBase64(
  services: Services,
  shape: PhotoShape | PictureShape,
  sharpness: Sharpness,
) {
  if (shape.kind === 'picture') return readOrFail(services.files.documents, shape.path);
  const { path } = await recipientImage(
    services,
    shape.photo,
    printCopySpec(shape.photo, shape.slot, sharpness),
  );
  return readOrFail(services.files.cache, path);
}

export async function readyPage(services: Services, page: Page, sharpness: Sharpness): Promise<ReadyPage> {
  const images = page
    .filter((shape) => shape.kind === 'photo' || shape.kind === 'picture')
    .map(async (shape) => [shape, await imageBase64(services, shape, sharpness)] as const);
  return { page, images: await Promise.all(images) };
}
