import { afterEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { picker } from './picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  makeDirectoryAsync: jest.fn(),
  copyAsync: jest.fn(),
}));

afterEach(() => void jest.clearAllMocks());

function pickOn(os: 'ios' | 'android', uri: string) {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  const assets = [{ uri, name: 'backup.zip', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return picker.pickArchives().finally(() => platform.restore());
}

test('on Android the app copies a backup itself, and never hands on the original to be moved', async () => {
  const [picked] = await pickOn('android', 'content://storage/1');
  expect(jest.mocked(getDocumentAsync).mock.lastCall).toMatchObject([{ copyToCacheDirectory: false }]);
  expect(picked?.uri).toContain('file:///cache/DocumentPicker/');
  expect(jest.mocked(copyAsync).mock.calls).toEqual([[{ from: 'content://storage/1', to: picked?.uri }]]);
});

test('on iOS the picker makes the copy', async () => {
  const uri = 'file:///cache/DocumentPicker/1.zip';
  expect(await pickOn('ios', uri)).toEqual([{ uri, name: 'backup.zip' }]);
  expect(jest.mocked(getDocumentAsync).mock.lastCall).toMatchObject([{ copyToCacheDirectory: true }]);
});
