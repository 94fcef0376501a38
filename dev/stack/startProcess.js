import { appendFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { promisify, stripVTControlCharacters } from 'node:util';

import { execa } from 'execa';
import treeKill from 'tree-kill';

import { StartupError } from './StartupError.js';

const STOP_TIMEOUT_MS = 5_000;
const signalProcessTree = promisify(treeKill);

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

  const isRunning = () => subprocess.exitCode === null && !subprocess.signalCode;

  // An exit handler must be synchronous, so it can signal the group but not the tree.
  function terminateProcessGroup() {
    if (isRunning()) process.kill(-subprocess.pid, 'SIGTERM');
  }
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
    // The Firestore emulator has a process group of its own, and the Firebase CLI stops it only
    // once every function has finished, which may be never.
    async stop() {
      if (isRunning()) await signalProcessTree(subprocess.pid, 'SIGTERM');
      const timerId = setTimeout(() => treeKill(subprocess.pid, 'SIGKILL'), STOP_TIMEOUT_MS);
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
