// The channels and notifications on Android. The id of a press action is a `NotificationAction` type.

import { colors } from '@fiveline/client/presentation/colors.js';
import { RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { AndroidAudioUsage, AndroidImportance as ChannelImportance } from 'expo-notifications';
import {
  AndroidCategory,
  AndroidForegroundServiceBehavior,
  AndroidImportance,
  AndroidVisibility,
} from 'react-native-notify-kit';

export const INCOMING_CALL_ID = 'incoming-call';
const CALL_SERVICE_ID = 'call-service';
export const MESSAGE_ID = 'message';

const RINGTONE_RESOURCE = 'incallmanager_ringtone';

/** In the format of expo-notifications. A notification and its channel share an id. */
export const CHANNEL_BY_ID = {
  [INCOMING_CALL_ID]: {
    name: 'Incoming calls',
    importance: ChannelImportance.HIGH,
    sound: RINGTONE_RESOURCE,
    audioAttributes: { usage: AndroidAudioUsage.NOTIFICATION_RINGTONE },
    enableVibrate: true,
    vibrationPattern: [0, 1_000, 2_000],
    showBadge: false,
  },
  [CALL_SERVICE_ID]: {
    name: 'Call in progress',
    importance: ChannelImportance.LOW,
    showBadge: false,
  },
  [MESSAGE_ID]: { name: 'Messages', importance: ChannelImportance.HIGH, enableVibrate: true },
};

function createLaunchAction(id) {
  return { id, launchActivity: 'default' };
}

function createNotification(id, content, androidOptions) {
  return {
    id,
    ...content,
    android: {
      channelId: id,
      smallIcon: 'notification_icon',
      color: colors.accent,
      localOnly: true,
      ...androidOptions,
    },
  };
}

export function createIncomingCallNotification({ roomId, peerName }) {
  const content = { title: peerName, body: 'Incoming call', data: { roomId } };
  return createNotification(INCOMING_CALL_ID, content, {
    category: AndroidCategory.CALL,
    visibility: AndroidVisibility.PUBLIC,
    // Android 7 has no channels, and reads these two from the notification.
    importance: AndroidImportance.HIGH,
    sound: RINGTONE_RESOURCE,
    ongoing: true,
    loopSound: true,
    lightUpScreen: true,
    // The system stops the ringing even if the app's process dies.
    timeoutAfter: RING_TIMEOUT_MS,
    fullScreenAction: createLaunchAction('openCall'),
    pressAction: createLaunchAction('openCall'),
    actions: [
      { title: 'Decline', pressAction: { id: 'decline' } },
      { title: 'Accept', pressAction: createLaunchAction('accept') },
    ],
  });
}

/**
 * Its text suits a ringing call and a connected one: when the user swipes it away, the library
 * posts the service's first notification again.
 */
export function createCallServiceNotification({ roomId, serviceType, isDeferred }) {
  const content = { title: 'Fiveline call', body: 'Tap to open the call', data: { roomId } };
  return createNotification(CALL_SERVICE_ID, content, {
    asForegroundService: true,
    foregroundServiceTypes: [serviceType],
    foregroundServiceBehavior: isDeferred
      ? AndroidForegroundServiceBehavior.DEFERRED
      : AndroidForegroundServiceBehavior.IMMEDIATE,
    visibility: AndroidVisibility.PUBLIC,
    importance: AndroidImportance.LOW,
    autoCancel: false,
    pressAction: createLaunchAction('openCall'),
    actions: [{ title: 'End call', pressAction: { id: 'hangUp' } }],
  });
}

export function createMessageNotification() {
  return createNotification(
    MESSAGE_ID,
    { title: 'New message' },
    { category: AndroidCategory.MESSAGE, pressAction: createLaunchAction('openMessages') },
  );
}
