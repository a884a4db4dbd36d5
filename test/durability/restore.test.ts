import { describe, expect, test, vi } from 'vitest';
import { updateEntitlement } from '@/db/settings';
import { deleteClient } from '@/services/clients';
import { loadCompany, removeLogo, saveTradeName } from '@/services/company';
import { saveIssue } from '@/services/issues/saveIssue';
import { loadJobRecord } from '@/services/jobRecord';
import { deleteJob } from '@/services/jobs/deleteJob';
import { saveJobText } from '@/services/jobs/saveJobText';
import { updateJob } from '@/services/jobs/updateJob';
import { revokeLinks, sendPendingRevokes } from '@/services/links/revoke';
import { deletePhotos } from '@/services/photos/deletePhotos';
import type { ShareService } from '@/services/ports/links';
import { inspectBackup } from '@/services/restore/inspectBackup';
import { restoreBackup } from '@/services/restore/restoreBackup';
import { isCancelled } from '@/utils/tasks';
import { backUp, restore } from './support/backups';
import {
  addClient,
  addLinkRow,
  addPhoto,
  addSampleJob,
  addSampleSettings,
  newPhone,
  sign,
} from './support/sampleWork';
import { portableState, storedFiles, storedRows, storedState } from './support/storedState';

function watchedShares() {
  const remove = vi.fn<ShareService['remove']>(async () => {});
  return { remove, create: vi.fn(), upload: vi.fn() };
}

describe('merging', () => {
  test('keeps the later signature, though the earlier one’s text was edited after it', async () => {
    const [office, van] = [newPhone(), newPhone()];
    const { job } = await addSampleJob(office);
    await restore(van, await backUp(office));
    await sign(van, job.id);
    const { signature } = await loadJobRecord(van, job.id);
    await saveJobText(office, job.id, 'edited that evening');

    await restore(van, await backUp(office));
    expect((await loadJobRecord(van, job.id)).signature?.imagePath).toBe(signature?.imagePath);
  });

  test('adds what is missing and keeps newer work', async () => {
    const [office, van] = [newPhone(), newPhone()];
    const { job, issue } = await addSampleJob(office);
    await restore(van, await backUp(office));

    await saveJobText(office, job.id, 'older');
    await saveJobText(van, job.id, 'newer');
    await saveIssue(office, { ...issue, status: 'resolved' });
    const added = [await addPhoto(office, job), await addPhoto(van, job)];
    await restore(van, await backUp(office));

    const merged = await loadJobRecord(van, job.id);
    expect(merged.job.draftText).toBe('newer');
    expect(merged.issues).toMatchObject([{ status: 'resolved' }]);
    expect(merged.photos).toEqual(expect.arrayContaining(added));
  });

  test('a newer signature replaces the old one and its file', async () => {
    const [office, van] = [newPhone(), newPhone()];
    const { job } = await addSampleJob(office);
    await restore(van, await backUp(office));
    const signature = await sign(office, job.id, '佐藤');
    await restore(van, await backUp(office));
    expect((await loadJobRecord(van, job.id)).signature).toEqual(signature);
    expect(await storedFiles(van)).toEqual(await storedFiles(office));

    const third = newPhone();
    await restore(third, await backUp(van));
    expect((await loadJobRecord(third, job.id)).signature).toEqual(signature);
  });

  test('a cancelled restore leaves whole jobs, and the next one finishes it', async () => {
    const [old, phone] = [newPhone(), newPhone()];
    for (let n = 0; n < 3; n++) await addSampleJob(old);
    const inspection = await inspectBackup(phone, await backUp(old));
    const cancel = new AbortController();
    const options = { bringBackDeleted: false, signal: cancel.signal, onProgress: () => cancel.abort() };
    await expect(restoreBackup(phone, inspection, options)).rejects.toSatisfy(isCancelled);
    expect((await storedRows(phone)).photos).toHaveLength(2);

    await restoreBackup(phone, inspection, { bringBackDeleted: false });
    expect(await portableState(phone)).toEqual(await portableState(old));
  });

  test('parts restore one at a time in any order, and the others are named', async () => {
    const [old, phone] = [newPhone(), newPhone()];
    await addSampleJob(old);
    const parts = await backUp(old, 1);
    expect(parts).toHaveLength(2);
    expect(await inspectBackup(phone, parts)).toMatchObject({ adds: { jobs: 1, photos: 2 }, otherParts: [] });
    expect(await inspectBackup(phone, parts.slice(1))).toMatchObject({ otherParts: [1] });
    for (const part of parts.reverse()) await restore(phone, [part]);
    expect(await portableState(phone)).toEqual(await portableState(old));
  });

  test('repairs a missing and a damaged photo, but never with a damaged one', async () => {
    const phone = newPhone();
    const { before, after } = await addSampleJob(phone);
    const [whole, good] = [await storedFiles(phone), await backUp(phone)];
    await phone.files.documents.remove(before.filePath);
    await phone.files.documents.write(after.filePath, new Uint8Array(after.byteSize + 1));
    const bad = await backUp(phone);

    expect((await inspectBackup(phone, good)).adds.photos).toBe(2);
    await restore(phone, good);
    await restore(phone, bad);
    expect(await storedFiles(phone)).toEqual(whole);
  });

  test('says how much room is lacking before it starts', async () => {
    const [old, phone] = [newPhone(), newPhone()];
    await addSampleJob(old);
    phone.files.freeBytes = async () => 100;
    await expect(restore(phone, await backUp(old))).rejects.toThrow('storage.errors.needsRoom');
  });
});

