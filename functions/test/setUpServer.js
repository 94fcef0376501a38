// Runs the real handlers in the test's process, on the Firestore and Auth emulators.

import { CALLABLES } from '@fiveline/contract/callables.js';
import { MAX_NUMBER, MIN_NUMBER } from '@fiveline/contract/limits.js';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import * as v from 'valibot';
import { afterAll, beforeEach, vi } from 'vitest';

import { createDependencies } from '../src/dependencies.js';
import { invokeCallable } from '../src/invokeCallable.js';
import { parseSettings } from '../src/settings.js';
import { enforceIndexes } from './enforceIndexes.js';
import { SETTING_VALUES, createBase64, createRegistration } from './fixtures.js';

/** Midnight UTC, so hourly and daily rate-limit windows start with each test. */
const START_TIME = Date.UTC(2030, 0, 1);

async function clearProject(projectId) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const projectPath = `emulator/v1/projects/${projectId}`;
  const urls = [
    `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, {
      method: 'DELETE',
      headers: { Authorization: 'Bearer owner' },
    });
    if (!response.ok) throw new Error(`DELETE ${url} responded with ${response.status}`);
  }
}

/** Returns the `request.auth` of a client that has signed in with `customToken`. */
export function decodeAuth(customToken) {
  const { uid, claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
  return { uid, token: claims };
}

/** Registers hooks that give each test an empty project, default settings and a stopped clock. */
export function setUpServer(projectId) {
  const app = initializeApp({ projectId }, projectId);
  const dependencies = createDependencies(app, parseSettings(SETTING_VALUES));
  const { db, auth } = dependencies;
  let now;

  beforeEach(async () => {
    vi.restoreAllMocks();
    enforceIndexes();
    now = START_TIME;
    dependencies.clock = { now: () => now };
    dependencies.settings = parseSettings(SETTING_VALUES);
    dependencies.push = { send: vi.fn() };
    await clearProject(projectId);
  });
  afterAll(async () => {
    await clearProject(projectId);
    await deleteApp(app);
  });

  /** Returns one method per callable. Each checks the response against the contract. */
  function createClient({ auth: requestAuth, address = '192.0.2.1' } = {}) {
    const rawRequest = { headers: { 'x-forwarded-for': address } };
    const entries = Object.entries(CALLABLES).map(([name, { response }]) => [
      name,
      async (data = {}) => {
        const request = { data, auth: requestAuth, rawRequest };
        return v.parse(response, await invokeCallable(dependencies, name, request));
      },
    ]);
    return Object.fromEntries(entries);
  }

  async function registerHolder() {
    const registration = createRegistration();
    const response = await createClient().registerDevice(registration);
    const holderAuth = decodeAuth(response.customToken);
    return {
      ...registration,
      ...response,
      auth: holderAuth,
      ...createClient({ auth: holderAuth }),
    };
  }

  const getDocument = async (path) => (await db.doc(path).get()).data();

  return {
    dependencies,
    db,
    createClient,
    registerHolder,
    getDocument,
    registerHolders: (count) => Promise.all(Array.from({ length: count }, registerHolder)),
    setRateLimits: (limits) => Object.assign(dependencies.settings.rateLimits, limits),
    advanceClock: (durationMs) => (now += durationMs),

    /** Runs `concurrentOperation` between the next document read in `collection` and its result. */
    afterNextRead(collection, concurrentOperation) {
      const getAll = db.getAll.bind(db);
      const spy = vi.spyOn(db, 'getAll').mockImplementation(async (...references) => {
        const snapshots = await getAll(...references);
        if (snapshots[0].ref.parent.id === collection) {
          spy.mockRestore();
          await concurrentOperation(snapshots);
        }
        return snapshots;
      });
    },

    async listIds(collectionGroup) {
      const snapshot = await db.collectionGroup(collectionGroup).select().get();
      return snapshot.docs.map(({ id }) => id);
    },

    async listAuthUids() {
      return (await auth.listUsers()).users.map(({ uid }) => uid);
    },

    /** Returns every document's fields by path. */
    async dumpDocuments() {
      const rootIds = (await db.listCollections()).map(({ id }) => id);
      const snapshots = await Promise.all(
        [...rootIds, 'chunks', 'participants'].map((id) => db.collectionGroup(id).get()),
      );
      const documents = snapshots.flatMap(({ docs }) => docs);
      return Object.fromEntries(documents.map((item) => [item.ref.path, item.data()]));
    },

    /** @param {[path: string, fields: object][]} entries */
    async seedDocuments(entries) {
      const batch = db.batch();
      for (const [path, fields] of entries) batch.set(db.doc(path), fields);
      await batch.commit();
    },

    /** Returns a target, as the request fixtures take it, whose number has no record. */
    async findUnusedTarget() {
      for (let number = MIN_NUMBER; number <= MAX_NUMBER; number += 1) {
        const record = await getDocument(`numbers/${number}`);
        if (!record) return { number: String(number), publicKey: createBase64() };
      }
      throw new Error('Every number has a record');
    },

    /** Releases the number of `formerHolder`, and gives it to a new registration. */
    async reassignNumber(formerHolder) {
      const { number } = formerHolder;
      await formerHolder.releaseNumber();
      const nextHolder = await registerHolder();
      const fields = await getDocument(`numbers/${nextHolder.number}`);
      await db.doc(`numbers/${nextHolder.number}`).delete();
      await db.doc(`numbers/${number}`).set({ ...fields, number });
      const nextAuth = { ...nextHolder.auth, uid: number };
      return { ...nextHolder, number, auth: nextAuth, ...createClient({ auth: nextAuth }) };
    },
  };
}
