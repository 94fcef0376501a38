// A push's collapse id becomes its identifier. The local notifications use the same identifiers, so
// each replaces the server's alert instead of doubling it, and one call withdraws either.

import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { createTaskQueue } from '../services/createTaskQueue';
import { parsePushPayload } from './parsePushPayload';

const CALL_IDENTIFIER = 'call';
const MESSAGE_IDENTIFIER = 'message';

function toAction({ notification: { request } }) {
  // `content.data` is empty for a push that did not come through Expo's service.
  const payload = parsePushPayload(request.trigger?.payload ?? request.content.data);
  if (!payload) return null;
  return payload.type === 'call'
    ? { type: 'openCall', roomId: payload.roomId }
    : { type: 'openMessages' };
}

/** @returns {import('../services/adapters').Notifications} */
export function createNotifications() {
  const enqueueTask = createTaskQueue();

  async function showAlert(identifier, content) {
    await enqueueTask(() => scheduleNotificationAsync({ identifier, content, trigger: null }));
  }

  const dismissAlert = (identifier) => enqueueTask(() => dismissNotificationAsync(identifier));

  return {
    // It names no caller, because a suspended app cannot withdraw it when the call ends.
    showIncomingCall: ({ roomId }) =>
      showAlert(CALL_IDENTIFIER, {
        body: 'Incoming call',
        sound: 'ringtone.wav',
        interruptionLevel: 'timeSensitive',
        data: { type: 'call', roomId },
      }),
    // The audio background mode keeps a call running, with no notification.
    showOngoingCall: () => dismissAlert(CALL_IDENTIFIER),
    clearCall: () => dismissAlert(CALL_IDENTIFIER),

    showNewMessage: () =>
      showAlert(MESSAGE_IDENTIFIER, {
        body: 'New message',
        sound: true,
        data: { type: 'message' },
      }),
    clearMessages: () => dismissAlert(MESSAGE_IDENTIFIER),

    onAction(handler) {
      function handleResponse(response) {
        clearLastNotificationResponse();
        const action = toAction(response);
        if (action) handler(action);
      }
      addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) Promise.resolve(launchResponse).then(handleResponse);
    },
  };
}
