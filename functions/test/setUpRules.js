// Loads the real firestore.rules, and builds a client for every kind of requester.

import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export const ROOM_ID = 'phone-room';
export const WEB_ROOM_ID = 'web-room';

/** `owner` is the recipient and the callee, and `otherParty` the sender and the caller. */
export const NUMBERS = {
  owner: '11111',
  otherParty: '22222',
  thirdParty: '33333',
  released: '44444',
};

const TOKENS = {
  owner: [NUMBERS.owner, { registrationId: 'owner' }],
  otherParty: [NUMBERS.otherParty, { registrationId: 'otherParty' }],
  thirdParty: [NUMBERS.thirdParty, { registrationId: 'thirdParty' }],
  webCaller: [`web-${WEB_ROOM_ID}`, { roomId: WEB_ROOM_ID }],
  formerOwner: [NUMBERS.owner, { registrationId: 'former' }],
  formerOtherParty: [NUMBERS.otherParty, { registrationId: 'former' }],
  releasedHolder: [NUMBERS.released, { registrationId: 'former' }],
  ownerUidWithoutClaims: [NUMBERS.owner, {}],
};

export const SIGNED_IN_REQUESTERS = Object.keys(TOKENS);

const RECORDS = {
  [`numbers/${NUMBERS.owner}`]: { status: 'temporary', registrationId: 'owner' },
  [`numbers/${NUMBERS.otherParty}`]: { status: 'temporary', registrationId: 'otherParty' },
  [`numbers/${NUMBERS.thirdParty}`]: { status: 'temporary', registrationId: 'thirdParty' },
  [`numbers/${NUMBERS.released}`]: { status: 'released' },
};

export function createRoom(from, changes = {}) {
  const expiresAt = new Date(Date.UTC(2100, 0, 1));
  return { from, to: NUMBERS.owner, state: 'ringing', expiresAt, ...changes };
}

/** Resolves to whether the rules allowed the request. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Registers hooks that give each test a project with only the number records and `documents`. */
export function setUpRules(projectId, documents) {
  const clients = {};
  let environment;

  function seedDocuments(fieldsByPath) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        batch.set(doc(firestore, path), fields);
      }
      return batch.commit();
    });
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    clients.signedOut = environment.unauthenticatedContext().firestore();
    for (const [name, [uid, claims]] of Object.entries(TOKENS)) {
      clients[name] = environment.authenticatedContext(uid, claims).firestore();
    }
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments({ ...RECORDS, ...documents });
  });
  afterAll(() => environment.cleanup());

  return {
    clients,
    seedDocuments,

    /** Sends `request` as every requester, and returns the names of those that were allowed. */
    async listAllowed(request) {
      const names = Object.keys(clients);
      const results = await Promise.all(names.map((name) => isAllowed(request(clients[name]))));
      return names.filter((name, index) => results[index]);
    },
  };
}
