import { zipSync } from 'fflate';

/** The record that ends a ZIP, and where its fields are. */
const END = { size: 22, entriesOnDisk: 8, entries: 10, directorySize: 12, directoryStart: 16 };
/** Where a directory record says that its entry starts. */
const ENTRY_START = 42;

const fieldsOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const lengthOf = (chunks: Uint8Array[]) => chunks.reduce((sum, { length }) => sum + length, 0);

/** One archive from archives of one file each. It only moves bytes, so it is quick without a JIT. */
export function joinZips(archives: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(lengthOf(archives) - (archives.length - 1) * END.size);
  let written = 0;
  function append(bytes: Uint8Array) {
    joined.set(bytes, written);
    written += bytes.length;
  }

  const directory = archives.map((archive) => {
    const entryEnd = fieldsOf(archive.subarray(-END.size)).getUint32(END.directoryStart, true);
    const record = archive.slice(entryEnd, -END.size);
    fieldsOf(record).setUint32(ENTRY_START, written, true);
    append(archive.subarray(0, entryEnd));
    return record;
  });

  const end = zipSync({});
  const fields = fieldsOf(end);
  fields.setUint16(END.entriesOnDisk, archives.length, true);
  fields.setUint16(END.entries, archives.length, true);
  fields.setUint32(END.directorySize, lengthOf(directory), true);
  fields.setUint32(END.directoryStart, written, true);
  [...directory, end].forEach(append);
  return joined;
}
