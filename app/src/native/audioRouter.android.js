// On Android the library chooses the route, reports it, and applies proximity only to the earpiece.

import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const ROUTE_BY_DEVICE = {
  EARPIECE: 'earpiece',
  SPEAKER_PHONE: 'speaker',
  WIRED_HEADSET: 'headset',
  BLUETOOTH: 'headset',
};

export function createAudioRouter() {
  return {
    // `null` restores the default route. `false` would force the earpiece over a headset.
    setSpeakerOn: (isSpeakerOn) => InCallManager.setForceSpeakerphoneOn(isSpeakerOn || null),

    subscribeToRoute(listener) {
      const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', (event) => {
        const route = ROUTE_BY_DEVICE[event.selectedAudioDevice];
        if (route) listener(route);
      });
      return () => subscription.remove();
    },
  };
}
