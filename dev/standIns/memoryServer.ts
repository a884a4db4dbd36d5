import type { Files } from '@/services/ports/files';
import { createMemoryGeocoder, createMemoryShares } from '../links/memory';
import type { StateStorage } from '../paid/savedState';
import { createStandInCredits } from '../paid/standInCredits';

interface Options {
  files: Files;
  now?: () => number;
  storage?: StateStorage;
}

/** All that the server does for the app, without a server. */
export const createMemoryServer = ({ files, now, storage }: Options) => ({
  shares: createMemoryShares({ files, now }),
  geocoder: createMemoryGeocoder(),
  credits: createStandInCredits(storage),
});
