// After calls and messages have finished, nothing shows who contacted whom beyond what the privacy
// summary states. Other test files share the server, so the audit searches for its own parties.

import { afterAll, beforeAll } from 'vitest';

import { querySlotsOfRecipient } from '../functions/src/messages/unreadSlots.js';
import {
  AUTH_USER_FIELDS,
  DEVICE_FIELDS_BY_KEY,
  FIELDS_BY_COLLECTION,
} from './audit/allowedFields.js';
import { MESSAGE_TEXT, runScenario } from './audit/runScenario.js';
import { findParties, findPartiesByKey, findTraces } from './audit/traces.js';
import { createNodeClient } from './support/createNodeClient.js';
import { createSession } from './support/createSession.js';
import { getPushes } from './support/pushGateway.js';
import {
  createServerDependencies,
  dumpAuth,
  dumpFirestore,
  getNumberReference,
  getPushToken,
  readFunctionLogs,
} from './support/server.js';
import { describe, expect, test } from './support/test.js';

const SCENARIO_TIMEOUT_MS = 240_000;
const JPEG_BASE64_PREFIX = '/9j/';

const session = createSession();
let clients, parties, requests, unreadState, logOffset, documents;

async function readParty({ number }) {
  const record = await getNumberReference(number).get();
  const { publicKey, registrationId, pushToken } = record.data();
  return {
    number,
    registrationId,
    identifiers: [publicKey, registrationId, pushToken ?? publicKey],
  };
}

const getRoomIds = () => requests.calls.map(({ roomId }) => roomId);

/** The values that belong to one call or message, apart from the room id. */
function getContactTraces() {
  return [
    MESSAGE_TEXT,
    JPEG_BASE64_PREFIX,
    ...requests.calls.map(({ keyCommitment }) => keyCommitment),
    ...requests.messages.flatMap(({ id, nonce, image }) => [id, nonce, image?.nonce ?? nonce]),
  ];
}

function findAllTraces(value) {
  return [
    ...findParties(value, parties),
    ...findTraces(value, [...getContactTraces(), ...getRoomIds()]),
  ];
}

function findUnlistedFields(fields, allowedNames = []) {
  return Object.keys(fields).filter((name) => !allowedNames.includes(name));
}

beforeAll(async () => {
  logOffset = (await readFunctionLogs()).length;
  const [first, second, blocked, website] = await Promise.all([
    session.openPhone(),
    session.openPhone({ platform: 'android' }),
    createNodeClient(),
    session.openWebsite(),
  ]);
  clients = { first, second, blocked, website };
  await Promise.all([getPushToken(first.number), getPushToken(second.number)]);
  parties = {
    first: await readParty(first),
    second: await readParty(second),
    blocked: await readParty(blocked),
  };

  requests = await runScenario(clients, async () => {
    unreadState = { documents: await dumpFirestore(), device: await second.dumpStorage() };
  });
  documents = await dumpFirestore();
}, SCENARIO_TIMEOUT_MS);

afterAll(session.close);

test('the search finds both parties while a message is unread', () => {
  const envelopePath = `envelopes/${requests.messages[0].id}`;

  expect(findPartiesByKey(unreadState.documents, parties)[envelopePath]).toEqual([
    'first',
    'second',
  ]);
  expect(findPartiesByKey(unreadState.device.storage, parties)).toEqual({ inbox: ['first'] });
});

