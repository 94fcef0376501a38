import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';

import { PRIVATE_COLLECTIONS } from '../src/firestore/collections.js';
import {
  NUMBERS,
  ROOM_ID,
  SIGNED_IN_REQUESTERS,
  WEB_ROOM_ID,
  createRoom,
  setUpRules,
} from './setUpRules.js';

const PRIVATE_PATHS = [...Object.values(PRIVATE_COLLECTIONS), 'unknown'].map((id) => `${id}/entry`);
const ADDRESSED_FIELDS = { to: NUMBERS.owner, from: NUMBERS.otherParty };

const { listAllowed } = setUpRules('demo-access-rules', {
  'envelopes/message': ADDRESSED_FIELDS,
  'imageBlobs/message': { nonce: 'nonce' },
  'imageBlobs/message/chunks/0': { ciphertext: 'ciphertext' },
  [`incomingCalls/${ROOM_ID}`]: ADDRESSED_FIELDS,
  [`calls/${ROOM_ID}`]: createRoom(NUMBERS.otherParty),
  [`calls/${ROOM_ID}/participants/caller`]: { signals: [] },
  [`calls/${WEB_ROOM_ID}`]: createRoom('web'),
  [`calls/${WEB_ROOM_ID}/participants/callee`]: { signals: [] },
  'calls/ended': { state: 'ended', endReason: 'hangUp' },
  'calls/ended/participants/callee': { signals: [] },
  ...Object.fromEntries(PRIVATE_PATHS.map((path) => [path, ADDRESSED_FIELDS])),
});

test.each([
  [`numbers/${NUMBERS.owner}`, ['owner']],
  [`numbers/${NUMBERS.released}`, []],
  ['numbers/55555', []],
  ['envelopes/message', ['owner']],
  ['envelopes/absent', []],
  ['imageBlobs/message', ['owner']],
  ['imageBlobs/absent', []],
  ['imageBlobs/message/chunks/0', ['owner']],
  [`incomingCalls/${ROOM_ID}`, ['owner']],
  ['incomingCalls/absent', []],
  [`calls/${ROOM_ID}`, ['owner', 'otherParty']],
  [`calls/${ROOM_ID}/participants/caller`, ['owner', 'otherParty']],
  [`calls/${ROOM_ID}/participants/callee`, ['owner', 'otherParty']],
  [`calls/${WEB_ROOM_ID}`, ['owner', 'webCaller']],
  [`calls/${WEB_ROOM_ID}/participants/callee`, ['owner', 'webCaller']],
  ['calls/ended', SIGNED_IN_REQUESTERS],
  ['calls/ended/participants/caller', []],
  ['calls/ended/participants/callee', []],
  ['calls/absent', SIGNED_IN_REQUESTERS],
  ['calls/absent/participants/callee', []],
  ...PRIVATE_PATHS.map((path) => [path, []]),
])('lets %s be read by exactly %j', async (path, expectedRequesters) => {
  const requesters = await listAllowed((client) => getDoc(doc(client, path)));

  expect(requesters).toEqual(expectedRequesters);
});

test.each([
  ['envelopes', 'to', ['owner']],
  ['envelopes', 'from', []],
  ['incomingCalls', 'to', ['owner']],
  ['incomingCalls', 'from', []],
  ['calls', 'to', []],
  ['calls', 'from', []],
])('lets %s be queried on "%s" by exactly %j', async (path, field, expectedRequesters) => {
  const constraint = where(field, '==', ADDRESSED_FIELDS[field]);

  const requesters = await listAllowed((client) =>
    getDocs(query(collection(client, path), constraint)),
  );

  expect(requesters).toEqual(expectedRequesters);
});

test.each([
  ['imageBlobs/message/chunks', ['owner']],
  ['numbers', []],
  ['envelopes', []],
  ['imageBlobs', []],
  ['incomingCalls', []],
  ['calls', []],
  [`calls/${ROOM_ID}/participants`, ['owner', 'otherParty']],
  [`calls/${WEB_ROOM_ID}/participants`, ['owner', 'webCaller']],
  ['calls/ended/participants', []],
])('lets all of %s be listed by exactly %j', async (path, expectedRequesters) => {
  const requesters = await listAllowed((client) => getDocs(collection(client, path)));

  expect(requesters).toEqual(expectedRequesters);
});

test.each(['chunks', 'participants'])('lets nobody query the collection group %s', async (id) => {
  const requesters = await listAllowed((client) => getDocs(collectionGroup(client, id)));

  expect(requesters).toEqual([]);
});

test('lets nobody list the ended rooms', async () => {
  const requesters = await listAllowed((client) =>
    getDocs(query(collection(client, 'calls'), where('state', '==', 'ended'))),
  );

  expect(requesters).toEqual([]);
});

test.each([
  `numbers/${NUMBERS.owner}`,
  'envelopes/message',
  'imageBlobs/message',
  'imageBlobs/message/chunks/0',
  `incomingCalls/${ROOM_ID}`,
  `calls/${ROOM_ID}`,
  `calls/${WEB_ROOM_ID}`,
  ...PRIVATE_PATHS,
])('lets nobody update, delete or create a sibling of %s', async (path) => {
  const requesters = await Promise.all([
    listAllowed((client) => updateDoc(doc(client, path), { status: 'reserved' })),
    listAllowed((client) => deleteDoc(doc(client, path))),
    listAllowed((client) => setDoc(doc(client, `${path}-sibling`), ADDRESSED_FIELDS)),
  ]);

  expect(requesters).toEqual([[], [], []]);
});
