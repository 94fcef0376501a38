import { X509Certificate, createHash } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import path from 'node:path';

import { DAY_MS } from '@fiveline/contract/limits.js';
import { build } from 'vite';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createIceServers } from '../../functions/src/calls/relayCredentials.js';
import { launchChromium } from '../support/createBrowserPool.js';
import { startCoturn } from './startCoturn.js';
import { STATUS, connectTurnClient } from './turnClient.js';

const CALLER_TONE_HZ = 500;
const CALLEE_TONE_HZ = 1_100;
const USER_QUOTA = 64;
// coturn prints this at startup on a kernel without SCTP.
const SCTP_STARTUP_WARNING = 'socket: Protocol not supported';

let callPageScript;
let relay;

beforeAll(async () => {
  const entry = path.join(import.meta.dirname, 'callPage.js');
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { write: false, lib: { entry, formats: ['es'] } },
  });
  callPageScript = output[0].code;
});

beforeEach(async () => {
  relay = await startCoturn();
  // These hooks run in reverse order, so every client disconnects first.
  onTestFinished(relay.stop);
  // coturn creates its user database during the first request, and refuses a concurrent one with 401.
  await requestAllocation(issueIceServer());
});

/** Issues credentials as the functions do. */
function issueIceServer({ transport = 'tcp', secret = relay.secret, issuedAt = Date.now() } = {}) {
  const settings = { relay: { secret, urls: [relay.urls[transport]] } };
  return createIceServers({ clock: { now: () => issuedAt }, settings })[0];
}

async function requestAllocation(iceServer) {
  const client = await connectTurnClient(iceServer);
  return client.allocate();
}

/** Returns a function that reports what the caller and the callee receive. */
async function startCall(callerTransport, calleeTransport) {
  const publicKey = new X509Certificate(relay.certificate).publicKey;
  const publicKeyDer = publicKey.export({ type: 'spki', format: 'der' });
  const publicKeyHash = createHash('sha256').update(publicKeyDer).digest('base64');
  const { browser, close } = await launchChromium({
    args: [`--ignore-certificate-errors-spki-list=${publicKeyHash}`],
  });
  onTestFinished(close);

  const page = await browser.newPage();
  await page.addScriptTag({ type: 'module', content: callPageScript });
  await page.waitForFunction(() => window.startCall);
  await page.evaluate(
    (ends) => window.startCall(ends),
    [
      { toneHz: CALLER_TONE_HZ, iceServers: [issueIceServer({ transport: callerTransport })] },
      { toneHz: CALLEE_TONE_HZ, iceServers: [issueIceServer({ transport: calleeTransport })] },
    ],
  );
  return () => page.evaluate(() => window.getReception());
}

test.each([
  ['udp', 'udp'],
  ['tcp', 'tcp'],
  ['udp', 'tls'],
])('carries audio both ways between %s and %s', async (callerTransport, calleeTransport) => {
  const getReception = await startCall(callerTransport, calleeTransport);

  await expect.poll(getReception).toEqual([
    { toneHz: CALLEE_TONE_HZ, transport: callerTransport },
    { toneHz: CALLER_TONE_HZ, transport: calleeTransport },
  ]);
});

test('accepts current credentials', async () => {
  expect(await requestAllocation(issueIceServer())).toBe(STATUS.success);
});

test('refuses expired credentials', async () => {
  const iceServer = issueIceServer({ issuedAt: Date.now() - DAY_MS });

  expect(await requestAllocation(iceServer)).toBe(STATUS.unauthorized);
});

test('refuses credentials derived from another secret', async () => {
  const iceServer = issueIceServer({ secret: 'another secret' });

  expect(await requestAllocation(iceServer)).toBe(STATUS.unauthorized);
});

test('refuses allocations beyond the quota of one credential', async () => {
  const iceServer = issueIceServer();
  const statuses = [];

  for (let index = 0; index <= USER_QUOTA; index += 1) {
    statuses.push(await requestAllocation(iceServer));
  }

  expect(statuses).toEqual([...Array(USER_QUOTA).fill(STATUS.success), STATUS.quotaReached]);
});

test("refuses a peer that is not at the relay's address", async () => {
  const peer = createSocket('udp4').bind(0, '127.0.0.2');
  onTestFinished(() => peer.close());
  await once(peer, 'listening');
  const client = await connectTurnClient(issueIceServer());
  await client.allocate();

  const { address, port } = peer.address();
  const status = await client.createPermission({ ip: address, port });

  expect(status).toBe(STATUS.forbidden);
});

test('logs nothing about a call or a refused client', async () => {
  const getReception = await startCall('udp', 'tls');
  await expect.poll(getReception).toMatchObject([{ toneHz: CALLEE_TONE_HZ }, {}]);
  await requestAllocation(issueIceServer({ secret: 'another secret' }));

  const outputLines = relay.getOutputLines().filter((line) => line !== SCTP_STARTUP_WARNING);

  expect(outputLines).toEqual([]);
  expect(await relay.listOpenFileNames()).toEqual(['users.db']);
});
