import { MINUTE_MS } from '@fiveline/contract/limits.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { dialPhone, waitForCallState } from '../../../test/calls';
import { pressControl, pressControlTwice, spyOnBackButton } from '../../../test/controls';
import {
  IMAGE,
  IMAGE_URI,
  TEXT,
  deliverMessage,
  getStoredInbox,
  replaceHolder,
  waitForAssertion,
} from '../../../test/messages';
import { renderApp } from '../../../test/renderApp';
import { acceptCall, endCall } from '../../store/call/callThunks';
import { selectIdentity } from '../../store/identity/identitySlice';
import { addPhonebookEntry } from '../../store/phonebook/phonebookThunks';

const ROW_NAME = /^Message from 7 3 0 5 9/;
const KEY_WARNING = "This number's key changed";

let system, server, phone, peer, pressBackButton;

const runAct = (action) => act(async () => void (await action()));
const getButton = (name) => screen.getByRole('button', { name });
const setAppState = (appState) => runAct(() => phone.controls.setAppState(appState));
const typeInto = (label, text) =>
  runAct(() => fireEvent.changeText(screen.getByLabelText(label), text));
const getDraftText = () => screen.getByLabelText('Message').props.value;

function waitForEnvelopeCount(expectedCount) {
  return waitForAssertion(() => expect(server.envelopes.size).toBe(expectedCount));
}

async function openMessage(content) {
  const header = await deliverMessage(peer, phone, content);
  await pressControl(ROW_NAME);
  await screen.findByText('Deleted for good when you leave');
  return header;
}

beforeEach(async () => {
  pressBackButton = spyOnBackButton();
  system = await renderApp();
  ({ server, phone } = system);
  peer = await system.startPhone();
  await runAct(() => fireEvent.press(screen.getByRole('tab', { name: 'Messages' })));
});

afterEach(() => jest.restoreAllMocks());

describe('the inbox', () => {
  test('shows the sender and the time, and no content', async () => {
    await deliverMessage(peer, phone);

    expect(getButton(ROW_NAME)).toHaveTextContent('73059Just now');
  });

  test('does not look empty after a failed load', async () => {
    await runAct(() => phone.network.failEnvelopeListeners());

    expect(screen.getByText("Can't check for messages")).toBeOnTheScreen();
    expect(screen.queryByText('No messages')).toBeNull();
  });

  test('does not start to open a message offline', async () => {
    await deliverMessage(peer, phone);
    await runAct(() => phone.setOnline(false));

    await pressControl(ROW_NAME);

    expect(screen.getByText("Messages open once you're back online.")).toBeOnTheScreen();
    expect(phone.controls.getBiometricPrompts()).toEqual([]);
  });

  test('authenticates once for a double tap', async () => {
    await deliverMessage(peer, phone);

    await pressControlTwice(ROW_NAME);

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
    expect(phone.controls.getBiometricPrompts()).toHaveLength(1);
  });

  test.each([
    ['has no lock', ({ setBiometricMethod }) => setBiometricMethod('none'), /Set a screen lock/],
    ['is locked out', ({ setBiometricResult }) => setBiometricResult('lockedOut'), /Too many/],
  ])('explains that the phone %s', async (description, configurePhone, expectedText) => {
    await deliverMessage(peer, phone);
    configurePhone(phone.controls);

    await pressControl(ROW_NAME);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(TEXT)).toBeNull();
  });

  test('warns on the message whose key changed, and on no other', async () => {
    server.setClockOffset(-5.5 * MINUTE_MS);
    await deliverMessage(peer, phone);
    server.setClockOffset(0);

    await deliverMessage(await replaceHolder(system, peer), phone);

    expect(getButton(/Just now/)).toHaveTextContent(KEY_WARNING, { exact: false });
    expect(getButton(/min ago/)).not.toHaveTextContent(KEY_WARNING, { exact: false });
  });

  test('deletes a message without authenticating', async () => {
    await deliverMessage(peer, phone);
    await pressControl(/^Options for the message/);
    await pressControl('Delete without opening');

    await pressControlTwice('Delete');

    await waitForEnvelopeCount(0);
    expect(screen.getByText('No messages')).toBeOnTheScreen();
    expect(phone.controls.getBiometricPrompts()).toEqual([]);
  });

  test('offers to delete what a blocked sender has sent', async () => {
    await deliverMessage(peer, phone);
    await deliverMessage(peer, phone);
    await pressControl(/^Options for the message/);
    await pressControl('Block');
    await pressControl('Block');

    await pressControl('Delete');

    await waitForEnvelopeCount(0);
    expect(server.numbers.get(phone.number).blockIds.size).toBe(1);
  });

  test('clears the message notification when it is shown again', async () => {
    await setAppState('background');
    await runAct(() => phone.controls.fireWake({ type: 'message' }));
    expect(phone.controls.getNotifications().hasNewMessage).toBe(true);

    await setAppState('active');

    expect(phone.controls.getNotifications().hasNewMessage).toBe(false);
  });
});

