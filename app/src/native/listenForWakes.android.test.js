import { backgroundTasksModule, taskManagerModule } from './test/expoModules';

import { waitFor } from '@testing-library/react-native';

import { listenForWakes } from './listenForWakes';
import { ROOM_ID } from './test/roomId';

/** Runs the registered task as expo-notifications does for a data-only FCM message. */
function deliverMessage(data) {
  const [taskName] = backgroundTasksModule.registerTaskAsync.mock.lastCall;
  taskManagerModule.emit(taskManagerModule.EVENT_NAME, {
    data: { data: { dataString: null, ...data }, notification: null, priority: 1 },
    error: null,
    executionInfo: { eventId: 'event-id', taskName },
  });
}

function waitForTaskFinish() {
  return waitFor(() => expect(taskManagerModule.notifyTaskFinishedAsync).toHaveBeenCalled());
}

beforeEach(() => jest.clearAllMocks());

test('passes the payload of an FCM message to the handler', async () => {
  const handler = jest.fn();
  listenForWakes(handler);

  deliverMessage({ type: 'call', roomId: ROOM_ID });

  await waitForTaskFinish();
  expect(handler.mock.calls).toEqual([[{ type: 'call', roomId: ROOM_ID }]]);
});

test('keeps the background task running until the handler resolves', async () => {
  let finishCountInHandler;
  listenForWakes(async () => {
    await new Promise(setImmediate);
    finishCountInHandler = taskManagerModule.notifyTaskFinishedAsync.mock.calls.length;
  });

  deliverMessage({ type: 'message' });

  await waitForTaskFinish();
  expect(finishCountInHandler).toBe(0);
});

test('ignores an unknown message', async () => {
  const handler = jest.fn();
  listenForWakes(handler);

  deliverMessage({ type: 'advert' });

  await waitForTaskFinish();
  expect(handler).not.toHaveBeenCalled();
});
