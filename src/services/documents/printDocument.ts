import {
  MAIL_SHARPNESS_STEPS,
  MAIL_TARGET_BYTES,
  ORIGINAL_SHARPNESS,
  STANDARD_SHARPNESS,
} from '@/constants/documents';
import type { DocumentPlan, Sharpness } from '@/types/document';
import type { PdfSize } from '@/types/preferences';
import type { TaskOptions } from '@/types/task';
import { checkpoint } from '@/utils/tasks';
import { outboxPath } from '../outbox';
import type { Services } from '../services';
import { printPages } from './printPages';
import { BASE64_GROWTH, imageBase64 } from './readyPage';

const SAMPLE_PHOTOS = 8;
/** Roughly what fonts and the seal, and each page's text and rules, add to a PDF. */
const OVERHEAD_BYTES = { document: 150_000, page: 3_000 };

interface PrintedDocument {
  /** In the cache's outbox. */
  path: string;
  byteSize: number;
  /** "Fit for mail" was asked for, and even the smallest legible photos were too many. */
  overMailTarget: boolean;
}

/** Skips the steps that a sample of the photos shows to be too large, so that one print is usually enough. */
async function mailSteps(services: Services, plan: DocumentPlan, signal?: AbortSignal): Promise<Sharpness[]> {
  const photos = plan.pages.flat().filter((shape) => shape.kind === 'photo');
  const stride = Math.ceil(photos.length / SAMPLE_PHOTOS);
  const sample = photos.filter((_, index) => index % stride === 0);

  for (const [step, sharpness] of MAIL_SHARPNESS_STEPS.slice(0, -1).entries()) {
    let bytes = OVERHEAD_BYTES.document + OVERHEAD_BYTES.page * plan.pageCount;
    for (const shape of sample) {
      await checkpoint(signal);
      const byteSize = (await imageBase64(services, shape, sharpness)).length / BASE64_GROWTH;
      bytes += (byteSize * photos.length) / sample.length;
    }
    if (bytes <= MAIL_TARGET_BYTES) return MAIL_SHARPNESS_STEPS.slice(step);
  }
  return MAIL_SHARPNESS_STEPS.slice(-1);
}

export async function printDocument(
  services: Services,
  plan: DocumentPlan,
  size: PdfSize,
  task: TaskOptions = {},
): Promise<PrintedDocument> {
  const path = outboxPath(services, plan.fileName);
  const steps =
    size === 'mail'
      ? await mailSteps(services, plan, task.signal)
      : [size === 'original' ? ORIGINAL_SHARPNESS : STANDARD_SHARPNESS];

  let byteSize = 0;
  for (const sharpness of steps) {
    await printPages(services, plan, { path, sharpness }, task);
    byteSize = (await services.files.cache.size(path)) ?? 0;
    if (byteSize <= MAIL_TARGET_BYTES) break;
  }
  return { path, byteSize, overMailTarget: size === 'mail' && byteSize > MAIL_TARGET_BYTES };
}