describe('Message view', () => {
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
    ['the background', () => setAppState('background')],
  ])('destroys the message on leaving by %s', async (description, leaveMessage) => {
    await openMessage();

    await leaveMessage();

    expect(screen.queryByText(TEXT, { includeHiddenElements: true })).toBeNull();
    await waitForEnvelopeCount(0);
    await waitForAssertion(() => expect(getStoredInbox(phone)).toBeNull());
  });

  test('keeps the message when a system prompt makes the app inactive', async () => {
    await openMessage();

    await setAppState('inactive');
    await setAppState('active');

    expect(screen.getByText(TEXT)).toBeOnTheScreen();
  });

  test("opens the message when Android's passcode screen answers from the background", async () => {
    await deliverMessage(peer, phone);
    let resolvePrompt;
    phone.controls.setBiometricResult(new Promise((resolve) => (resolvePrompt = resolve)));
    await pressControl(ROW_NAME);
    await setAppState('background');

    await runAct(() => resolvePrompt('success'));
    await setAppState('active');

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  test('keeps the message through a call whose microphone prompt backgrounds the app', async () => {
    await openMessage();
    await runAct(() => dialPhone(peer, phone));
    await waitForCallState(phone, 'ringing');

    await setAppState('background');
    await setAppState('active');
    await runAct(() => phone.store.dispatch(acceptCall()));
    await waitForCallState(phone, 'connected');
    await runAct(() => peer.store.dispatch(endCall()));

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  });

  test('destroys the message when ringing ends with the app in the background', async () => {
    await openMessage();
    await runAct(() => dialPhone(peer, phone));
    await waitForCallState(phone, 'ringing');
    await setAppState('background');

    await runAct(() => peer.store.dispatch(endCall()));

    await waitForEnvelopeCount(0);
  });

  test('destroys the message on return when the app was suspended while ringing', async () => {
    await openMessage();
    await runAct(() => dialPhone(peer, phone));
    await waitForCallState(phone, 'ringing');
    await setAppState('background');
    const getTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getTime() + MINUTE_MS);

    await setAppState('active');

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
    await pressControl(ROW_NAME);

    await setAppState('background');
    await runAct(resumeDownload);
    await setAppState('active');

    expect(screen.getByText('Still unread')).toBeOnTheScreen();
    expect(server.envelopes.size).toBe(1);
  });

  test('authenticates again to retry a failed download', async () => {
    await deliverMessage(peer, phone, { image: IMAGE });
    phone.network.failNext('getImage');
    await pressControl(ROW_NAME);

    await pressControl('Try again');

    expect(await screen.findByText(TEXT)).toBeOnTheScreen();
    expect(phone.controls.getBiometricPrompts()).toHaveLength(2);
  });

  test('deletes a message that cannot be decrypted', async () => {
    const { id } = await deliverMessage(peer, phone);
    server.envelopes.get(id).nonce = 'A'.repeat(32);
    await pressControl(ROW_NAME);
    await screen.findByText("Can't decrypt this message");

    await pressControlTwice('Delete message');

    await waitForEnvelopeCount(0);
    expect(screen.getByText('No messages')).toBeOnTheScreen();
  });

  test("warns before a reply goes to the number's next holder", async () => {
    await openMessage();
    await replaceHolder(system, peer);
    await pressControl('Reply');
    await typeInto('Message', 'Six works');

    await pressControl('Send');

    expect(await screen.findByText('Trust new key and continue')).toBeOnTheScreen();
    await waitForEnvelopeCount(0);
  });
});

