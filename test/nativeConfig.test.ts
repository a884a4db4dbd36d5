import type { ConfigContext } from 'expo/config';
import type { AndroidManifest, ExportedConfig, InfoPlist } from 'expo/config-plugins';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import configure from '../app.config';
import app from '../app.json';
import { ROOT, runExpo } from '../dev/tools/expo';
import withTransferRules from '../plugins/withTransferRules';
import { testFolder } from './support/services';

let infoPlist: InfoPlist;
let manifest: AndroidManifest['manifest'];
let iosVersion: string;
let privacy: Record<string, unknown>;

beforeAll(async () => {
  const introspect = ['config', '--type', 'introspect', '--json'];
  const config = JSON.parse(await runExpo(introspect, { SERVER_URL: 'https://tsuzuri.invalid' }));
  const { ios, android } = config._internal.modResults;
  privacy = config.ios.privacyManifests;
  infoPlist = ios.infoPlist;
  iosVersion = ios.podfileProperties['ios.deploymentTarget'];
  manifest = android.manifest.manifest;
});

describe('check 1: no access to the photo library, storage or microphone', () => {
  test('iOS asks for the camera and for location in use, in both languages', () => {
    const reasonsIn = (strings: object) =>
      Object.keys(strings)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort();
    expect(reasonsIn(infoPlist)).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
    expect(reasonsIn(app.expo.locales.ja.ios)).toEqual(reasonsIn(infoPlist));
    expect(infoPlist).toMatchObject(app.expo.ios.infoPlist);
    expect(infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  test('Android asks for the same, and strips what libraries would add', () => {
    const permissions = (node?: string) =>
      manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] === node)
        .map(({ $ }) => $['android:name'].split('.').at(-1))
        .sort();
    expect(permissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(permissions('remove')).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
        'RECORD_AUDIO',
      ]),
    );
  });
});

test('iOS is new enough to keep finished credit packs in the purchase history', () => {
  expect(iosVersion).toBe('18.0');
  expect(infoPlist.SKIncludeConsumableInAppPurchaseHistory).toBe(true);
});

test("Apple's privacy manifest names what the server keeps, and no tracking", () => {
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePhotosorVideos' }),
  );
});

test('a transfer between Android phones carries the documents folder and nothing else', async () => {
  const platformProjectRoot = testFolder();
  const config: ExportedConfig = withTransferRules({ name: 'test', slug: 'test' });
  await config.mods!.android!.dangerous!({ ...config, modRequest: { platformProjectRoot } } as never);

  const { $: application } = manifest.application![0]!;
  const rules = (attribute: string) =>
    readFile(
      join(platformProjectRoot, 'app/src/main/res', `${application[attribute]!.slice(1)}.xml`),
      'utf8',
    );
  const current = await rules('android:dataExtractionRules');
  const legacy = await rules('android:fullBackupContent');

  expect(application['android:allowBackup']).toBe('true');
  expect(current).toMatch(/<device-transfer>\s*<include domain="file" path="." \/>\s*<\/device-transfer>/);
  expect(current.match(/<include/g)).toHaveLength(1);
  expect(legacy.match(/<include.*/g)).toEqual([
    '<include domain="file" path="." requireFlags="deviceToDeviceTransfer" />',
  ]);
});

describe('a release build', () => {
  function configureRelease(serverUrl: string | undefined) {
    vi.stubEnv('NODE_ENV', 'production').stubEnv('SERVER_URL', serverUrl);
    return configure({ config: {} } as ConfigContext);
  }
  afterEach(() => void vi.unstubAllEnvs());

  test.each([undefined, '', 'http://tsuzuri.invalid', 'tsuzuri.invalid', 'https://'])(
    'refuses the address %j',
    (address) => {
      expect(() => configureRelease(address)).toThrow('SERVER_URL');
    },
  );

  test('carries an https address', () => {
    expect(configureRelease(' https://tsuzuri.invalid ').extra.serverUrl).toBe('https://tsuzuri.invalid');
  });

  test('stops in the step where Xcode and Gradle embed the address, which is not told of a release', async () => {
    const step = [join(ROOT, 'node_modules/expo-constants/scripts/getAppConfig.js'), ROOT, testFolder()];
    const env = { PATH: process.env.PATH, SERVER_URL: 'http://tsuzuri.invalid' } as never;
    await expect(promisify(execFile)(process.execPath, step, { env })).rejects.toThrow('needs SERVER_URL');
  });

  test('stops in the step where they bundle the code', async () => {
    const output = join(testFolder(), 'main.jsbundle');
    const step = ['export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', output];
    await expect(runExpo(step, { SERVER_URL: 'http://tsuzuri.invalid', NODE_ENV: '' })).rejects.toThrow(
      'needs SERVER_URL',
    );
  });
});
