import { SHARE_PDF_NAME } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import { IMAGES_AT_ONCE, STORED_PHOTO } from '@/constants/photos';
import type { ShownPhoto } from '@/report/jobContent';
import type { DocumentPlan } from '@/types/document';
import type { TaskOptions } from '@/types/task';
import { checkpoint } from '@/utils/tasks';
import { planJobDocument } from '../documents/planJobDocument';
import { printDocument } from '../documents/printDocument';
import { recipientImage } from '../photos/recipientImage';
import type { Folder } from '../ports/files';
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
  const plan = await planJobDocument(services, jobId);
  const { photos, signature } = plan.source.content;
  const { sealPath } = plan.source.context.issuer;

  const files: OutgoingFile[] = await outgoingPhotos(services, photos, half(task, 0));
  if (sealPath) files.push(await outgoing(services, SEAL_FILE, documents, sealPath));
  if (signature && !signature.imageLost) {
    files.push(await outgoing(services, SIGNATURE_FILE, documents, signature.imagePath));
  }
  const { path: pdfPath } = await printDocument(services, plan, 'standard', half(task, 1));
  files.push(await outgoing(services, SHARE_PDF_NAME, cache, pdfPath));

  return {
    report: sharedReport(plan),
    files,
    pdfPath,
    digest: sharedDigest(plan.source),
    photoMasks: photoMasksOf([...photos.map(({ photo }) => photo), ...printedPhotos(plan)]),
    photosLeftOut: plan.unreadablePhotos.length,
  };
}
export type PreparedShare = Awaited<ReturnType<typeof prepareShare>>;
