import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Returns the directory for the configuration, logs and builds of the stack that uses `ports`. */
export function getStackDirectory(ports) {
  return path.join(tmpdir(), `fiveline-stack-${ports.firestore}`);
}

export function getEmulatorLogPath(ports) {
  return path.join(getStackDirectory(ports), 'emulators.log');
}
