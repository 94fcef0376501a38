import { MAX_SIGNALS_TOTAL_LENGTH, MAX_SIGNAL_COUNT } from '@fiveline/contract/limits.js';
import { deleteDoc, deleteField, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { createBase64 } from './fixtures.js';
import { NUMBERS, ROOM_ID, WEB_ROOM_ID, createRoom, isAllowed, setUpRules } from './setUpRules.js';

const ROOM_PATH = `calls/${ROOM_ID}`;
const CALLER_PATH = `${ROOM_PATH}/participants/caller`;
const CALLEE_PATH = `${ROOM_PATH}/participants/callee`;
const PARTICIPANT = { ephemeralKey: createBase64(), signals: [] };

const { clients, listAllowed, seedDocuments } = setUpRules('demo-participant-rules', {
  [ROOM_PATH]: createRoom(NUMBERS.otherParty),
  [`calls/${WEB_ROOM_ID}`]: createRoom('web'),
  'calls/ended': { state: 'ended', endReason: 'hangUp' },
});

function mergeCallee(fields) {
  return setDoc(doc(clients.owner, CALLEE_PATH), fields, { merge: true });
}

describe.each([
  [CALLER_PATH, ['otherParty']],
  [CALLEE_PATH, ['owner']],
  [`calls/${WEB_ROOM_ID}/participants/caller`, ['webCaller']],
  [`calls/${WEB_ROOM_ID}/participants/callee`, ['owner']],
  [`${ROOM_PATH}/participants/observer`, []],
  ['calls/ended/participants/callee', []],
  ['calls/absent/participants/caller', []],
])('%s', (path, expectedRequesters) => {
  test(`can be created by exactly ${JSON.stringify(expectedRequesters)}`, async () => {
    const requesters = await listAllowed((client) => setDoc(doc(client, path), PARTICIPANT));

    expect(requesters).toEqual(expectedRequesters);
  });

  test(`can be updated by exactly ${JSON.stringify(expectedRequesters)}`, async () => {
    await seedDocuments({ [path]: PARTICIPANT });

    const requesters = await listAllowed((client) =>
      setDoc(doc(client, path), { ...PARTICIPANT, signals: ['signal'] }),
    );

    expect(requesters).toEqual(expectedRequesters);
  });
});

test('lets nobody delete a participant', async () => {
  await seedDocuments({ [CALLEE_PATH]: PARTICIPANT });

  expect(await listAllowed((client) => deleteDoc(doc(client, CALLEE_PATH)))).toEqual([]);
});

describe.each(['create', 'update'])('on %s', (operation) => {
  test.each([
    ['allows', 'the maximum signal count', { signals: Array(MAX_SIGNAL_COUNT).fill('a') }],
    ['refuses', 'one signal too many', { signals: Array(MAX_SIGNAL_COUNT + 1).fill('a') }],
    ['allows', 'the maximum total length', { signals: ['a'.repeat(MAX_SIGNALS_TOTAL_LENGTH)] }],
    ['refuses', 'one character too many', { signals: ['a'.repeat(MAX_SIGNALS_TOTAL_LENGTH), 'a'] }],
    ['allows', 'signals as the engine encodes them', { signals: ['0.a-b.c_d', '1.e.f'] }],
    ['refuses', 'signals that are not a list', { signals: 'signal' }],
    ['refuses', 'a signal that is a number', { signals: ['a', 1] }],
    ['refuses', 'a signal that is a map', { signals: [{ text: 'a' }] }],
    ['refuses', 'a key that is too short', { ephemeralKey: createBase64(31) }],
    ['refuses', 'a key that is too long', { ephemeralKey: createBase64(33) }],
    ['refuses', 'a key that is not a string', { ephemeralKey: 1 }],
    ['refuses', 'no key', { ephemeralKey: deleteField() }],
    ['refuses', 'no signals', { signals: deleteField() }],
    ['refuses', 'an extra field', { number: NUMBERS.owner }],
    ['allows', 'acceptedAt from the server clock', { acceptedAt: serverTimestamp() }],
    ['refuses', 'acceptedAt from the device clock', { acceptedAt: new Date(0) }],
    ['refuses', 'acceptedAt of null', { acceptedAt: null }],
  ])('%s %s', async (expectedOutcome, description, changes) => {
    if (operation === 'update') await seedDocuments({ [CALLEE_PATH]: PARTICIPANT });

    expect(await isAllowed(mergeCallee({ ...PARTICIPANT, ...changes }))).toBe(
      expectedOutcome === 'allows',
    );
  });
});

test('refuses a change of the ephemeral key', async () => {
  await mergeCallee(PARTICIPANT);

  expect(await isAllowed(mergeCallee({ ephemeralKey: createBase64() }))).toBe(false);
});

test('refuses acceptedAt from the caller', async () => {
  const participant = { ...PARTICIPANT, acceptedAt: serverTimestamp() };

  expect(await isAllowed(setDoc(doc(clients.otherParty, CALLER_PATH), participant))).toBe(false);
});

test('refuses acceptedAt after the ring timeout', async () => {
  await seedDocuments({ [ROOM_PATH]: createRoom(NUMBERS.otherParty, { expiresAt: new Date(0) }) });

  const participant = { ...PARTICIPANT, acceptedAt: serverTimestamp() };

  expect(await isAllowed(mergeCallee(participant))).toBe(false);
});

test.each([
  ['refuses', 'a later acceptedAt', { acceptedAt: serverTimestamp() }],
  ['refuses', 'the removal of acceptedAt', { acceptedAt: deleteField() }],
  ['allows', 'a further signal', { signals: ['signal'] }],
])('%s %s after the callee has accepted', async (expectedOutcome, description, changes) => {
  await seedDocuments({ [CALLEE_PATH]: { ...PARTICIPANT, acceptedAt: new Date(0) } });

  expect(await isAllowed(mergeCallee(changes))).toBe(expectedOutcome === 'allows');
});
