import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// For the packages that Babel skips.
Object.assign(process.env, { EXPO_OS: Platform.OS, EXPO_ROUTER_IMPORT_MODE: 'sync' });

// Each library's own mock of its native side.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// The app doesn't use this part of moti, which warns of a deprecation as it loads.
jest.mock('../../node_modules/moti/build/components/safe-area-view', () => ({}));

// These ship no mock that works.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
