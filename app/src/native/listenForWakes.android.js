import { logError } from '@fiveline/client/logError.js';
import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { parsePushPayload } from './parsePushPayload';

const WAKE_TASK_NAME = 'wake';

/**
 * Runs `handler` for each data-only FCM message, whether the app is open, in the background or
 * closed. While its promise is pending, JavaScript timers run and a headless runtime stays alive.
 */
export function listenForWakes(handler) {
  defineTask(WAKE_TASK_NAME, async ({ data: remoteMessage }) => {
    const payload = parsePushPayload(remoteMessage.data);
    if (payload) await handler(payload);
  });
  registerTaskAsync(WAKE_TASK_NAME).catch((error) => logError('registerWakeTask', error));
}
