import { afterEach, expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { createFiles, removeLeftovers } from './files';

const files = createFiles();
const { documents, cache } = files;

afterEach(() => void jest.restoreAllMocks());

test('a written file is read back, listed, replaced and removed', async () => {
  await documents.write('notes/a/1.txt', 'old');
  await documents.write('notes/a/1.txt', '髙﨑');
  expect(await documents.readText('notes/a/1.txt')).toBe('髙﨑');
  expect(await documents.list('notes')).toEqual([{ path: 'notes/a/1.txt', size: 6 }]);

  await documents.remove('notes');
  await documents.remove('notes');
  expect(await documents.size('notes/a/1.txt')).toBeNull();
  expect(await documents.list('notes')).toEqual([]);
});

test('any title makes a URI that Android accepts, and keeps its name', async () => {
  const path = 'outbox/[至急] 100% 髙﨑様邸#201 ^|.pdf';
  await cache.write(path, 'pdf');
  expect(await cache.uri(path)).toMatch(/^file:\/\/[\w%/.-]+$/);
  expect(await cache.list('outbox')).toEqual([{ path, size: 3 }]);
});

test('adopting moves a file out of the cache', async () => {
  await cache.write('shot.jpg', Uint8Array.of(1, 2, 3));
  await documents.adopt(await cache.uri('shot.jpg'), 'photos/1.jpg');
  expect(await documents.readBase64('photos/1.jpg')).toBe('AQID');
  expect(await cache.size('shot.jpg')).toBeNull();
});

test('a write that fails leaves the old file whole, and no draft', async () => {
  await documents.write('kept.txt', 'old');
  jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(documents.write('kept.txt', 'new')).rejects.toThrow('No space left');
  expect(await documents.readText('kept.txt')).toBe('old');
  expect(await cache.list('drafts')).toEqual([]);
});

test('a large file is written and read in pieces', async () => {
  const writer = await cache.openWriter('parts/1.zip');
  await writer.append(Uint8Array.of(1, 2, 3));
  await writer.append(Uint8Array.of(4, 5));
  await writer.close();

  const reader = await files.openReader(await cache.uri('parts/1.zip'));
  expect(reader.size).toBe(5);
  expect([...(await reader.read(2, 2))]).toEqual([3, 4]);
  expect([...(await reader.read(0, 1))]).toEqual([1]);
});

test('start-up removes a picked file that was never adopted, and keeps the thumbnails', async () => {
  await cache.write('DocumentPicker/backup.zip', 'zip');
  await cache.write('thumbnails/1.jpg', 'jpg');
  removeLeftovers();
  expect(await cache.size('DocumentPicker/backup.zip')).toBeNull();
  expect(await cache.size('thumbnails/1.jpg')).toBe(3);
});
