import type { Position } from '../ports/system';
import type { Services } from '../services';

export type AddressSearch =
  | { outcome: 'found'; position: Position; address: string }
  | { outcome: 'denied' | 'offline' | 'failed'; position?: Position };

/** Indoors a phone may never find itself. */
const POSITION_TIMEOUT_MS = 15_000;

function positionInTime({ locator }: Services): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, POSITION_TIMEOUT_MS, new Error('No position in time'));
    void locator
      .position()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Looks up the address where the phone is. It never throws, since the address can always be typed. */
export async function findAddress(services: Services): Promise<AddressSearch> {
  let position: Position | undefined;
  try {
    if (!(await services.locator.isAllowed({ ask: true }))) return { outcome: 'denied' };
    if (!(await services.network.isOnline())) return { outcome: 'offline' };
    position = await positionInTime(services);
    return { outcome: 'found', position, address: await services.geocoder.address(position) };
  } catch {
    return { outcome: 'failed', position };
  }
}
