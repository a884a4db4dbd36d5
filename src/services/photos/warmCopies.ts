import { printCopySpec } from '@/report/printCopy';
import type { Photo } from '@/types/photo';
import type { Services } from '../services';
import { afterInbox } from './inbox';
import { recipientImage } from './recipientImage';
import { thumbnailPath } from './thumbnail';

/** Makes the copies that the list and the report will ask for. Any that fails here is made on demand. */
export const warmCopies = (services: Services, photo: Photo) =>
  afterInbox(services, async () => {
    await Promise.allSettled([
      thumbnailPath(services, photo),
      recipientImage(services, photo, printCopySpec(photo)),
    ]);
  });
