import { randomBytes } from 'node:crypto';

import { KEY_BYTES } from '@fiveline/contract/limits.js';

import { DEV_SECRETS } from '../../dev/stack/functionsSettings.js';
import { auth, firestore, getNumberReference } from './server.js';

/** Opens the screen's Add sheet, enters `number` and taps `submitLabel`. */
export async function submitNumber(phone, number, submitLabel) {
  await phone.tap('Add');
  await phone.page.getByRole('textbox', { name: 'Number' }).fill(number);
  await phone.tap(submitLabel);
}

/** Starts on the Phonebook tab. */
export async function addToPhonebook(phone, number) {
  await submitNumber(phone, number, 'Save');
  await phone.getButton(`Delete ${number}`).waitFor();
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

export async function openBlockedNumbers(phone) {
  await phone.tap('Settings');
  await phone.tap(/^Blocked numbers/);
}
