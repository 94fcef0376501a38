import {
  channelModule,
  createPermissionResponse,
  notificationPermissionsModule,
} from './test/expoModules';
import { notifyKitModule, setAppState } from './test/reactNativeModules';

import { logError } from '@fiveline/client/logError.js';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import notifee from 'react-native-notify-kit';

import { createNotifications } from './notifications';
import { ROOM_ID } from './test/roomId';

const CALL = { roomId: ROOM_ID, peerName: '48213' };
const SERVICE_TYPE = { microphone: 128, shortService: 2_048 };
const EVENT_TYPE = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
const RINGTONE_USAGE = 6;

const registerForegroundService = jest.spyOn(notifee, 'registerForegroundService');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
let notifications;

const listDisplayed = () => notifyKitModule.displayNotification.mock.calls.flat();
const findDisplayed = (id) => listDisplayed().find((notification) => notification.id === id);
const listCancelledIds = () =>
  notifyKitModule.cancelAllNotificationsWithIds.mock.calls.flatMap(([ids]) => ids);
const listServiceTypes = () =>
  listDisplayed().flatMap(({ android }) => android.foregroundServiceTypes ?? []);

function runServiceTask() {
  const [runTask] = registerForegroundService.mock.lastCall;
  return runTask();
}

function refuseServiceStarts() {
  notifyKitModule.displayNotification.mockImplementation(async ({ android }) => {
    if (android.asForegroundService) throw new Error('ForegroundServiceStartNotAllowedException');
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifyKitModule.displayNotification.mockResolvedValue(null);
  notificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
    createPermissionResponse('granted'),
  );
  setAppState('background');
  notifications = createNotifications();
});

describe('an incoming call', () => {
  test('rings full screen with the caller, for at most the ring timeout', async () => {
    await notifications.showIncomingCall(CALL);

    expect(findDisplayed('incoming-call')).toMatchObject({
      title: '48213',
      android: {
        category: 'call',
        fullScreenAction: { launchActivity: 'default' },
        loopSound: true,
        timeoutAfter: 45_000,
      },
    });
  });

  test('plays the bundled ringtone at the ringtone volume', async () => {
    await notifications.showIncomingCall(CALL);

    expect(channelModule.setNotificationChannelAsync).toHaveBeenCalledWith(
      findDisplayed('incoming-call').android.channelId,
      expect.objectContaining({
        sound: 'incallmanager_ringtone',
        audioAttributes: { usage: RINGTONE_USAGE },
      }),
    );
  });

  test('opens the app for Accept, and not for Decline', async () => {
    await notifications.showIncomingCall(CALL);

    expect(findDisplayed('incoming-call').android.actions).toEqual([
      { title: 'Decline', pressAction: { id: 'decline' } },
      { title: 'Accept', pressAction: { id: 'accept', launchActivity: 'default' } },
    ]);
  });

  test('keeps the process running without the microphone', async () => {
    await notifications.showIncomingCall(CALL);

    expect(listServiceTypes()).toEqual([SERVICE_TYPE.shortService]);
  });

  test('rings even if Android refuses the service', async () => {
    refuseServiceStarts();

    await notifications.showIncomingCall(CALL);

    expect(findDisplayed('incoming-call')).toBeDefined();
    expect(logError).toHaveBeenCalledWith('startRingingService', expect.any(Error));
  });

  test('is cancelled only after it has been displayed', async () => {
    await Promise.all([notifications.showIncomingCall(CALL), notifications.clearCall()]);

    const { displayNotification, cancelAllNotificationsWithIds } = notifyKitModule;
    expect(cancelAllNotificationsWithIds.mock.invocationCallOrder[0]).toBeGreaterThan(
      displayNotification.mock.invocationCallOrder.at(-1),
    );
  });
});

