// expo-notifications receives pushes and creates the channels, since only it can give one the
// ringtone volume. react-native-notify-kit displays, since only it has full-screen intents and a
// foreground service. It declares no FCM service, so the two do not compete for messages.

import { logError } from '@fiveline/client/logError.js';
import { setNotificationChannelAsync } from 'expo-notifications';
import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType, EventType } from 'react-native-notify-kit';

import { createTaskQueue } from '../services/createTaskQueue';
import {
  CHANNEL_BY_ID,
  INCOMING_CALL_ID,
  MESSAGE_ID,
  createCallServiceNotification,
  createIncomingCallNotification,
  createMessageNotification,
} from './androidNotificationContent';
import { permissions } from './permissions';

const { FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_SHORT_SERVICE } =
  AndroidForegroundServiceType;

async function displayNotification(notification) {
  const { channelId } = notification.android;
  await setNotificationChannelAsync(channelId, CHANNEL_BY_ID[channelId]);
  await notifee.displayNotification(notification);
}

async function isDisplayPermitted() {
  return (await permissions.getStatus('notifications')) === 'granted';
}

/** The foreground service keeps the process, its network access and its timers running. */
function createCallService() {
  let isRunning = false;
  const taskResolvers = [];

  // The library can start this task before `startService` resolves, or after `stopService`.
  notifee.registerForegroundService(async () => {
    if (isRunning) await new Promise((resolve) => taskResolvers.push(resolve));
  });

  return {
    async startService(options) {
      const wasRunning = isRunning;
      isRunning = true;
      try {
        await displayNotification(createCallServiceNotification(options));
      } catch (error) {
        isRunning = wasRunning;
        throw error;
      }
    },

    async stopService() {
      // Stopping a service that is not running starts it, which in the background can crash the app.
      if (!isRunning) return;
      isRunning = false;
      taskResolvers.splice(0).forEach((resolve) => resolve());
      await notifee.stopForegroundService();
    },
  };
}

/** @returns {import('../services/adapters').Notifications} */
export function createNotifications() {
  // The library runs its operations on a thread pool, where a cancel could overtake a display.
  const enqueueTask = createTaskQueue();
  const { startService, stopService } = createCallService();
  let pendingMicrophoneRoomId = null;

  // From Android 14, starting a microphone service in the background crashes the app.
  async function startMicrophoneServiceIfActive() {
    if (pendingMicrophoneRoomId === null || AppState.currentState !== 'active') return;
    const roomId = pendingMicrophoneRoomId;
    await startService({ roomId, serviceType: FOREGROUND_SERVICE_TYPE_MICROPHONE });
    pendingMicrophoneRoomId = null;
  }

  AppState.addEventListener('change', () => {
    enqueueTask(startMicrophoneServiceIfActive).catch((error) =>
      logError('startMicrophoneService', error),
    );
  });

  async function showIncomingCall({ roomId, peerName }) {
    if (!(await isDisplayPermitted())) return;
    await displayNotification(createIncomingCallNotification({ roomId, peerName }));
    // Android allows this only for some seconds after a push. The phone rings either way.
    await startService({
      roomId,
      serviceType: FOREGROUND_SERVICE_TYPE_SHORT_SERVICE,
      isDeferred: true,
    }).catch((error) => logError('startRingingService', error));
  }

  async function showOngoingCall({ roomId }) {
    pendingMicrophoneRoomId = roomId;
    await notifee.cancelDisplayedNotification(INCOMING_CALL_ID);
    await startMicrophoneServiceIfActive();
  }

  async function clearCall() {
    pendingMicrophoneRoomId = null;
    await Promise.all([notifee.cancelDisplayedNotification(INCOMING_CALL_ID), stopService()]);
  }

  async function showNewMessage() {
    if (await isDisplayPermitted()) await displayNotification(createMessageNotification());
  }

  return {
    showIncomingCall: (call) => enqueueTask(() => showIncomingCall(call)),
    showOngoingCall: (call) => enqueueTask(() => showOngoingCall(call)),
    clearCall: () => enqueueTask(clearCall),
    showNewMessage: () => enqueueTask(showNewMessage),
    clearMessages: () => enqueueTask(() => notifee.cancelDisplayedNotification(MESSAGE_ID)),

    // The library queues the press that launches the app until one of these is registered.
    onAction(handler) {
      async function handleEvent({ type, detail: { notification, pressAction } }) {
        if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
        await handler({ type: pressAction.id, roomId: notification.data?.roomId });
      }
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
  };
}
