import { waitFor } from '@testing-library/react-native';

import { dialPhone, waitForCallState } from '../../../test/calls';
import { createTestSystem } from '../../../test/createTestSystem';
import { selectCall } from '../call/callSlice';
import { endCall } from '../call/callThunks';
import { selectRequestedScreen } from '../device/deviceSlice';

const UNKNOWN_ROOM_ID = '3b241101-e2bb-4255-8caf-4136c566a962';

let system;
let caller;
let callee;

beforeEach(async () => {
  system = await createTestSystem();
  caller = await system.startPhone();
  callee = await system.startPhone();
});

function getStoredPushToken(phone) {
  return system.server.numbers.get(phone.number).pushToken;
}

describe('the push token', () => {
  test('is uploaded after registration', async () => {
    await waitFor(() => expect(getStoredPushToken(callee)).toBe(callee.controls.getPushToken()));
  });

  test('is uploaded again after a failed upload', async () => {
    const phone = await system.startPhone({
      prepare: ({ network }) => network.failNext('updatePushToken'),
    });

    await waitFor(() => expect(getStoredPushToken(phone)).toBe(phone.controls.getPushToken()));
  });

  test('is uploaded again when the system replaces it', async () => {
    callee.controls.setPushToken('replaced-token');

    await waitFor(() => expect(getStoredPushToken(callee)).toBe('replaced-token'));
  });
});

describe('a call to a closed app', () => {
  let roomId;

  beforeEach(async () => {
    callee.kill();
    roomId = await dialPhone(caller, callee);
  });

  function launchCallee(options) {
    return system.launchPhone({
      disk: callee.controls.disk,
      prepare: ({ controls }) => controls.setPermission('notifications', 'granted'),
      ...options,
    });
  }

  async function ringByWake() {
    const phone = launchCallee({ appState: 'background' });
    const wake = phone.controls.fireWake({ type: 'call', roomId });
    await waitFor(() => expect(phone.controls.getNotifications().incomingCall).not.toBeNull());
    return { phone, wake };
  }

  test("rings with a notification that shows the caller's number", async () => {
    const { phone } = await ringByWake();

    expect(phone.controls.getNotifications().incomingCall).toEqual({
      roomId,
      peerName: caller.number,
    });
  });

  test('stops ringing when the caller gives up', async () => {
    const { phone, wake } = await ringByWake();

    caller.store.dispatch(endCall());
    await wake;

    expect(phone.controls.getNotifications().incomingCall).toBeNull();
  });

  test('does not ring if the wake arrives after the call has ended', async () => {
    caller.store.dispatch(endCall());
    await caller.services.callEngine.waitUntilIdle();
    const phone = launchCallee({ appState: 'background' });

    await phone.controls.fireWake({ type: 'call', roomId });

    expect(phone.services.callEngine.getCall()).toBeNull();
  });

  test("is declined by the notification's Decline button", async () => {
    const { phone } = await ringByWake();

    await phone.controls.pressNotificationAction({ type: 'decline', roomId });

    await waitFor(() => expect(caller.select(selectCall).endReason).toBe('declined'));
  });

  test('connects when Accept launches the app', async () => {
    const phone = launchCallee({ launchAction: { type: 'accept', roomId } });

    await waitForCallState(phone, 'connected');
  });
});

test('a call push leaves the listeners of an open app running', async () => {
  const listenForCalls = jest.spyOn(callee.services.callEngine, 'listenForCalls');

  await callee.controls.fireWake({ type: 'call', roomId: UNKNOWN_ROOM_ID });

  expect(listenForCalls).not.toHaveBeenCalled();
});

describe('a message push', () => {
  test('shows a notification in the background', async () => {
    callee.controls.setAppState('background');

    await callee.controls.fireWake({ type: 'message' });

    expect(callee.controls.getNotifications().hasNewMessage).toBe(true);
  });

  test('shows no notification in the foreground', async () => {
    await callee.controls.fireWake({ type: 'message' });

    expect(callee.controls.getNotifications().hasNewMessage).toBe(false);
  });

  test('opens the inbox when it is tapped', async () => {
    await callee.controls.pressNotificationAction({ type: 'openMessages' });

    expect(callee.select(selectRequestedScreen)).toBe('Messages');
  });
});
