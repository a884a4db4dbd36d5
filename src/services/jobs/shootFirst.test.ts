import { expect, test } from 'vitest';
import { saveIssue } from '@/services/issues/saveIssue';
import { loadJob } from '@/services/jobRecord';
import { capturePhoto } from '@/services/photos/capturePhoto';
import { photoJob } from '../../../test/support/photoJobs';
import { saveJobText } from './saveJobText';
import { shootFirst } from './shootFirst';

test('a job that is left as it began is dropped', async () => {
  const { services } = await photoJob();
  const { job, dropIfBlank } = await shootFirst(services);
  await dropIfBlank();
  await expect(loadJob(services, job.id)).rejects.toThrow('jobGone');
});

test('it stays if the user has gone back into it meanwhile', async () => {
  const { services } = await photoJob();
  const { job, dropIfBlank } = await shootFirst(services);
  await dropIfBlank(AbortSignal.abort());
  expect(await loadJob(services, job.id)).toMatchObject({ id: job.id });
});

const shoot = (services, jobId, uri) => void capturePhoto(services, { jobId, section: 'before', uri });

test.each([
  ['a shot still being taken', (services, jobId, picture) => shoot(services, jobId, picture())],
  [
    'a shot that can’t be read',
    (services, jobId) => shoot(services, jobId, services.writeTemporary('half', 'jpg')),
  ],
  ['a note', (services, jobId) => saveJobText(services, jobId, '漏水')],
  ['an issue', (services, jobId) => saveIssue(services, { jobId, description: '漏水' })],
])('one with %s stays', async (_what, add) => {
  const { services, picture } = await photoJob();
  const { job, dropIfBlank } = await shootFirst(services);
  await add(services, job.id, picture);
  await dropIfBlank();
  expect(await loadJob(services, job.id)).toMatchObject({ id: job.id });
});
