import { sessionStarted } from '../identity/identitySlice';
import { retryWhileOnline } from '../retryWhileOnline';

export function addPushListeners(startListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: (action, listenerApi) => {
      const { cancelActiveListeners, extra: services } = listenerApi;
      cancelActiveListeners();
      return retryWhileOnline('refreshPushToken', listenerApi, services.pushTokens.refreshToken);
    },
  });
}
