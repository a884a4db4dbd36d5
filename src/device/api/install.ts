import { installSchema, type Install } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import type { Secrets } from '@/services/ports/system';
import { parseJson } from './replies';

const SECRET_KEY = 'install';

/**
 * Gives this phone's install, registering it on first need, or again if the stored one is the `rejected`
 * one. Calls take turns, so that several at once register only one.
 */
export function createInstallKeeper(secrets: Secrets, register: (signal?: AbortSignal) => Promise<Install>) {
  const inTurn = pLimit(1);
  return ({ rejected, signal }: { rejected?: Install; signal?: AbortSignal } = {}) =>
    inTurn(async () => {
      const stored = installSchema.safeParse(parseJson(await secrets.get(SECRET_KEY))).data;
      if (stored && stored.installId !== rejected?.installId) return stored;
      const install = await register(signal);
      await secrets.set(SECRET_KEY, JSON.stringify(install));
      return install;
    });
}