describe('Compose', () => {
  beforeEach(async () => {
    await pressControl('New message');
    await typeInto('To', peer.number);
    await typeInto('Message', TEXT);
  });

  async function attachImage(image = IMAGE) {
    phone.controls.setNextImage(image);
    await pressControl('Choose a photo');
  }

  test('sends once for a double tap, and closes', async () => {
    await pressControlTwice('Send');

    expect(await screen.findByText('No messages')).toBeOnTheScreen();
    expect(phone.network.getRequests('sendMessage')).toHaveLength(1);
  });

  test('looks up the key before Send, and not again', async () => {
    expect(phone.network.getRequests('checkNumber')).toHaveLength(1);

    await pressControl('Send');

    await waitForEnvelopeCount(1);
    expect(phone.network.getRequests('checkNumber')).toHaveLength(1);
  });

  test('sends an image without text', async () => {
    await typeInto('Message', '');
    await attachImage();

    await pressControl('Send');

    expect(server.images.size).toBe(1);
  });

  test('sends no image after it is removed', async () => {
    await attachImage();
    await pressControl('Remove image');

    await pressControl('Send');

    expect([...server.envelopes.values()]).toMatchObject([{ imageRef: null }]);
  });

  test('shows the attached image full screen', async () => {
    await attachImage();

    await pressControl('View image full screen');

    expect(screen.getByLabelText('Image in the message').props.source).toEqual({ uri: IMAGE_URI });
  });

  test('sends 2,000 emoji', async () => {
    await typeInto('Message', '🌅'.repeat(2_000));

    await pressControl('Send');

    await waitForEnvelopeCount(1);
  });

  test('refuses 2,001 characters and keeps them all', async () => {
    await typeInto('Message', 'a'.repeat(2_001));

    expect(screen.getByText('Too long by 1 character')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
    expect(getDraftText()).toHaveLength(2_001);
  });

  test('disables Send for white space alone', async () => {
    await typeInto('Message', ' \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  test.each([
    ['123', 'Enter all 5 digits'],
    ['99999', 'Number not in use'],
    ['48271', "That's your own number"],
  ])('answers the recipient %s with "%s"', async (number, expectedText) => {
    await typeInto('To', number);

    await pressControl('Send');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['timeout', /Couldn't confirm it was sent/],
    ['rate-limited', /Try again in 10 minutes/],
    ['inbox-full', /can't take more messages/],
  ])('keeps the draft and explains the failure %s', async (code, expectedText) => {
    phone.network.failNext('sendMessage', code, { retryAfterSeconds: 600 });

    await pressControl('Send');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getDraftText()).toBe(TEXT);
  });

  test('delivers once when Send is pressed again after a lost response', async () => {
    await attachImage();
    phone.network.dropNextResponse('sendMessage');
    await pressControl('Send');

    await pressControl('Send');

    expect(await screen.findByText('Message sent')).toBeOnTheScreen();
    expect(server.envelopes.size).toBe(1);
  });

  test('keeps the draft when a file is refused', async () => {
    await attachImage();

    await attachImage({ width: 0, height: 0 });

    expect(screen.getByText("That file can't be read as an image")).toBeOnTheScreen();
    expect(screen.getByText('Image attached')).toBeOnTheScreen();
    expect(getDraftText()).toBe(TEXT);
  });

  test("keeps the draft when Android's picker backgrounds the app", async () => {
    let resolvePicker;
    await attachImage(new Promise((resolve) => (resolvePicker = resolve)));
    await setAppState('background');

    await runAct(() => resolvePicker(IMAGE));
    await setAppState('active');

    expect(screen.getByText('Image attached')).toBeOnTheScreen();
    expect(getDraftText()).toBe(TEXT);
  });

  test('disables the camera and says why once it is denied', async () => {
    phone.controls.setPermissionPromptAnswer('camera', 'denied');

    await pressControl('Take a photo');

    expect(getButton('Take a photo')).toBeDisabled();
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  });

  test('enables the camera on return from Settings', async () => {
    phone.controls.setPermissionPromptAnswer('camera', 'denied');
    await pressControl('Take a photo');
    await setAppState('background');

    phone.controls.setPermission('camera', 'granted');
    await setAppState('active');

    expect(getButton('Take a photo')).toBeEnabled();
  });

  test('takes the recipient from the phonebook', async () => {
    await runAct(() => phone.store.dispatch(addPhonebookEntry('86235')));
    await pressControl('Choose from phonebook');

    await pressControl('86235');

    expect(screen.getByLabelText('To').props.value).toBe('86235');
  });

  test('sends to a changed key once the user trusts it', async () => {
    await deliverMessage(peer, phone);
    const { publicKey } = (await replaceHolder(system, peer)).select(selectIdentity);
    await pressControl('Send');

    await pressControl('Trust new key and continue');

    await waitForEnvelopeCount(2);
    expect(phone.network.getRequests('sendMessage').at(-1).recipientPublicKey).toBe(publicKey);
  });

  test.each([
    ['Close', () => pressControlTwice('Close')],
    ["the system's back action", () => pressBackButton()],
  ])('asks before %s discards the draft', async (description, leaveCompose) => {
    await leaveCompose();

    await pressControl('Keep writing');

    expect(getDraftText()).toBe(TEXT);
  });

  test('closes when the user confirms discarding', async () => {
    await pressControl('Close');

    await pressControlTwice('Discard');

    expect(screen.getByText('No messages')).toBeOnTheScreen();
  });

  test('keeps the draft out of screenshots', () => {
    expect(phone.controls.isCaptureBlocked()).toBe(true);
  });
});
