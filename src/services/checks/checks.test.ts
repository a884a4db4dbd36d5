import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupChecks } from '@/report/checkGroups';
import { testServices } from '../../../test/support/services';
import { saveIssue } from '../issues/saveIssue';
import { createJob } from '../jobs/createJob';
import { deleteCheck } from './deleteCheck';
import { isRaised, issueFromCheck } from './issueFromCheck';
import { listChecks } from './listChecks';
import { markChecks, markRestGood } from './markChecks';
import { moveArea, moveCheck, type Step } from './moveChecks';
import { saveCheck } from './saveCheck';

const services = testServices();

async function newJob() {
  const { id: jobId } = await createJob(services, { templateId: 'before-after' });
  return {
    jobId,
    add: (area: string, label: string) => saveCheck(services, { jobId, area, label }),
    column: async (name: 'label' | 'result') =>
      (await listChecks(services, jobId)).map((check) => check[name]),
  };
}

test('a check joins the end of its area, and keeps its place when renamed', async () => {
  const { jobId, add, column } = await newJob();
  const fan = await add('浴室', 'fan');
  await add('台所', 'tap');
  await add('浴室　', 'drain');
  await saveCheck(services, { jobId, id: fan.id, label: 'vent' });
  expect(await column('label')).toEqual(['vent', 'drain', 'tap']);

  await saveCheck(services, { jobId, id: fan.id, area: '台所' });
  expect(await column('label')).toEqual(['drain', 'tap', 'vent']);
  await expect(add('浴室', ' ')).rejects.toThrow('checks.errors.empty');
});

test('marking the rest touches only this job’s unchecked items, and can be undone', async () => {
  const other = await newJob();
  await other.add('', 'elsewhere');
  const { jobId, add, column } = await newJob();
  await markChecks(services, [(await add('', 'pump')).id], 'repair');
  await add('', 'lamp');

  const marked = await markRestGood(services, jobId);
  expect(await column('result')).toEqual(['repair', 'good']);
  expect(await other.column('result')).toEqual(['unchecked']);
  expect(await markRestGood(services, jobId)).toEqual([]);

  await markChecks(services, marked, 'unchecked');
  expect(await column('result')).toEqual(['repair', 'unchecked']);
});

test('checks move within their area, and areas move whole', async () => {
  const { jobId, add, column } = await newJob();
  const first = await add('A', 'a1');
  await add('A', 'a2');
  await add('B', 'b1');

  await moveCheck(services, jobId, first.id, -1);
  expect(await column('label')).toEqual(['a1', 'a2', 'b1']);
  await moveCheck(services, jobId, first.id, 1);
  await moveCheck(services, jobId, first.id, 1);
  expect(await column('label')).toEqual(['a2', 'a1', 'b1']);
  await moveArea(services, jobId, 'B', -1);
  expect(await column('label')).toEqual(['b1', 'a2', 'a1']);
});

test('after any edits, no check is lost and each area stays in one piece', async () => {
  const edit = fc.record({
    kind: fc.constantFrom('add', 'add', 'changeArea', 'move', 'moveArea', 'delete'),
    area: fc.constantFrom('', 'A', 'B'),
    step: fc.constantFrom<Step>(-1, 1),
    pick: fc.nat(),
  });
  const property = fc.asyncProperty(fc.array(edit, { minLength: 8, maxLength: 16 }), async (edits) => {
    const { jobId, add } = await newJob();
    let ids: string[] = [];
    for (const { kind, area, step, pick } of edits) {
      const id = ids[pick % ids.length];
      if (!id || kind === 'add') ids.push((await add(area, 'item')).id);
      else if (kind === 'changeArea') await saveCheck(services, { jobId, id, area });
      else if (kind === 'move') await moveCheck(services, jobId, id, step);
      else if (kind === 'moveArea') await moveArea(services, jobId, area, step);
      else {
        await deleteCheck(services, id);
        ids = ids.filter((other) => other !== id);
      }
    }
    const checks = await listChecks(services, jobId);
    expect(checks.map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(groupChecks(checks).flatMap((group) => group.checks)).toEqual(checks);
  });
  await fc.assert(property, { numRuns: 20 });
});

test('the longest check makes a valid issue, which a later visit does not raise again', async () => {
  const { jobId } = await newJob();
  const check = await saveCheck(services, {
    jobId,
    area: '場'.repeat(30),
    label: '項'.repeat(60),
    reading: '値'.repeat(30),
    note: '備'.repeat(300),
    result: 'repair',
  });
  const issue = await saveIssue(services, issueFromCheck(check));
  const nextMonth = { ...check, jobId: 'a later visit', note: '' };

  expect(issue.priority).toBe('high');
  expect(isRaised(nextMonth, [issue])).toBe(true);
  expect(isRaised(nextMonth, [{ ...issue, status: 'resolved' }])).toBe(false);
  expect(isRaised({ ...check, label: '項' }, [issue])).toBe(false);
});
