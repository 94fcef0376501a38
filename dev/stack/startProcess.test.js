import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { startProcess } from './startProcess.js';

async function startScript(script, onOutput) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fiveline-process-'));
  const logPath = path.join(directory, 'server.log');
  const service = startProcess({
    name: 'server',
    command: 'sh',
    args: ['-c', script],
    readyPattern: /^ready$/,
    logPath,
    onOutput,
  });
  onTestFinished(async () => {
    await service.stop();
    await rm(directory, { recursive: true });
  });
  return { ...service, logPath };
}

test('stopping a server also signals the processes that it started', async () => {
  const lines = [];
  const child = `trap 'echo child stopped; exit' TERM; echo ready; while :; do sleep 1; done`;
  const service = await startScript(`(${child}) & wait`, (line) => lines.push(line));
  await service.ready;

  await service.stop();

  expect(lines).toContain('child stopped');
});

test('stopping a server also signals a descendant in another process group', async () => {
  const lines = [];
  const child = `trap 'echo child stopped; exit' TERM; echo ready; while :; do sleep 1; done`;
  const spawnArguments = ['sh', ['-c', child], { detached: true, stdio: 'inherit' }];
  const parent = `require('node:child_process').spawn(...${JSON.stringify(spawnArguments)})`;
  const script = `exec '${process.execPath}' <<'END'\n${parent}\nEND`;
  const service = await startScript(script, (line) => lines.push(line));
  await service.ready;

  await service.stop();

  expect(lines).toContain('child stopped');
});

test('a server that exits before it is ready fails with the path of its log', async () => {
  const service = await startScript('exit 3');

  await expect(service.ready).rejects.toThrow(
    `The server process exited (3). See ${service.logPath}`,
  );
});
