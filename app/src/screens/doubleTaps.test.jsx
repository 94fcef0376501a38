// A double tap acts once. The tests of Retry, Send, opening, deleting and releasing are beside their
// screens.

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dialPhone, waitForCallState } from '../../test/calls';
import { pressControl, pressControlTwice } from '../../test/controls';
import { IMAGE, deliverMessage } from '../../test/messages';
import { submitNumber } from '../../test/phonebook';
import { renderApp } from '../../test/renderApp';
import { selectCall } from '../store/call/callSlice';
import { releaseNumber } from '../store/identity/identityThunks';
import { selectPhonebookEntries } from '../store/phonebook/phonebookSlice';

let server, phone, peer;

beforeEach(async () => {
  const system = await renderApp();
  ({ server, phone } = system);
  peer = await system.startPhone();
});

const getRequestCount = (name) => phone.network.getRequests(name).length;
const pressTab = (name) => act(async () => fireEvent.press(screen.getByRole('tab', { name })));

async function dialPeer() {
  await pressControl('Dial pad');
  phone.controls.setClipboardText(peer.number);
  await pressControl('Paste');
}

async function openMessage() {
  await deliverMessage(peer, phone);
  await pressTab(/^Messages/);
  await pressControl(/^Message from/);
  await screen.findByText('Deleted for good when you leave');
}

describe('a double tap on', () => {
  test('Share opens one share sheet', async () => {
    await pressControlTwice('Share');

    expect(phone.controls.getSharedTexts()).toEqual([phone.number]);
  });

  test('Reserve and its confirmation sends one request', async () => {
    await pressControlTwice('Reserve');
    await pressControlTwice('Reserve this number');

    await screen.findByText(`${phone.number} is yours to keep`);
    expect(getRequestCount('reserveNumber')).toBe(1);
  });

  test('"Get a new number" registers once', async () => {
    await act(() => phone.store.dispatch(releaseNumber()));

    await pressControlTwice('Get a new number');

    await screen.findByText('Copy');
    expect(getRequestCount('registerDevice')).toBe(2);
  });

  test('Call places one call', async () => {
    await dialPeer();

    await pressControlTwice('Call');

    await waitForCallState(peer, 'ringing');
    expect(getRequestCount('startCall')).toBe(1);
  });

  test('"Call again" places one call', async () => {
    const roomId = await act(() => dialPhone(phone, peer));
    await act(async () => server.calls.endRoom(roomId, 'noAnswer'));

    await pressControlTwice('Call again');

    await screen.findByText('Ringing…');
    expect(getRequestCount('startCall')).toBe(2);
  });

  test('Accept opens one microphone', async () => {
    await act(() => dialPhone(peer, phone));

    await pressControlTwice('Accept');

    await waitForCallState(phone, 'connected');
    expect(phone.webRtc.openMicrophones.size).toBe(1);
  });

  test.each([
    ['Decline', 'declined', () => dialPhone(peer, phone)],
    ['End', 'cancelled', () => dialPhone(phone, peer)],
  ])('%s ends the call once, as %s', async (label, endReason, startCall) => {
    const roomId = await act(startCall);

    await pressControlTwice(label);

    await waitFor(() => expect(peer.select(selectCall)?.state).not.toBe('ringing'));
    expect(phone.network.getRequests('endCall')).toEqual([{ roomId, endReason }]);
  });

  test('"Save to phonebook" saves once, and reports no duplicate', async () => {
    await dialPeer();

    await pressControlTwice('Save to phonebook');

    await screen.findByText('Saved to phonebook');
    expect(phone.select(selectPhonebookEntries)).toHaveLength(1);
    expect(screen.queryByText('Already in your phonebook')).toBeNull();
  });

  test('Message opens one Compose screen', async () => {
    await dialPeer();

    await pressControlTwice('Message');

    expect(screen.getAllByLabelText('Send', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('Close leaves one screen', async () => {
    await dialPeer();
    await pressControl('Message');

    await pressControlTwice('Close');

    expect(screen.queryByLabelText('Send')).toBeNull();
    expect(screen.getByLabelText('Save to phonebook')).toBeOnTheScreen();
  });

  test('"Choose a photo" opens one picker', async () => {
    const pickImage = jest.spyOn(phone.services.messages, 'pickImage');
    await dialPeer();
    await pressControl('Message');
    phone.controls.setNextImage(IMAGE);

    await pressControlTwice('Choose a photo');

    await screen.findByText('Image attached');
    expect(pickImage).toHaveBeenCalledTimes(1);
  });

  test('Reply opens one Compose screen and sends one receipt', async () => {
    await openMessage();

    await pressControlTwice('Reply');

    await waitFor(() => expect(server.envelopes.size).toBe(0));
    expect(screen.getAllByLabelText('Send', { includeHiddenElements: true })).toHaveLength(1);
    expect(getRequestCount('markRead')).toBe(1);
  });

  test("a message's Back returns to the inbox", async () => {
    await openMessage();

    await pressControlTwice('Back');

    expect(await screen.findByText('No messages')).toBeOnTheScreen();
  });

  test('Block and its confirmation sends one request', async () => {
    await openMessage();
    await pressControl('Options');

    await pressControlTwice('Block');
    await pressControlTwice('Block');

    await screen.findByText(`${peer.number} blocked`);
    expect(getRequestCount('blockNumber')).toBe(1);
  });

  test('Unblock sends one request', async () => {
    await pressTab('Settings');
    await pressControl(/^Blocked numbers/);
    await submitNumber(peer.number, 'Block');

    await pressControlTwice(`Unblock ${peer.number}`);

    await screen.findByText('No blocked numbers');
    expect(getRequestCount('unblockNumber')).toBe(1);
  });

  test('a reachability switch sends one request', async () => {
    await pressTab('Settings');

    await pressControlTwice('Do not disturb');

    await screen.findByText('Calls ring out. Messages still arrive.');
    expect(getRequestCount('updateReachability')).toBe(1);
  });
});
