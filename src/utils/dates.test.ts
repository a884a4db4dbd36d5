import { expect, test } from 'vitest';
import { formatDateTime, formatIsoDate, formatLongDate } from './dates';

test.each([
  ['2027-01-07T09:00+09:00', 'ja', 'western', '2027年1月7日（木）'],
  ['2027-01-07T09:00+09:00', 'ja', 'japanese', '令和9年1月7日'],
  ['2019-05-01T00:00+09:00', 'ja', 'japanese', '令和元年5月1日'],
  ['2019-04-30T23:59+09:00', 'ja', 'japanese', '平成31年4月30日'],
  ['2027-01-07T09:00+09:00', 'en', 'japanese', 'Thu, 7 Jan 2027'],
])('%s in %s with the %s calendar is %s', (instant, language, calendar, shown) => {
  expect(formatLongDate(Date.parse(instant), { language, calendar })).toBe(shown);
});

test('00:30 on 1 February in Tokyo is in February', () => {
  const instant = Date.parse('2027-01-31T15:30Z');
  expect(formatIsoDate(instant)).toBe('2027-02-01');
  expect(formatDateTime(instant, { language: 'ja', calendar: 'western' })).toBe('2027年2月1日 00:30');
});
