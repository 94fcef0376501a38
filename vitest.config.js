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
          exclude: ['e2e/relay/**'],
          sequence: { groupOrder: 2 },
          testTimeout: 150_000,
        },
      },
    ],
  },
});
