import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { Modal, View } from 'react-native';
import { Dialog } from '@/components/common/Dialog';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Stage } from '@/components/photos/Stage';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { translator } from '@/locales';
import '../../index';
import { connection } from './expoSqlite';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('./expoSqlite'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'genba-tsuzuri', extra: { serverUrl: 'https://tsuzuri.invalid' } },
  },
}));
jest.mock('expo-camera', () => ({
  ...jest.requireActual<object>('expo-camera'),
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
}));
// The phone is in airplane mode.
jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
  fetch: async () => ({ isConnected: false }),
}));
jest.mock('expo-iap', () => ({
  initConnection: () => Promise.reject(new Error('The store is unreachable')),
  purchaseUpdatedListener: () => ({ remove() {} }),
  purchaseErrorListener: () => ({ remove() {} }),
  ErrorCode: {},
}));

// Real timers would fire outside `act`, and the query cache's would outlive the test.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 10_000 });

const t = translator('en');
const press = async (role: string, name: string | RegExp) =>
  userEvent.press((await screen.findAllByRole(role, { name }))[0]!);
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const countOf = (view: ComponentType<never>) => screen.UNSAFE_queryAllByType(view).length;

/** A browser shows these, and a phone doesn't. */
const bareStrings = () =>
  screen.UNSAFE_root.findAll(({ type }) => (type as unknown) === 'View').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );

function start() {
  const App = jest.mocked(registerRootComponent).mock.lastCall![0];
  render(<App />);
}

test('the production entry starts offline and makes a job', async () => {
  start();
  await press('button', 'Skip');
  await screen.findByText('No jobs yet — tap New job');
  await press('button', 'New job');
  await press('radio', 'Repair');
  fireEvent.changeText(screen.getByLabelText('Property name'), 'コーポ青葉 201');
  await press('button', 'Save');

  await screen.findByRole('button', { name: 'Preview PDF' });
  const [job] = await connection.query('select * from jobs', []);
  expect(job).toEqual(expect.arrayContaining(['repair', 'コーポ青葉 201']));
});

describe('in that job', () => {
  beforeEach(async () => {
    start();
    await press('button', /コーポ青葉/);
    await settle();
  });

  test('the camera stays until a shot under way is taken, and then closes', async () => {
    let finishShot = (_picture: object) => {};
    const shot = new Promise((resolve) => (finishShot = resolve));
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockReturnValue(shot as never);
    await press('button', 'Camera');
    await settle();
    const layout = { width: 390, height: 520 };
    fireEvent(screen.UNSAFE_getByType(Stage).findAllByType(View)[0]!, 'layout', { nativeEvent: { layout } });
    fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
    await press('button', t('camera.shutter'));
    await press('button', 'Done');
    await press('button', 'Done');
    await settle();
    expect(countOf(CameraView)).toBe(1);

    const picture = new File(Paths.cache, 'shot.jpg');
    picture.write('jpeg');
    finishShot({ uri: picture.uri });
    await settle();
    expect(countOf(CameraView)).toBe(0);
    expect(new Directory(Paths.document, 'inbox').list().map(({ name }) => name)).toContainEqual(
      expect.stringMatching(/\.jpg$/),
    );
    expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeTruthy();
  });

  test('the menu closes on the way to a form, so that no two sheets close at once', async () => {
    await press('button', t('jobs.detail.menu'));
    await press('button', /^Edit sections/);
    await screen.findByRole('button', { name: t('templates.sections.add') });
    await settle();
    expect(countOf(Modal)).toBe(0);
  });

  test("Android's back button asks before it drops what was typed in a sheet", async () => {
    const back = () => act(async () => void screen.UNSAFE_getByType(Modal).props.onRequestClose());
    await press('button', t('issues.add'));
    const box = await screen.findByLabelText(t('issues.description'));
    // Or iOS would leave it under the keyboard.
    expect(box.props.scrollEnabled).toBe(false);
    fireEvent.changeText(box, 'ひび割れ');
    await back();
    expect(countOf(Dialog)).toBe(1);
    await back();
    expect(countOf(Dialog)).toBe(0);
    expect(screen.getByDisplayValue('ひび割れ')).toBeTruthy();
  });

  test('every other screen draws with native components', async () => {
    const [[id] = []] = await connection.query('select id from jobs', []);
    const inJob = [
      'edit',
      'sections',
      'template',
      'checks',
      'captions',
      'photos',
      'signature',
      'polish',
      'link',
      'preview',
    ];
    const others = [
      '/monthly',
      '/store',
      '/backup',
      '/storage',
      '/about',
      '/issues',
      '/clients',
      '/settings',
    ];
    for (const path of [...inJob.map((name) => `/job/${String(id)}/${name}`), ...others]) {
      act(() => router.replace(path));
      await settle();
      expect([path, countOf(CrashScreen), countOf(ScreenHeader) > 0]).toEqual([path, 0, true]);
      expect(bareStrings()).toEqual([]);
    }
  });
});
