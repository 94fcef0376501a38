import { defineConfig } from 'vitest/config';

// These tests need Linux, coturn and openssl, and no emulator.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
