import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Encoding } from '@/services/ports/images';

const LAST_BYTES = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

function readEnd(file: File, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = Math.max(0, (handle.size ?? 0) - length);
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Android's encoder answers a full disk with `false`. The libraries ignore that, and hand over a cut-off file. */
export function requireWholeImage(uri: string, format: Encoding['format']) {
  if (Platform.OS !== 'android') return;
  const file = new File(uri);
  const expected = LAST_BYTES[format];
  if (readEnd(file, expected.length).join() === expected.join()) return;
  file.delete();
  throw new Error('No space left for the whole picture');
}
