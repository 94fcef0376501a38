import { parsePushPayload } from './parsePushPayload';
import { ROOM_ID } from './test/roomId';

test.each([{ type: 'call', roomId: ROOM_ID }, { type: 'message' }])(
  'keeps only the known fields of a $type',
  (payload) => {
    expect(parsePushPayload({ ...payload, dataString: null })).toEqual(payload);
  },
);

test.each([
  undefined,
  null,
  'call',
  { type: 'advert' },
  { type: 'call' },
  { type: 'call', roomId: '../numbers/48213' },
])('refuses %j', (data) => {
  expect(parsePushPayload(data)).toBeNull();
});
