// An in-memory stand-in for the call functions, documents and rules. It has no ring timeout.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';
import {
  MAX_SIGNAL_COUNT,
  MAX_SIGNALS_TOTAL_LENGTH,
  RING_TIMEOUT_MS,
} from '@fiveline/contract/limits.js';

const ICE_SERVERS = [{ urls: ['turn:relay.test:3478'], username: 'user', credential: 'secret' }];

function createError(code) {
  return new FivelineError(code, `The fake call server refused with ${code}`);
}

/** @param {{ getPublicKey: (number: string) => string | undefined }} registry */
export function createFakeCallServer({ getPublicKey }) {
  const documents = new Map();
  const observers = new Set();

  const isRoomOpen = (roomId) => documents.get(`calls/${roomId}`)?.state === 'ringing';
  const getParticipantPath = (roomId, role) => `calls/${roomId}/participants/${role}`;

  function notifyObservers() {
    for (const observer of observers) Promise.resolve().then(observer);
  }

  /** Replaces the document at `path`, or deletes it if `data` is `null`. */
  function setDocument(path, data) {
    if (data) documents.set(path, data);
    else documents.delete(path);
    notifyObservers();
  }

  function createRoom(from, { roomId, to, keyCommitment }) {
    const calleePublicKey = getPublicKey(to);
    if (documents.get(`calls/${roomId}`)?.state === 'ended') {
      throw createError(ERROR_CODES.callEnded);
    }
    if (!calleePublicKey) throw createError(ERROR_CODES.numberNotInUse);
    if (isRoomOpen(roomId)) return documents.get(`calls/${roomId}`);

    const invitation = {
      from,
      to,
      callerPublicKey: from === WEB_CALLER ? null : getPublicKey(from),
      calleePublicKey,
      keyCommitment,
      iceServers: ICE_SERVERS,
      expiresAt: Date.now() + RING_TIMEOUT_MS,
    };
    setDocument(`calls/${roomId}`, { ...invitation, state: 'ringing' });
    setDocument(`incomingCalls/${roomId}`, { ...invitation, roomId });
    return invitation;
  }

  function endRoom(roomId, endReason) {
    if (documents.get(`calls/${roomId}`)?.state === 'ended') return;
    setDocument(`calls/${roomId}`, { state: 'ended', endReason });
    setDocument(`incomingCalls/${roomId}`, null);
    setDocument(getParticipantPath(roomId, 'caller'), null);
    setDocument(getParticipantPath(roomId, 'callee'), null);
  }

  function mergeParticipant(roomId, role, fields) {
    const path = getParticipantPath(roomId, role);
    const previous = documents.get(path);
    const next = { ...previous, ...fields };
    const isAllowed =
      isRoomOpen(roomId) &&
      (!previous || previous.ephemeralKey === next.ephemeralKey) &&
      next.signals?.length <= MAX_SIGNAL_COUNT &&
      next.signals.join('').length <= MAX_SIGNALS_TOTAL_LENGTH;
    if (!isAllowed) throw createError(ERROR_CODES.unauthenticated);
    setDocument(path, next);
  }

  /**
   * Returns the call methods of `createBackend` for one client, and `setOnline`. While offline,
   * callables reject, and writes and snapshots wait, as in Firestore.
   *
   * @param {() => string} [getNumber] The number that the client is signed in with.
   */
  function createCallBackend(getNumber) {
    const queuedWrites = [];
    let isOnline = true;

    function subscribe(readData, onData) {
      let previousJson;
      function observer() {
        if (!isOnline || !observers.has(observer)) return;
        const json = JSON.stringify(readData());
        if (json === previousJson) return;
        previousJson = json;
        onData(JSON.parse(json));
      }
      observers.add(observer);
      Promise.resolve().then(observer);
      return () => observers.delete(observer);
    }

    const createCallable = (handleRequest) => async (request) => {
      if (!isOnline) throw createError(ERROR_CODES.noConnection);
      return handleRequest(request);
    };

    async function writeParticipant(roomId, role, fields) {
      if (!isOnline) await new Promise((resolve) => queuedWrites.push(resolve));
      mergeParticipant(roomId, role, fields);
    }

    return {
      startCall: createCallable((request) => {
        const calleePublicKey = getPublicKey(request.to);
        if (request.to === getNumber()) throw createError(ERROR_CODES.ownNumber);
        if (calleePublicKey && calleePublicKey !== request.calleePublicKey) {
          throw createError(ERROR_CODES.keyChanged);
        }
        return { iceServers: createRoom(getNumber(), request).iceServers };
      }),
      webCall: createCallable((request) => {
        const { iceServers, calleePublicKey } = createRoom(WEB_CALLER, request);
        return { iceServers, calleePublicKey, customToken: `token:${request.roomId}` };
      }),
      endCall: createCallable(({ roomId, endReason }) => {
        endRoom(roomId, endReason);
        return {};
      }),

      subscribeToIncomingCalls(number, onData) {
        const isMatch = ([path, data]) => path.startsWith('incomingCalls/') && data.to === number;
        const readData = () => [...documents].filter(isMatch).map(([, data]) => data);
        return subscribe(readData, onData);
      },
      subscribeToRoom: (roomId, onData) =>
        subscribe(() => documents.get(`calls/${roomId}`) ?? null, onData),
      subscribeToParticipant(roomId, role, onData, onError) {
        const readData = () =>
          isRoomOpen(roomId) && (documents.get(getParticipantPath(roomId, role)) ?? null);
        return subscribe(readData, (data) =>
          data === false ? onError(createError(ERROR_CODES.unauthenticated)) : onData(data),
        );
      },
      writeParticipant,
      writeAcceptedAt: (roomId) => writeParticipant(roomId, 'callee', { acceptedAt: Date.now() }),

      setOnline(nextIsOnline) {
        isOnline = nextIsOnline;
        if (!isOnline) return;
        for (const resumeWrite of queuedWrites.splice(0)) resumeWrite();
        notifyObservers();
      },
    };
  }

  return { documents, setDocument, endRoom, createCallBackend };
}
