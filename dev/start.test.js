import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';

import { LOOPBACK_HOST, getPorts } from './settings.js';

/** Runs the dev command with only `commands` on PATH. */
async function runDevCommand({ commands, args = [] }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fiveline-path-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const command of commands)
    await writeFile(path.join(directory, command), '', { mode: 0o755 });
  return execa(process.execPath, [path.join(import.meta.dirname, 'start.js'), ...args], {
    env: { PATH: directory },
    reject: false,
  });
}

async function occupyPort() {
  const server = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('names the Firebase CLI in one line when it is missing', async () => {
  const result = await runDevCommand({ commands: ['java'] });

  expect(result.stderr).toMatch(/^The "firebase" command is not on PATH\. .*firebase-tools.*$/);
  expect(result.exitCode).toBe(1);
});

test('names Java in one line when it is missing', async () => {
  const result = await runDevCommand({ commands: ['firebase'] });

  expect(result.stderr).toMatch(/^The "java" command is not on PATH\. .*$/);
  expect(result.exitCode).toBe(1);
});

test('names a busy port in one line', async () => {
  const port = await occupyPort();
  const args = ['--port-offset', String(port - getPorts().preview)];

  const result = await runDevCommand({ commands: ['firebase', 'java'], args });

  expect(result.stderr).toBe(`Port ${port} (preview) is in use. Stop the program that holds it.`);
  expect(result.exitCode).toBe(1);
});
