import { afterEach, describe, expect, jest, test } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { fontAsset } from './fontAsset';
import { fonts } from './fonts';
import { locator } from './locator';
import { createNetwork } from './network';
import { printer } from './printer';
import { secrets } from './secrets';
import { shareSheet } from './shareSheet';

jest.mock('expo-location');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('./fontAsset', () => ({ fontAsset: jest.fn() }));

afterEach(() => void jest.useRealTimers());

describe('the share sheet', () => {
  const file = { uri: 'file:///report.pdf', name: 'report.pdf', mimeType: 'application/pdf' };

  test.each([
    ['sharedAction', 'completed'],
    ['dismissedAction', 'dismissed'],
  ] as const)('after %s answers %s on iOS, and unknown on Android', async (action, outcome) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });
    jest.mocked(shareAsync).mockResolvedValue();
    const expected = Platform.OS === 'ios' ? outcome : 'unknown';
    expect(await shareSheet.shareFile(file)).toBe(expected);
    expect(await shareSheet.shareText('https://tsuzuri.invalid/s/1')).toBe(expected);
  });
});

describe('the printer', () => {
  test('prints A4 at a fixed text size', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///1.pdf', numberOfPages: 1 });
    expect(await printer.print('<p>')).toBe('file:///1.pdf');
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842, textZoom: 100 });
  });

  const silence = new Promise<never>(() => undefined);

  test('prints again when its web view has vanished, and only then starts the next', async () => {
    jest.useFakeTimers();
    const print = jest.mocked(printToFileAsync).mockClear();
    print.mockReturnValueOnce(silence).mockResolvedValue({ uri: 'file:///2.pdf', numberOfPages: 1 });
    const printing = Promise.all([printer.print('first'), printer.print('second')]);
    await jest.runAllTimersAsync();
    expect(await printing).toEqual(['file:///2.pdf', 'file:///2.pdf']);
    expect(print.mock.calls.map(([options]) => options?.html)).toEqual(['first', 'first', 'second']);
  });

  test('gives up on a web view that keeps dying', async () => {
    jest.useFakeTimers();
    jest.mocked(printToFileAsync).mockReturnValue(silence);
    const outcome = printer.print('<p>').catch((error: Error) => error.message);
    await jest.runAllTimersAsync();
    expect(await outcome).toContain('No answer');
  });
});

test('the network pings nobody, and reports only real changes', () => {
  const listener = jest.fn();
  createNetwork().onChange(listener);
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);

  const report = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
  for (const isConnected of [null, true, true, false, false, true]) report({ isConnected } as NetInfoState);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('a network that Android cannot name counts as online', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const network = createNetwork();
  const answers = [];
  for (const type of ['unknown', 'none']) {
    jest.mocked(NetInfo.fetch).mockResolvedValueOnce({ type, isConnected: false } as never);
    answers.push(await network.isOnline());
  }
  platform.restore();
  expect(answers).toEqual([true, false]);
});

test('location is asked for only when the caller says so', async () => {
  const unasked = {
    status: Location.PermissionStatus.UNDETERMINED,
    granted: false,
    canAskAgain: true,
    expires: 0,
  };
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(unasked);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ ...unasked, granted: true });

  expect(await locator.isAllowed({ ask: false })).toBe(false);
  expect(await locator.isDenied()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await locator.isAllowed({ ask: true })).toBe(true);
});

test('a secret stays behind in a transfer to a new phone', async () => {
  await secrets.set('install', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('install', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a font is unpacked again after the cache has been emptied', async () => {
  const unpacked = new File(Paths.cache, 'font.woff2');
  const asset = {
    downloaded: true,
    localUri: unpacked.uri,
    async downloadAsync() {
      if (!asset.downloaded) unpacked.write(Uint8Array.of(1, 2, 3));
      return asset;
    },
  };
  jest.mocked(fontAsset).mockReturnValue(asset as never);
  expect(await fonts.readBase64('font.woff2')).toBe('AQID');
});
