import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { execa } from 'execa';

import { StartupError } from './StartupError.js';

const STOP_TIMEOUT_MS = 30_000;

/**
 * Starts a server process. Its output goes to `logPath` and to `onOutput`.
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
    createInterface({ input: subprocess.all }).on('line', (styledLine) => {
      const line = stripVTControlCharacters(styledLine);
      appendFileSync(logPath, `${line}\n`);
      onOutput?.(line);
      if (readyPattern.test(line)) resolve();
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
