import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import { LOOPBACK_HOST } from '../settings.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Returns an Express app that parses JSON and that pages served from this machine may call. */
export function createJsonApp() {
  return express()
    .use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }))
    .use(express.json());
}

/** @returns {import('./startProcess.js').Service} */
export function startHttpServer(app, port) {
  const server = app.listen(port, LOOPBACK_HOST);
  return {
    ready: once(server, 'listening'),
    stop: () =>
      new Promise((resolve) => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
}