describe('what was deleted', () => {
  test('stays away unless asked for, and then comes back as it was', async () => {
    const phone = newPhone();
    const [kept, gone] = [await addSampleJob(phone), await addSampleJob(phone)];
    const client = await addClient(phone);
    const [files, backup] = [await storedFiles(phone), await backUp(phone)];
    const goneRecord = await loadJobRecord(phone, gone.job.id);
    await deleteJob(phone, gone.job.id);
    await deletePhotos(phone, [kept.before.id]);
    await deleteClient(phone, client.id);
    const afterDeleting = await storedState(phone);

    expect(await inspectBackup(phone, backup)).toMatchObject({
      adds: { jobs: 0, photos: 0, others: 0 },
      deleted: { jobs: 1, photos: 3, others: 1 },
      deletedJobs: [{ id: gone.job.id }],
    });
    await restore(phone, backup);
    expect(await storedState(phone)).toEqual(afterDeleting);

    await restore(phone, backup, true);
    expect(await loadJobRecord(phone, gone.job.id)).toEqual(goneRecord);
    expect(await loadJobRecord(phone, kept.job.id)).toMatchObject({
      issues: [{ photoId: kept.before.id }],
      photos: [{ id: kept.before.id }, { beforePhotoId: kept.before.id }],
    });
    expect(await storedState(phone)).toMatchObject({ files, rows: { clients: [client], deletions: [] } });
  });

  test('is still known on a new phone', async () => {
    const [old, phone] = [newPhone(), newPhone()];
    const { job } = await addSampleJob(old);
    const earlier = await backUp(old);
    await deleteJob(old, job.id);
    await restore(phone, await backUp(old));
    expect((await inspectBackup(phone, earlier)).deleted.jobs).toBe(1);
  });

  test('comes back into the sections that the job has now', async () => {
    const phone = newPhone();
    const { job, after } = await addSampleJob(phone);
    const backup = await backUp(phone);
    await deletePhotos(phone, [after.id]);
    const { sections } = await updateJob(phone, job.id, { templateId: 'repair' });
    await restore(phone, backup, true);
    const restored = (await loadJobRecord(phone, job.id)).photos.find(({ id }) => id === after.id);
    expect(restored?.section).toBe(sections.find(({ phase }) => phase === 'after')?.key);
  });
});

describe('links', () => {
  test('made on the old phone can be revoked from the new one', async () => {
    const shares = watchedShares();
    const [old, phone] = [newPhone(), newPhone({ shares })];
    const { id, revokeKey } = await addLinkRow(old, (await addSampleJob(old)).job.id);
    await restore(phone, await backUp(old));
    await revokeLinks(phone, (await storedRows(phone)).shareLinks);
    expect(shares.remove).toHaveBeenCalledExactlyOnceWith({ id, revokeKey });
  });

  test.each([true, false])('stay revoked (server reached: %s)', async (online) => {
    const phone = newPhone({ shares: watchedShares() });
    const link = await addLinkRow(phone, (await addSampleJob(phone)).job.id);
    const backup = await backUp(phone);
    phone.phone.setOnline(online);
    await revokeLinks(phone, [link]);
    const revoked = await storedRows(phone);
    await restore(phone, backup, true);
    expect(await storedRows(phone)).toEqual(revoked);
  });

  test('whose revoke was still waiting are revoked by the new phone', async () => {
    const shares = watchedShares();
    const [old, phone] = [newPhone(), newPhone({ shares })];
    const link = await addLinkRow(old, (await addSampleJob(old)).job.id);
    old.phone.setOnline(false);
    await revokeLinks(old, [link]);
    await restore(phone, await backUp(old));
    await sendPendingRevokes(phone);
    expect(shares.remove).toHaveBeenCalledOnce();
    expect(await storedRows(phone)).toMatchObject({ shareLinks: [{ revoked: true }], pendingWork: [] });
  });
});

describe('settings', () => {
  async function establishedPhone() {
    const phone = newPhone();
    await addSampleSettings(phone, (await addSampleJob(phone)).job.id);
    return phone;
  }

  test('a trade name typed on the new phone’s first run costs none of the company’s details', async () => {
    const backup = await backUp(await establishedPhone());
    const phone = newPhone();
    await saveTradeName(phone, '山田設備');
    await restore(phone, backup);
    const company = await loadCompany(phone);
    expect(company).toMatchObject({ tradeName: '山田設備', companyInfo: '東京都', coverEnabled: true });
    const files = await phone.files.documents.list('company');
    expect(files.map(({ path }) => path).sort()).toEqual([company.sealPath, company.logoPath].sort());
  });

  test('a logo removed since the backup stays removed', async () => {
    const phone = await establishedPhone();
    const backup = await backUp(phone);
    await removeLogo(phone);
    await restore(phone, backup);
    expect((await loadCompany(phone)).logoPath).toBeNull();
  });

  test('no Pro, credits or install come along', async () => {
    const [old, phone] = [newPhone(), newPhone()];
    const bought = { proUnlocked: true, aiCredits: 50, installId: 'the-install' };
    await old.database.write((db) => updateEntitlement(db, bought, old.now()));
    await restore(phone, await backUp(old));
    expect((await storedRows(phone)).entitlement).toMatchObject([
      { proUnlocked: false, aiCredits: 0, installId: null },
    ]);
  });
});
