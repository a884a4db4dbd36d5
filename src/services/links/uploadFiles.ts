import type { ListedFile } from '@tsuzuri/contract';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { UPLOAD_RETRIES, UPLOAD_STALL_MS, UPLOADS_AT_ONCE } from '@/constants/links';
import type { TaskOptions } from '@/types/task';
import { throwIfCancelled } from '@/utils/tasks';
import type { ShareService, UploadOptions } from '../ports/links';
import { ServerError } from '../ports/server';

export interface OutgoingFile extends ListedFile {
  uri: string;
}

/** Runs work under a controller of its own, which `signal` aborts too. */
async function abortable(signal: AbortSignal | undefined, work: (own: AbortController) => Promise<unknown>) {
  throwIfCancelled(signal);
  const own = new AbortController();
  const abort = () => own.abort();
  signal?.addEventListener('abort', abort);
  await work(own).finally(() => signal?.removeEventListener('abort', abort));
}

function unlessStalled(upload: (options: UploadOptions) => Promise<void>, options: Required<UploadOptions>) {
  return abortable(options.signal, (attempt) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    return new Promise((resolve, reject) => {
      function onProgress(bytesSent: number) {
        clearTimeout(timer);
        timer = setTimeout(() => {
          reject(new ServerError(null, 'timeout'));
          attempt.abort();
        }, UPLOAD_STALL_MS);
        options.onProgress(bytesSent);
      }
      onProgress(0);
      upload({ signal: attempt.signal, onProgress }).then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  });
}

/** Sends several files at a time, with progress in bytes. The first file to fail for good stops the rest. */
export function uploadFiles(
  shares: ShareService,
  shareId: string,
  files: OutgoingFile[],
  { signal, onProgress }: TaskOptions = {},
) {
  const total = files.reduce((sum, { size }) => sum + size, 0);
  let sent = 0;

  async function send(file: OutgoingFile, stop: AbortSignal) {
    // The furthest that any attempt got, so that a retry never moves the bar back.
    let reached = 0;
    function advanceTo(bytesSent: number) {
      const gain = Math.max(0, Math.min(bytesSent, file.size) - reached);
      reached += gain;
      sent += gain;
      onProgress?.(sent, total);
    }
    const upload = (options: UploadOptions) => shares.upload(shareId, file, options);
    await pRetry(() => unlessStalled(upload, { signal: stop, onProgress: advanceTo }), {
      ...UPLOAD_RETRIES,
      shouldRetry: ({ error }) => error instanceof ServerError && error.isTemporary,
    });
    advanceTo(file.size);
  }

  // Otherwise the PDF would be left to travel alone at the end.
  const largestFirst = [...files].sort((a, b) => b.size - a.size);
  return abortable(signal, (all) =>
    pLimit(UPLOADS_AT_ONCE)
      .map(largestFirst, (file) => send(file, all.signal))
      .finally(() => all.abort()),
  );
}
