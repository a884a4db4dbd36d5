import type { Entitlement } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import { selectEntitlement, updateEntitlement } from '@/db/settings';
import { perApp } from '../perApp';
import type { Services } from '../services';

export const loadEntitlement = ({ database }: Services) => database.read(selectEntitlement);

/** An install that was remade, as on a new phone, owns nothing on the server until it has restored. */
async function mayBeOutsideWallet(services: Services, fromServer: Entitlement) {
  const cached = await loadEntitlement(services);
  if (cached.aiCredits > 0 && fromServer.aiCredits === 0) return true;
  if (fromServer.proUnlocked) return false;
  return cached.proUnlocked || services.billing.isPro().catch(() => false);
}

// One at a time, so that a slow answer never replaces a newer one.
const refreshQueue = perApp(() => pLimit(1));

/** Caches the server's word. If a restore is needed first and fails, the cache stays as it was. */
export function refreshEntitlement(services: Services): Promise<Entitlement> {
  const { billing, credits, database, now } = services;
  return refreshQueue(services)(async () => {
    let entitlement = await credits.entitlement();
    if (await mayBeOutsideWallet(services, entitlement)) {
      await billing.restore({ silent: true });
      entitlement = await credits.entitlement();
    }
    await database.write((db) => updateEntitlement(db, entitlement, now()));
    return entitlement;
  });
}
