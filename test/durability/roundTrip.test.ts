import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { updateEntitlement } from '@/db/settings';
import { LAYOUTS } from '@/report/layouts';
import { saveCheck } from '@/services/checks/saveCheck';
import { planJobDocument } from '@/services/documents/planJobDocument';
import { printDocument } from '@/services/documents/printDocument';
import { saveIssue } from '@/services/issues/saveIssue';
import { createJob } from '@/services/jobs/createJob';
import { deletePhotos } from '@/services/photos/deletePhotos';
import type { Services } from '@/services/services';
import { CHECK_RESULTS, PRIORITIES } from '@/types/findings';
import { ROTATIONS } from '@/types/photo';
import type { NodeServices } from '../../dev/node/services';
import { readPdf } from '../support/pdf';
import { backUp, restore } from './support/backups';
import { addLinkRow, addPhoto, addSampleSettings, newPhone, sign } from './support/sampleWork';
import { portableState, storedState } from './support/storedState';

const words = fc.oneof(
  fc.constantFrom(
    '',
    '髙﨑𠮷田工務店',
    '報告書 1/7 #201',
    '../CON.',
    '"\\\n<b>',
    'ガ'.normalize('NFD'),
    '長'.repeat(30),
  ),
  fc.string({ unit: 'grapheme', maxLength: 8 }),
);
const instant = fc.integer({ min: 0, max: Date.UTC(2040, 0) });
const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const point = fc.record({ x: fraction, y: fraction });
const mark = fc.oneof(
  fc.record({ kind: fc.constantFrom('circle', 'arrow', 'mask'), from: point, to: point }),
  fc.record({ kind: fc.constant('freehand'), points: fc.array(point, { minLength: 2 }) }),
);
const photo = fc.record({
  caption: words,
  area: words,
  rotation: fc.constantFrom(...ROTATIONS),
  takenAt: fc.option(instant),
  lat: fc.option(fraction),
  marks: fc.array(mark, { maxLength: 2 }),
  excluded: fc.boolean(),
});
const work = fc.record({
  fields: fc.record({
    templateId: fc.constantFrom(...BUILT_IN_TEMPLATES.map(({ id }) => id)),
    layout: fc.constantFrom(...LAYOUTS),
    title: fc.option(words),
    propertyName: words,
    draftText: words,
    finalText: fc.option(words),
    createdAt: instant,
  }),
  photos: fc.array(photo, { maxLength: 5, size: 'max' }),
  priorities: fc.array(fc.constantFrom(...PRIORITIES), { maxLength: 2 }),
  check: fc.record({ result: fc.constantFrom(...CHECK_RESULTS), note: words }),
  steps: fc.subarray(['sign', 'link', 'delete a photo']),
});
type Work = typeof work extends fc.Arbitrary<infer Value> ? Value : never;

async function doWork(phone: NodeServices, { fields, photos, priorities, check, steps }: Work) {
  const job = await createJob(phone, fields);
  const photoIds: string[] = [];
  for (const [index, details] of photos.entries()) {
    const section = job.sections[index % job.sections.length]!.key;
    photoIds.push((await addPhoto(phone, job, { ...details, section })).id);
  }
  for (const [index, priority] of priorities.entries()) {
    await saveIssue(phone, {
      jobId: job.id,
      description: 'ひび',
      priority,
      photoId: photoIds[index] ?? null,
    });
  }
  await saveCheck(phone, { ...check, jobId: job.id, label: '通水', photoId: photoIds.at(-1) ?? null });
  if (steps.includes('sign')) await sign(phone, job.id);
  if (steps.includes('link')) await addLinkRow(phone, job.id);
  if (steps.includes('delete a photo')) await deletePhotos(phone, photoIds.slice(0, 1));
  return job.id;
}

async function pdfText(services: Services, jobId: string) {
  await services.database.write((db) => updateEntitlement(db, { proUnlocked: true }, 0));
  const { path } = await printDocument(services, await planJobDocument(services, jobId), 'standard');
  return (await readPdf(await services.files.cache.read(path))).text;
}

// Printing takes most of the time.
let printsLeft = 2;

test('backup, wipe and restore give equal rows, files and PDF text, and a second restore changes nothing', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(work, { minLength: 1, maxLength: 3, size: 'max' }),
      fc.constantFrom(3_000, 50_000, undefined),
      async (works, partBytes) => {
        const [old, wiped] = [newPhone(), newPhone()];
        let jobId = '';
        for (const each of works) jobId = await doWork(old, each);
        await addSampleSettings(old, jobId);

        const backup = await backUp(old, partBytes);
        await restore(wiped, backup);
        expect(await portableState(wiped)).toEqual(await portableState(old));

        const once = await storedState(wiped);
        await restore(wiped, backup);
        expect(await storedState(wiped)).toEqual(once);
        if (printsLeft-- > 0) expect(await pdfText(wiped, jobId)).toBe(await pdfText(old, jobId));
      },
    ),
    { numRuns: 8, endOnFailure: true },
  ));
