import { fontAsset } from '@/device/fontAsset';
import type { Fonts, Printer } from '@/services/ports/printing';
import { fromByteArray } from 'base64-js';
import { bytesOf, fetchBlob } from './blobStore';
import { switches } from './switches';

const readFont = async (fileName: string) => bytesOf(await fetchBlob(fontAsset(fileName).uri));

export const browserFonts: Fonts = {
  read: readFont,
  readBase64: async (fileName) => fromByteArray(await readFont(fileName)),
};

/** A page can't print to a file, so it asks the dev printer. */
export const remotePrinter = (printerUrl: string): Printer => ({
  async print(html) {
    if (switches().failing === 'printer') throw new Error('The printer is switched to fail');
    const reply = await fetch(`${printerUrl}/print`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html }),
    });
    if (!reply.ok) throw new Error(`The dev printer answered: ${await reply.text()}`);
    return URL.createObjectURL(await reply.blob());
  },
});
