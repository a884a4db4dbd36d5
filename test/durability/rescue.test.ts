import { strToU8, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { deleteJob } from '@/services/jobs/deleteJob';
import { heldShotsOf } from '@/services/photos/heldShots';
import type { PickedFile } from '@/services/ports/system';
import { planRestore } from '@/services/restore/planRestore';
import { planRescue, writeRescuePart } from '@/services/storage/rescue';
import { isCancelled } from '@/utils/tasks';
import type { NodeServices } from '../../dev/node/services';
import { drawPhoto, rotationOf } from '../support/photos';
import { readPixels } from '../support/pixels';
import { backUp, restore } from './support/backups';
import { addPhoto, addSampleJob, newPhone } from './support/sampleWork';
import { storedRows, storedState } from './support/storedState';

async function saveFilesOf(phone: NodeServices): Promise<PickedFile[]> {
  const { path } = await writeRescuePart(phone, await planRescue(phone), 0);
  return [{ uri: await phone.files.cache.uri(path), name: 'files.zip' }];
}

const old = newPhone();
let sample: Awaited<ReturnType<typeof addSampleJob>>;
let backup: PickedFile[];
let rescue: PickedFile[];

// Two photos are in the backup. A third came later, and a fourth was still in the inbox.
beforeAll(async () => {
  sample = await addSampleJob(old);
  backup = await backUp(old);
  await addPhoto(old, sample.job);
  await old.files.documents.write(`inbox/${old.newId()}.jpg`, await drawPhoto({ orientation: 6 }));
  rescue = await saveFilesOf(old);
});

test('every rescued photo comes back upright in a new job, and only once', async () => {
  const phone = newPhone();
  expect(await planRestore(phone, rescue)).toMatchObject({ createdAt: null, adds: { photos: 4 } });
  await restore(phone, rescue);

  const once = await storedState(phone);
  expect(once.rows.jobs).toMatchObject([{ propertyName: 'Rescued photos' }]);
  const rotations = once.rows.photos.map(async ({ filePath }) =>
    rotationOf(await readPixels(await phone.files.documents.read(filePath))),
  );
  expect(await Promise.all(rotations)).toEqual([0, 0, 0, 0]);
  await restore(phone, rescue);
  await restore(phone, await saveFilesOf(phone));
  expect(await storedState(phone)).toEqual(once);
});

test('after a backup, it adds only the photos that the phone lacks or has lost', async () => {
  const phone = newPhone();
  await restore(phone, backup);
  expect((await planRestore(phone, rescue)).adds.photos).toBe(2);
  await phone.files.documents.remove(sample.before.filePath);
  expect((await planRestore(phone, rescue)).adds.photos).toBe(3);
});

test('a backup that follows it comes back whole, and takes no rescued photo away', async () => {
  const phone = newPhone();
  await restore(phone, rescue);
  const rescued = (await storedRows(phone)).photos;
  await restore(phone, backup);
  expect((await storedRows(phone)).photos).toEqual(
    expect.arrayContaining([...rescued, sample.before, sample.after]),
  );
});

test('one that is cancelled is finished by the next', async () => {
  const phone = newPhone();
  const cancel = new AbortController();
  const options = { bringBackDeleted: false, signal: cancel.signal, onProgress: () => cancel.abort() };
  await expect((await planRestore(phone, rescue)).run(options)).rejects.toSatisfy(isCancelled);
  expect((await storedRows(phone)).photos).toHaveLength(1);
  await restore(phone, rescue);
  expect((await storedRows(phone)).photos).toHaveLength(4);
});

test('rescued photos that were then deleted come back only when asked for', async () => {
  const phone = newPhone();
  await restore(phone, rescue);
  await deleteJob(phone, (await storedRows(phone)).jobs[0]!.id);
  expect(await planRestore(phone, rescue)).toMatchObject({ adds: { photos: 0 }, deleted: { photos: 4 } });
  await restore(phone, rescue);
  expect(await storedRows(phone)).toMatchObject({ jobs: [], photos: [] });
  await restore(phone, rescue, true);
  expect((await storedRows(phone)).photos).toHaveLength(4);
});

test('a picture that can’t be decoded is held, and stops no other', async () => {
  const phone = newPhone();
  const zip = zipSync({
    [`photos/${phone.newId()}.jpg`]: strToU8('no picture'),
    [`photos/${phone.newId()}.jpg`]: await drawPhoto(),
  });
  const laterPart = [{ uri: await phone.writeTemporary(zip), name: 'files_2of2.zip' }];
  await restore(phone, laterPart);
  expect((await storedRows(phone)).photos).toHaveLength(1);
  expect(heldShotsOf(phone).list()).toHaveLength(1);
  expect((await planRestore(phone, laterPart)).adds.photos).toBe(0);
});

test('it is refused by name when chosen together with a backup', () =>
  expect(planRestore(newPhone(), [...backup, ...rescue])).rejects.toMatchObject({
    key: 'backup.refused.mixed',
    values: { file: 'files.zip' },
  }));
