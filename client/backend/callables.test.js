import { createServer } from 'node:http';
import { once } from 'node:events';

import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createCallables } from './callables.js';

/** Returns the real Functions client, connected to a local server that runs `handleRequest`. */
async function connectCallables(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const app = initializeApp({ projectId: 'demo-callables' });
  onTestFinished(async () => {
    server.closeAllConnections();
    server.close();
    await deleteApp(app);
  });
  return createCallables(getFunctions(app, `http://127.0.0.1:${server.address().port}`));
}

function respondWith(statusCode, body) {
  return (request, response) => response.writeHead(statusCode).end(JSON.stringify(body));
}

describe('a callable', () => {
  test('resolves a valid response', async () => {
    const callables = await connectCallables(respondWith(200, { result: { isInUse: false } }));

    await expect(callables.checkNumber({ number: '48271' })).resolves.toEqual({ isInUse: false });
  });

  test('rejects a response that breaks the contract', async () => {
    const result = { isInUse: true, publicKey: 7 };
    const callables = await connectCallables(respondWith(200, { result }));

    await expect(callables.checkNumber({ number: '48271' })).rejects.toMatchObject({
      code: 'invalid-response',
    });
  });

  test("passes on the server's code and retry delay", async () => {
    const details = { code: 'rate-limited', retryAfterSeconds: 90 };
    const error = { status: 'RESOURCE_EXHAUSTED', details };
    const callables = await connectCallables(respondWith(429, { error }));

    await expect(callables.heartbeat()).rejects.toMatchObject(details);
  });

  test('reports an unknown code as a server error', async () => {
    const error = { status: 'INTERNAL', details: { code: 'constructor' } };
    const callables = await connectCallables(respondWith(500, { error }));

    await expect(callables.heartbeat()).rejects.toMatchObject({ code: 'server-error' });
  });

  test('reports a dropped connection as no connection', async () => {
    const callables = await connectCallables((request) => request.socket.destroy());

    await expect(callables.heartbeat()).rejects.toMatchObject({ code: 'no-connection' });
  });

  test('times out after 15 s without a response', async () => {
    const callables = await connectCallables(() => vi.advanceTimersByTime(15_000));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());

    await expect(callables.heartbeat()).rejects.toMatchObject({ code: 'timeout' });
  });

  test('allows the upload of a 3 MB image a minute', async () => {
    const callables = await connectCallables((request, response) => {
      vi.advanceTimersByTime(60_000);
      request.resume().on('end', () => respondWith(200, { result: {} })(request, response));
    });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const image = { ciphertext: 'A'.repeat(4_000_000) };

    await expect(callables.sendMessage({ image })).resolves.toEqual({});
  });
});
