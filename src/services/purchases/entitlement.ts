import type { Entitlement } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import { selectEntitlement, updateEntitlement } from '@/db/settings';
import { perApp } from '../perApp';
import type { Billing } from '../ports/paid';
import type { Services } from '../services';

export const loadEntitlement = ({ database }: Services) => database.read(selectEntitlement);

/** Someone who owns Pro shouldn't have to look for the Restore button after a reinstall. */
const restoreIfPro = async (billing: Billing) =>
  (await billing.isPro()) && (await billing.restore({ silent: true })).found;

async function fetchEntitlement(services: Services) {
  const { billing, credits } = services;
  const cached = await loadEntitlement(services);
  const current = await credits.entitlement();

  // An install that was remade, as on a new phone, owns nothing on the server until it has restored.
  if (current.installId !== cached.installId && (cached.proUnlocked || cached.aiCredits > 0)) {
    await billing.restore({ silent: true });
    return credits.entitlement();
  }
  const restored = !current.proUnlocked && (await restoreIfPro(billing).catch(() => false));
  return restored ? credits.entitlement() : current;
}

// One at a time, so that a slow answer never replaces a newer one.
const refreshQueue = perApp(() => pLimit(1));

/** Caches the server's word. If a restore is needed first and fails, the cache stays as it was. */
export function refreshEntitlement(services: Services): Promise<Entitlement> {
  return refreshQueue(services)(async () => {
    const entitlement = await fetchEntitlement(services);
    await services.database.write((db) => updateEntitlement(db, entitlement, services.now()));
    return entitlement;
  });
}
