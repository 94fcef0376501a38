import { createBrowserWebRtc } from '@fiveline/client/browser/createBrowserWebRtc.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { LOOPBACK_HOST } from '../../settings.js';

/** The browser's WebRTC, behind the device's microphone permission and its link to the relay. */
export function createDeviceWebRtc(relayPort, permissions) {
  const webRtc = createBrowserWebRtc();
  const urls = [`turn:${LOOPBACK_HOST}:${relayPort}?transport=udp`];
  return {
    ...webRtc,

    createPeerConnection: (configuration) =>
      webRtc.createPeerConnection({
        ...configuration,
        iceServers: configuration.iceServers.map((iceServer) => ({ ...iceServer, urls })),
      }),

    async openMicrophone() {
      if ((await permissions.requestPermission('microphone')) !== 'granted') {
        throw new FivelineError(ERROR_CODES.microphoneDenied, 'The microphone is denied.');
      }
      return webRtc.openMicrophone();
    },
  };
}
