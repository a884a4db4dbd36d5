import { File } from 'expo-file-system';
import type { Fonts } from '@/services/ports/printing';
import { fontAsset } from './fontAsset';

async function fontFile(fileName: string): Promise<File> {
  const asset = fontAsset(fileName);
  // Android unpacks an asset into the cache, and the library doesn't notice when that is emptied.
  if (asset.localUri && !new File(asset.localUri).exists) asset.downloaded = false;
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri);
}

export const fonts: Fonts = {
  read: async (fileName) => (await fontFile(fileName)).bytes(),
  readBase64: async (fileName) => (await fontFile(fileName)).base64(),
};
