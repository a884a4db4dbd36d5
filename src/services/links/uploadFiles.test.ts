import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { UPLOAD_RETRIES, UPLOAD_STALL_MS, UPLOADS_AT_ONCE } from '@/constants/links';
import type { TaskOptions } from '@/types/task';
import { sleep } from '@/utils/tasks';
import type { ShareService } from '../ports/links';
import { ServerError } from '../ports/server';
import { uploadFiles } from './uploadFiles';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Uploads files of these sizes, each named by its index, and gives 'done' or the error. */
async function send(sizes: number[], upload: ShareService['upload'], task?: TaskOptions) {
  const files = sizes.map((size, index) => ({ name: String(index), size, digest: '', uri: '' }));
  const outcome = uploadFiles({ upload } as ShareService, 'share', files, task).then(
    () => 'done',
    (error: unknown) => error,
  );
  await vi.runAllTimersAsync();
  return outcome;
}

test('through any passing failures every file arrives, a few at a time, and progress only rises', () => {
  const file = fc.record({
    size: fc.integer({ min: 1, max: 1e6 }),
    failures: fc.nat(UPLOAD_RETRIES.retries),
    ms: fc.nat(900),
  });
  const property = fc.asyncProperty(
    fc.array(file, { minLength: 1, maxLength: 20, size: 'max' }),
    async (plans) => {
      const attempts = plans.map(() => 0);
      const progress: number[] = [];
      const running = { now: 0, most: 0 };
      const upload: ShareService['upload'] = async (_id, { name }, options) => {
        const { size, failures, ms } = plans[Number(name)]!;
        running.most = Math.max(running.most, ++running.now);
        options?.onProgress?.(Math.floor(size / 2));
        await sleep(ms);
        running.now -= 1;
        if (attempts[Number(name)]!++ < failures) throw new ServerError(503, 'unavailable');
      };
      const sizes = plans.map(({ size }) => size);
      expect(await send(sizes, upload, { onProgress: (sent, total) => progress.push(sent / total) })).toBe(
        'done',
      );
      expect(attempts).toEqual(plans.map(({ failures }) => failures + 1));
      expect(running.most).toBe(Math.min(UPLOADS_AT_ONCE, plans.length));
      expect(progress).toEqual([...progress].sort((a, b) => a - b));
      expect(progress.at(-1)).toBe(1);
    },
  );
  return fc.assert(property, { numRuns: 30 });
});

test('a file that keeps failing is given up after a few tries', async () => {
  const upload = vi.fn(() => Promise.reject(new ServerError(null, 'unreachable')));
  expect(await send([1], upload)).toMatchObject({ code: 'unreachable' });
  expect(upload).toHaveBeenCalledTimes(UPLOAD_RETRIES.retries + 1);
});

test('a refusal is not retried, and stops the other files', async () => {
  const started: { name: string; signal?: AbortSignal }[] = [];
  const outcome = await send(Array(40).fill(1), async (_id, { name }, options) => {
    started.push({ name, signal: options?.signal });
    await sleep(name === '0' ? 10 : 1000);
    if (name === '0') throw new ServerError(422, 'file_mismatch');
  });
  expect(outcome).toMatchObject({ code: 'file_mismatch' });
  expect(started.length).toBeLessThanOrEqual(UPLOADS_AT_ONCE + 1);
  expect(started.filter(({ signal }) => !signal?.aborted)).toMatchObject([{ name: '0' }]);
});

test('a stalled upload is cut off and sent again, but a slow one is left alone', async () => {
  const signals: (AbortSignal | undefined)[] = [];
  const outcome = await send([100], async (_id, _file, options) => {
    if (signals.push(options?.signal) === 1) return new Promise(() => undefined);
    for (let sent = 1; sent < 10; sent++) {
      await sleep(UPLOAD_STALL_MS - 1);
      options?.onProgress?.(sent);
    }
  });
  expect(outcome).toBe('done');
  expect(signals.map((signal) => signal?.aborted)).toEqual([true, false]);
});
