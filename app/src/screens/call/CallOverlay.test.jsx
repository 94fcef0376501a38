import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { dialPhone, waitForCallState } from '../../../test/calls';
import { renderApp } from '../../../test/renderApp';
import { findControl, pressControl } from '../../../test/controls';
import { NOTICE_TIMEOUT_MS } from '../../components/call/CallNoticeHost';
import { callChanged, selectCall } from '../../store/call/callSlice';
import { endCall } from '../../store/call/callThunks';
import { keyObserved } from '../../store/keys/keysSlice';
import { callEnded, selectEndedCallNotice } from '../../store/notices/noticesSlice';
import { selectPhonebookEntries } from '../../store/phonebook/phonebookSlice';

/** Renders 48271. `peer` is 73059. */
async function renderWithPeer() {
  const system = await renderApp();
  return { ...system, peer: await system.startPhone() };
}

async function ringRenderedPhone({ phone, peer }) {
  await act(() => dialPhone(peer, phone));
  await screen.findByText('Incoming call');
}

async function renderIncomingCall() {
  const system = await renderWithPeer();
  await ringRenderedPhone(system);
  return system;
}

async function renderConnectedCall() {
  const system = await renderIncomingCall();
  await pressControl('Accept');
  await screen.findByText('Connected');
  return system;
}

async function renderUnansweredCall(endReason = 'noAnswer') {
  const system = await renderWithPeer();
  const roomId = await act(() => dialPhone(system.phone, system.peer));
  await act(async () => system.server.calls.endRoom(roomId, endReason));
  return system;
}

function overrideCall(phone, changes) {
  return act(async () =>
    phone.store.dispatch(callChanged({ ...phone.select(selectCall), ...changes })),
  );
}

