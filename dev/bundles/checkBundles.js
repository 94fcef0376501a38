// `npm run test:bundles` exports the iOS and Android bundles from the production entry point.

import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { EXPO_CLI_PATH, EXPO_ENV } from '../stack/expo.js';
import { REPOSITORY_DIRECTORY } from '../stack/paths.js';
import { findDevSources } from './findDevSources.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
// Hermes publishes no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

/** With source maps, as in Android's release build, the bytecode holds no debug information. */
async function exportBundles(directory) {
  const args = [
    ...['export', '--source-maps', '--output-dir', directory],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  await execa(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'app'),
    env: EXPO_ENV,
  });
  return (await readJson(path.join(directory, 'metadata.json'))).fileMetadata;
}

async function checkBundle(platform, bundlePath) {
  const { sources } = await readJson(`${bundlePath}.map`);
  assert(sources.includes('/app/index.js'), `The ${platform} source map omits /app/index.js.`);
  assert.deepEqual(findDevSources(sources), [], `The ${platform} bundle holds development code.`);

  const { size } = await stat(bundlePath);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode without debug information' : 'JavaScript';
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of ${format}, with nothing from dev/`);
  if (HAS_HERMES_COMPILER) {
    assert(
      size <= MAX_BYTECODE_BYTES,
      `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`,
    );
  }
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fiveline-bundles-'));
try {
  const metadata = await exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    await checkBundle(platform, path.join(outputDirectory, metadata[platform].bundle));
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
