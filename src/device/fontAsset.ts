import { Asset } from 'expo-asset';
import { fontFiles } from './fontFiles.generated';

export function fontAsset(fileName: string): Asset {
  const module = fontFiles[fileName];
  if (module === undefined) throw new Error(`The app holds no font named ${fileName}`);
  return Asset.fromModule(module);
}
