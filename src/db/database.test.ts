import { expect, test } from 'vitest';
import { sleep } from '@/utils/tasks';
import { testServices } from '../../test/support/services';
import { selectCompany, updateCompany, updatePreferences } from './settings';

test('a write made during someone else’s failing transaction is kept', async () => {
  const { database } = testServices();
  const failing = database.write(async (db) => {
    await updateCompany(db, { tradeName: 'lost' }, 1);
    await sleep(10);
    throw new Error('failed');
  });
  const other = database.write((db) => updateCompany(db, { companyInfo: 'kept' }, 2));

  await expect(failing).rejects.toThrow('failed');
  await other;
  expect(await database.read(selectCompany)).toMatchObject({ tradeName: '', companyInfo: 'kept' });
});

test('listeners hear which tables a committed write changed', async () => {
  const { database } = testServices();
  const heard = [];
  database.onChange((tables) => heard.push([...tables]));
  await database.write((db) => updatePreferences(db, { language: 'ja' }, 1));
  await database.write(selectCompany);
  expect(heard).toEqual([['preferences']]);
});
