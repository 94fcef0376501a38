import path from 'node:path';

import { getOrigin } from '../settings.js';
import { REPOSITORY_DIRECTORY } from './paths.js';
import { startProcess } from './startProcess.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Metro compiles on the first request. It reports a failure in its output and in the browser. */
async function compileBundle(origin) {
  const html = await (await fetch(origin)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, origin))).arrayBuffer();
}

/** Starts Metro for the Expo web project in dev/. */
export function startPreview({ directory, ports, isProductionMode, onOutput }) {
  const modeArgs = isProductionMode ? ['--no-dev'] : [];
  const metro = startProcess({
    name: 'preview',
    command: process.execPath,
    args: [
      path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli'),
      ...['start', '--localhost', '--port', String(ports.preview), ...modeArgs],
    ],
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
    env: { ...EXPO_ENV, NODE_ENV: isProductionMode ? 'production' : 'development' },
    readyPattern: /Waiting on/,
    logPath: path.join(directory, 'preview.log'),
    onOutput,
  });
  return { ...metro, ready: metro.ready.then(() => compileBundle(getOrigin(ports.preview))) };
}
