import path from 'node:path';

import express from 'express';

import { getOrigin } from '../settings.js';
import { EXPO_CLI_PATH, EXPO_ENV } from './expo.js';
import { startHttpServer } from './httpServer.js';
import { REPOSITORY_DIRECTORY } from './paths.js';
import { startProcess } from './startProcess.js';

function startExpo(directory, args, options) {
  return startProcess({
    name: 'preview',
    command: process.execPath,
    args: [EXPO_CLI_PATH, ...args],
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
    env: EXPO_ENV,
    logPath: path.join(directory, 'preview.log'),
    ...options,
  });
}

/** Metro compiles on the first request. It reports a failure in its output and in the browser. */
async function compileBundle(origin) {
  const html = await (await fetch(origin)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, origin))).arrayBuffer();
}

function startMetro({ directory, ports, onOutput }) {
  const args = ['start', '--localhost', '--port', String(ports.preview)];
  const metro = startExpo(directory, args, { readyPattern: /Waiting on/, onOutput });
  return { ...metro, ready: metro.ready.then(() => compileBundle(getOrigin(ports.preview))) };
}

/** Metro serialises a production bundle again for each request, which takes seconds. */
function startStaticExport({ directory, ports }) {
  const outputDirectory = path.join(directory, 'preview');
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  const exporter = startExpo(directory, args, { readyPattern: /^Exported/ });
  const server = startHttpServer(express().use(express.static(outputDirectory)), ports.preview);
  return {
    ready: Promise.all([exporter.ready, server.ready]),
    stop: () => Promise.all([exporter.stop(), server.stop()]),
  };
}

/**
 * Serves the Expo web project in dev/.
 *
 * @returns {import('./startProcess.js').Service}
 */
export function startPreview(options) {
  return options.isProductionMode ? startStaticExport(options) : startMetro(options);
}
