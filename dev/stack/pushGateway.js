// A push gateway with gorush's API. It delivers to the devices that listen on `/wakes`.

import { createJsonApp, startHttpServer } from './httpServer.js';

/**
 * @typedef {'deliver' | 'fail' | 'hold'} PushMode `hold` accepts a push and delivers it when the
 *   mode changes to `deliver`. A push for a device that is not listening also waits.
 */

function createDevice() {
  return { mode: 'deliver', pushes: [], pendingPayloads: [], streams: new Set() };
}

function deliverPendingPayloads(device) {
  if (device.mode !== 'deliver' || device.streams.size === 0) return;
  for (const payload of device.pendingPayloads.splice(0)) {
    device.streams.forEach((stream) => stream.write(`data: ${JSON.stringify(payload)}\n\n`));
  }
}

export function startPushGateway({ port, bearerToken }) {
  const deviceByToken = new Map();
  function getDevice(token) {
    if (!deviceByToken.has(token)) deviceByToken.set(token, createDevice());
    return deviceByToken.get(token);
  }

  /** @returns {object[]} The entries for gorush's `logs`, which lists failures only. */
  function sendPush(token, notification) {
    const device = getDevice(token);
    device.pushes.push(notification);
    if (device.mode === 'fail') return [{ type: 'failed-push', token, error: 'Unavailable' }];
    device.pendingPayloads.push(notification.data);
    deliverPendingPayloads(device);
    return [];
  }

  const app = createJsonApp();

  // Like gorush, it answers 200 even when delivery fails.
  app.post('/api/push', (request, response) => {
    if (request.get('Authorization') !== `Bearer ${bearerToken}`) {
      response.sendStatus(401);
      return;
    }
    const results = request.body.notifications.flatMap((notification) =>
      notification.tokens.map((token) => sendPush(token, notification)),
    );
    response.json({ success: 'ok', counts: results.length, logs: results.flat() });
  });

  app.get('/wakes', (request, response) => {
    const device = getDevice(request.query.token);
    response.writeHead(200, { 'Content-Type': 'text/event-stream' }).flushHeaders();
    device.streams.add(response);
    response.on('close', () => device.streams.delete(response));
    deliverPendingPayloads(device);
  });

  app.get('/pushes', (request, response) => {
    response.json(getDevice(request.query.token).pushes);
  });

  app.put('/mode', (request, response) => {
    const device = getDevice(request.body.token);
    device.mode = request.body.mode;
    deliverPendingPayloads(device);
    response.json({});
  });

  return startHttpServer(app, port);
}
