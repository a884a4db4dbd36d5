import type { Files, Folder } from '@/services/ports/files';
import { fromByteArray } from 'base64-js';
import { bytesOf, fetchBlob, keysBelow, toBlob, withBlobs } from './blobStore';
import { switches } from './switches';

/** The `blob:` address handed out for each stored file, by its key. */
const addresses = new Map<string, string>();

function forgetAddresses(removed: string) {
  for (const [key, address] of addresses) {
    if (key !== removed && !key.startsWith(`${removed}/`)) continue;
    URL.revokeObjectURL(address);
    addresses.delete(key);
  }
}

const find = async (key: string): Promise<Blob | undefined> =>
  (await withBlobs('readonly', (store) => store.get(key))).result;

async function load(key: string): Promise<Blob> {
  const blob = await find(key);
  if (!blob) throw new Error(`ENOENT: no such file: ${key}`);
  return blob;
}

async function save(key: string, blob: Blob, movedFrom?: string) {
  if (switches().failing === 'disk') throw new Error('ENOSPC: No space left on device');
  await withBlobs('readwrite', (store) => {
    if (movedFrom) store.delete(movedFrom);
    store.put(blob, key);
  });
  forgetAddresses(key);
  if (movedFrom) forgetAddresses(movedFrom);
}

export function createBrowserFolder(root: string): Folder {
  const keyOf = (path: string) => `${root}/${path}`.replace(/\/$/, '');
  return {
    async uri(path) {
      const key = keyOf(path);
      const blob = await find(key);
      if (!blob) return `blob:${location.origin}/missing`;
      const address = addresses.get(key) ?? URL.createObjectURL(blob);
      addresses.set(key, address);
      return address;
    },
    size: async (path) => (await find(keyOf(path)))?.size ?? null,
    async list(folder) {
      const range = keysBelow(keyOf(folder));
      const { keys, blobs } = await withBlobs('readonly', (store) => ({
        keys: store.getAllKeys(range),
        blobs: store.getAll(range),
      }));
      return keys.result.map((key, index) => ({
        path: String(key).slice(root.length + 1),
        size: blobs.result[index].size,
      }));
    },
    read: async (path) => bytesOf(await load(keyOf(path))),
    readText: async (path) => (await load(keyOf(path))).text(),
    readBase64: async (path) => fromByteArray(await bytesOf(await load(keyOf(path)))),
    write: (path, content) => save(keyOf(path), toBlob(content)),
    async openWriter(path) {
      const parts: Blob[] = [];
      await save(keyOf(path), new Blob());
      return {
        append: async (bytes) => void parts.push(toBlob(bytes)),
        close: () => save(keyOf(path), new Blob(parts)),
      };
    },
    async adopt(uri, path) {
      const [movedFrom] = [...addresses].find(([, address]) => address === uri) ?? [];
      // A copy of the bytes, since a picked file's blob only points at the original on disk.
      await save(keyOf(path), toBlob(await bytesOf(await fetchBlob(uri))), movedFrom);
      URL.revokeObjectURL(uri);
    },
    async remove(path) {
      const key = keyOf(path);
      await withBlobs('readwrite', (store) => [store.delete(key), store.delete(keysBelow(key))]);
      forgetAddresses(key);
    },
  };
}

/** The phone's private folders, in IndexedDB. */
export const browserFiles: Files = {
  documents: createBrowserFolder('documents'),
  cache: createBrowserFolder('cache'),
  async openReader(uri) {
    const blob = await fetchBlob(uri);
    return {
      size: blob.size,
      read: (offset, length) => bytesOf(blob.slice(offset, offset + length)),
      close: async () => undefined,
    };
  },
  freeBytes: async () => switches().freeBytes,
};
