import { createIosPush, notificationEmitterModule } from './test/expoModules';

import { listenForWakes } from './listenForWakes';
import { ROOM_ID } from './test/roomId';

const PAYLOAD = { type: 'call', roomId: ROOM_ID };

test('passes the payload of a push in the foreground to the handler', () => {
  const handler = jest.fn();
  listenForWakes(handler);

  notificationEmitterModule.emit('onDidReceiveNotification', createIosPush(PAYLOAD));

  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});

test("ignores the app's own local notification", () => {
  const handler = jest.fn();
  listenForWakes(handler);

  notificationEmitterModule.emit('onDidReceiveNotification', {
    request: { identifier: 'call', content: { data: PAYLOAD }, trigger: null },
  });

  expect(handler).not.toHaveBeenCalled();
});
