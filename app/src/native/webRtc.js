import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { RTCPeerConnection, mediaDevices } from 'react-native-webrtc';

import { permissions } from './permissions';

/** @type {import('../services/adapters').WebRtc} */
export const webRtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

  async openMicrophone() {
    if ((await permissions.requestPermission('microphone')) !== 'granted') {
      throw new FivelineError(ERROR_CODES.microphoneDenied, 'The microphone permission is denied');
    }
    try {
      return await mediaDevices.getUserMedia({ audio: true });
    } catch (error) {
      const message = `getUserMedia failed with ${error.name}`;
      throw new FivelineError(ERROR_CODES.microphoneUnavailable, message, { cause: error });
    }
  },

  closeMicrophone(stream) {
    stream.getTracks().forEach((track) => track.stop());
    // `stop` only disables a track. `release` frees its native audio source.
    stream.release();
  },

  // The native library plays a remote audio track until its peer connection closes.
  setRemoteTrack() {},
};
