import { logError } from '@fiveline/client/logError.js';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@fiveline/client/logError.js');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// Jest has no layout engine, and FlashList renders no row until it has measured its container.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screenLayout,
    measureFirstChildLayout: () => screenLayout,
    measureItemLayout: () => ({ ...screenLayout, height: 70 }),
  };
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The app has no shutdown, because a phone ends its process. Its timers must not outlive a test file.
const timerIds = [];
const { setTimeout: setNodeTimeout } = globalThis;
globalThis.setTimeout = (...parameters) => {
  timerIds.push(setNodeTimeout(...parameters));
  return timerIds.at(-1);
};
afterAll(() => timerIds.forEach(clearTimeout));

// Tests provoke failures that the app logs. A logged programming error still fails the test.
afterEach(() => {
  const loggedErrors = logError.mock.calls.map(([, error]) => error);
  logError.mockClear();
  const programmingError = loggedErrors.find((error) =>
    ['TypeError', 'ReferenceError'].includes(error?.name),
  );
  if (programmingError) throw programmingError;
});
