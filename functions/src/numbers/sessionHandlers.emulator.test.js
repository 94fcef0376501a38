import { DAY_MS } from '@fiveline/contract/limits.js';
import { describe, expect, test } from 'vitest';

import { createBase64, createRegistration } from '../../test/fixtures.js';
import { decodeAuth, setUpServer } from '../../test/setUpServer.js';
import { countFreeNumbers } from './findFreeNumber.js';

const server = setUpServer('demo-sessions');
const client = server.createClient();

describe('registerDevice', () => {
  test('assigns a temporary number that expires after 30 days', async () => {
    const { numberState, serverTime } = await client.registerDevice(createRegistration());

    expect(numberState).toEqual({
      status: 'temporary',
      expiresAt: serverTime + 30 * DAY_MS,
      allowsWebCallers: true,
      isDoNotDisturbOn: false,
    });
  });

  test('returns a token whose uid is the number and whose claim matches the record', async () => {
    const { number, customToken } = await client.registerDevice(createRegistration());

    const { registrationId } = await server.getDocument(`numbers/${number}`);
    expect(decodeAuth(customToken)).toEqual({ uid: number, token: { registrationId } });
  });

  test('stores neither the device token nor the registration secret', async () => {
    const { deviceToken, registrationSecret } = await server.registerHolder();

    const dump = JSON.stringify(await server.dumpDocuments());
    expect(dump).not.toContain(deviceToken);
    expect(dump).not.toContain(registrationSecret);
  });

  test('gives a retry the same number and device token, even at the rate limit', async () => {
    server.setRateLimits({ registrationsPerAddressPerDay: 1 });
    const registration = createRegistration();
    const { number, deviceToken } = await client.registerDevice(registration);

    const response = await client.registerDevice(registration);

    expect(response).toMatchObject({ number, deviceToken });
  });

  test('consumes one number for concurrent retries', async () => {
    const registration = createRegistration();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => client.registerDevice(registration)),
    );

    const numbers = new Set(responses.map(({ number }) => number));
    expect(await server.listIds('numbers')).toEqual([...numbers]);
    expect(numbers.size).toBe(1);
  });

  test('does not give a number to someone who knows only its public key', async () => {
    const holder = await server.registerHolder();

    const response = await client.registerDevice({
      publicKey: holder.publicKey,
      registrationSecret: createBase64(),
    });

    expect(response.number).not.toBe(holder.number);
  });

  test('gives 200 concurrent devices 200 different numbers', async () => {
    server.setRateLimits({ registrationsPerAddressPerDay: 200 });

    const holders = await server.registerHolders(200);

    expect(new Set(holders.map(({ number }) => number)).size).toBe(200);
    expect(await server.listIds('numbers')).toHaveLength(200);
  });

  test('selects another number if a concurrent device claims the selected one', async () => {
    let claimedNumber;
    server.afterNextRead('numbers', async (records) => {
      claimedNumber = records[0].id;
      await records[0].ref.set({ registrationId: 'concurrent' });
    });

    const { number } = await server.registerHolder();

    expect(number).not.toBe(claimedNumber);
    expect(await server.getDocument(`numbers/${claimedNumber}`)).toEqual({
      registrationId: 'concurrent',
    });
  });
});

test('countFreeNumbers counts both ends of its range, and released numbers as taken', async () => {
  const numbers = [19_999, 20_000, 20_099, 20_100];
  await server.seedDocuments(
    numbers.map((number) => [`numbers/${number}`, { status: 'released' }]),
  );

  expect(await countFreeNumbers(server.db, { start: 20_000, size: 100 })).toBe(98);
});

describe('refreshSession', () => {
  test('exchanges the device token for a token with the same claims', async () => {
    const { number, deviceToken, auth } = await server.registerHolder();

    const { customToken } = await client.refreshSession({ number, deviceToken });

    expect(decodeAuth(customToken)).toEqual(auth);
  });

  test('accepts the device token after HASH_SECRET is replaced', async () => {
    const { number, deviceToken } = await server.registerHolder();
    server.dependencies.settings.hashSecret = createBase64();

    const response = await client.refreshSession({ number, deviceToken });

    expect(response.isReleased).toBe(false);
  });

  test('reports a wrong device token as released', async () => {
    const { number } = await server.registerHolder();

    const response = await client.refreshSession({ number, deviceToken: createBase64() });

    expect(response).toEqual({ isReleased: true });
  });

  test('reports a number without a record as released', async () => {
    const response = await client.refreshSession({ number: '12345', deviceToken: createBase64() });

    expect(response).toEqual({ isReleased: true });
  });

  test('reports a reassigned number as released to its former holder', async () => {
    const formerHolder = await server.registerHolder();
    await server.reassignNumber(formerHolder);

    const { number, deviceToken } = formerHolder;
    const response = await client.refreshSession({ number, deviceToken });

    expect(response).toEqual({ isReleased: true });
  });
});
