import { defineConfig } from 'vitest/config';

import { getEmulatorEnv } from './dev/stack/emulators.js';
import { ports } from './e2e/support/ports.js';

const stackOptions = {
  globalSetup: 'e2e/support/globalSetup.js',
  env: getEmulatorEnv(ports),
  // These tests mostly wait, so two files run at once even on two cores.
  maxWorkers: 2,
  expect: { poll: { timeout: 30_000, interval: 100 } },
  hookTimeout: 60_000,
};

// Slow sweeps through faults and states. `npm run test:extended` runs them, and so does CI.
const EXTENDED_TEST_FILES = [
  'e2e/accessibility.test.js',
  'e2e/calls/networkFaults.test.js',
  'e2e/calls/outcomes.test.js',
  'e2e/websiteDialForm.test.js',
  'e2e/wrongClock.test.js',
];

// The phone app's tests run in Jest, which has React Native's presets: see app/jest.config.js.
export default defineConfig({
  test: {
    teardownTimeout: 40_000,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{client,dev,functions,web}/**/*.test.{js,jsx}'],
          exclude: ['**/node_modules/**', '**/*.emulator.test.js'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          ...stackOptions,
          name: 'server',
          include: ['{client,functions}/**/*.emulator.test.js'],
          sequence: { groupOrder: 1 },
          testTimeout: 60_000,
        },
      },
      {
        test: {
          ...stackOptions,
          name: 'e2e',
          include: ['e2e/**/*.test.js'],
          exclude: ['e2e/relay/**', ...EXTENDED_TEST_FILES],
          sequence: { groupOrder: 2 },
          testTimeout: 150_000,
        },
      },
      {
        test: {
          ...stackOptions,
          name: 'e2e-extended',
          include: EXTENDED_TEST_FILES,
          sequence: { groupOrder: 3 },
          testTimeout: 240_000,
        },
      },
    ],
  },
});
