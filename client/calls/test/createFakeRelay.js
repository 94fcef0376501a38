// An in-memory stand-in for WebRTC and the relay. Two peer connections connect once each has the
// other's description and a candidate of its current ICE generation.

import { FivelineError } from '@fiveline/contract/errors.js';

import { createFakePeerConnection } from './createFakePeerConnection.js';

export function createFakeRelay() {
  const connections = new Map();
  let isRelayUp = true;

  function updateConnections() {
    Promise.resolve().then(() => connections.forEach((connection) => connection.updateState()));
  }

  /**
   * Returns one device's `WebRtc` adapter, with switches and records beside its methods.
   *
   * @param {{ checkPermission?: () => Promise<void> }} [options] `checkPermission` can delay or
   *   reject `openMicrophone`.
   */
  function createWebRtc({ checkPermission } = {}) {
    let isOnline = true;

    const webRtc = {
      peerConnections: [],
      openMicrophones: new Set(),
      remoteTrack: null,
      /** A value of `ERROR_CODES` with which `openMicrophone` rejects, or `null`. */
      microphoneErrorCode: null,

      setOnline(nextIsOnline) {
        isOnline = nextIsOnline;
        updateConnections();
      },

      createPeerConnection(configuration) {
        const id = connections.size;
        const connection = createFakePeerConnection({
          id,
          configuration,
          getConnection: (peerId) => connections.get(peerId),
          canReachRelay: () => isOnline && isRelayUp,
          updateConnections,
        });
        connections.set(id, connection);
        webRtc.peerConnections.push(connection);
        return connection;
      },

      async openMicrophone() {
        await checkPermission?.();
        if (webRtc.microphoneErrorCode) {
          throw new FivelineError(webRtc.microphoneErrorCode, 'The fake microphone did not open');
        }
        const track = { kind: 'audio', enabled: true };
        const stream = { getAudioTracks: () => [track] };
        webRtc.openMicrophones.add(stream);
        return stream;
      },

      closeMicrophone(stream) {
        webRtc.openMicrophones.delete(stream);
      },

      setRemoteTrack(track) {
        webRtc.remoteTrack = track;
      },
    };
    return webRtc;
  }

  return {
    createWebRtc,

    setRelayUp(nextIsRelayUp) {
      isRelayUp = nextIsRelayUp;
      updateConnections();
    },
  };
}
