// An in-memory stand-in for the backend, for tests of the app. The real functions and rules have
// their own tests, and the end-to-end tests run the app against them.

import { randomBytes } from 'node:crypto';

import { createFakeCallServer } from '@fiveline/client/calls/test/createFakeCallServer.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { DAY_MS, MESSAGE_LIFETIME_DAYS, NUMBER_LIFETIME_DAYS } from '@fiveline/contract/limits.js';

/** The numbers that the server assigns, in order. */
const TEST_NUMBERS = ['48271', '73059', '19406', '86235', '52918', '31337'];

export function createServerError(code, options) {
  return new FivelineError(code, `The fake server refused with ${code}`, options);
}

function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function createFakeServer() {
  const freeNumbers = [...TEST_NUMBERS];
  const numbers = new Map();
  const envelopes = new Map();
  const images = new Map();
  const sentIds = new Set();
  const envelopeObservers = new Set();
  const calls = createFakeCallServer({ getPublicKey: (number) => numbers.get(number)?.publicKey });
  let clockOffsetMs = 0;

  const getTime = () => Date.now() + clockOffsetMs;

  function notifyEnvelopeObservers() {
    envelopeObservers.forEach((observer) => Promise.resolve().then(observer));
  }

  function deleteEnvelope(id) {
    envelopes.delete(id);
    images.delete(id);
    notifyEnvelopeObservers();
  }

  /** Registers `number`, or gives it to a new holder. Returns its record. */
  function addNumber(number, publicKey = generateToken()) {
    numbers.set(number, {
      number,
      publicKey,
      deviceToken: generateToken(),
      status: 'temporary',
      lastSeenAt: getTime(),
      allowsWebCallers: true,
      isDoNotDisturbOn: false,
      pushToken: null,
      blockIds: new Map(),
    });
    return numbers.get(number);
  }

  function requireRecord(number) {
    if (!numbers.has(number)) throw createServerError(ERROR_CODES.numberNotInUse);
    return numbers.get(number);
  }

  function updateRecord(record, changes) {
    const { status, lastSeenAt, allowsWebCallers, isDoNotDisturbOn } = Object.assign(
      record,
      changes,
    );
    const expiresAt = lastSeenAt + NUMBER_LIFETIME_DAYS[status] * DAY_MS;
    return {
      numberState: { status, expiresAt, allowsWebCallers, isDoNotDisturbOn },
      serverTime: getTime(),
    };
  }

  function registerDevice({ publicKey, registrationSecret }) {
    let record = [...numbers.values()].find(
      (candidate) => candidate.registrationSecret === registrationSecret,
    );
    while (!record) {
      const number = freeNumbers.shift();
      if (!number) throw createServerError(ERROR_CODES.poolExhausted);
      if (!numbers.has(number)) record = addNumber(number, publicKey);
    }
    const { number, deviceToken } = record;
    const response = updateRecord(record, { registrationSecret });
    return { ...response, number, deviceToken, customToken: deviceToken };
  }

  function sendMessage({ id, to, recipientPublicKey, nonce, ciphertext, image }, sender) {
    if (sentIds.has(id)) return {};
    const recipient = requireRecord(to);
    if (recipient === sender) throw createServerError(ERROR_CODES.ownNumber);
    if (recipient.publicKey !== recipientPublicKey) throw createServerError(ERROR_CODES.keyChanged);
    sentIds.add(id);
    if (recipient.blockIds.has(sender)) return {};

    if (image) images.set(id, image);
    envelopes.set(id, {
      id,
      to,
      from: sender.number,
      senderPublicKey: sender.publicKey,
      nonce,
      ciphertext,
      imageRef: image ? id : null,
      sentAt: getTime(),
      expiresAt: getTime() + MESSAGE_LIFETIME_DAYS * DAY_MS,
    });
    notifyEnvelopeObservers();
    return {};
  }

  function requireEnvelope(id, holder) {
    if (envelopes.get(id)?.to !== holder.number) throw createServerError(ERROR_CODES.notFound);
    return envelopes.get(id);
  }

  // Each handler takes the request and the record of the signed-in holder.
  const handlers = {
    registerDevice,
    refreshSession: ({ number, deviceToken }) =>
      numbers.get(number)?.deviceToken === deviceToken
        ? { isReleased: false, customToken: deviceToken }
        : { isReleased: true },
    heartbeat: (request, holder) => updateRecord(holder, { lastSeenAt: getTime() }),
    reserveNumber: (request, holder) => updateRecord(holder, { status: 'reserved' }),
    updateReachability: (changes, holder) => updateRecord(holder, changes),
    updatePushToken: (changes, holder) => updateRecord(holder, changes),
    releaseNumber: (request, holder) => numbers.delete(holder.number),
    checkNumber: ({ number }) =>
      numbers.has(number)
        ? { isInUse: true, publicKey: numbers.get(number).publicKey }
        : { isInUse: false },
    blockNumber({ number }, { blockIds }) {
      const record = requireRecord(number);
      if (!blockIds.has(record)) blockIds.set(record, generateToken());
      return { blockId: blockIds.get(record) };
    },
    unblockNumber({ blockId }, holder) {
      holder.blockIds = new Map([...holder.blockIds].filter(([, id]) => id !== blockId));
    },
    listBlocks: (request, holder) => ({ blockIds: [...holder.blockIds.values()] }),
    sendMessage,
    markRead: ({ id }, holder) => deleteEnvelope(requireEnvelope(id, holder).id),
    getEnvelope: requireEnvelope,
    getImage(imageRef, holder) {
      requireEnvelope(imageRef, holder);
      if (!images.has(imageRef)) throw createServerError(ERROR_CODES.notFound);
      return images.get(imageRef);
    },
  };

  return {
    numbers,
    envelopes,
    images,
    calls,
    addNumber,
    deleteEnvelope,
    notifyEnvelopeObservers,
    handlers,
    envelopeObservers,
    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
    },
  };
}
