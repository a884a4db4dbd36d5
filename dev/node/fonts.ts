import type { Fonts } from '@/services/ports/printing';
import { readFile } from 'node:fs/promises';
import { fontPath } from '../fonts/fontPath';

export const nodeFonts: Fonts = {
  read: async (fileName) => new Uint8Array(await readFile(fontPath(fileName))),
  readBase64: (fileName) => readFile(fontPath(fileName), 'base64'),
};
