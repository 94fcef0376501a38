import { ROOM_END_REASONS } from '@fiveline/contract/fields.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getCallStatusText } from '../presentation/callText.js';
import { applyCallEvent, CALL_EVENT_TYPES, createRingingCall } from './callState.js';

const STATES = ['ringing', 'connecting', 'connected', 'ended'];
const EVENTS_BY_STATE = {
  ringing: [],
  connecting: [{ type: 'accepted' }],
  connected: [{ type: 'accepted' }, { type: 'audioConnected', timestamp: 1_000 }],
};

function createCall(state, direction = 'outgoing') {
  const call = createRingingCall({ roomId: 'room', direction, peerNumber: '22222' });
  return EVENTS_BY_STATE[state].reduce(applyCallEvent, call);
}

test.each([
  ['ringing', 'outgoing', { type: 'endedByUser' }, 'cancelled'],
  ['ringing', 'incoming', { type: 'endedByUser' }, 'declined'],
  ['connecting', 'incoming', { type: 'endedByUser' }, 'hangUp'],
  ['ringing', 'outgoing', { type: 'endedRemotely', endReason: 'busy' }, 'busy'],
  ['ringing', 'incoming', { type: 'endedRemotely', endReason: 'busy' }, 'cancelled'],
  ['ringing', 'incoming', { type: 'endedRemotely', endReason: 'noAnswer' }, 'noAnswer'],
  ['connecting', 'incoming', { type: 'endedRemotely', endReason: 'cancelled' }, 'hangUp'],
  ['connected', 'outgoing', { type: 'endedRemotely', endReason: 'failed' }, 'connectionLost'],
  ['ringing', 'incoming', { type: 'dataChannelClosed' }, 'cancelled'],
  ['connected', 'outgoing', { type: 'dataChannelClosed' }, 'hangUp'],
  ['connecting', 'outgoing', { type: 'failed' }, 'failed'],
])('a %s %s call ends on %o with %s', (state, direction, event, endReason) => {
  const call = applyCallEvent(createCall(state, direction), event);

  expect(call).toMatchObject({ state: 'ended', endReason });
});

test.each([
  ['connecting', 'ringTimeout'],
  ['connected', 'connectTimeout'],
  ['connected', 'reconnectTimeout'],
  ['connected', 'accepted'],
  ['ringing', 'audioConnected'],
  ['ringing', 'connectionInterrupted'],
  ['ringing', 'dataChannelClosed'],
])('a %s outgoing call ignores %s', (state, type) => {
  const call = createCall(state);

  expect(applyCallEvent(call, { type })).toBe(call);
});

describe('after any sequence of events', () => {
  const eventArbitrary = fc.record({
    // Repeating the events that advance a call lets sequences reach its later states.
    type: fc.oneof(
      { weight: 1, arbitrary: fc.constantFrom(...CALL_EVENT_TYPES) },
      {
        weight: 3,
        arbitrary: fc.constantFrom(
          'accepted',
          'audioConnected',
          'connectionInterrupted',
          'keysDerived',
        ),
      },
    ),
    endReason: fc.constantFrom(...ROOM_END_REASONS),
    isMuted: fc.boolean(),
    timestamp: fc.nat(),
    verificationCode: fc.string(),
  });

  function assertEachTransition(assertTransition) {
    const directionArbitrary = fc.constantFrom('incoming', 'outgoing');
    const eventsArbitrary = fc.array(eventArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.property(directionArbitrary, eventsArbitrary, (direction, events) => {
      let call = createCall('ringing', direction);
      for (const event of events) {
        const nextCall = applyCallEvent(Object.freeze(call), event);
        assertTransition(call, nextCall);
        call = nextCall;
      }
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
  }

  test('the state never moves backwards', () => {
    assertEachTransition((call, nextCall) => {
      expect(STATES.indexOf(nextCall.state)).toBeGreaterThanOrEqual(STATES.indexOf(call.state));
    });
  });

  test('an ended call never changes', () => {
    assertEachTransition((call, nextCall) => {
      expect(call.state !== 'ended' || nextCall === call).toBe(true);
    });
  });

  test('the verification code and the start time never change once set', () => {
    assertEachTransition((call, nextCall) => {
      expect(nextCall.verificationCode).toBe(call.verificationCode ?? nextCall.verificationCode);
      expect(nextCall.connectedAt).toBe(call.connectedAt ?? nextCall.connectedAt);
    });
  });

  test('only an ended call has an end reason, and only a connected one reconnects', () => {
    assertEachTransition((call, { state, endReason, isReconnecting }) => {
      expect(endReason !== null).toBe(state === 'ended');
      expect(!isReconnecting || state === 'connected').toBe(true);
    });
  });

  test('the call has a status text', () => {
    assertEachTransition((call, nextCall) => {
      expect(getCallStatusText(nextCall)).toBeTypeOf('string');
    });
  });
});
