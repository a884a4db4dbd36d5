import { layoutInForce, layouts } from '@/report/layouts';
import { printCopySpec } from '@/report/printCopy';
import type { Photo } from '@/types/photo';
import { loadJob } from '../jobRecord';
import { hasPro } from '../pro';
import type { Services } from '../services';
import { afterInbox } from './inbox';
import { recipientImage } from './recipientImage';
import { thumbnailPath } from './thumbnail';

async function makePrintCopy(services: Services, photo: Photo) {
  const { layout } = await loadJob(services, photo.jobId);
  const { photoSlot } = layouts[layoutInForce(layout, await hasPro(services))];
  await recipientImage(services, photo, printCopySpec(photo, photoSlot));
}

/** Makes the copies that the list and the report will ask for. Any that fails here is made on demand. */
export const warmCopies = (services: Services, photo: Photo) =>
  afterInbox(services, async () => {
    await Promise.allSettled([thumbnailPath(services, photo), makePrintCopy(services, photo)]);
  });
