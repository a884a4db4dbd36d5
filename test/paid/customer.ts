import type { StoreName } from '@tsuzuri/contract';
import { createApiClient } from '@/device/api/client';
import { createCreditsApi } from '@/device/api/credits';
import { createAppStore } from '@/device/billing/appStore';
import { createPlayStore } from '@/device/billing/playStore';
import { createJob } from '@/services/jobs/createJob';
import { requestPolish } from '@/services/polish/requestPolish';
import { ServerError } from '@/services/ports/server';
import { createBilling } from '@/services/purchases/createBilling';
import { loadEntitlement } from '@/services/purchases/entitlement';
import { memoryStorage } from '../../dev/paid/savedState';
import { testServices } from '../support/services';
import { fakeIap } from './fakeIap';
import type { PaidServer } from './paidServer';

/** Someone with a store account and a phone, on which the app's real billing talks to the real server. */
export function customerOf(server: PaidServer, store: StoreName) {
  const account = fakeIap(store, server);
  /** For each path, what becomes of its next calls. */
  const losses: Record<string, ('request' | 'reply')[]> = {};
  let secrets = memoryStorage();

  function launch(folder?: string) {
    account.disconnect();
    const api = createApiClient({
      baseUrl: server.url,
      secrets,
      sendFile: () => Promise.reject(new Error('No file may be sent')),
    });
    const credits = createCreditsApi({
      ...api,
      async request(request) {
        const lost = losses[request.path]?.shift();
        if (lost === 'request') throw new ServerError(null, 'unreachable');
        const reply = await api.request(request);
        if (lost === 'reply') throw new ServerError(null, 'unreachable');
        return reply;
      },
    });
    const front = (store === 'apple' ? createAppStore : createPlayStore)(account.iap);
    return testServices({ folder, credits, billing: createBilling(front, credits) });
  }

  const customer = {
    account,
    losses,
    app: launch(),
    restart: (): void => void (customer.app = launch(customer.app.folder)),
    /** The database comes along, and the install's token doesn't. */
    moveToNewPhone(): void {
      secrets = memoryStorage();
      customer.restart();
    },
    reinstall(): void {
      secrets = memoryStorage();
      customer.app = launch();
    },
    async shown(): Promise<{ credits: number; pro: boolean }> {
      const { aiCredits, proUnlocked } = await loadEntitlement(customer.app);
      return { credits: aiCredits, pro: proUnlocked };
    },
    writeJob: async (draftText = '水もれなおした'): Promise<string> =>
      (await createJob(customer.app, { templateId: 'before-after', draftText })).id,
    polishNewJob: async (): Promise<string> => requestPolish(customer.app, await customer.writeJob()),
    async refund(sale: (typeof account.sales)[number]) {
      sale.gone = true;
      await server.refund(store, sale.token);
    },
  };
  return customer;
}
