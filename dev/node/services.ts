import { DATABASE_PATH } from '@/constants/databaseFile';
import { createDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createStandInBilling } from '../paid/standInBilling';
import { createMemoryServer } from '../standIns/memoryServer';
import { createPhone, type Phone } from '../standIns/phone';
import { openNodeConnection, type NodeConnection } from './connection';
import { createNodeFiles, temporaryWriter, type WriteTemporary } from './files';
import { nodeFonts } from './fonts';
import { createNodeImages } from './images';
import { closePrinter, printWithChromium } from './printer';

export interface NodeServices extends Services {
  folder: string;
  phone: Phone;
  writeTemporary: WriteTemporary;
  /** Closes the database and the printer's Chromium. */
  close(): Promise<void>;
}

/** The app's services in Node, with all data in `folder`. A second call on the same folder is a restart. */
export function createNodeServices({
  folder,
  connect = openNodeConnection,
  ...overrides
}: { folder: string; connect?: typeof openNodeConnection } & Partial<Services>): NodeServices {
  const databaseFile = join(folder, 'documents', DATABASE_PATH);
  mkdirSync(dirname(databaseFile), { recursive: true });
  const writeTemporary = temporaryWriter(folder);
  const { phone, system } = createPhone();
  const files = createNodeFiles(folder);
  const server = createMemoryServer({ files, now: overrides.now });
  let connection: NodeConnection | undefined;

  return {
    ...system,
    ...server,
    serverUrl: 'https://tsuzuri.invalid',
    billing: createStandInBilling(overrides.credits ?? server.credits),
    database: createDatabase(async () => (connection ??= connect(databaseFile))),
    files,
    images: createNodeImages(writeTemporary),
    fonts: nodeFonts,
    printer: { print: async (html) => writeTemporary(await printWithChromium(html), 'pdf') },
    now: () => Date.now(),
    newId: () => randomUUID(),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    ...overrides,
    folder,
    phone,
    writeTemporary,
    async close() {
      connection?.close();
      await closePrinter();
    },
  };
}
