import { expect, test } from 'vitest';
import { jobsFileSchema } from './jobsFile';

const parseJob = (job: object) => jobsFileSchema.parse({ jobs: [job] }).jobs[0];

test.each([
  '2027-01-07',
  '2027/01/07',
  '2027-01-07 00:00',
  '2027/01/07 00:00:00+09:00',
  '2027-01-06T10:00:00-0500',
  '2027-01-06T15:00:00.000Z',
])('%s is midnight in Tokyo', (createdAt) => {
  expect(parseJob({ createdAt })?.createdAt).toBe(Date.UTC(2027, 0, 6, 15));
});

test.each(['01/02/2027', '7.1.2027', '2027/02/31'])('%s is refused', (createdAt) => {
  expect(() => parseJob({ createdAt })).toThrow('such as 2027-01-07');
});

test('null counts as left out', () => {
  const job = { templateId: null, photos: null, issues: [{ description: 'ひび', priority: null }] };
  expect(parseJob(job)).toEqual({
    templateId: 'before-after',
    photos: [],
    issues: [{ description: 'ひび', priority: 'medium', status: 'open' }],
  });
});
