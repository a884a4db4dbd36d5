import { expect, test, vi } from 'vitest';
import { checks, deletions, issues, signatures } from '@/db/schema';
import { addLinkRow, addSampleJob } from '../../../test/durability/support/sampleWork';
import { storedFiles } from '../../../test/durability/support/storedState';
import { drawPhotoFile } from '../../../test/support/photos';
import { testServices } from '../../../test/support/services';
import { saveCheck } from '../checks/saveCheck';
import { saveIssue } from '../issues/saveIssue';
import { loadJob } from '../jobRecord';
import { sendPendingRevokes } from '../links/revoke';
import { importPhoto } from '../photos/importPhoto';
import { recipientImage } from '../photos/recipientImage';
import { thumbnailPath } from '../photos/thumbnail';
import { ServerError } from '../ports/server';
import { saveSignature } from '../signature/saveSignature';
import { recover } from '../startUp';
import { createJob } from './createJob';
import { deleteJob } from './deleteJob';

test('deleting a job removes its rows, files and copies, records each, and leaves other jobs whole', async () => {
  const services = testServices();
  const photoInNewJob = async () => {
    const { id } = await createJob(services, { templateId: 'before-after' });
    const uri = await drawPhotoFile(services, { width: 64, height: 48 });
    return importPhoto(services, { jobId: id, section: 'before', uri });
  };
  const [doomed, other] = [await photoInNewJob(), await photoInNewJob()];
  const { jobId } = doomed;
  await saveIssue(services, { jobId, description: 'Leak', photoId: doomed.id });
  await saveCheck(services, { jobId, label: 'Pump' });
  await saveSignature(services, { jobId, signerName: '山田', png: new Uint8Array([1]) });
  const copy = await recipientImage(services, doomed, { longEdge: 32, quality: 0.8 });

  expect(await deleteJob(services, jobId)).toEqual({ linksStayLive: false });

  await expect(loadJob(services, jobId)).rejects.toMatchObject({ key: 'common.errors.jobGone' });
  for (const table of [issues, checks, signatures])
    expect(await services.database.read((db) => db.$count(table))).toBe(0);
  const recorded = await services.database.read((db) => db.select().from(deletions));
  expect(recorded.map(({ tableName }) => tableName).sort()).toEqual([
    'checks',
    'issues',
    'jobs',
    'photos',
    'signatures',
  ]);
  expect(await services.files.documents.list('photos')).toMatchObject([{ path: other.filePath }]);
  expect(await services.files.documents.list('signatures')).toEqual([]);
  expect(await services.files.cache.size(copy.path)).toBeNull();
});

test('a job whose files can’t be removed is deleted all the same, and start-up removes them', async () => {
  const services = testServices();
  const { job, before } = await addSampleJob(services);
  await thumbnailPath(services, before);
  vi.spyOn(services.files.documents, 'remove').mockRejectedValue(new Error('busy'));
  vi.spyOn(services.files.cache, 'remove').mockRejectedValue(new Error('busy'));

  expect(await deleteJob(services, job.id)).toEqual({ linksStayLive: false });
  await expect(loadJob(services, job.id)).rejects.toThrow('jobGone');
  expect(Object.keys(await storedFiles(services))).toHaveLength(3);

  await recover(testServices({ folder: services.folder }));
  expect(await storedFiles(services)).toEqual({});
  expect(await services.files.cache.list('thumbnails')).toEqual([]);
});

async function linkedJob(services = testServices()) {
  const { id: jobId } = await createJob(services, { templateId: 'repair' });
  const { id, revokeKey } = await addLinkRow(services, jobId);
  return { services, jobId, link: { id, revokeKey } };
}

test.each([
  ['offline', async () => false],
  ['while the connection can’t be told', () => Promise.reject(new Error('no answer'))],
])('deleting %s says that the link stays live, and revokes it once online', async (_when, isOnline) => {
  const { services, jobId, link } = await linkedJob();
  const remove = vi.spyOn(services.shares, 'remove');

  vi.spyOn(services.network, 'isOnline').mockImplementationOnce(isOnline);
  expect(await deleteJob(services, jobId)).toEqual({ linksStayLive: true });
  expect(remove).not.toHaveBeenCalled();
  await sendPendingRevokes(services);
  expect(remove).toHaveBeenCalledExactlyOnceWith(link);
});

test('a revoke that the server fails stays queued, and isn’t blamed on the next job deleted', async () => {
  const { services, ...stuck } = await linkedJob();
  const next = await linkedJob(services);
  const remove = vi.spyOn(services.shares, 'remove').mockImplementation(async ({ id }) => {
    if (id === stuck.link.id) throw new ServerError(500, 'internal');
  });

  expect(await deleteJob(services, stuck.jobId)).toEqual({ linksStayLive: true });
  expect(await deleteJob(services, next.jobId)).toEqual({ linksStayLive: false });
  remove.mockReset();
  await sendPendingRevokes(services);
  expect(remove).toHaveBeenCalledExactlyOnceWith(stuck.link);
});
