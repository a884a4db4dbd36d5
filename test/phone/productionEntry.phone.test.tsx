import { expect, jest, test } from '@jest/globals';
import { configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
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

const press = async (role: string, name: string) =>
  userEvent.press((await screen.findAllByRole(role, { name }))[0]!);

test('the production entry starts offline and makes a job', async () => {
  const App = jest.mocked(registerRootComponent).mock.lastCall![0];
  render(<App />);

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