describe('Firestore', () => {
  test('holds only listed collections and fields', () => {
    const unlistedFields = Object.entries(documents).flatMap(([path, fields]) => {
      const collection = path.split('/').at(-2);
      if (!(collection in FIELDS_BY_COLLECTION)) return [collection];
      return findUnlistedFields(fields, FIELDS_BY_COLLECTION[collection]).map(
        (name) => `${collection}.${name}`,
      );
    });

    expect([...new Set(unlistedFields)]).toEqual([]);
  });

  test("identifies a party only in that party's own record and registration", () => {
    const expectedEntries = Object.entries(parties).flatMap(([name, party]) => [
      [`numbers/${party.number}`, [name]],
      [`registrations/${party.registrationId}`, [name]],
    ]);

    expect(findPartiesByKey(documents, parties)).toEqual(Object.fromEntries(expectedEntries));
  });

  test('keeps only a tombstone of each call', () => {
    const endReasons = ['hangUp', 'declined', 'cancelled'];
    const expectedEntries = [...endReasons, ...endReasons, 'noAnswer'].map((endReason, index) => [
      `calls/${getRoomIds()[index]}`,
      { state: 'ended', endReason, expiresAt: expect.anything() },
    ]);

    const entries = Object.entries(documents).filter(
      (entry) => findTraces(entry, getRoomIds()).length > 0,
    );

    expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
  });

  test('holds no id, nonce or content of a message', () => {
    expect(requests.messages).toHaveLength(3);
    expect(findTraces(documents, getContactTraces())).toEqual([]);
  });

  test('keeps an unread slot for the blocked message only', async () => {
    const listBlockIds = async ({ number }) => {
      const slots = await querySlotsOfRecipient(createServerDependencies(), number).get();
      return slots.docs.map((slot) => slot.get('blockId'));
    };

    expect(await listBlockIds(parties.first)).toEqual([]);
    expect(await listBlockIds(parties.second)).toEqual([expect.any(String)]);
  });
});

test('Auth holds one user per number, with listed fields only, and no web caller', async () => {
  const users = JSON.parse(JSON.stringify(await dumpAuth()));

  const tracedUsers = users.filter((user) => findAllTraces(user).length > 0);

  expect(Object.fromEntries(tracedUsers.map((user) => [user.uid, findAllTraces(user)]))).toEqual(
    Object.fromEntries(Object.entries(parties).map(([name, { number }]) => [number, [name]])),
  );
  expect(tracedUsers.flatMap((user) => findUnlistedFields(user, AUTH_USER_FIELDS))).toEqual([]);
});

test('the function logs name no party, call or message', async () => {
  const logs = (await readFunctionLogs()).slice(logOffset);

  expect(logs).toContain('sendMessage');
  expect(findAllTraces(logs)).toEqual([]);
});

test('the console of each client names no party, call or message', () => {
  expect(findAllTraces(session.clients.map(({ consoleLines }) => consoleLines))).toEqual([]);
});

test('a push identifies only its recipient', async () => {
  const pushes = await getPushes(await getPushToken(parties.second.number));

  expect(findParties(pushes, parties)).toEqual(['second']);
  expect(findTraces(pushes, getContactTraces())).toEqual([]);
});

describe.each([
  ['first', { deviceIdentity: ['first'] }],
  ['second', { deviceIdentity: ['second'], blockedNumbers: ['blocked'] }],
])('the %s phone', (name, expectedPartiesByKey) => {
  test('identifies only itself and the numbers that it has blocked', async () => {
    const { secureStorage, storage, text } = await clients[name].dumpStorage();

    expect(findPartiesByKey({ ...secureStorage, ...storage }, parties)).toEqual(
      expectedPartiesByKey,
    );
    expect(findAllTraces(text)).toEqual(Object.values(expectedPartiesByKey).flat());
  });

  test('holds only listed records and fields', async () => {
    const { secureStorage, storage, temporaryFiles, database } = await clients[name].dumpStorage();

    const unlistedFields = Object.entries({ ...secureStorage, ...storage }).flatMap(([key, json]) =>
      [JSON.parse(json).value]
        .flat()
        .flatMap((fields) => findUnlistedFields(fields, DEVICE_FIELDS_BY_KEY[key]))
        .map((field) => `${key}.${field}`),
    );

    expect(unlistedFields).toEqual([]);
    expect({ temporaryFiles, database }).toEqual({
      temporaryFiles: {},
      database: { phonebook_entries: [] },
    });
  });
});

test('the website has stored nothing', async () => {
  const storageState = await clients.website.page.context().storageState({ indexedDB: true });

  expect(storageState).toEqual({ cookies: [], origins: [] });
});
