import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { updateEntitlement } from '@/db/settings';
import { signatureState } from '@/report/signatureState';
import { drawPhotoFile } from '../../../test/support/photos';
import { testServices } from '../../../test/support/services';
import { saveCheck } from '../checks/saveCheck';
import { deleteClient, saveClient, type ClientInput } from '../clients';
import { loadJob, loadJobRecord } from '../jobRecord';
import { importPhoto } from '../photos/importPhoto';
import { savePreferences } from '../preferences';
import { saveSignature } from '../signature/saveSignature';
import { createJob } from './createJob';
import { saveJobText } from './saveJobText';
import { saveSections } from './saveSections';
import { shootFirst } from './shootFirst';
import { updateJob } from './updateJob';

/** A job with a photo in each section, captioned with the key of the section that it began in. */
async function jobWithPhotos(templateId: string) {
  const services = testServices();
  const job = await createJob(services, { templateId });
  for (const { key } of job.sections) {
    const uri = await drawPhotoFile(services, { width: 64, height: 48 });
    await importPhoto(services, { jobId: job.id, section: key, caption: key, uri });
  }
  const placings = async () => {
    const { photos } = await loadJobRecord(services, job.id);
    return Object.fromEntries(photos.map(({ caption, section }) => [caption, section]));
  };
  return { services, job, placings };
}

describe('details', () => {
  test('lose stray spaces and line breaks, and an emptied title follows the template again', async () => {
    const services = testServices();
    const { id } = await createJob(services, { templateId: 'repair', title: 'Mine', address: undefined });
    await updateJob(services, id, { propertyName: '　さくら\r\n201 ' });
    expect(await loadJob(services, id)).toMatchObject({
      propertyName: 'さくら 201',
      title: 'Mine',
      address: '',
    });
    expect(await updateJob(services, id, { title: '　' })).toMatchObject({ title: null });
  });

  test.each([
    [{ title: '𠮷'.repeat(201) }, 'common.errors.tooLong'],
    [{ createdAt: NaN }, 'jobs.form.badDate'],
    [{ templateId: 'roofing' }, 'templates.errors.unknown'],
  ])('are refused with a message when wrong: %#', async (fields, key) => {
    const services = testServices();
    const job = await createJob(services, { templateId: 'repair', title: '𠮷'.repeat(200) });
    await expect(createJob(services, { templateId: 'repair', ...fields })).rejects.toMatchObject({ key });
    await expect(updateJob(services, job.id, fields)).rejects.toMatchObject({ key });
    expect(await loadJob(services, job.id)).toEqual(job);
  });
});

test('shooting first uses the template last chosen', async () => {
  const services = testServices();
  expect((await shootFirst(services)).job.templateId).toBe('before-after');
  await createJob(services, { templateId: 'repair' });
  const { job } = await shootFirst(services);
  expect(job.templateId).toBe('repair');
  await updateJob(services, job.id, { templateId: 'cleaning' });
  expect((await shootFirst(services)).job.templateId).toBe('cleaning');
});

describe('changing the template', () => {
  test('moves photos to the same phase, else the same position, else the first section', async () => {
    const { services, job, placings } = await jobWithPhotos('repair');
    await updateJob(services, job.id, { templateId: 'before-after' });
    expect(await placings()).toEqual({
      'before-repair': 'before',
      'after-repair': 'after',
      'during-repair': 'after',
      parts: 'before',
    });
  });

  test('never loses a photo, however often', async () => {
    const { services, job, placings } = await jobWithPhotos('move-out');
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...BUILT_IN_TEMPLATES), async ({ id, sections }) => {
        await updateJob(services, job.id, { templateId: id });
        const shown = Object.values(await placings()).filter((section) =>
          sections.some(({ key }) => key === section),
        );
        expect(shown).toHaveLength(job.sections.length);
      }),
      { numRuns: 30 },
    );
  });

  test('swaps the untouched checks, in whatever language, and keeps those filled in or added', async () => {
    const services = testServices();
    const { id } = await createJob(services, { templateId: 'inspection' });
    const labels = async () => (await loadJobRecord(services, id)).checks.map(({ label }) => label);
    const [first] = (await loadJobRecord(services, id)).checks;
    await saveCheck(services, { ...first!, result: 'watch' });
    await saveCheck(services, { jobId: id, label: 'Lift' });
    await savePreferences(services, { language: 'ja' });

    await updateJob(services, id, { templateId: 'move-out' });
    expect((await labels()).slice(0, 3)).toEqual(['Door and entry lock', 'Lift', '扉・錠・鍵の本数']);
    await updateJob(services, id, { templateId: 'repair' });
    expect(await labels()).toEqual(['Door and entry lock', 'Lift']);
  });
});

