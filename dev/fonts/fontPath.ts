import { createRequire } from 'node:module';
import path from 'node:path';
import { CUT_SLICE, SEAL_FONT_FILE } from '../../src/constants/documents';

/** The module that holds a font file: its package's own, or our cut in `assetFolder`. */
export function fontModule(fileName: string, assetFolder: string): string {
  if (fileName === SEAL_FONT_FILE) return `@expo-google-fonts/noto-serif-jp/700Bold/${fileName}`;
  if (fileName.includes(`-${CUT_SLICE}-`)) return `${assetFolder}/${fileName}`;
  return `@fontsource/noto-sans-jp/files/${fileName}`;
}

export const FONT_FOLDER = path.join(__dirname, '../../assets/fonts');
export const resolveModule = createRequire(__filename).resolve;

export const fontPath = (fileName: string) => resolveModule(fontModule(fileName, FONT_FOLDER));
