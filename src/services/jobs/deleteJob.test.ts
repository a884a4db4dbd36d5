import { expect, test, vi } from 'vitest';
import { checks, deletions, issues, shareLinks, signatures } from '@/db/schema';
import { drawPhotoFile } from '../../../test/support/photos';
import { testServices } from '../../../test/support/services';
import { saveCheck } from '../checks/saveCheck';
import { saveIssue } from '../issues/saveIssue';
import { loadJob } from '../jobRecord';
import { sendPendingRevokes } from '../links/revoke';
import { importPhoto } from '../photos/importPhoto';
import { finishInbox } from '../photos/inbox';
import { recipientImage } from '../photos/recipientImage';
import { saveSignature } from '../signature/saveSignature';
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
  await finishInbox(services);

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

test('deleting offline says that the link stays live, and revokes it once online', async () => {
  const services = testServices();
  const remove = vi.spyOn(services.shares, 'remove');
  const { id: jobId } = await createJob(services, { templateId: 'repair' });
  const now = services.now();
  const link = { id: 'share', revokeKey: 'key' };
  await services.database.write((db) =>
    db.insert(shareLinks).values({
      ...link,
      jobId,
      url: '',
      token: '',
      digest: '',
      photoMasks: {},
      createdAt: now,
      expiresAt: now + 1e9,
      updatedAt: now,
    }),
  );

  services.phone.setOnline(false);
  expect(await deleteJob(services, jobId)).toEqual({ linksStayLive: true });
  expect(remove).not.toHaveBeenCalled();
  services.phone.setOnline(true);
  await sendPendingRevokes(services);
  expect(remove).toHaveBeenCalledExactlyOnceWith(link);
});