describe('an ongoing call', () => {
  test('stops the ringing and changes the running service to the microphone', async () => {
    await notifications.showIncomingCall(CALL);
    setAppState('active');

    await notifications.showOngoingCall(CALL);

    expect(listCancelledIds()).toEqual(['incoming-call']);
    expect(listServiceTypes()).toEqual([SERVICE_TYPE.shortService, SERVICE_TYPE.microphone]);
    expect(notifyKitModule.stopForegroundService).not.toHaveBeenCalled();
  });

  test('starts the microphone service only once the app is active', async () => {
    await notifications.showOngoingCall(CALL);
    const backgroundServiceTypes = listServiceTypes();

    setAppState('active');

    await waitFor(() => expect(listServiceTypes()).toEqual([SERVICE_TYPE.microphone]));
    expect(backgroundServiceTypes).toEqual([]);
  });

  test('starts no service for a call that ended before the app became active', async () => {
    await notifications.showOngoingCall(CALL);
    await notifications.clearCall();

    setAppState('active');
    await notifications.clearMessages();

    expect(listServiceTypes()).toEqual([]);
  });
});

describe('clearCall', () => {
  test('stops the ringing and the service', async () => {
    await notifications.showIncomingCall(CALL);

    await notifications.clearCall();

    expect(listCancelledIds()).toEqual(['incoming-call']);
    expect(notifyKitModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('does not stop a service that never started', async () => {
    refuseServiceStarts();
    await notifications.showIncomingCall(CALL);

    await notifications.clearCall();

    expect(notifyKitModule.stopForegroundService).not.toHaveBeenCalled();
  });

  test("is what finishes the service's task", async () => {
    const events = [];
    await notifications.showIncomingCall(CALL);
    const task = runServiceTask().then(() => events.push('finished'));
    await notifications.showOngoingCall(CALL);

    events.push('cleared');
    await Promise.all([notifications.clearCall(), task]);

    expect(events).toEqual(['cleared', 'finished']);
  });

  test('finishes a task that the library starts late', async () => {
    await notifications.showIncomingCall(CALL);
    await notifications.clearCall();

    await expect(runServiceTask()).resolves.toBeUndefined();
  });
});

test('shows a message notification with no sender, and withdraws it', async () => {
  await notifications.showNewMessage();
  await notifications.clearMessages();

  expect(listDisplayed()).toMatchObject([{ id: 'message', title: 'New message', data: {} }]);
  expect(listCancelledIds()).toEqual(['message']);
});

test.each(['showIncomingCall', 'showNewMessage'])(
  '%s displays nothing without the permission',
  async (methodName) => {
    notificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
      createPermissionResponse('denied'),
    );

    await notifications[methodName](CALL);

    expect(listDisplayed()).toEqual([]);
  },
);

describe('onAction', () => {
  const handler = jest.fn();

  async function createEvent(type, selectPressAction) {
    await notifications.showIncomingCall(CALL);
    const notification = findDisplayed('incoming-call');
    return {
      type,
      detail: { notification, pressAction: selectPressAction?.(notification.android) },
    };
  }

  function runBackgroundEvent(event) {
    const [handleEvent] = onBackgroundEvent.mock.lastCall;
    return handleEvent(event);
  }

  beforeEach(() => notifications.onAction(handler));

  test('reports a press in the foreground', async () => {
    const event = await createEvent(EVENT_TYPE.press, ({ pressAction }) => pressAction);

    DeviceEventEmitter.emit('app.notifee.notification-event', event);

    expect(handler).toHaveBeenCalledWith({ type: 'openCall', roomId: ROOM_ID });
  });

  test('reports a button in the background', async () => {
    const event = await createEvent(
      EVENT_TYPE.actionPress,
      ({ actions }) => actions[0].pressAction,
    );

    await runBackgroundEvent(event);

    expect(handler.mock.calls).toEqual([[{ type: 'decline', roomId: ROOM_ID }]]);
  });

  test.each(['dismissed', 'delivered'])('ignores the event %s', async (eventName) => {
    await runBackgroundEvent(await createEvent(EVENT_TYPE[eventName]));

    expect(handler).not.toHaveBeenCalled();
  });
});
