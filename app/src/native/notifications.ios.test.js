import {
  createIosPush,
  notificationEmitterModule,
  presenterModule,
  schedulerModule,
} from './test/expoModules';

import { waitFor } from '@testing-library/react-native';

import { createNotifications } from './notifications';
import { ROOM_ID } from './test/roomId';

const CALL = { roomId: ROOM_ID, peerName: '48213' };
const OPEN_CALL = { type: 'openCall', roomId: ROOM_ID };
const RESPONSE_EVENT = 'onDidReceiveNotificationResponse';

const notifications = createNotifications();

function listenForActions() {
  const handler = jest.fn();
  notifications.onAction(handler);
  return handler;
}

beforeEach(() => {
  jest.clearAllMocks();
  notificationEmitterModule.removeAllListeners(RESPONSE_EVENT);
});

test("rings with a time-sensitive alert that replaces the server's", async () => {
  await notifications.showIncomingCall(CALL);

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'call',
    expect.objectContaining({ sound: 'ringtone.wav', interruptionLevel: 'timeSensitive' }),
    null,
  );
});

test('names no caller in the alert', async () => {
  await notifications.showIncomingCall(CALL);

  const [, content] = schedulerModule.scheduleNotificationAsync.mock.lastCall;
  expect(JSON.stringify(content)).not.toContain(CALL.peerName);
});

test.each([
  ['showOngoingCall', 'call'],
  ['clearCall', 'call'],
  ['clearMessages', 'message'],
])('%s withdraws the %s alert', async (methodName, identifier) => {
  await notifications[methodName](CALL);

  expect(presenterModule.dismissNotificationAsync.mock.calls).toEqual([[identifier]]);
});

test.each([
  [{ type: 'call', roomId: ROOM_ID }, OPEN_CALL],
  [{ type: 'message' }, { type: 'openMessages' }],
])('reports a tap on the push %j', (payload, expectedAction) => {
  const handler = listenForActions();

  notificationEmitterModule.emit(RESPONSE_EVENT, { notification: createIosPush(payload) });

  expect(handler.mock.calls).toEqual([[expectedAction]]);
});

test.each([
  ['showIncomingCall', OPEN_CALL],
  ['showNewMessage', { type: 'openMessages' }],
])('reports a tap on the alert of %s', async (methodName, expectedAction) => {
  const handler = listenForActions();
  await notifications[methodName](CALL);
  const [identifier, content] = schedulerModule.scheduleNotificationAsync.mock.lastCall;

  notificationEmitterModule.emit(RESPONSE_EVENT, {
    notification: { request: { identifier, content, trigger: null } },
  });

  expect(handler.mock.calls).toEqual([[expectedAction]]);
});

test('reports and then forgets the tap that launched the app', async () => {
  notificationEmitterModule.getLastNotificationResponse.mockReturnValueOnce({
    notification: createIosPush({ type: 'call', roomId: ROOM_ID }),
  });

  const handler = listenForActions();

  await waitFor(() => expect(handler).toHaveBeenCalledWith(OPEN_CALL));
  expect(notificationEmitterModule.clearLastNotificationResponse).toHaveBeenCalled();
});
