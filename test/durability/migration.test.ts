import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { DATABASE_PATH } from '@/constants/databaseFile';
import { migrate } from '@/db/migrate';
import { isDiskFull } from '@/utils/errors';
import { openNodeConnection } from '../../dev/node/connection';
import { copyOf } from './support/faults';
import { LATER_STEPS } from './support/laterSteps';
import { addSampleJob, newPhone } from './support/sampleWork';
import { storedState } from './support/storedState';

const old = newPhone();
beforeAll(async () => void (await addSampleJob(old)));

function openCopy() {
  const folder = copyOf(old.folder);
  return { folder, connection: openNodeConnection(join(folder, 'documents', DATABASE_PATH)) };
}

test('rebuilding the table of jobs keeps their photos', async () => {
  const { connection } = openCopy();
  await connection.execute('PRAGMA foreign_keys = ON');
  await migrate(connection, LATER_STEPS);
  expect(await connection.query('select count(*) from photos join jobs on jobs.id = jobId', [])).toEqual([
    [2],
  ]);
});

test('a step that fails takes back the steps before it', async () => {
  const { folder, connection } = openCopy();
  await expect(
    migrate(connection, [...LATER_STEPS, 'DELETE FROM photos; DROP TABLE nothing_']),
  ).rejects.toThrow();
  expect(await storedState(newPhone({ folder }))).toEqual(await storedState(old));
});

test('when SQLite itself runs out of room, the cause is known and the old data is whole', async () => {
  const { folder, connection } = openCopy();
  await connection.execute('PRAGMA max_page_count = 1');
  await expect(migrate(connection, LATER_STEPS)).rejects.toSatisfy(isDiskFull);
  expect(await storedState(newPhone({ folder }))).toEqual(await storedState(old));
});
