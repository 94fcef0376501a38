import { createFailureSwitch } from './createFailureSwitch.js';
import { createListenerSet } from './createListenerSet.js';

/** The device's side of push. */
export function createFakePushGateway(platform, initialPushToken) {
  const tokenListeners = createListenerSet();
  const wakeListeners = createListenerSet();
  const registrationFailure = createFailureSwitch('The push registration failed.');
  let pushToken = initialPushToken;

  return {
    adapters: {
      pushGateway: {
        platform,
        async register() {
          registrationFailure.throwIfArmed();
          return pushToken;
        },
        onTokenChange(handler) {
          tokenListeners.subscribe(handler);
        },
        onWake(handler) {
          wakeListeners.subscribe(handler);
        },
      },
    },
    controls: {
      fireWake: wakeListeners.emit,
      failNextPushRegistration: registrationFailure.arm,
      getPushToken: () => pushToken,
      setPushToken(nextPushToken) {
        pushToken = nextPushToken;
        return tokenListeners.emit(pushToken);
      },
    },
  };
}
