import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build } from 'vite';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const BUILD_TIMEOUT_MS = 120_000;
const MAX_INITIAL_SCRIPT_BYTES = 90_000;

let outputDirectory;
let html;
let chunks;

beforeAll(async () => {
  vi.stubEnv('NODE_ENV', 'production');
  vi.stubEnv('VITE_FIREBASE_API_KEY', 'example-key');
  vi.stubEnv('VITE_FIREBASE_PROJECT_ID', 'example-project');
  vi.stubEnv('VITE_FIREBASE_FUNCTIONS_REGION', 'europe-west1');
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'fiveline-website-'));
  const { output } = await build({
    root: path.join(import.meta.dirname, '..'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
  });
  html = await readFile(path.join(outputDirectory, 'index.html'), 'utf8');
  chunks = output.filter(({ type }) => type === 'chunk');
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  vi.unstubAllEnvs();
  await rm(outputDirectory, { recursive: true });
});

test('loads at most 90 kB of gzipped JavaScript before the first paint', () => {
  const initialChunks = chunks.filter(({ fileName }) => html.includes(fileName));

  const byteCount = initialChunks.reduce((sum, { code }) => sum + gzipSync(code).length, 0);

  expect(initialChunks).not.toEqual([]);
  expect(byteCount).toBeLessThanOrEqual(MAX_INITIAL_SCRIPT_BYTES);
});

test('declares the Content-Security-Policy before the first script', () => {
  const textBeforeScript = html.slice(0, html.indexOf('<script'));

  expect(textBeforeScript).toMatch(/http-equiv="Content-Security-Policy" content="default-src/);
});

test('writes the headers for the host, which forbid framing', async () => {
  const headers = await readFile(path.join(outputDirectory, '_headers'), 'utf8');

  expect(headers).toMatch(/Content-Security-Policy: .*frame-ancestors 'none'/);
});

test('bundles nothing from dev/', () => {
  const devDirectory = path.join(import.meta.dirname, '../../dev/');

  const moduleIds = chunks.flatMap((chunk) => chunk.moduleIds);

  expect(moduleIds.filter((id) => id.startsWith(devDirectory))).toEqual([]);
});
