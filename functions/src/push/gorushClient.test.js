import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { createGorushClient } from './gorushClient.js';

const NOW = 1_000_000;
const OPTIONS = { expiresAt: NOW + 45_000 };
const CALL_PAYLOAD = { type: 'call', roomId: 'room' };
const IOS_TOKEN = { value: 'device', platform: 'ios' };

async function startGateway({ status = 200, body = { counts: 1, logs: [] } } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, ...(await json(request)) });
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const url = `http://127.0.0.1:${server.address().port}/api/push`;
  const gateway = { url, token: 'secret', iosTopic: 'com.example.fiveline' };
  return { requests, client: createGorushClient(gateway, { now: () => NOW }) };
}

test('authenticates with the bearer token', async () => {
  const { client, requests } = await startGateway();

  await client.send(IOS_TOKEN, CALL_PAYLOAD, OPTIONS);

  expect(requests[0].authorization).toBe('Bearer secret');
});

test('rings an iPhone with a time-sensitive alert that expires with the call', async () => {
  const { client, requests } = await startGateway();

  await client.send(IOS_TOKEN, CALL_PAYLOAD, OPTIONS);

  expect(requests[0].notifications).toEqual([
    {
      platform: 1,
      tokens: ['device'],
      topic: 'com.example.fiveline',
      push_type: 'alert',
      priority: 'high',
      message: 'Incoming call',
      sound: 'ringtone.wav',
      interruption_level: 'time-sensitive',
      collapse_id: 'call',
      expiration: 1_045,
      data: CALL_PAYLOAD,
    },
  ]);
});

test('announces a message to an iPhone without the ringtone', async () => {
  const { client, requests } = await startGateway();

  await client.send(IOS_TOKEN, { type: 'message' }, OPTIONS);

  expect(requests[0].notifications).toMatchObject([{ message: 'New message', sound: 'default' }]);
});

test('wakes an Android phone with a high-priority data message', async () => {
  const { client, requests } = await startGateway();

  await client.send({ value: 'device', platform: 'android' }, CALL_PAYLOAD, OPTIONS);

  expect(requests[0].notifications).toEqual([
    {
      platform: 2,
      tokens: ['device'],
      android: { priority: 'high', ttl: '45s' },
      data: CALL_PAYLOAD,
    },
  ]);
});

test.each([
  ['an HTTP error', { status: 401 }, 'http-401'],
  ['a failed delivery', { body: { counts: 1, logs: [{ type: 'failed-push' }] } }, 'rejected'],
  ['a platform that the gateway has disabled', { body: { counts: 0, logs: [] } }, 'rejected'],
])('rejects on %s', async (description, response, code) => {
  const { client } = await startGateway(response);

  await expect(client.send(IOS_TOKEN, CALL_PAYLOAD, OPTIONS)).rejects.toMatchObject({ code });
});
