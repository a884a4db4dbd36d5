import { sendPendingRevokes } from './links/revoke';
import { whenShotsStored } from './photos/inbox';
import { syncPurchases } from './purchases/sync';
import type { Services } from './services';
import { tidyUp } from './storage/tidyUp';

/** Finishes on the phone what the last run left undone. Tidying goes first, since it frees space. */
export async function recover(services: Services) {
  await tidyUp(services).finally(() => whenShotsStored(services));
}

/** Sends what waits for the server. Whatever can't be sent stays queued for the next call. */
export async function catchUpWithServer(services: Services) {
  await Promise.allSettled([sendPendingRevokes(services), syncPurchases(services)]);
}