describe('editing sections', () => {
  const before = { key: 'before', label: 'Before', phase: 'before' } as const;

  test('reorders, adds and removes, and only a renamed section stops being translated', async () => {
    const { services, job, placings } = await jobWithPhotos('before-after');
    const roof = { key: 'roof', label: 'Roof', phase: 'after' } as const;
    const { sections } = await saveSections(services, job.id, { sections: [roof, before] });
    expect(sections).toEqual([roof, { ...before, label: null }]);
    expect(await placings()).toEqual({ before: 'before', after: 'roof' });
  });

  test.each([
    [[], 'templates.errors.noSections'],
    [[{ ...before, label: '　' }], 'templates.errors.sectionEmpty'],
    [[before, { ...before, key: 'other', label: 'ＢＥＦＯＲＥ' }], 'templates.errors.sectionTwice'],
  ])('refuses %j', async (sections, key) => {
    const services = testServices();
    const { id } = await createJob(services, { templateId: 'before-after' });
    await expect(saveSections(services, id, { sections })).rejects.toMatchObject({ key });
  });
});

describe('choosing a client', () => {
  const applied = { addressee: 'さくら管理 御中', layout: 'ledger', coverEnabled: true };

  async function withClient(proUnlocked: boolean, changes: Partial<ClientInput> = {}) {
    const services = testServices();
    await services.database.write((db) => updateEntitlement(db, { proUnlocked }, 0));
    const { id: clientId } = await saveClient(services, {
      name: 'さくら管理',
      addressee: applied.addressee,
      defaultLayout: 'ledger',
      defaultTemplateId: 'cleaning',
      coverEnabled: true,
      ...changes,
    });
    const { id } = await createJob(services, { templateId: 'repair', addressee: '山田 様' });
    return { services, clientId, id };
  }

  test('applies its addressee, layout, template and cover, once, and they outlive it', async () => {
    const { services, clientId, id } = await withClient(true);
    expect(await updateJob(services, id, { clientId })).toMatchObject({ ...applied, templateId: 'cleaning' });
    await updateJob(services, id, { layout: 'album' });
    await updateJob(services, id, { clientId });
    await deleteClient(services, clientId);
    expect(await loadJob(services, id)).toMatchObject({ ...applied, layout: 'album' });
  });

  test('gives way to what the user then changed on the form', async () => {
    const { services, clientId } = await withClient(true);
    const chosen = { templateId: 'repair', addressee: '佐藤 様' };
    expect(await createJob(services, { clientId, ...chosen })).toMatchObject({ ...applied, ...chosen });
  });

  test('and then none hands the cover back to the company’s setting', async () => {
    const { services, clientId, id } = await withClient(true);
    await updateJob(services, id, { clientId });
    expect(await updateJob(services, id, { clientId: null })).toMatchObject({ coverEnabled: null });
  });

  test('with no addressee and a deleted template leaves the job’s own', async () => {
    const { services, clientId, id } = await withClient(true, { addressee: '', defaultTemplateId: 'gone' });
    expect(await updateJob(services, id, { clientId })).toMatchObject({
      addressee: '山田 様',
      templateId: 'repair',
    });
  });

  test('applies nothing without Pro', async () => {
    const { services, clientId, id } = await withClient(false);
    expect(await updateJob(services, id, { clientId })).toMatchObject({
      layout: 'report',
      coverEnabled: null,
    });
  });
});

describe('the text box', () => {
  test('edits the draft, then the polished text, and the draft can be had back', async () => {
    const services = testServices();
    const { id } = await createJob(services, { templateId: 'repair' });
    await saveJobText(services, id, 'rough ');
    await updateJob(services, id, { finalText: 'Polished.' });
    await saveJobText(services, id, '');
    expect(await loadJob(services, id)).toMatchObject({ draftText: 'rough ', finalText: '' });
    expect(await updateJob(services, id, { finalText: null })).toMatchObject({
      draftText: 'rough ',
      finalText: null,
    });
  });

  test('dates a change after signing, and leaves the signature standing', async () => {
    let now = 1000;
    const services = testServices({ now: () => now });
    const { id } = await createJob(services, { templateId: 'repair' });
    await saveSignature(services, { jobId: id, signerName: '山田', png: new Uint8Array([1]) });
    now = 2000;
    await saveJobText(services, id, 'Later words');
    now = 3000;
    await updateJob(services, id, { layout: 'album' });
    expect(signatureState(await loadJobRecord(services, id))).toEqual({
      changed: false,
      textUpdatedAt: 2000,
    });
  });
});
