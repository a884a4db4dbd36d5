import type { SendFile } from '@/device/api/client';
import { readFile, type FileSource } from './readFile';

/** Stands in for the phone's upload task, in a browser and in Node. */
export const fetchFileSender =
  (files: FileSource): SendFile =>
  async ({ url, uri, headers, signal, onProgress }) => {
    const body = await readFile(files, uri);
    const reply = await fetch(url, { method: 'PUT', headers, body, signal });
    onProgress?.(body.length);
    return { status: reply.status, body: await reply.text() };
  };
