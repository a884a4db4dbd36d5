import { perApp } from '../perApp';
import { collectLostPolishes } from '../polish/requestPolish';
import type { Services } from '../services';
import { refreshEntitlement } from './entitlement';

const listenToStore = perApp((services) => services.billing.onPurchase(() => void syncPurchases(services)));

async function completePurchases(services: Services) {
  listenToStore(services);
  await services.billing.completeUnfinished();
}

/** Catches up with the store and the server. It never fails: what is left over is tried at the next run. */
export async function syncPurchases(services: Services): Promise<void> {
  if (!(await services.network.isOnline())) return;
  for (const step of [completePurchases, refreshEntitlement, collectLostPolishes]) {
    await step(services).catch(() => undefined);
  }
}
