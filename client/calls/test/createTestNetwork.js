// Call engines over the fake server and the fake relay.

import { generateKeyPair } from '../../crypto/keyPair.js';
import { createCallEngine } from '../createCallEngine.js';
import { createFakeCallServer } from './createFakeCallServer.js';
import { createFakeRelay } from './createFakeRelay.js';

export function createTestNetwork(sodium) {
  const publicKeys = new Map();
  const server = createFakeCallServer({ getPublicKey: (number) => publicKeys.get(number) });
  const relay = createFakeRelay();

  function createClient(number) {
    const backend = {
      ...server.createCallBackend(() => number),
      signIn: async (customToken) => Object.assign(client, { customToken }),
      signOut: async () => Object.assign(client, { customToken: null }),
    };
    const webRtc = relay.createWebRtc();
    const joinedRoomIds = new Set();
    const engine = createCallEngine({
      backend,
      sodium,
      webRtc,
      onRoomJoined: (roomId) => joinedRoomIds.add(roomId),
      onRoomClosed: (roomId) => joinedRoomIds.delete(roomId),
    });
    const callHistory = [];
    engine.subscribe((call) => callHistory.push(call));

    const client = {
      backend,
      webRtc,
      engine,
      joinedRoomIds,
      callHistory,
      customToken: null,
      getCall: engine.getCall,
      setOnline(isOnline) {
        backend.setOnline(isOnline);
        webRtc.setOnline(isOnline);
      },
    };
    return client;
  }

  return {
    server,
    relay,
    createWebCaller: () => createClient(null),

    createPhone(number, { keyPair = generateKeyPair(sodium), isListening = true } = {}) {
      publicKeys.set(number, keyPair.publicKey);
      const client = createClient(number);
      client.engine.setIdentity({ number, ...keyPair });
      const startListening = () =>
        client.engine.listenForCalls((error) => {
          throw error;
        });
      return Object.assign(client, {
        number,
        keyPair,
        startListening,
        stopListening: isListening ? startListening() : null,
        dialPhone: (peer) =>
          client.engine.placeCall({
            peerNumber: peer.number,
            peerPublicKey: peer.keyPair.publicKey,
          }),
      });
    },
  };
}
