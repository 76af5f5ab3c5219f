import { AppState, Platform, ReactNativeVersion } from 'react-native';
import { appStateListeners, device } from './device';
import { disk } from './disk';
import { files } from './files';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-calendar', () => require('./device').device.api);
jest.mock('@react-native-async-storage/async-storage', () => require('./disk').disk.api);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-file-system', () => require('./files').files.api);
jest.mock('expo-sharing', () => require('./files').files.api);
jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

// The preset reports a made-up version, for which React Navigation takes a deprecated path.
const { major, minor } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

beforeEach(() => {
  jest.clearAllMocks();
  device.reset();
  disk.reset();
  files.reset();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((name, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

// React and the listener middleware report faults by logging them.
afterEach(() => expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]));
