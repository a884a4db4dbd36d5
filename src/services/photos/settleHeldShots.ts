import type { Services } from '../services';
import { heldShotsOf } from './heldShots';
import { discardShot, whenShotsStored } from './inbox';
import { waitingPath } from './inboxFiles';

/** Throws the reason if one of the shots is still held. */
export async function retryShots(services: Services, ids: string[]) {
  await whenShotsStored(services);
  const stillHeld = heldShotsOf(services)
    .list()
    .find(({ id }) => ids.includes(id));
  if (stillHeld) throw stillHeld.error;
}

/** Offers the file itself, since a full disk has no room for a copy. It stays held. */
export const saveShotFile = async ({ files, shareSheet }: Services, id: string) =>
  shareSheet.shareFile({
    uri: await files.documents.uri(waitingPath(id)),
    name: `${id}.jpg`,
    mimeType: 'image/jpeg',
  });

export async function discardShotsOfJob(services: Services, jobId: string) {
  for (const shot of heldShotsOf(services).list()) {
    if (shot.jobId === jobId) await discardShot(services, shot.id);
  }
}
