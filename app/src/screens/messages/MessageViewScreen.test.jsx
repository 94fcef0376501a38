import { MINUTE_MS } from '@fiveline/contract/limits.js';
import { screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { dialPhone, waitForCallState } from '../../../test/calls';
import {
  enterText,
  pressControl,
  pressControlTwice,
  runInAct,
  setAppState,
} from '../../../test/controls';
import { renderInbox, ROW_LABEL, waitForEnvelopeCount } from '../../../test/inbox';
import {
  IMAGE,
  IMAGE_URI,
  TEXT,
  deliverMessage,
  getStoredInbox,
  replaceHolder,
  waitForAssertion,
} from '../../../test/messages';
import { selectCall } from '../../store/call/callSlice';
import { acceptCall, endCall } from '../../store/call/callThunks';
import { selectPhonebookEntries } from '../../store/phonebook/phonebookSlice';

let system, server, phone, peer, pressBackButton;

beforeEach(async () => {
  system = await renderInbox();
  ({ server, phone, peer, pressBackButton } = system);
});

afterEach(() => jest.restoreAllMocks());

async function openMessage(content) {
  const header = await deliverMessage(peer, phone, content);
  await pressControl(ROW_LABEL);
  await screen.findByText('Deleted for good when you leave');
  return header;
}

test('shows an image that has no text', async () => {
  await openMessage({ text: '', image: IMAGE });

  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: IMAGE_URI });
});

test('shows the text, and decodes no image whose bytes are not a JPEG', async () => {
  await openMessage({ image: { ...IMAGE, bytes: new TextEncoder().encode('RIFF....WEBPVP8L') } });

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText('The image in this message is damaged')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test('aligns right-to-left text to the right', async () => {
  await openMessage({ text: 'مرحبا' });

  expect(screen.getByText('مرحبا')).toHaveStyle({ textAlign: 'right', writingDirection: 'rtl' });
});

test('keeps the content out of the store and off the disk', async () => {
  await openMessage({ image: IMAGE });

  const { storage, secureStorage } = phone.controls.disk;
  const dump = JSON.stringify([phone.store.getState(), [...storage], [...secureStorage]]);
  expect(dump).not.toMatch(/lighthouse|image\/jpeg/);
});

test('blocks screen capture only while it is open', async () => {
  await openMessage();
  expect(phone.controls.isCaptureBlocked()).toBe(true);

  await pressControl('Back');

  expect(phone.controls.isCaptureBlocked()).toBe(false);
});

test.each([
  ['Back', () => pressControl('Back')],
  ["the system's back action", () => pressBackButton()],
  ['Reply', () => pressControl('Reply')],
  ['the background', () => setAppState(phone, 'background')],
])('destroys the message on leaving by %s', async (description, leaveMessage) => {
  await openMessage();

  await leaveMessage();

  expect(screen.queryByText(TEXT, { includeHiddenElements: true })).toBeNull();
  await waitForEnvelopeCount(server, 0);
  await waitForAssertion(() => expect(getStoredInbox(phone)).toBeNull());
});

test('keeps the message when a system prompt makes the app inactive', async () => {
  await openMessage();

  await setAppState(phone, 'inactive');
  await setAppState(phone, 'active');

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test("opens the message when Android's passcode screen answers from the background", async () => {
  await deliverMessage(peer, phone);
  let resolvePrompt;
  phone.controls.setBiometricResult(new Promise((resolve) => (resolvePrompt = resolve)));
  await pressControl(ROW_LABEL);
  await setAppState(phone, 'background');

  await runInAct(() => resolvePrompt('success'));
  await setAppState(phone, 'active');

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

test('keeps the message through a call whose microphone prompt backgrounds the app', async () => {
  await openMessage();
  await runInAct(() => dialPhone(peer, phone));
  await waitForCallState(phone, 'ringing');

  await setAppState(phone, 'background');
  await setAppState(phone, 'active');
  await runInAct(() => phone.store.dispatch(acceptCall()));
  await waitForCallState(phone, 'connected');
  await runInAct(() => peer.store.dispatch(endCall()));

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

test('destroys the message when ringing ends with the app in the background', async () => {
  await openMessage();
  await runInAct(() => dialPhone(peer, phone));
  await waitForCallState(phone, 'ringing');
  await setAppState(phone, 'background');

  await runInAct(() => peer.store.dispatch(endCall()));

  await waitForEnvelopeCount(server, 0);
});

test('destroys the message on return when the app was suspended while ringing', async () => {
  await openMessage();
  await runInAct(() => dialPhone(peer, phone));
  await waitForCallState(phone, 'ringing');
  await setAppState(phone, 'background');
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + MINUTE_MS);

  await setAppState(phone, 'active');

  expect(screen.queryByText(TEXT, { includeHiddenElements: true })).toBeNull();
});

test('keeps the message while keys are compared', async () => {
  await openMessage();
  await pressControl('Options');

  await pressControl('Compare keys');
  await pressControl('Back');

  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('closes the full-screen image and keeps the message', async () => {
  await openMessage({ image: IMAGE });
  await pressControl('View image full screen');

  await (Platform.OS === 'android' ? pressBackButton() : pressControl('Close image'));

  expect(screen.queryByLabelText('Image in the message')).toBeNull();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('stays locked when the user leaves the app during the download', async () => {
  await deliverMessage(peer, phone, { image: IMAGE });
  const resumeDownload = phone.network.pauseNext('getImage');
  await pressControl(ROW_LABEL);

  await setAppState(phone, 'background');
  await runInAct(resumeDownload);
  await setAppState(phone, 'active');

  expect(screen.getByText('Still unread')).toBeOnTheScreen();
  expect(server.envelopes.size).toBe(1);
});

test('authenticates again to retry a failed download', async () => {
  await deliverMessage(peer, phone, { image: IMAGE });
  phone.network.failNext('getImage');
  await pressControl(ROW_LABEL);

  await pressControl('Try again');

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(phone.controls.getBiometricPrompts()).toHaveLength(2);
});

test('deletes a message that cannot be decrypted', async () => {
  const { id } = await deliverMessage(peer, phone);
  server.envelopes.get(id).nonce = 'A'.repeat(32);
  await pressControl(ROW_LABEL);
  await screen.findByText("Can't decrypt this message");

  await pressControlTwice('Delete message');

  await waitForEnvelopeCount(server, 0);
  expect(screen.getByText('No messages')).toBeOnTheScreen();
});

test("warns before a reply goes to the number's next holder", async () => {
  await openMessage();
  await replaceHolder(system, peer);
  await pressControl('Reply');
  await enterText('Message', 'Six works');

  await pressControl('Send');

  expect(await screen.findByText('Trust new key and continue')).toBeOnTheScreen();
  await waitForEnvelopeCount(server, 0);
});

describe("the message's options", () => {
  beforeEach(async () => {
    await openMessage();
    await pressControl('Options');
  });

  test('save the sender to the phonebook', async () => {
    await pressControl('Save to phonebook');

    await screen.findByText('Saved to phonebook');
    expect(phone.select(selectPhonebookEntries)).toMatchObject([{ number: '73059' }]);
  });

  test('call the sender', async () => {
    await pressControl('Call');

    await screen.findByText('Ringing…');
    expect(phone.select(selectCall).peerNumber).toBe('73059');
  });

  test('keep the message through the microphone prompt of a call on Android', async () => {
    jest.spyOn(phone.services.callEngine, 'placeCall').mockReturnValue(new Promise(() => {}));
    await pressControl('Call');

    await setAppState(phone, 'background');
    await setAppState(phone, 'active');

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });
});
