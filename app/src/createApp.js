import { logError } from '@fiveline/client/logError.js';

import { createServices } from './services/createServices';
import { createAppStore } from './store';
import { audioRouteChanged, callChanged } from './store/call/callSlice';
import { refreshDeviceStatus, watchAppState, watchNetwork } from './store/device/deviceThunks';
import { identityEnded } from './store/identity/identitySlice';
import { loadIdentity } from './store/identity/identityThunks';
import {
  handleNotificationAction,
  handlePushTokenChange,
  handleWake,
} from './store/push/pushThunks';

/**
 * Builds and starts everything but the UI, so that a push can ring a closed app.
 *
 * @param {import('./services/adapters').Adapters} adapters
 */
export function createApp(adapters) {
  const services = createServices(adapters);
  const store = createAppStore(services);
  const { dispatch } = store;
  const { callAudio, callEngine, identity, notifications, pushGateway } = services;

  function createEventHandler(operation, createThunk) {
    return (event) => dispatch(createThunk(event)).catch((error) => logError(operation, error));
  }

  identity.subscribeToRelease((releaseCause) => dispatch(identityEnded(releaseCause)));
  callEngine.subscribe((call) => dispatch(callChanged(call)));
  callAudio.subscribeToRoute((audioRoute) => dispatch(audioRouteChanged(audioRoute)));
  dispatch(watchAppState());
  dispatch(watchNetwork());

  // A notification can outlast its call, if the app was closed in the meantime.
  notifications.clearCall().catch((error) => logError('clearCall', error));
  notifications.onAction(createEventHandler('handleNotificationAction', handleNotificationAction));
  pushGateway.onWake(createEventHandler('handleWake', handleWake));
  pushGateway.onTokenChange(createEventHandler('handlePushTokenChange', handlePushTokenChange));

  dispatch(refreshDeviceStatus()).catch((error) => logError('refreshDeviceStatus', error));
  dispatch(loadIdentity());

  return { services, store };
}
