// fflate reads an archive whole or front to back. This reads its directory, and then any one entry.
import { Inflate, strFromU8 } from 'fflate';
import { LARGEST_ENTRY_BYTES } from '@/constants/storage';
import type { FileReader } from '../ports/files';

type ArchiveFault = 'foreign' | 'cut' | 'altered' | 'newer' | 'unsafePath' | 'oversized';

/** Why an archive is refused, and the entry at fault if there is one. */
export class ArchiveError extends Error {
  constructor(
    readonly fault: ArchiveFault,
    readonly entry = '',
  ) {
    super(`${fault} ${entry}`);
    this.name = 'ArchiveError';
  }
}

interface ZipEntry {
  name: string;
  method: number;
  packedSize: number;
  size: number;
  offset: number;
}

export interface ZipArchive {
  byteSize: number;
  entries: Pick<ZipEntry, 'name' | 'size'>[];
  read(name: string): Promise<Uint8Array>;
}

// Signatures and fixed lengths of the records in PKWARE's APPNOTE, section 4.3.
const LOCAL = { signature: 0x04034b50, length: 30 };
const CENTRAL = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
const LONGEST_COMMENT = 0xffff;
export const STORED = 0;
/** Deflate expands at most a thousandfold, which bounds what one step can hold. */
const INFLATE_STEP = 4096;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const hasRecord = (view: DataView, at: number, record: typeof END) =>
  at + record.length <= view.byteLength && view.getUint32(at, true) === record.signature;

const leavesFolder = (name: string) => /^([/\\]|[a-z]:)/i.test(name) || name.split(/[/\\]/).includes('..');

async function readRange(file: FileReader, offset: number, length: number) {
  if (offset + length > file.size) throw new ArchiveError('cut');
  return length === 0 ? new Uint8Array() : file.read(offset, length);
}

async function findDirectory(file: FileReader) {
  const head = viewOf(await readRange(file, 0, Math.min(LOCAL.length, file.size)));
  if (!hasRecord(head, 0, LOCAL)) throw new ArchiveError('foreign');

  const tailLength = Math.min(END.length + LONGEST_COMMENT, file.size);
  const tail = viewOf(await readRange(file, file.size - tailLength, tailLength));
  for (let at = tailLength - END.length; at >= 0; at--) {
    if (!hasRecord(tail, at, END)) continue;
    const length = tail.getUint32(at + 12, true);
    if (length > LARGEST_ENTRY_BYTES) throw new ArchiveError('foreign');
    return { count: tail.getUint16(at + 10, true), length, offset: tail.getUint32(at + 16, true) };
  }
  throw new ArchiveError('cut');
}

async function readDirectory(file: FileReader) {
  const { count, length, offset } = await findDirectory(file);
  const bytes = await readRange(file, offset, length);
  const view = viewOf(bytes);
  const entries = new Map<string, ZipEntry>();
  for (let at = 0; entries.size < count;) {
    if (!hasRecord(view, at, CENTRAL)) throw new ArchiveError('cut');
    const nameEnd = at + CENTRAL.length + view.getUint16(at + 28, true);
    // A Mac writes ガ as カ and a separate mark.
    const name = strFromU8(bytes.subarray(at + CENTRAL.length, nameEnd)).normalize();
    if (leavesFolder(name)) throw new ArchiveError('unsafePath', name);
    if (entries.has(name)) throw new ArchiveError('altered', name);
    entries.set(name, {
      name,
      method: view.getUint16(at + 10, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    });
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}

function inflate(packed: Uint8Array, { name, size }: ZipEntry) {
  const content = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((chunk) => {
    if (length + chunk.length <= size) content.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length && length <= size; at += INFLATE_STEP) {
      stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch {
    throw new ArchiveError('altered', name);
  }
  if (length > size) throw new ArchiveError('oversized', name);
  return content.subarray(0, length);
}

async function readEntry(file: FileReader, entry: ZipEntry) {
  const { name, offset, size, packedSize } = entry;
  if (Math.max(size, packedSize) > LARGEST_ENTRY_BYTES) throw new ArchiveError('oversized', name);
  const header = viewOf(await readRange(file, offset, LOCAL.length));
  if (!hasRecord(header, 0, LOCAL)) throw new ArchiveError('altered', name);

  const start = offset + LOCAL.length + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = await readRange(file, start, packedSize);
  const content = entry.method === STORED ? packed : inflate(packed, entry);
  if (content.length !== size) throw new ArchiveError(content.length > size ? 'oversized' : 'altered', name);
  return content;
}

export async function readZip(file: FileReader): Promise<ZipArchive> {
  const entries = await readDirectory(file);
  return {
    byteSize: file.size,
    entries: [...entries.values()],
    async read(name) {
      const entry = entries.get(name.normalize());
      if (!entry) throw new ArchiveError('altered', name);
      return readEntry(file, entry);
    },
  };
}
