import { SHARE_PDF_NAME } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import { IMAGES_AT_ONCE, STORED_PHOTO } from '@/constants/photos';
import type { ShownPhoto } from '@/report/jobContent';
import type { DocumentPlan } from '@/types/document';
import type { TaskOptions } from '@/types/task';
import { AppError } from '@/utils/errors';
import { checkpoint } from '@/utils/tasks';
import { documentOptions } from '../documents/documentOptions';
import { loadJobContent } from '../documents/loadContent';
import { planJobDocument } from '../documents/planJobDocument';
import { printDocument } from '../documents/printDocument';
import { loadJobRecord } from '../jobRecord';
import { whenShotsStored } from '../photos/inbox';
import { recipientImage } from '../photos/recipientImage';
import type { Folder } from '../ports/files';
import { loadLocale } from '../preferences';
import type { Services } from '../services';
import { photoFile, SEAL_FILE, sharedReport, SIGNATURE_FILE } from './sharedReport';
import { photoMasksOf, sharedDigest } from './sharedState';
import type { OutgoingFile } from './uploadFiles';

async function outgoing({ sha256 }: Services, name: string, folder: Folder, path: string) {
  const bytes = await folder.read(path);
  return { name, size: bytes.length, digest: await sha256(bytes), uri: await folder.uri(path) };
}

function outgoingPhotos(services: Services, photos: ShownPhoto[], { signal, onProgress }: TaskOptions) {
  const inTurn = pLimit(IMAGES_AT_ONCE);
  let done = 0;
  return inTurn
    .map(photos, async (entry) => {
      await checkpoint(signal);
      const { path } = await recipientImage(services, entry.photo, { ...STORED_PHOTO, rotated: true });
      onProgress?.(++done, photos.length);
      return outgoing(services, photoFile(entry), services.files.cache, path);
    })
    .finally(inTurn.clearQueue);
}

/** Reports a step's progress as the first or the second half of the whole. */
const half = ({ signal, onProgress }: TaskOptions, index: 0 | 1): TaskOptions => ({
  signal,
  onProgress: (done, total) => onProgress?.(index + done / Math.max(total, 1), 2),
});

const printedPhotos = ({ pages }: DocumentPlan) =>
  pages.flat().flatMap((shape) => (shape.kind === 'photo' ? shape.photo : []));

/** Makes all that a link holds, without the network. The caller removes `pdfPath` from the cache. */
export async function prepareShare(services: Services, jobId: string, task: TaskOptions) {
  const { documents, cache } = services.files;
  await whenShotsStored(services);
  const record = await loadJobRecord(services, jobId);
  const options = await documentOptions(services, record.job);
  const plan = await planJobDocument(services, jobId);
  const locale = await loadLocale(services);
  const { content } = await loadJobContent(services, jobId, locale);

  const files: OutgoingFile[] = await outgoingPhotos(services, content.photos, half(task, 0));
  const pictures = [
    { name: SEAL_FILE, path: options.issuer.sealPath, ifLost: 'links.errors.sealLost' },
    { name: SIGNATURE_FILE, path: record.signature?.imagePath, ifLost: 'links.errors.signatureLost' },
  ] as const;
  for (const { name, path, ifLost } of pictures) {
    if (!path) continue;
    if (!(await documents.size(path))) throw new AppError(ifLost);
    files.push(await outgoing(services, name, documents, path));
  }
  const { path: pdfPath } = await printDocument(services, plan, 'standard', half(task, 1));
  files.push(await outgoing(services, SHARE_PDF_NAME, cache, pdfPath));

  return {
    report: sharedReport(content, options, locale),
    files,
    pdfPath,
    digest: await sharedDigest(services, record),
    photoMasks: photoMasksOf([...content.photos.map(({ photo }) => photo), ...printedPhotos(plan)]),
    photosLeftOut: plan.unreadablePhotos.length,
  };
}
export type PreparedShare = Awaited<ReturnType<typeof prepareShare>>;
