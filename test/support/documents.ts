import { printDocument } from '@/services/documents/printDocument';
import type { Services } from '@/services/services';
import type { DocumentPlan, Page } from '@/types/document';
import type { PdfSize } from '@/types/preferences';
import type { JobsFile } from '../../dev/samples/jobsFile';
import { loadJobsFile } from '../../dev/samples/loadJobsFile';
import { readPdf } from './pdf';
import { drawPhotoFile } from './photos';
import { testServices } from './services';

/** A fresh install that holds the file's jobs. Each `filePath` becomes a drawn photo: "800x600" gives its size. */
export async function withJobs(file: JobsFile, overrides?: Partial<Services>) {
  const services = testServices(overrides);
  let seed = 0;
  const { jobIds } = await loadJobsFile(services, file, (filePath) => {
    const [width, height] = filePath.split('x').map(Number);
    return drawPhotoFile(services, { width, height, seed: (seed += 1) });
  });
  return { services, jobIds, jobId: jobIds[0]! };
}

export const somePhotos = (count: number, filePath = '160x120') =>
  Array.from({ length: count }, (_, index) => ({ id: `photo${index + 1}`, filePath }));

export const linesOn = (page: Page) => page.flatMap((shape) => (shape.kind === 'text' ? shape.text : []));

export const textOf = ({ pages }: Pick<DocumentPlan, 'pages'>) => pages.flatMap(linesOn).join('\n');

export const photosOn = (page: Page) => page.filter((shape) => shape.kind === 'photo');

export async function printed(services: Services, plan: DocumentPlan, size: PdfSize = 'standard') {
  const { path } = await printDocument(services, plan, size);
  return readPdf(await services.files.cache.read(path));
}
