import { sessionStarted } from '../identity/identitySlice';

export function addPushListeners(startListening) {
  startListening({
    actionCreator: sessionStarted,
    effect: (action, { extra: { pushTokens } }) => pushTokens.refreshToken(),
  });
}
