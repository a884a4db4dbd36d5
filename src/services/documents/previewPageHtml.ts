import { STANDARD_SHARPNESS } from '@/constants/documents';
import type { DocumentPlan } from '@/types/document';
import type { Services } from '../services';
import { pageHtml } from './pageHtml';
import { readyPage } from './readyPage';

/** One page exactly as it will print. Only that page's photos and fonts are read. */
export async function previewPageHtml(
  services: Services,
  plan: DocumentPlan,
  index: number,
): Promise<string> {
  const page = plan.pages[index];
  if (!page) throw new RangeError(`The document has no page ${index + 1}`);
  return pageHtml(services, plan, [await readyPage(services, page, STANDARD_SHARPNESS)]);
}
