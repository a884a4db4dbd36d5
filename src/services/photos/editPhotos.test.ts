import { describe, expect, test } from 'vitest';
import { MAX_CAPTION_CHARACTERS } from '@/constants/photos';
import { findPairs } from '@/report/photoPairs';
import { inSectionOrder } from '@/report/photoSections';
import { photoJob } from '../../../test/support/photoJobs';
import { saveIssue } from '../issues/saveIssue';
import { loadJobRecord } from '../jobRecord';
import { deletePhotos } from './deletePhotos';
import { editPhotos, rotatePhoto } from './editPhotos';
import { movePhotos, shiftPhotos } from './movePhotos';
import { pairPhotos } from './pairPhotos';
import { warmCopies } from './warmCopies';

/** Each letter is a photo's id: small ones are befores, and capitals afters. */
async function jobOf(letters: string, order?: number) {
  const made = await photoJob();
  for (const id of letters) await made.add({ id, order, section: id < 'a' ? 'after' : 'before' });
  return {
    ...made,
    listed: async () =>
      inSectionOrder(made.job, await made.photos())
        .map(({ id }) => id)
        .join(''),
    pairs: async () =>
      findPairs(made.job, await made.photos()).map(({ before, after }) => before.id + after.id),
  };
}

test('two quick taps on rotate make half a turn', async () => {
  const { services, photos } = await jobOf('a');
  await Promise.all([rotatePhoto(services, 'a'), rotatePhoto(services, 'a')]);
  expect(await photos()).toMatchObject([{ rotation: 180 }]);
});

test('a caption loses its stray spaces, and is measured in characters as people count them', async () => {
  const { services, photos } = await jobOf('abc');
  await editPhotos(services, ['a', 'b'], { caption: '　<b>水漏れ</b> ' });
  expect((await photos()).map(({ caption }) => caption)).toEqual(['<b>水漏れ</b>', '<b>水漏れ</b>', '']);

  const longest = '𠮷'.repeat(MAX_CAPTION_CHARACTERS);
  await editPhotos(services, ['a'], { caption: longest });
  await expect(editPhotos(services, ['a'], { caption: `${longest}。` })).rejects.toThrow(
    'common.errors.tooLong',
  );
});

describe('arranging', () => {
  test('moved photos join the end of their new section', async () => {
    const { services, job, listed } = await jobOf('abcXY');
    await movePhotos(services, job.id, ['c', 'a', 'X'], 'after');
    expect(await listed()).toBe('bXYac');
    await expect(movePhotos(services, job.id, ['b'], 'roof')).rejects.toThrow('photos.errors.sectionGone');
  });

  test('photos step as a block, and stop at the ends of their section', async () => {
    const { services, job, listed } = await jobOf('aXbYcd');
    await shiftPhotos(services, job.id, ['c', 'd', 'X'], 'earlier');
    expect(await listed()).toBe('acdbXY');
    await shiftPhotos(services, job.id, ['a', 'b', 'X'], 'later');
    expect(await listed()).toBe('cadbYX');
  });

  test('photos that a restore left with the same number can still be reordered', async () => {
    const { services, job, listed } = await jobOf('abc', 5);
    await shiftPhotos(services, job.id, ['c'], 'earlier');
    expect(await listed()).toBe('acb');
  });
});

describe('pairing by hand', () => {
  test('parts both photos from their old partners, and the after takes the before’s area', async () => {
    const { services, pairs, photos } = await jobOf('abXY');
    await editPhotos(services, ['a'], { area: '浴室' });
    await pairPhotos(services, 'a', 'X');
    await pairPhotos(services, 'Y', 'b');
    expect(await pairs()).toEqual(['aX', 'bY']);

    await pairPhotos(services, 'Y', 'a');
    expect(await pairs()).toEqual(['aY']);
    expect((await photos()).at(-1)).toMatchObject({ id: 'Y', area: '浴室' });
  });

  test.each(['a', 'X'])('is undone from either side: %s', async (id) => {
    const { services, pairs } = await jobOf('aX');
    await pairPhotos(services, 'a', 'X');
    await pairPhotos(services, id, null);
    expect(await pairs()).toEqual([]);
  });

  test('refuses two befores, and changes nothing', async () => {
    const { services, pairs } = await jobOf('abX');
    await pairPhotos(services, 'a', 'X');
    await expect(pairPhotos(services, 'a', 'b')).rejects.toThrow('photos.errors.notAPair');
    expect(await pairs()).toEqual(['aX']);
  });
});

test('deleting a photo takes its file and copies, and keeps its after and its issue', async () => {
  const { services, job, add, storedFiles } = await photoJob();
  const before = await add();
  const after = await add({ section: 'after', beforePhotoId: before.id });
  await saveIssue(services, { jobId: job.id, description: 'Cracked tile', photoId: before.id });
  await warmCopies(services, before);

  await deletePhotos(services, [before.id]);
  expect(await loadJobRecord(services, job.id)).toMatchObject({
    photos: [{ id: after.id, beforePhotoId: null }],
    issues: [{ photoId: null }],
  });
  expect(await storedFiles()).toEqual([after.filePath]);
  for (const folder of ['copies', 'thumbnails']) expect(await services.files.cache.list(folder)).toEqual([]);
});
