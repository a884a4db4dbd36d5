import { MAX_PRINT_HTML_BYTES } from '@/constants/documents';
import { pageFonts } from '@/report/page/pageFonts';
import type { DocumentPlan, Sharpness } from '@/types/document';
import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import { inGroupsOf } from '@/utils/lists';
import { checkpoint } from '@/utils/tasks';
import { outboxPath } from '../outbox';
import type { Services } from '../services';
import { joinPdfs } from './joinPdfs';
import { pageHtml } from './pageHtml';
import { BASE64_GROWTH, readyPage, type ReadyPage } from './readyPage';

const PAGES_READIED_AT_ONCE = 4;
/** More than the markup of a full line of Japanese. */
const BYTES_PER_SHAPE = 400;

/** The pages of one print call, and the size that their HTML will have. */
interface Part {
  pages: ReadyPage[];
  fontFiles: string[];
  bytes: number;
}

const EMPTY_PART: Part = { pages: [], fontFiles: [], bytes: 0 };

function withPage(part: Part, ready: ReadyPage): Part {
  const fonts = pageFonts([ready.page]).filter(({ fileName }) => !part.fontFiles.includes(fileName));
  const fontBytes = fonts.reduce((sum, { byteSize }) => sum + byteSize * BASE64_GROWTH, 0);
  const imageBytes = ready.images.reduce((sum, [, base64]) => sum + base64.length, 0);
  return {
    pages: [...part.pages, ready],
    fontFiles: [...part.fontFiles, ...fonts.map(({ fileName }) => fileName)],
    bytes: part.bytes + fontBytes + imageBytes + ready.page.length * BYTES_PER_SHAPE,
  };
}

/** Prints to `path` in the cache. A large document goes in parts, so its photos are never all in memory as text. */
export async function printPages(
  services: Services,
  plan: DocumentPlan,
  { path, sharpness }: { path: string; sharpness: Sharpness },
  { signal, onProgress }: TaskOptions,
) {
  const { cache } = services.files;
  const partPaths: string[] = [];
  let stepsDone = 0;
  // Each page is readied and then printed, and the last step joins the parts.
  const advance = (steps: number) => onProgress?.((stepsDone += steps), 2 * plan.pageCount + 1);

  async function printPart(pages: ReadyPage[]) {
    const html = await pageHtml(services, plan, pages);
    await checkpoint(signal);
    const uri = await services.printer.print(html).catch((cause: unknown) => {
      throw new AppError('documents.errors.printFailed', {}, { cause });
    });
    // The first part is usually the whole, so it goes straight to its place.
    const partPath = partPaths.length === 0 ? path : outboxPath(services, 'part.pdf');
    partPaths.push(partPath);
    await cache.adopt(uri, partPath);
    if (!(await cache.size(partPath))) throw new AppError('documents.errors.printFailed');
    advance(pages.length);
    await checkpoint(signal);
  }

  try {
    let part = EMPTY_PART;
    for (const pages of inGroupsOf(PAGES_READIED_AT_ONCE, plan.pages)) {
      await checkpoint(signal);
      for (const ready of await Promise.all(pages.map((page) => readyPage(services, page, sharpness)))) {
        const grown = withPage(part, ready);
        const isFull = grown.bytes > MAX_PRINT_HTML_BYTES && part.pages.length > 0;
        if (isFull) await printPart(part.pages);
        part = isFull ? withPage(EMPTY_PART, ready) : grown;
        advance(1);
      }
    }
    await printPart(part.pages);
    if (partPaths.length > 1) await cache.write(path, await joinPdfs(cache, partPaths, plan, signal));
    advance(1);
  } catch (error) {
    await cache.remove(path);
    throw error;
  } finally {
    for (const partPath of partPaths.slice(1)) await cache.remove(partPath);
  }
}
