import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

/** Sends the first half of a file, without announcing its length, and leaves the request open. */
export async function beginUpload(url: string, authorization: string, bytes: Buffer) {
  const upload = request(url, { method: 'PUT', headers: { authorization }, agent: false });
  const status = new Promise<number | 'cut off'>((resolve) => {
    upload.on('response', (reply) => resolve(reply.resume().statusCode!));
    upload.on('error', () => resolve('cut off'));
  });
  const half = Math.floor(bytes.length / 2);
  await new Promise((resolve) => upload.write(bytes.subarray(0, half), resolve));
  // The server takes requests in order, so it has the upload in hand once it has answered this.
  await fetch(new URL('/health', url));
  await sleep(50);
  return {
    status,
    drop: () => upload.destroy(),
    finish() {
      upload.end(bytes.subarray(half));
      return status;
    },
  };
}
