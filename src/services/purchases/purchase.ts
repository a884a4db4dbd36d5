import type { ProductId } from '@tsuzuri/contract';
import { AppError } from '@/utils/errors';
import type { Services } from '../services';
import { refreshEntitlement } from './entitlement';

async function requireConnection({ network }: Services) {
  if (!(await network.isOnline())) throw new AppError('store.errors.offline');
}

export async function buyProduct(services: Services, productId: ProductId) {
  await requireConnection(services);
  const outcome = await services.billing.buy(productId);
  // Even without a sale, the restore that came before it may have found a wallet.
  await refreshEntitlement(services).catch((cause) => {
    if (outcome === 'purchased') throw new AppError('store.errors.notCreditedYet', {}, { cause });
  });
  return outcome;
}

export async function restorePurchases(services: Services) {
  await requireConnection(services);
  try {
    return await services.billing.restore();
  } finally {
    // A restore that failed on one receipt has still delivered the others.
    await refreshEntitlement(services);
  }
}
