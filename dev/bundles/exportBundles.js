import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { EXPO_CLI_PATH, EXPO_ENV } from '../stack/expo.js';
import { REPOSITORY_DIRECTORY } from '../stack/paths.js';

export const MAX_BYTECODE_BYTES = 7_000_000;
// Hermes publishes no compiler for Linux on Arm.
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const PLATFORMS = ['ios', 'android'];

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));

async function readBundle(directory, platform, hasSourceMaps) {
  const { fileMetadata } = await readJson(path.join(directory, 'metadata.json'));
  const bundlePath = path.join(directory, fileMetadata[platform].bundle);
  const { sources } = hasSourceMaps ? await readJson(`${bundlePath}.map`) : { sources: [] };
  return { platform, sources, byteCount: (await stat(bundlePath)).size };
}

/**
 * Exports the phone bundles from the production entry point. As in the release builds, debug
 * information goes to a source map and not into the bytecode, unless `hasSourceMaps` is false.
 *
 * @returns {Promise<{ platform: string, sources: string[], byteCount: number }[]>}
 */
export async function exportBundles({ hasSourceMaps = true } = {}) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fiveline-bundles-'));
  const args = [
    ...['export', '--output-dir', outputDirectory],
    ...(hasSourceMaps ? ['--source-maps'] : []),
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  try {
    await execa(process.execPath, [EXPO_CLI_PATH, ...args], {
      cwd: path.join(REPOSITORY_DIRECTORY, 'app'),
      env: EXPO_ENV,
    });
    return await Promise.all(
      PLATFORMS.map((platform) => readBundle(outputDirectory, platform, hasSourceMaps)),
    );
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
