import { pagesHtml } from '@/report/page/html';
import { pageFonts } from '@/report/page/pageFonts';
import type { DocumentPlan } from '@/types/document';
import { perApp } from '../perApp';
import type { Services } from '../services';
import type { ReadyPage } from './readyPage';

// One user's documents keep to a few dozen small slices.
const readFonts = perApp(() => new Map<string, string>());

async function fontBase64(services: Services, fileName: string): Promise<string> {
  const base64 = readFonts(services).get(fileName) ?? (await services.fonts.readBase64(fileName));
  readFonts(services).set(fileName, base64);
  return base64;
}

/** The pages as one HTML file, with their images and fonts inside it. */
export async function pageHtml(services: Services, plan: DocumentPlan, ready: ReadyPage[]): Promise<string> {
  const pages = ready.map(({ page }) => page);
  const fonts = await Promise.all(
    pageFonts(pages).map(async (use) => ({ ...use, base64: await fontBase64(services, use.fileName) })),
  );
  return pagesHtml(plan, pages, { fonts, images: new Map(ready.flatMap(({ images }) => images)) });
}
