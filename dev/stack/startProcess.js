import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { execa } from 'execa';

import { StartupError } from './StartupError.js';

const STOP_TIMEOUT_MS = 30_000;

/**
 * Starts a server process. Its output goes to `logPath` and, once it is ready, to `onOutput`.
 *
 * @param {object} options
 * @param {RegExp} options.readyPattern Matches the line that the process prints when it is ready.
 * @returns {Service}
 */
export function startProcess({ name, command, args, cwd, env, readyPattern, logPath, onOutput }) {
  // In its own process group, it gets one signal from `stop` and none from the terminal's Ctrl-C.
  const subprocess = execa(command, args, {
    cwd,
    env,
    all: true,
    buffer: false,
    detached: true,
    reject: false,
    stdin: 'ignore',
  });

  // The whole group is signalled, because the Firebase CLI would wait for running functions.
  function signalProcessGroup(signal) {
    if (subprocess.exitCode === null && !subprocess.signalCode)
      process.kill(-subprocess.pid, signal);
  }
  const terminateProcessGroup = () => signalProcessGroup('SIGTERM');
  process.once('exit', terminateProcessGroup);

  const exited = subprocess.then(({ exitCode, signal }) => {
    process.off('exit', terminateProcessGroup);
    return new StartupError(`The ${name} process exited (${signal ?? exitCode}). See ${logPath}`);
  });

  const ready = new Promise((resolve, reject) => {
    let isReady = false;
    createInterface({ input: subprocess.all }).on('line', (styledLine) => {
      const line = stripVTControlCharacters(styledLine);
      appendFileSync(logPath, `${line}\n`);
      if (isReady) onOutput?.(line);
      isReady ||= readyPattern.test(line);
      if (isReady) resolve();
    });
    exited.then(reject);
  });

  return {
    ready,
    exited,
    async stop() {
      terminateProcessGroup();
      const timerId = setTimeout(() => signalProcessGroup('SIGKILL'), STOP_TIMEOUT_MS);
      await exited;
      clearTimeout(timerId);
    },
  };
}

/**
 * @typedef {object} Service
 * @property {Promise<unknown>} ready
 * @property {Promise<StartupError>} [exited] Resolves when the service's process has exited.
 * @property {() => Promise<void>} stop
 */
