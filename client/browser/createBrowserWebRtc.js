import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { logError } from '../logError.js';

/** Returns the call engine's `WebRtc` adapter for a browser. */
export function createBrowserWebRtc() {
  const audioElement = new Audio();

  return {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

    async openMicrophone() {
      try {
        return await navigator.mediaDevices.getUserMedia({ audio: true });
      } catch (error) {
        const code =
          error.name === 'NotAllowedError'
            ? ERROR_CODES.microphoneDenied
            : ERROR_CODES.microphoneUnavailable;
        throw new FivelineError(code, `getUserMedia failed with ${error.name}`, { cause: error });
      }
    },

    closeMicrophone(stream) {
      for (const track of stream.getTracks()) track.stop();
    },

    setRemoteTrack(track) {
      audioElement.srcObject = track && new MediaStream([track]);
      if (track) audioElement.play().catch((error) => logError('playRemoteTrack', error));
    },
  };
}
