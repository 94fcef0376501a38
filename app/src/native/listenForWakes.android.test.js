import { taskManagerModule } from './test/expoModules';

import { waitFor } from '@testing-library/react-native';

import { listenForWakes } from './listenForWakes';
import { deliverFcmMessage } from './test/deliverFcmMessage';
import { ROOM_ID } from './test/roomId';

function waitForTaskFinish() {
  return waitFor(() => expect(taskManagerModule.notifyTaskFinishedAsync).toHaveBeenCalled());
}

beforeEach(() => jest.clearAllMocks());

test('passes the payload of an FCM message to the handler', async () => {
  const handler = jest.fn();
  listenForWakes(handler);

  deliverFcmMessage({ type: 'call', roomId: ROOM_ID });

  await waitForTaskFinish();
  expect(handler.mock.calls).toEqual([[{ type: 'call', roomId: ROOM_ID }]]);
});

test('keeps the background task running until the handler resolves', async () => {
  let finishCountInHandler;
  listenForWakes(async () => {
    await new Promise(setImmediate);
    finishCountInHandler = taskManagerModule.notifyTaskFinishedAsync.mock.calls.length;
  });

  deliverFcmMessage({ type: 'message' });

  await waitForTaskFinish();
  expect(finishCountInHandler).toBe(0);
});

test('ignores an unknown message', async () => {
  const handler = jest.fn();
  listenForWakes(handler);

  deliverFcmMessage({ type: 'advert' });

  await waitForTaskFinish();
  expect(handler).not.toHaveBeenCalled();
});
