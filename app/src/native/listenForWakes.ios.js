import { addNotificationReceivedListener } from 'expo-notifications';

import { parsePushPayload } from './parsePushPayload';

/**
 * Runs `handler` for each push that arrives in the foreground, where iOS shows no alert because the
 * app sets no notification handler. At other times iOS shows the alert and runs no JavaScript.
 */
export function listenForWakes(handler) {
  addNotificationReceivedListener(({ request }) => {
    const payload = parsePushPayload(request.trigger?.payload);
    if (payload) handler(payload);
  });
}
