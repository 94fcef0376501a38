import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { TEST_PORT_OFFSET } from '../../dev/settings.js';
import { REPOSITORY_DIRECTORY } from '../../dev/stack/paths.js';
import { startProcess } from '../../dev/stack/startProcess.js';
import { isUsingDevStack } from './ports.js';

/**
 * Runs the dev command on the tests' ports, in a process of its own so that the test runner's work
 * does not delay the relay's packets.
 *
 * @returns {Promise<{ stop(): Promise<void> }>}
 */
export async function startTestStack() {
  if (isUsingDevStack) return { stop: async () => {} };

  const logPath = path.join(tmpdir(), 'fiveline-test-stack.log');
  await writeFile(logPath, '');
  const stack = startProcess({
    name: 'test stack',
    command: process.execPath,
    args: ['dev/start.js', '--production-mode', '--port-offset', String(TEST_PORT_OFFSET)],
    cwd: REPOSITORY_DIRECTORY,
    env: { NODE_ENV: 'production' },
    readyPattern: /Fiveline is ready/,
    logPath,
  });
  try {
    await stack.ready;
  } catch (error) {
    throw new Error(await readFile(logPath, 'utf8'), { cause: error });
  }
  return stack;
}
