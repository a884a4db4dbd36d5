import { expect, test } from 'vitest';
import { selectCarriedIssues, selectOpenIssues } from '@/db/issues';
import { testServices } from '../../../test/support/services';
import { saveCheck } from '../checks/saveCheck';
import { saveIssue } from '../issues/saveIssue';
import { loadJob, loadJobRecord } from '../jobRecord';
import { createJob } from './createJob';
import { deleteJob } from './deleteJob';
import { markSent } from './markSent';
import { repeatVisit } from './repeatVisit';

test('a repeat keeps the place and the format, and nothing of the day', async () => {
  const services = testServices({ now: () => 5000 });
  const kept = {
    templateId: 'repair',
    sections: [{ key: 'roof', label: '屋上', phase: 'none' as const }],
    clientId: 'client',
    propertyName: 'さくらハイツ',
    address: '港区1',
    addressee: 'さくら管理 御中',
    layout: 'inspection' as const,
    coverEnabled: true,
  };
  const last = await createJob(services, {
    ...kept,
    title: '12月度',
    draftText: 'Notes',
    customerAbsent: true,
    createdAt: 1,
  });
  await saveCheck(services, {
    jobId: last.id,
    area: '屋上',
    label: 'ポンプ',
    result: 'repair',
    reading: '0.3',
    note: '異音',
  });
  await markSent(services, [last.id]);

  const { id } = await repeatVisit(services, last.id);
  expect(await loadJobRecord(services, id)).toMatchObject({
    job: {
      ...kept,
      previousJobId: last.id,
      createdAt: 5000,
      status: 'draft',
      sentAt: null,
      title: null,
      draftText: '',
      customerAbsent: false,
    },
    checks: [{ area: '屋上', label: 'ポンプ', result: 'unchecked', reading: '', note: '' }],
  });
  expect((await loadJobRecord(services, last.id)).checks).toMatchObject([{ result: 'repair' }]);
});

test('an open issue reaches later visits once, even when one between is deleted', async () => {
  const services = testServices();
  const january = await createJob(services, { templateId: 'inspection' });
  await saveIssue(services, { jobId: january.id, description: 'Lamp out' });
  const february = await repeatVisit(services, january.id);
  const { id } = await repeatVisit(services, february.id);
  await deleteJob(services, february.id);

  const march = await loadJob(services, id);
  expect(await services.database.read((db) => selectCarriedIssues(db, march))).toHaveLength(1);
  expect(await services.database.read(selectOpenIssues)).toHaveLength(1);
});
