import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import InCallManager from 'react-native-incall-manager';

import { createAudioRouter } from './audioRouter';

/** Selects incallmanager_ringtone.mp3 or incallmanager_ringback.mp3 of assets/sounds/. */
const BUNDLED_SOUND = '_BUNDLE_';
const VIBRATION_MS = 1_000;
const VIBRATION_PAUSE_MS = 2_000;

// The library plays a pattern once, so this one lasts as long as a call can ring.
const VIBRATION_COUNT = Math.ceil(RING_TIMEOUT_MS / (VIBRATION_MS + VIBRATION_PAUSE_MS));
const VIBRATION_PATTERN = [
  0,
  ...Array(VIBRATION_COUNT).fill([VIBRATION_MS, VIBRATION_PAUSE_MS]).flat(),
];

/** @returns {import('../services/adapters').CallAudio} */
export function createCallAudio() {
  const router = createAudioRouter();

  return {
    startRingtone: () => InCallManager.startRingtone(BUNDLED_SOUND, VIBRATION_PATTERN),
    stopRingtone: () => InCallManager.stopRingtone(),

    startSession() {
      // On iOS, stopping the ringtone later would deactivate the call's audio session.
      InCallManager.stopRingtone();
      InCallManager.start({ media: 'audio' });
      router.setSpeakerOn(false);
    },
    stopSession: () => InCallManager.stop(),

    startRingback: () => InCallManager.startRingback(BUNDLED_SOUND),
    stopRingback: () => InCallManager.stopRingback(),

    setSpeakerOn: router.setSpeakerOn,
    subscribeToRoute: router.subscribeToRoute,
  };
}
