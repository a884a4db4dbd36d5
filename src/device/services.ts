import { createDatabase } from '@/db/database';
import type { Billing, Credits } from '@/services/ports/paid';
import type { Services } from '@/services/services';
import { createApiClient } from './api/client';
import { sendFile } from './api/sendFile';
import { basics } from './basics';
import { draw } from './DrawingStage';
import { createFiles, removeLeftovers } from './files';
import { fonts } from './fonts';
import { locator } from './locator';
import { createNetwork } from './network';
import { picker } from './picker';
import { printer } from './printer';
import { resize } from './resize';
import { secrets } from './secrets';
import { createServerServices } from './server';
import { shareSheet } from './shareSheet';
import { connectSqlite } from './sqlite';

interface Options {
  serverUrl: string;
  createBilling(credits: Credits): Billing;
}

export function createDeviceServices({ serverUrl, createBilling }: Options): Services {
  removeLeftovers();
  const network = createNetwork();
  const server = createServerServices(createApiClient({ baseUrl: serverUrl, secrets, sendFile, network }));
  return {
    ...basics,
    ...server,
    serverUrl,
    billing: createBilling(server.credits),
    database: createDatabase(connectSqlite),
    files: createFiles(),
    images: { resize, draw },
    fonts,
    printer,
    shareSheet,
    locator,
    network,
    picker,
  };
}
