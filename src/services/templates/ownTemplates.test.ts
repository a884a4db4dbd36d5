import { expect, test } from 'vitest';
import { testServices } from '../../../test/support/services';
import { saveCheck } from '../checks/saveCheck';
import { loadJobRecord } from '../jobRecord';
import { createJob } from '../jobs/createJob';
import { repeatVisit } from '../jobs/repeatVisit';
import { shootFirst } from '../jobs/shootFirst';
import { listTemplates } from './listTemplates';
import { deleteOwnTemplate, saveAsTemplate } from './ownTemplates';
import { listAreas } from './suggestions';

const sections = [{ key: 'tank', label: '受水槽', phase: 'none' as const }];

async function withTankTemplate() {
  const services = testServices();
  const source = await createJob(services, { templateId: 'repair', sections });
  await saveCheck(services, {
    jobId: source.id,
    area: '屋上',
    label: '残留塩素',
    result: 'good',
    reading: '0.4',
  });
  const template = await saveAsTemplate(services, source.id, ' Tank ');
  const job = await createJob(services, { templateId: template.id });
  return { services, template, job };
}

test('an own template brings its sections, blank checks and their areas', async () => {
  const { services, job } = await withTankTemplate();
  expect(await loadJobRecord(services, job.id)).toMatchObject({
    job: { templateName: 'Tank', sections },
    checks: [{ area: '屋上', label: '残留塩素', result: 'unchecked', reading: '' }],
  });
  expect((await listAreas(services, job.id)).slice(0, 2)).toEqual(['屋上', 'Entrance']);
});

test('replacing or deleting it never alters a job, which can still be repeated', async () => {
  const { services, template, job } = await withTankTemplate();
  const before = await loadJobRecord(services, job.id);
  const other = await createJob(services, { templateId: 'cleaning' });
  await saveAsTemplate(services, other.id, 'ＴＡＮＫ');
  expect((await listTemplates(services)).filter(({ own }) => own)).toMatchObject([
    { id: template.id, checks: [] },
  ]);

  await deleteOwnTemplate(services, template.id);
  expect(await loadJobRecord(services, job.id)).toEqual(before);
  expect(await repeatVisit(services, job.id)).toMatchObject({ templateName: 'Tank', sections });
  expect((await shootFirst(services)).job.templateId).toBe('before-after');
});

test.each([
  ['　', 'templates.errors.nameEmpty'],
  ['点検', 'templates.errors.nameBuiltIn'],
  ['REPAIR', 'templates.errors.nameBuiltIn'],
  ['あ'.repeat(31), 'common.errors.tooLong'],
])('the name “%s” is refused', async (name, key) => {
  const services = testServices();
  const { id } = (await shootFirst(services)).job;
  await expect(saveAsTemplate(services, id, name)).rejects.toMatchObject({ key });
});
