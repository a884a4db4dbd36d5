import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { polishes } from '@/db/polishes';
import { updateEntitlement } from '@/db/settings';
import { currentBackup, notePartSaved } from '@/services/backup/backupProgress';
import { makePhotoArchive } from '@/services/backup/photoArchive';
import { planBackup } from '@/services/backup/planBackup';
import { isBackupOverdue } from '@/services/backup/reminder';
import { writeBackupPart } from '@/services/backup/writeBackupPart';
import { createJob } from '@/services/jobs/createJob';
import { loadPreferences, savePreferences } from '@/services/preferences';
import { isCancelled } from '@/utils/tasks';
import { pathOf } from '../../dev/node/files';
import { QUARTER_COLOURS, rotationOf } from '../support/photos';
import { countColour, readPixels } from '../support/pixels';
import { backUp } from './support/backups';
import { addPhoto, addSampleJob, clock, DAY, newPhone } from './support/sampleWork';

const FIRST_OF_FEBRUARY = Date.parse('2027-02-01T00:30:00+09:00');

describe('a backup', () => {
  test('files the photos by date and property, as any ZIP reader sees it', async () => {
    const phone = newPhone();
    await savePreferences(phone, { language: 'ja' });
    const fields = { propertyName: '髙﨑様邸 1/7 #201', createdAt: FIRST_OF_FEBRUARY };
    const { before } = await addSampleJob(phone, fields);
    await addSampleJob(phone, fields);
    const [file] = await backUp(phone);
    const entries = unzipSync(new Uint8Array(readFileSync(pathOf(file!.uri))));

    expect(file!.name).toBe('現場つづり_バックアップ_2027-01-07.zip');
    const photos = Object.keys(entries).filter((name) => name.endsWith('.jpg'));
    const named = expect.stringMatching(
      /^2027-02\/2027-02-01_髙﨑様邸 1-7 -201_\w{6}\/00[12]_浴室_.+[前後]\.jpg$/,
    );
    expect(photos).toEqual([named, named, named, named]);
    expect(Object.values(entries)).toContainEqual(await phone.files.documents.read(before.filePath));
  });

  test('holds nothing of the install or its purchases', async () => {
    const phone = newPhone();
    await phone.database.write(async (db) => {
      await updateEntitlement(db, { proUnlocked: true, installId: 'the-install' }, 1);
      await polishes.put(db, 'job', { requestKey: 'the-request', draft: '', result: null }, 1);
    });
    const [file] = await backUp(phone);
    const text = Buffer.concat(Object.values(unzipSync(readFileSync(pathOf(file!.uri))))).toString();
    expect(text).not.toMatch(/the-install|the-request|proUnlocked|aiCredits/);
  });

  test('reports progress, and leaves no file when cancelled', async () => {
    const phone = newPhone();
    await addSampleJob(phone);
    const cancel = new AbortController();
    const task = { signal: cancel.signal, onProgress: () => cancel.abort() };
    await expect(writeBackupPart(phone, await planBackup(phone), 0, task)).rejects.toSatisfy(isCancelled);
    expect(await phone.files.cache.list('outbox')).toEqual([]);
  });

  test('names the photos that the phone has lost', async () => {
    const phone = newPhone();
    const { after } = await addSampleJob(phone);
    await phone.files.documents.remove(after.filePath);
    const { unreadable } = await writeBackupPart(phone, await planBackup(phone), 0);
    expect(unreadable).toEqual([expect.stringMatching(/髙﨑様邸.*浴室/)]);
  });

  test('in parts carries on after a restart, and counts only when the last is saved', async () => {
    const phone = newPhone();
    await addSampleJob(phone);
    const plan = await planBackup(phone, 1);
    await notePartSaved(phone, plan);
    expect((await loadPreferences(phone)).lastBackupAt).toBeNull();

    const restarted = newPhone({ folder: phone.folder });
    const resumed = await currentBackup(restarted);
    expect(resumed).toEqual({ ...plan, savedParts: 1 });
    await notePartSaved(restarted, resumed);
    expect((await loadPreferences(restarted)).lastBackupAt).toBe(plan.createdAt);
    expect((await currentBackup(restarted)).savedParts).toBe(0);
  });

  test('is asked for once unsaved work is a month old', async () => {
    const phone = newPhone();
    const isOverdueIn = (days: number) => isBackupOverdue({ ...phone, now: () => clock.time + days * DAY });
    expect(await isOverdueIn(99)).toBe(false);
    const job = await createJob(phone, { templateId: 'repair' });
    expect([await isOverdueIn(29), await isOverdueIn(31)]).toEqual([false, true]);
    await backUp(phone);
    expect(await isOverdueIn(99)).toBe(false);
    await addPhoto(phone, job);
    expect([await isOverdueIn(29), await isOverdueIn(31)]).toEqual([false, true]);
  });
});

describe('a job’s photos for a recipient', () => {
  test('are named, turned and masked, and leave out the excluded', async () => {
    const phone = newPhone();
    const fields = { templateId: 'before-after', propertyName: '髙﨑様邸', createdAt: FIRST_OF_FEBRUARY };
    const job = await createJob(phone, fields);
    const overPink = { kind: 'mask', from: { x: 0, y: 0 }, to: { x: 0.6, y: 0.6 } } as const;
    await addPhoto(phone, job, { section: 'after', marks: [overPink] });
    await addPhoto(phone, job, { section: 'before', excluded: true });
    await addPhoto(phone, job, { section: 'before', area: '浴室/洗面', rotation: 90, lat: 35, lng: 139 });

    const { path } = await makePhotoArchive(phone, job.id);
    const entries = unzipSync(await phone.files.cache.read(path));
    const [turned, masked] = Object.values(entries);
    expect(path).toMatch(/\/2027-02-01_髙﨑様邸_Photos\.zip$/);
    expect(Object.keys(entries)).toEqual(['001_浴室-洗面_Before.jpg', '002_After.jpg']);
    expect(rotationOf(await readPixels(turned!))).toBe(90);
    expect((await sharp(turned).metadata()).exif).toBeUndefined();
    expect(countColour(await readPixels(masked!), QUARTER_COLOURS[0]!)).toBe(0);
  });

  test('are refused when there are none', async () => {
    const phone = newPhone();
    const job = await createJob(phone, { templateId: 'repair' });
    await expect(makePhotoArchive(phone, job.id)).rejects.toThrow('backup.noPhotos');
  });
});
