import pLimit from 'p-limit';
import { pagesHtml } from '@/report/page/html';
import { pageFonts } from '@/report/page/pageFonts';
import { printCopySpec } from '@/report/printCopy';
import type { DocumentPlan, Page, PhotoShape, PictureShape, Sharpness } from '@/types/document';
import { AppError } from '@/utils/errors';
import { perApp } from '../perApp';
import { recipientImage } from '../photos/recipientImage';
import type { Folder } from '../ports/files';
import type { Services } from '../services';

const READS_AT_ONCE = 16;

interface ShapeFile {
  shape: PhotoShape | PictureShape;
  folder: Folder;
  path: string;
  /** Zero if the file is gone. */
  byteSize: number;
}

/** A page whose images are ready on disk, but not yet in memory. */
export interface ReadyPage {
  page: Page;
  files: ShapeFile[];
}

export async function shapeFile(
  services: Services,
  shape: PhotoShape | PictureShape,
  sharpness: Sharpness,
): Promise<ShapeFile> {
  const { cache, documents } = services.files;
  const [folder, { path }] =
    shape.kind === 'photo'
      ? [
          cache,
          await recipientImage(services, shape.photo, printCopySpec(shape.photo, shape.slot, sharpness)),
        ]
      : [documents, shape];
  const byteSize = (await folder.size(path)) ?? 0;
  // The cache was emptied this instant. Carrying on would print an empty slot.
  if (byteSize === 0 && shape.kind === 'photo') throw new AppError('documents.errors.printFailed');
  return { shape, folder, path, byteSize };
}

export async function readyPage(services: Services, page: Page, sharpness: Sharpness): Promise<ReadyPage> {
  const shapes = page.filter((shape) => shape.kind === 'photo' || shape.kind === 'picture');
  return { page, files: await Promise.all(shapes.map((shape) => shapeFile(services, shape, sharpness))) };
}

// One user's documents keep to a few dozen small slices.
const readFonts = perApp(() => new Map<string, string>());

async function fontBase64(services: Services, fileName: string): Promise<string> {
  const base64 = readFonts(services).get(fileName) ?? (await services.fonts.readBase64(fileName));
  readFonts(services).set(fileName, base64);
  return base64;
}

/** The pages as one HTML file, with their images and fonts inside it. */
export async function pageHtml(services: Services, plan: DocumentPlan, ready: ReadyPage[]): Promise<string> {
  const limit = pLimit(READS_AT_ONCE);
  const pages = ready.map(({ page }) => page);
  const files = ready.flatMap((page) => page.files).filter(({ byteSize }) => byteSize > 0);
  const [fonts, images] = await Promise.all([
    limit.map(pageFonts(pages), async (use) => ({
      ...use,
      base64: await fontBase64(services, use.fileName),
    })),
    limit.map(files, async ({ shape, folder, path }) => [shape, await folder.readBase64(path)] as const),
  ]);
  return pagesHtml(plan, pages, { fonts, images: new Map(images) });
}
