import type { ListedFile } from '@tsuzuri/contract';
import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { HttpError } from '../http/errors';
import { longerThanListed, notAsListed } from './refusals';

async function* checkedChunks(body: Readable, { name, size, digest }: ListedFile) {
  const hash = createHash('sha256');
  let received = 0;
  // Destroying the request would close its socket before the refusal is sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    received += chunk.length;
    if (received > size) throw longerThanListed(name);
    hash.update(chunk);
    yield chunk;
  }
  if (received < size || hash.digest('hex') !== digest) throw notAsListed(name);
}

/**
 * Streams an upload to a temporary file, so that nothing unchecked reaches the store. The file has no name,
 * and so goes when the caller closes it or the process is killed.
 */
export async function spool(body: Readable, listed: ListedFile): Promise<FileHandle> {
  const path = join(tmpdir(), `tsuzuri-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, checkedChunks(body, listed));
    return file;
  } catch (error) {
    await file.close();
    throw body.readableAborted ? new HttpError(400, 'upload_cut_off', 'The upload ended early.') : error;
  }
}

export async function readRange(file: FileHandle, start: number, end: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(end - start), 0, end - start, start);
  return buffer.subarray(0, bytesRead);
}
