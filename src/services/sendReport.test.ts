import { expect, test, vi } from 'vitest';
import { testServices } from '../../test/support/services';
import { loadJob } from './jobRecord';
import { createJob } from './jobs/createJob';
import { sendReport } from './sendReport';

const services = testServices();
const file = { path: 'outbox/1/報告書.pdf', mimeType: 'application/pdf' };

test.each([
  { answer: 'completed', saysYes: false, asked: false, status: 'sent' },
  { answer: 'dismissed', saysYes: true, asked: false, status: 'draft' },
  { answer: 'unknown', saysYes: true, asked: true, status: 'sent' },
  { answer: 'unknown', saysYes: false, asked: true, status: 'draft' },
] as const)(
  'the sheet answers $answer, the user would say $saysYes: $status',
  async ({ answer, saysYes, asked, status }) => {
    const { id } = await createJob(services, { templateId: 'before-after' });
    await services.files.cache.write(file.path, '%PDF');
    services.phone.shareAnswer = answer;
    const askIfSent = vi.fn(async () => saysYes);

    expect(await sendReport(services, { ...file, jobIds: [id] }, askIfSent)).toBe(status === 'sent');
    expect(askIfSent).toHaveBeenCalledTimes(Number(asked));
    expect((await loadJob(services, id)).status).toBe(status);
  },
);

test('nobody is asked about a file that is no report', async () => {
  await services.files.cache.write(file.path, 'PK');
  services.phone.shareAnswer = 'unknown';
  const askIfSent = vi.fn(async () => true);

  expect(await sendReport(services, { ...file, jobIds: [] }, askIfSent)).toBe(false);
  expect(askIfSent).not.toHaveBeenCalled();
});
