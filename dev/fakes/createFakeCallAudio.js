import { createListenerSet } from './createListenerSet.js';

/** react-native-incall-manager. It makes no sound. */
export function createFakeCallAudio() {
  const routeListeners = createListenerSet();
  const state = {
    isRingtonePlaying: false,
    isRingbackPlaying: false,
    isSessionActive: false,
    isSpeakerOn: false,
  };
  let isHeadsetConnected = false;

  function getRoute() {
    if (state.isSpeakerOn) return 'speaker';
    return isHeadsetConnected ? 'headset' : 'earpiece';
  }

  function reportRoute() {
    if (state.isSessionActive) routeListeners.emit(getRoute());
  }

  function updateState(changes) {
    Object.assign(state, changes);
  }

  const callAudio = {
    startRingtone: () => updateState({ isRingtonePlaying: true }),
    stopRingtone: () => updateState({ isRingtonePlaying: false }),
    startSession() {
      updateState({ isSessionActive: true, isRingtonePlaying: false, isSpeakerOn: false });
      reportRoute();
    },
    stopSession: () =>
      updateState({ isSessionActive: false, isRingbackPlaying: false, isSpeakerOn: false }),
    startRingback: () => updateState({ isRingbackPlaying: state.isSessionActive }),
    stopRingback: () => updateState({ isRingbackPlaying: false }),
    setSpeakerOn(isSpeakerOn) {
      updateState({ isSpeakerOn });
      reportRoute();
    },
    subscribeToRoute: routeListeners.subscribe,
  };

  return {
    adapters: { callAudio },
    controls: {
      getCallAudio: () => ({ ...state, route: getRoute() }),
      setHeadsetConnected(isConnected) {
        isHeadsetConnected = isConnected;
        reportRoute();
      },
    },
  };
}
