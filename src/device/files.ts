import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileEntry, Files, FileWriter, Folder } from '@/services/ports/files';
import { checkpoint } from '@/utils/tasks';

const DRAFTS_FOLDER = 'drafts';
/** Where the libraries put their results, in the cache, until a folder adopts them. */
const HANDOVER_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Removes what an earlier run was cut off from adopting, which can be a whole backup. Call it before any work. */
export function removeLeftovers() {
  for (const name of [DRAFTS_FOLDER, ...HANDOVER_FOLDERS]) {
    try {
      new Directory(Paths.cache, name).delete();
    } catch {
      // Usually it isn't there. If it is, the system empties the cache in its own time.
    }
  }
}

function withParent(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

// On Android `File.write` can stop short without an error as the disk fills. A handle writes all or throws.
function openWriter(file: File): FileWriter {
  withParent(file).create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return { append: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

function createFolder(root: Directory): Folder {
  // The library leaves [ ] ^ and | unescaped, and Android refuses a URI that holds them.
  const uriOf = (path: string) => root.uri + path.split('/').map(encodeURIComponent).join('/');
  const fileAt = (path: string) => new File(uriOf(path));
  const adopt = async (uri: string, path: string) =>
    new File(uri).move(withParent(fileAt(path)), { overwrite: true });

  async function list(folder: string): Promise<FileEntry[]> {
    const directory = new Directory(uriOf(folder));
    const found: FileEntry[][] = [];
    for (const entry of directory.exists ? directory.list() : []) {
      const path = folder ? `${folder}/${entry.name}` : entry.name;
      found.push(entry instanceof Directory ? await list(path) : [{ path, size: entry.size ?? 0 }]);
      await checkpoint();
    }
    return found.flat();
  }

  return {
    uri: async (path) => uriOf(path),
    async size(path) {
      const file = fileAt(path);
      return file.exists ? file.size : null;
    },
    list,
    read: async (path) => fileAt(path).bytes(),
    readText: async (path) => fileAt(path).text(),
    readBase64: async (path) => fileAt(path).base64(),
    async write(path, content) {
      const draft = new File(Paths.cache, DRAFTS_FOLDER, randomUUID());
      try {
        const writer = openWriter(draft);
        const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        await writer.append(bytes).finally(writer.close);
        await adopt(draft.uri, path);
      } finally {
        if (draft.exists) draft.delete();
      }
    },
    openWriter: async (path) => openWriter(fileAt(path)),
    adopt,
    async remove(path) {
      [fileAt(path), new Directory(uriOf(path))].find((entry) => entry.exists)?.delete();
    },
  };
}

export const createFiles = (): Files => ({
  documents: createFolder(Paths.document),
  cache: createFolder(Paths.cache),
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      size: handle.size ?? 0,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },
  freeBytes: async () => Paths.availableDiskSpace,
});
