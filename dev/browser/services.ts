import { basics } from '@/device/basics';
import { picker } from '@/device/picker';
import { resize } from '@/device/resize';
import type { Services } from '@/services/services';
import { devAddresses } from '../addresses';
import { createStandInBilling, type StandInBilling } from '../paid/standInBilling';
import { createBackend } from './backend';
import { createSwitchedDatabase } from './database';
import { drawOnCanvas } from './draw';
import { browserFiles } from './files';
import { browserFonts, remotePrinter } from './printing';
import { resizeOnCanvas } from './resize';
import { browserShareSheet } from './shareSheet';
import { switches } from './switches';
import { createSwitchedNetwork, localValues, switchedLocator } from './system';

export interface BrowserServices extends Services {
  billing: StandInBilling;
}

/** The phone's own modules where they work in a browser, and stand-ins for the rest. */
export function createBrowserServices(): BrowserServices {
  const { serverUrl, printerUrl, backend, resizer } = { ...devAddresses(location.hostname), ...switches() };
  const network = createSwitchedNetwork();
  const server = createBackend(serverUrl, network);
  return {
    ...basics,
    ...server,
    serverUrl,
    billing: createStandInBilling(server.credits, {
      storage: localValues(`${backend}Purchases`),
      answer: () => switches().purchaseAnswer,
    }),
    database: createSwitchedDatabase(),
    files: browserFiles,
    images: { resize: resizer === 'canvas' ? resizeOnCanvas : resize, draw: drawOnCanvas },
    fonts: browserFonts,
    printer: remotePrinter(printerUrl),
    shareSheet: browserShareSheet,
    locator: switchedLocator,
    network,
    picker,
  };
}