describe('an incoming call', () => {
  test("shows the caller's number and hides the screen below it", async () => {
    await renderIncomingCall();

    expect(screen.getByText('73059')).toBeOnTheScreen();
    expect(screen.queryByText('48271')).toBeNull();
  });

  test('is announced with the number digit by digit', async () => {
    await renderIncomingCall();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Incoming call 7 3 0 5 9',
    );
  });

  test('closes the open sheet', async () => {
    const system = await renderWithPeer();
    await pressControl('Reserve');

    await ringRenderedPhone(system);

    expect(screen.queryByText('Reserve this number')).toBeNull();
  });

  test('dismisses the keyboard', async () => {
    const system = await renderWithPeer();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await ringRenderedPhone(system);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('tells the caller when it is declined', async () => {
    const { peer } = await renderIncomingCall();

    await pressControl('Decline');

    await waitFor(() => expect(peer.select(selectCall).endReason).toBe('declined'));
  });

  test('keeps ringing, with a link to Settings, when the microphone is denied', async () => {
    const { phone } = await renderIncomingCall();
    phone.controls.setPermission('microphone', 'denied');

    await pressControl('Accept');

    expect(await findControl('Open Settings')).toBeOnTheScreen();
    expect(screen.getByText('Incoming call')).toBeOnTheScreen();
  });

  test('ends when the caller is blocked', async () => {
    const { phone } = await renderIncomingCall();

    await pressControl('Block');
    await pressControl('Block');

    await waitForCallState(phone, undefined);
    expect(phone.network.getRequests('blockNumber')).toEqual([{ number: '73059' }]);
  });

  test('can still be blocked when the caller hangs up and redials', async () => {
    const system = await renderIncomingCall();
    await pressControl('Block');
    await act(async () => system.peer.store.dispatch(endCall()));
    await act(() => dialPhone(system.peer, system.phone));
    await waitForCallState(system.phone, 'ringing');

    await pressControl('Block');

    await waitFor(() => expect(system.peer.select(selectCall).endReason).toBe('declined'));
    expect(system.phone.network.getRequests('blockNumber')).toEqual([{ number: '73059' }]);
  });

  test('keeps ringing when the block is cancelled', async () => {
    await renderIncomingCall();

    await pressControl('Block');
    await pressControl('Cancel');

    expect(screen.getByText('Incoming call')).toBeOnTheScreen();
  });

  test('offers to turn off web callers for a web caller', async () => {
    const { phone, server } = await renderIncomingCall();
    await overrideCall(phone, { peerNumber: 'web', peerPublicKey: null });

    await pressControl('Turn off web callers');
    await pressControl('Turn off');

    expect(server.numbers.get(phone.number).allowsWebCallers).toBe(false);
  });

  test("warns when the caller's key differs from the pinned key", async () => {
    const system = await renderWithPeer();
    const earlierKey = { number: '73059', publicKey: 'earlier key' };
    await act(async () => system.phone.store.dispatch(keyObserved(earlierKey)));

    await ringRenderedPhone(system);

    expect(screen.getByText("This number's key changed")).toBeOnTheScreen();
  });

  test('does not warn about a caller with no pinned key', async () => {
    await renderIncomingCall();

    expect(screen.queryByText("This number's key changed")).toBeNull();
  });
});

describe('a connected call', () => {
  test("shows the peer's verification code", async () => {
    const { peer } = await renderConnectedCall();

    const { verificationCode } = peer.select(selectCall);

    expect(screen.getByLabelText([...verificationCode].join(' '))).toBeOnTheScreen();
  });

  test('counts from the moment it connected', async () => {
    const { phone } = await renderConnectedCall();

    await overrideCall(phone, { connectedAt: Date.now() - 3_600_000 });

    expect(screen.getByRole('timer')).toHaveTextContent(/^1:00:\d\d$/);
  });

  test('mutes the microphone', async () => {
    const { phone } = await renderConnectedCall();

    await pressControl('Mute');

    expect(phone.select(selectCall).isMuted).toBe(true);
    expect(await findControl('Mute')).toBeChecked();
  });

  test('turns the speaker on', async () => {
    const { phone } = await renderConnectedCall();

    await pressControl('Speaker');

    expect(phone.controls.getCallAudio().route).toBe('speaker');
    expect(await findControl('Speaker')).toBeChecked();
  });

  test('says when the audio is on a headset', async () => {
    const { phone } = await renderConnectedCall();

    await act(async () => phone.controls.setHeadsetConnected(true));

    expect(await findControl('Headset')).toBeOnTheScreen();
  });

  test('announces that it is reconnecting', async () => {
    const { phone } = await renderConnectedCall();

    await overrideCall(phone, { isReconnecting: true });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Reconnecting…');
  });

  test('keeps its timer in view on other screens while minimised', async () => {
    await renderConnectedCall();

    await pressControl('Minimise');
    await pressControl('Dial pad');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(await findControl('Paste')).toBeOnTheScreen();
  });

  test('returns to full screen from its bar', async () => {
    await renderConnectedCall();
    await pressControl('Minimise');

    await pressControl('Return to call');

    expect(await findControl('End')).toBeOnTheScreen();
  });
});

describe('after a call', () => {
  afterEach(() => jest.useRealTimers());

  test("the previous screen returns without the peer's number", async () => {
    await renderConnectedCall();

    await pressControl('End');

    expect(await screen.findByText('48271')).toBeOnTheScreen();
    expect(screen.queryByText(/73059/, { includeHiddenElements: true })).toBeNull();
  });

  test('the notice can block the peer', async () => {
    const { phone } = await renderConnectedCall();
    await pressControl('End');

    await pressControl('Block');
    await pressControl('Block');

    await waitFor(() => expect(screen.queryByText('Call ended')).toBeNull());
    expect(phone.network.getRequests('blockNumber')).toEqual([{ number: '73059' }]);
  });

  test("the notice can save the peer's number", async () => {
    const { phone } = await renderConnectedCall();
    await pressControl('End');

    await pressControl('Save number');

    await waitFor(() => expect(screen.queryByText('Save number')).toBeNull());
    expect(phone.select(selectPhonebookEntries)).toMatchObject([{ number: '73059' }]);
  });

  test('the notice gives way to a number entered on the Dial pad', async () => {
    await renderUnansweredCall();
    await findControl('Dismiss');
    await pressControl('Dial pad');
    await findControl('Call again');

    await pressControl('7');

    expect(screen.getByLabelText('Number: 7')).toBeOnTheScreen();
    expect(screen.queryByText('Call again')).toBeNull();
  });

  test('a call that failed verification is not labelled as encrypted', async () => {
    const { phone } = await renderConnectedCall();

    await overrideCall(phone, { state: 'ended', endReason: 'verificationFailed' });

    expect(screen.getByText("Couldn't secure the call")).toBeOnTheScreen();
    expect(screen.queryByText('End-to-end encrypted')).toBeNull();
  });

  test.each([
    ['noAnswer', 'No answer'],
    ['busy', 'Busy'],
    ['declined', 'Call declined'],
  ])('the call screen explains the end reason %s', async (endReason, expectedText) => {
    await renderUnansweredCall(endReason);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('"Call again" calls the unanswered number', async () => {
    const { phone } = await renderUnansweredCall();

    await pressControl('Call again');

    expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
    expect(phone.select(selectCall).peerNumber).toBe('73059');
  });

  test('"Send a message" opens Compose addressed to the unanswered number', async () => {
    await renderUnansweredCall();

    await pressControl('Send a message');

    expect(await screen.findByDisplayValue('73059')).toBeOnTheScreen();
  });

  test('a missed call leaves a notice without the number', async () => {
    const { peer } = await renderIncomingCall();

    await act(async () => peer.store.dispatch(endCall()));

    await findControl('Dismiss');
    expect(screen.getByText('Missed call')).toBeOnTheScreen();
    expect(screen.queryByText(/73059/, { includeHiddenElements: true })).toBeNull();
  });

  test('the notice expires, so that it does not become a call log', async () => {
    const { phone } = await renderApp();
    const call = {
      peerNumber: '73059',
      direction: 'incoming',
      endReason: 'hangUp',
      connectedAt: 0,
    };
    jest.useFakeTimers();
    act(() => phone.store.dispatch(callEnded({ call, wasRinging: false })));

    act(() => jest.advanceTimersByTime(NOTICE_TIMEOUT_MS));

    expect(phone.select(selectEndedCallNotice)).toBeNull();
  });

  test('the notice does not follow the user to a screen about another number', async () => {
    const { phone } = await renderIncomingCall();
    await pressControl('Decline');
    await findControl('Dismiss');

    await pressControl(/^Messages/);
    await pressControl('New message');

    expect(phone.select(selectEndedCallNotice)).toBeNull();
  });

  test('the notice can be dismissed', async () => {
    await renderIncomingCall();
    await pressControl('Decline');

    await pressControl('Dismiss');

    expect(screen.queryByText('Call declined')).toBeNull();
  });
});
