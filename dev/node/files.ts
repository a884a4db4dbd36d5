import type { FileEntry, Files, Folder } from '@/services/ports/files';
import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join, posix } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Node's services take a `file:` URI or a plain path. */
export const pathOf = (uri: string) => (uri.startsWith('file:') ? fileURLToPath(uri) : uri);

async function withParent(file: string) {
  await mkdir(dirname(file), { recursive: true });
  return file;
}

const ifMissing =
  <Fallback>(fallback: Fallback) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return fallback;
    throw error;
  };

/** Writes a temporary file, as a camera or a picker would, and gives its URI. */
export type WriteTemporary = (content: Uint8Array | string, extension?: string) => Promise<string>;

export const temporaryWriter =
  (root: string): WriteTemporary =>
  async (content, extension = 'tmp') => {
    const file = await withParent(join(root, 'temporary', `${randomUUID()}.${extension}`));
    await writeFile(file, content);
    return pathToFileURL(file).href;
  };

function createFolder(root: string, writeTemporary: WriteTemporary): Folder {
  const at = (path: string) => join(root, path);
  const adopt = async (uri: string, path: string) => rename(pathOf(uri), await withParent(at(path)));

  async function size(path: string) {
    const found = await stat(at(path)).catch(ifMissing(null));
    return found?.isFile() ? found.size : null;
  }

  async function list(folder: string): Promise<FileEntry[]> {
    const entries = await readdir(at(folder), { withFileTypes: true }).catch(ifMissing([]));
    const found = entries.map(async (entry) => {
      const path = posix.join(folder, entry.name);
      return entry.isDirectory() ? list(path) : [{ path, size: (await size(path)) ?? 0 }];
    });
    return (await Promise.all(found)).flat();
  }

  return {
    uri: async (path) => pathToFileURL(at(path)).href,
    size,
    list,
    read: async (path) => new Uint8Array(await readFile(at(path))),
    readText: (path) => readFile(at(path), 'utf8'),
    readBase64: (path) => readFile(at(path), 'base64'),
    write: async (path, content) => adopt(await writeTemporary(content), path),
    async openWriter(path) {
      const handle = await open(await withParent(at(path)), 'w');
      return { append: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    adopt,
    remove: (path) => rm(at(path), { recursive: true, force: true, maxRetries: 3 }),
  };
}

export function createNodeFiles(root: string): Files {
  const writeTemporary = temporaryWriter(root);
  return {
    documents: createFolder(join(root, 'documents'), writeTemporary),
    cache: createFolder(join(root, 'cache'), writeTemporary),
    async openReader(uri) {
      const handle = await open(pathOf(uri));
      return {
        size: (await handle.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async freeBytes() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}
