import { beforeAll, describe, expect, test, vi } from 'vitest';
import { noteTextChange } from '@/db/signatures';
import { signatureState, signedDigest } from '@/report/signatureState';
import type { CheckItem } from '@/types/findings';
import type { Job, JobRecord } from '@/types/job';
import type { Photo } from '@/types/photo';
import { drawPhotoFile } from '../../../test/support/photos';
import { testServices } from '../../../test/support/services';
import { saveCheck } from '../checks/saveCheck';
import { loadJobRecord } from '../jobRecord';
import { createJob } from '../jobs/createJob';
import { updateJob } from '../jobs/updateJob';
import { importPhoto } from '../photos/importPhoto';
import { recover } from '../startUp';
import { loadSigning } from './loadSigning';
import { removeSignature } from './removeSignature';
import { saveSignature } from './saveSignature';

const png = Uint8Array.of(137, 80, 78, 71);

async function setUp() {
  const clock = { now: 1_800_000_000_000 };
  const services = testServices({ now: () => clock.now });
  const { id: jobId } = await createJob(services, {
    templateId: 'before-after',
    propertyName: 'コーポⅡ',
    draftText: '下書き',
  });
  const sign = (signerName = '髙﨑') => saveSignature(services, { jobId, signerName, png });
  const storedFiles = async () => (await services.files.documents.list('signatures')).map(({ path }) => path);
  return { clock, services, jobId, sign, storedFiles };
}

test('an empty name or pad is refused, and nothing is stored', async () => {
  const { services, jobId, sign, storedFiles } = await setUp();
  await expect(sign('　')).rejects.toThrow('signature.errors.noName');
  await expect(saveSignature(services, { jobId, signerName: '髙﨑', png: null })).rejects.toThrow('emptyPad');
  expect(await loadSigning(services, jobId)).toBeNull();
  expect(await storedFiles()).toEqual([]);
});

test('signing again replaces the old signature and vouches for the job as it is now', async () => {
  const { services, jobId, sign, storedFiles } = await setUp();
  await sign();
  await updateJob(services, jobId, { propertyName: 'コーポⅢ', customerAbsent: true });
  expect(await loadSigning(services, jobId)).toMatchObject({ changed: true });

  const second = await sign('山田');
  expect(await loadSigning(services, jobId)).toMatchObject({ changed: false, signerName: '山田' });
  expect((await loadJobRecord(services, jobId)).job.customerAbsent).toBe(false);
  expect(await storedFiles()).toEqual([second.imagePath]);

  await removeSignature(services, jobId);
  expect(await loadSigning(services, jobId)).toBeNull();
  expect(await storedFiles()).toEqual([]);
});

test('a new signature stands though the old one’s file won’t go, and start-up removes that', async () => {
  const { services, sign, storedFiles } = await setUp();
  await sign();
  vi.spyOn(services.files.documents, 'remove').mockRejectedValueOnce(new Error('busy'));
  const second = await sign('山田');

  await recover(services);
  expect(await storedFiles()).toEqual([second.imagePath]);
});

test('a full disk leaves the earlier signature standing', async () => {
  const { services, jobId, sign, storedFiles } = await setUp();
  const first = await sign();
  vi.spyOn(services.files.documents, 'write').mockRejectedValue(new Error('ENOSPC'));

  await expect(sign('山田')).rejects.toThrow('ENOSPC');
  expect(await loadSigning(services, jobId)).toMatchObject({ signerName: '髙﨑' });
  expect(await storedFiles()).toEqual([first.imagePath]);
});

test('polishing the text that evening only adds its date', async () => {
  const { clock, services, jobId, sign } = await setUp();
  await sign();
  const evening = (clock.now += 36_000_000);
  await updateJob(services, jobId, { finalText: '清書' });
  await services.database.write((db) => noteTextChange(db, jobId, evening));
  clock.now += 86_400_000;
  await updateJob(services, jobId, { layout: 'album' });
  expect(await loadSigning(services, jobId)).toMatchObject({ changed: false, textUpdatedAt: evening });

  await updateJob(services, jobId, { finalText: null });
  expect(await loadSigning(services, jobId)).toMatchObject({ changed: false, textUpdatedAt: null });
});

describe('what a signature vouches for', () => {
  let signed: JobRecord;
  beforeAll(async () => {
    const { services, jobId, sign } = await setUp();
    for (const section of ['before', 'after']) {
      await importPhoto(services, { jobId, section, uri: await drawPhotoFile(services) });
      await saveCheck(services, { jobId, label: section, result: 'good' });
    }
    await sign();
    signed = await loadJobRecord(services, jobId);
  });

  type Edit = () => Partial<JobRecord>;
  const job =
    (changes: Partial<Job>): Edit =>
    () => ({ job: { ...signed.job, ...changes } });
  const photo =
    (changes: Partial<Photo>): Edit =>
    () => ({ photos: [{ ...signed.photos[0]!, ...changes }, signed.photos[1]!] });
  const check =
    (changes: Partial<CheckItem>): Edit =>
    () => ({ checks: [{ ...signed.checks[0]!, ...changes }, signed.checks[1]!] });
  const stateAfter = (edit: Edit) => signatureState({ ...signed, ...edit() });

  test.each<[string, Edit]>([
    ['the property', job({ propertyName: '別の物件' })],
    ['the address', job({ address: '別の住所' })],
    ['the date', job({ createdAt: 0 })],
    ['a deleted photo', () => ({ photos: signed.photos.slice(1) })],
    ['a replaced photo', photo({ id: 'another' })],
    ['a photo left out', photo({ excluded: true })],
    ['a photo’s section', photo({ section: 'after' })],
    ['a mask', photo({ marks: [{ kind: 'mask', from: { x: 0, y: 0 }, to: { x: 1, y: 1 } }] })],
    ['a result', check({ result: 'repair' })],
    ['a reading', check({ reading: '0.1 MΩ' })],
  ])('%s puts it out of date', (_name, edit) => expect(stateAfter(edit)?.changed).toBe(true));

  test.each<[string, Edit]>([
    ['layout and status', job({ layout: 'ledger', status: 'sent', updatedAt: 1 })],
    ['rotation and path', photo({ rotation: 180, filePath: 'moved.jpg' })],
    ['order', () => ({ photos: [...signed.photos].reverse(), checks: [...signed.checks].reverse() })],
  ])('%s leave it as it was', (_name, edit) =>
    expect(stateAfter(edit)).toEqual({ changed: false, textUpdatedAt: null }),
  );

  test('a caption counts as text', () => {
    expect(stateAfter(photo({ caption: '交換前' }))).toEqual({
      changed: false,
      textUpdatedAt: expect.any(Number),
    });
  });

  test('version 1 of the digest never changes, or an update would void every stored signature', () => {
    const photos = signed.photos.map((each) => ({ ...each, id: each.section }));
    expect(signedDigest({ ...signed, photos })).toMatchInlineSnapshot(
      `"v1:25ceccaee152dc5078ca376f7385114df245567f8ea5022f598a6468cd023dd7"`,
    );
  });
});
