import fc from 'fast-check';
import { expect, test } from 'vitest';
import { photoRow } from '../../test/support/photoJobs';
import { beforesLackingAfter } from './photoPairs';
import { arrangePhotos } from './photoRows';
import type { Sectioned } from './photoSections';

const job: Sectioned = {
  sections: (['before', 'during', 'after'] as const).map((key) => ({ key, phase: key, label: null })),
};

test('pairs lead, side by side under their area, and single photos follow by section', () => {
  const photos = [
    photoRow('bath 1', { area: 'Bath' }),
    photoRow('sink', { area: 'Kitchen' }),
    photoRow('bath 2', { area: 'Bath' }),
    photoRow('door'),
    photoRow('scrubbing', { section: 'during' }),
    ...['bath 2', 'sink', 'bath 1'].map((id) =>
      photoRow(`clean ${id}`, { section: 'after', beforePhotoId: id }),
    ),
    photoRow('blurred door', { section: 'after', beforePhotoId: 'door', excluded: true }),
  ];
  const outline = arrangePhotos(job, photos).groups.map(({ sections, area, rows }) => [
    `${sections.map(({ key }) => key).join('/')} ${area}`.trim(),
    ...rows.map((row) => row.map(({ number, photo }) => `${number} ${photo.id}`).join(' | ')),
  ]);

  expect(outline).toEqual([
    ['before/after Bath', '1 bath 1 | 2 clean bath 1', '3 bath 2 | 4 clean bath 2'],
    ['before/after Kitchen', '5 sink | 6 clean sink'],
    ['before', '7 door'],
    ['during', '8 scrubbing'],
  ]);
  expect(beforesLackingAfter(job, photos).map(({ id }) => id)).toEqual(['door']);
});

test('a job with no after section lacks no afters', () => {
  expect(beforesLackingAfter({ sections: job.sections.slice(0, 2) }, [photoRow('a')])).toEqual([]);
});

test('however tangled the links, every photo that isn’t left out appears exactly once, numbered in order', () => {
  const details = fc.record({
    section: fc.constantFrom('before', 'during', 'after', 'no longer there'),
    area: fc.constantFrom('', 'Bath', 'Kitchen'),
    beforePhotoId: fc.option(fc.nat(12).map(String)),
    excluded: fc.nat(4).map((chance) => chance === 0),
  });
  fc.assert(
    fc.property(fc.array(details, { maxLength: 30, size: 'max' }), (rows) => {
      const photos = rows.map((row, index) => photoRow(String(index), row));
      const arranged = arrangePhotos(job, photos);

      expect(arranged.groups.flatMap((group) => group.rows.flat())).toEqual(arranged.photos);
      expect(arranged.photos.every(({ number }, index) => number === index + 1)).toBe(true);
      expect(arranged.photos.map(({ photo }) => photo.id).sort()).toEqual(
        photos
          .filter((photo) => !photo.excluded)
          .map(({ id }) => id)
          .sort(),
      );
    }),
  );
});
