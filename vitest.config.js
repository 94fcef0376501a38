import { defineConfig } from 'vitest/config';

// The phone app's tests run in Jest, which has React Native's presets: see app/jest.config.js.
export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{client,dev,functions,web}/**/*.test.{js,jsx}'],
          exclude: ['**/node_modules/**', '**/*.emulator.test.js'],
        },
      },
    ],
  },
});
