// The operator's view of the server. All tests share its data, so none of them clears it.

import { randomBytes, randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { KEY_BYTES, MAX_NUMBER, MIN_NUMBER } from '@fiveline/contract/limits.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/settings.js';
import { getEmulatorEnv } from '../../dev/stack/emulators.js';
import { DEV_SECRETS } from '../../dev/stack/functionsSettings.js';
import { getEmulatorLogPath } from '../../dev/stack/paths.js';
import { ports } from './ports.js';
import { waitUntil } from './waitUntil.js';

// Scripts that run outside Vitest import this module too.
Object.assign(process.env, getEmulatorEnv(ports));
const app = initializeApp({ projectId: PROJECT_ID }, 'e2e');

export const firestore = getFirestore(app);
const auth = getAuth(app);

/** Resolves the data of every document by its path, including those whose parent is deleted. */
export async function dumpFirestore() {
  const rootCollections = await firestore.listCollections();
  const collectionIds = new Set([
    ...rootCollections.map((collection) => collection.id),
    ...Object.values(COLLECTIONS),
  ]);
  const snapshots = await Promise.all(
    [...collectionIds].map((id) => firestore.collectionGroup(id).get()),
  );
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

export async function dumpAuth(pageToken) {
  const page = await auth.listUsers(undefined, pageToken);
  const users = page.users.map((user) => user.toJSON());
  return page.pageToken ? [...users, ...(await dumpAuth(page.pageToken))] : users;
}

export function readFunctionLogs() {
  return readFile(getEmulatorLogPath(ports), 'utf8');
}

export function getNumberReference(number) {
  return firestore.collection(COLLECTIONS.numbers).doc(number);
}

export async function findUnusedNumber() {
  const number = String(randomInt(MIN_NUMBER, MAX_NUMBER + 1));
  return (await getNumberReference(number).get()).exists ? findUnusedNumber() : number;
}

/** Resolves the push token of `number`, once its phone has uploaded it. */
export function getPushToken(number) {
  return waitUntil('the number record has a pushToken', async () =>
    (await getNumberReference(number).get()).get('pushToken'),
  );
}

/** Makes the registry give another key for `number`, as a dishonest server would. */
export function replacePublicKey(number) {
  const publicKey = randomBytes(KEY_BYTES).toString('base64url');
  return getNumberReference(number).update({ publicKey });
}

/** The functions' dependencies, to run a scheduled handler from a test. */
export function createServerDependencies({ clockOffsetMs = 0 } = {}) {
  return {
    db: firestore,
    auth,
    clock: { now: () => Date.now() + clockOffsetMs },
    settings: { hashSecret: DEV_SECRETS.HASH_SECRET },
  };
}
