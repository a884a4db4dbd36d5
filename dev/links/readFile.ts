import type { Files } from '@/services/ports/files';

export type FileSource = Pick<Files, 'openReader'>;

export async function readFile(files: FileSource, uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const reader = await files.openReader(uri);
  return new Uint8Array(await reader.read(0, reader.size).finally(() => reader.close()));
}
