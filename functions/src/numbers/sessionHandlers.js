// The callables that give a device a custom token for its number.

import { Timestamp } from 'firebase-admin/firestore';

import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { retryOnConflict } from '../firestore/conflicts.js';
import { computeKeyedHash, hashDeviceToken } from '../hashes.js';
import { consumeRateLimit } from '../rate-limits/counters.js';
import { findFreeNumber } from './findFreeNumber.js';
import { createNumberStateResponse, getRecordReference } from './numberRecords.js';

function createSessionToken(auth, { number, registrationId }) {
  return auth.createCustomToken(number, { registrationId });
}

/** Returns the record's fields if an earlier attempt of this registration has committed. */
async function findRegisteredRecord(db, registrationId) {
  const registration = await db
    .collection(PRIVATE_COLLECTIONS.registrations)
    .doc(registrationId)
    .get();
  if (!registration.exists) return null;
  const record = await getRecordReference(db, registration.get('number')).get();
  return record.get('registrationId') === registrationId ? record.data() : null;
}

async function createRecord({ db, clock }, { registrationId, publicKey, deviceToken }) {
  const number = await findFreeNumber(db);
  const now = Timestamp.fromMillis(clock.now());
  const recordFields = {
    number,
    registrationId,
    publicKey,
    deviceTokenHash: hashDeviceToken(deviceToken),
    status: 'temporary',
    createdAt: now,
    lastSeenAt: now,
    pushToken: null,
    pushPlatform: null,
    allowsWebCallers: true,
    isDoNotDisturbOn: false,
  };
  // The first `create` fails if another device took the number, the second if a retry came first.
  await db
    .batch()
    .create(getRecordReference(db, number), recordFields)
    .create(db.collection(PRIVATE_COLLECTIONS.registrations).doc(registrationId), { number })
    .commit();
  return recordFields;
}

/**
 * Assigns a number. The registration id and the device token derive from the device's random
 * `registrationSecret`, so a retry gets the same response and the server stores neither secret.
 */
export async function registerDevice(dependencies, { data, address }) {
  const { db, auth, clock, settings } = dependencies;
  const { publicKey, registrationSecret } = data;
  const registrationId = computeKeyedHash(settings, 'registration', registrationSecret, publicKey);
  const deviceToken = computeKeyedHash(settings, 'deviceToken', registrationSecret, publicKey);

  let isCounted = false;
  const recordFields = await retryOnConflict(async () => {
    const registeredFields = await findRegisteredRecord(db, registrationId);
    if (registeredFields) return registeredFields;
    if (!isCounted) {
      // In this order, an address that is over its own limit cannot use up the overall limit.
      await consumeRateLimit(dependencies, 'registrationsPerAddressPerDay', address);
      await consumeRateLimit(dependencies, 'registrationsPerDay', 'all');
      isCounted = true;
    }
    return createRecord(dependencies, { registrationId, publicKey, deviceToken });
  });

  return {
    ...createNumberStateResponse(recordFields, clock.now()),
    number: recordFields.number,
    deviceToken,
    customToken: await createSessionToken(auth, recordFields),
  };
}

/** A wrong token gets the same response as a free number, so this callable cannot scan the pool. */
export async function refreshSession({ db, auth }, { data }) {
  const record = await getRecordReference(db, data.number).get();
  if (record.get('deviceTokenHash') !== hashDeviceToken(data.deviceToken)) {
    return { isReleased: true };
  }
  return { isReleased: false, customToken: await createSessionToken(auth, record.data()) };
}
