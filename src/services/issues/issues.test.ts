import { describe, expect, test } from 'vitest';
import { deletions } from '@/db/schema';
import { drawPhotoFile } from '../../../test/support/photos';
import { testServices } from '../../../test/support/services';
import { createJob } from '../jobs/createJob';
import { updateJob } from '../jobs/updateJob';
import { importPhoto } from '../photos/importPhoto';
import { deleteIssue } from './deleteIssue';
import { listJobIssues, listOpenIssues } from './listIssues';
import { saveIssue } from './saveIssue';

const on = (day: string) => Date.parse(`2027-${day}T09:00:00+09:00`);

function setUp() {
  const clock = { now: on('01-10') };
  const services = testServices({ now: () => clock.now });
  async function visit(day: string, previousJobId?: string) {
    clock.now = on(day);
    return (await createJob(services, { templateId: 'before-after', previousJobId })).id;
  }
  const carriedTo = async (jobId: string) =>
    (await listJobIssues(services, jobId)).carried.map(({ issue }) => issue.description);
  return { clock, services, visit, carriedTo };
}

test('open issues are listed high, medium, low, then oldest first', async () => {
  const { services, visit } = setUp();
  const jobId = await visit('01-10');
  await saveIssue(services, { jobId, description: 'low', priority: 'low', createdAt: 1 });
  await saveIssue(services, { jobId, description: 'new high', priority: 'high', createdAt: 3 });
  await saveIssue(services, { jobId, description: 'old high', priority: 'high', createdAt: 2 });
  await saveIssue(services, { jobId, description: 'medium' });
  await saveIssue(services, { jobId, description: 'done', priority: 'high', status: 'resolved' });

  const listed = (await listOpenIssues(services)).map(({ issue }) => issue.description);
  expect(listed).toEqual(['old high', 'new high', 'medium', 'low']);
});

test('an issue comes with its own job and photo', async () => {
  const { services, visit } = setUp();
  const jobId = await visit('01-10');
  const photo = await importPhoto(services, { jobId, section: 'before', uri: await drawPhotoFile(services) });
  const issue = await saveIssue(services, { jobId, description: '　水漏れ \n', photoId: photo.id });

  expect(issue.description).toBe('水漏れ');
  expect(await listOpenIssues(services)).toMatchObject([{ issue, job: { id: jobId }, photo }]);
});

test('a description is required, and its limit counts what a person sees', async () => {
  const { services, visit } = setUp();
  const jobId = await visit('01-10');
  await expect(saveIssue(services, { jobId, description: ' 　' })).rejects.toThrow('issues.errors.empty');
  await expect(saveIssue(services, { jobId, description: '𠮷'.repeat(501) })).rejects.toThrow('tooLong');
  await saveIssue(services, { jobId, description: '𠮷'.repeat(500) });
  expect(await listOpenIssues(services)).toHaveLength(1);
});

test('the time of resolving survives an edit, and goes when the issue is reopened', async () => {
  const { clock, services, visit } = setUp();
  const jobId = await visit('01-10');
  const { id } = await saveIssue(services, { jobId, description: 'leak' });
  clock.now = on('01-11');
  await saveIssue(services, { id, jobId, status: 'resolved' });
  clock.now = on('01-12');

  expect(await saveIssue(services, { id, jobId, priority: 'low' })).toMatchObject({
    description: 'leak',
    createdAt: on('01-10'),
    resolvedAt: on('01-11'),
    updatedAt: on('01-12'),
  });
  expect((await saveIssue(services, { id, jobId, status: 'open' })).resolvedAt).toBeNull();
});

test('deleting leaves a record for a later restore', async () => {
  const { services, visit } = setUp();
  const { id } = await saveIssue(services, { jobId: await visit('01-10'), description: 'leak' });
  await deleteIssue(services, id);

  expect(await listOpenIssues(services)).toEqual([]);
  const records = await services.database.read((db) => db.select().from(deletions));
  expect(records).toMatchObject([{ tableName: 'issues', rowId: id }]);
});

describe('repeat visits', () => {
  test('show what earlier visits left open, and each issue still counts once', async () => {
    const { services, visit, carriedTo } = setUp();
    await saveIssue(services, { jobId: await visit('01-05'), description: 'another building' });
    const january = await visit('01-10');
    await saveIssue(services, { jobId: january, description: 'january' });
    const february = await visit('02-10', january);
    await saveIssue(services, { jobId: february, description: 'february' });
    const march = await visit('03-10', february);

    expect(await carriedTo(january)).toEqual([]);
    expect(await carriedTo(february)).toEqual(['january']);
    expect(await carriedTo(march)).toEqual(['january', 'february']);
    expect(await listOpenIssues(services)).toHaveLength(3);
  });

  test('keep a resolved issue on the visit that resolved it, and drop it from the next', async () => {
    const { services, visit, carriedTo } = setUp();
    const january = await visit('01-10');
    const { id } = await saveIssue(services, { jobId: january, description: 'lamp' });
    const february = await visit('02-10', january);
    const resolved = await saveIssue(services, { id, jobId: february, status: 'resolved' });

    expect(resolved.jobId).toBe(january);
    expect(await carriedTo(february)).toEqual(['lamp']);
    expect(await carriedTo(await visit('03-10', february))).toEqual([]);
  });

  test('miss nothing when repeated from an older visit than the last', async () => {
    const { services, visit, carriedTo } = setUp();
    const january = await visit('01-10');
    const february = await visit('02-10', january);
    await saveIssue(services, { jobId: february, description: 'february' });
    const march = await visit('03-10', january);
    await saveIssue(services, { jobId: march, description: 'march' });

    expect(await carriedTo(march)).toEqual(['february']);
    expect(await carriedTo(february)).toEqual([]);
  });
});

test('a repeat that is given another property carries none of the first one’s issues', async () => {
  const { services, visit, carriedTo } = setUp();
  const january = await visit('01-10');
  await updateJob(services, january, { propertyName: 'コーポ青葉 201' });
  await saveIssue(services, { jobId: january, description: 'leak' });
  const february = await visit('02-10', january);

  await updateJob(services, february, { propertyName: 'コーポ青葉２０１' });
  expect(await carriedTo(february)).toEqual(['leak']);
  await updateJob(services, february, { propertyName: 'メゾン桜台' });
  expect(await carriedTo(february)).toEqual([]);
});
