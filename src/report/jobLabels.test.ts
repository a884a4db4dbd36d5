import { expect, test } from 'vitest';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { LANGUAGES } from '@/types/preferences';
import { jobText, jobTitle, sectionLabel } from './jobLabels';

const job = {
  title: null,
  templateId: 'repair',
  templateName: null,
  createdAt: Date.parse('2027-02-01T00:30+09:00'),
};
const english = { language: 'en', calendar: 'western' } as const;
const japanese = { language: 'ja', calendar: 'western' } as const;

test('an unedited title follows the template, the date in the phone’s zone, and the language', () => {
  expect(jobTitle(job, english)).toBe('Repair report 1 Feb 2027');
  expect(jobTitle(job, japanese)).toBe('修理報告書 2027年2月1日');
  expect(jobTitle({ ...job, templateId: 'cleaning' }, { ...japanese, calendar: 'japanese' })).toBe(
    '清掃報告書 令和9年2月1日',
  );
});

test('an edited title stays', () =>
  expect(jobTitle({ ...job, title: '完了報告' }, english)).toBe('完了報告'));

test('an own template’s name never doubles the word for report', () => {
  expect(jobTitle({ ...job, templateName: '巡回報告書' }, japanese)).toBe('巡回報告書 2027年2月1日');
  expect(jobTitle({ ...job, templateName: 'Roof Report' }, english)).toBe('Roof report 1 Feb 2027');
});

test.each(['{{date}}', '$t(common.save)', '$&'])('a template named %s stays text', (templateName) => {
  expect(jobTitle({ ...job, templateName }, english)).toBe(`${templateName} report 1 Feb 2027`);
});

test.each(LANGUAGES)('each built-in section’s key gives back its own label in %s', (language) => {
  for (const { key, phase, label } of BUILT_IN_TEMPLATES.flatMap(({ sections }) => sections)) {
    expect(sectionLabel({ key, phase, label: null }, language)).toBe(label[language]);
  }
});

test('a polished text that was emptied doesn’t bring the draft back', () => {
  expect(jobText({ draftText: 'rough', finalText: null })).toBe('rough');
  expect(jobText({ draftText: 'rough', finalText: '' })).toBe('');
});
