import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'expo-router/testing-library';
import ReactNative from 'react-native';
import { stopServers } from './server.ts';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The router's testing library brings Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

// The preset stubs fetch, and Expo keeps Node's own under this name.
globalThis.fetch = Reflect.get(globalThis, 'originalfetch');

// React reads the time at every step, and the preset's mock would record each call.
performance.now = Date.now;

// These getters resolve their module at every use, which Jest does slowly.
for (const name of ['Platform', 'StyleSheet', 'Text', 'View'] as const) {
  Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
}

// React takes a stack trace for every element, and Jest's depth of 100 makes that slow.
Error.stackTraceLimit = 10;

// The cache's last, throttled save comes a second after the app has closed, and Jest would wait.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => {
  // A real server answers in its own time, so updates cannot all happen inside act().
  Reflect.set(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
});

afterEach(async () => {
  await cleanupAsync();
  await stopServers();
});
