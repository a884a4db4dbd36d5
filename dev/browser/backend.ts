import { createApiClient } from '@/device/api/client';
import { createServerServices, type ServerServices } from '@/device/server';
import { ServerError } from '@/services/ports/server';
import type { Network } from '@/services/ports/system';
import { AppError } from '@/utils/errors';
import { sleep } from '@/utils/tasks';
import { fetchFileSender } from '../links/fetchFileSender';
import { createMemoryServer } from '../standIns/memoryServer';
import { browserFiles } from './files';
import { switches } from './switches';
import { keychain, localValues } from './system';

function withFaults<Service extends object>(service: Service, network: Network): Service {
  async function beforeCall(name: string | symbol) {
    const { serverDelayMs, failing } = switches();
    if (!(await network.isOnline())) throw new ServerError(null, 'unreachable');
    if (serverDelayMs > 0) await sleep(serverDelayMs);
    if (failing === 'polish' && name === 'polish') throw new AppError('polish.errors.failed');
    if (failing === 'server' || (failing === 'uploads' && name === 'upload'))
      throw new ServerError(503, 'unavailable');
  }
  return new Proxy(service, {
    get(target, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...values: unknown[]) => beforeCall(name).then(() => member(...values));
    },
  });
}

/** The dev server or its in-memory stand-ins, behind the switches for failures and delays. */
export function createBackend(baseUrl: string, network: Network): ServerServices {
  const sendFile = fetchFileSender(browserFiles);
  const { shares, geocoder, credits } =
    switches().backend === 'server'
      ? createServerServices(createApiClient({ baseUrl, secrets: keychain, sendFile, network }))
      : createMemoryServer({ files: browserFiles, storage: localValues('memoryServer') });
  return {
    shares: withFaults(shares, network),
    geocoder: withFaults(geocoder, network),
    credits: withFaults(credits, network),
  };
}
