import { screen } from '@testing-library/react-native';

import {
  enterText,
  getButton,
  pressControl,
  pressControlTwice,
  runInAct,
  setAppState,
} from '../../../test/controls';
import { renderInbox, waitForEnvelopeCount } from '../../../test/inbox';
import { IMAGE, IMAGE_URI, TEXT, deliverMessage, replaceHolder } from '../../../test/messages';
import { selectIdentity } from '../../store/identity/identitySlice';
import { addPhonebookEntry } from '../../store/phonebook/phonebookThunks';

let system, server, phone, peer, pressBackButton;

beforeEach(async () => {
  system = await renderInbox();
  ({ server, phone, peer, pressBackButton } = system);
  await pressControl('New message');
  await enterText('To', peer.number);
  await enterText('Message', TEXT);
});

afterEach(() => jest.restoreAllMocks());

function getDraftText() {
  return screen.getByLabelText('Message').props.value;
}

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

  await waitForEnvelopeCount(server, 1);
  expect(phone.network.getRequests('checkNumber')).toHaveLength(1);
});

test('sends an image without text', async () => {
  await enterText('Message', '');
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
  await enterText('Message', '🌅'.repeat(2_000));

  await pressControl('Send');

  await waitForEnvelopeCount(server, 1);
});

test('refuses 2,001 characters and keeps them all', async () => {
  await enterText('Message', 'a'.repeat(2_001));

  expect(screen.getByText('Too long by 1 character')).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
  expect(getDraftText()).toHaveLength(2_001);
});

test('disables Send for white space alone', async () => {
  await enterText('Message', ' \n ');

  expect(getButton('Send')).toBeDisabled();
});

test.each([
  ['123', 'Enter all 5 digits'],
  ['99999', 'Number not in use'],
  ['48271', "That's your own number"],
])('answers the recipient %s with "%s"', async (number, expectedText) => {
  await enterText('To', number);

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
  await setAppState(phone, 'background');

  await runInAct(() => resolvePicker(IMAGE));
  await setAppState(phone, 'active');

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
  await setAppState(phone, 'background');

  phone.controls.setPermission('camera', 'granted');
  await setAppState(phone, 'active');

  expect(getButton('Take a photo')).toBeEnabled();
});

test('takes the recipient from the phonebook', async () => {
  await runInAct(() => phone.store.dispatch(addPhonebookEntry('86235')));
  await pressControl('Choose from phonebook');

  await pressControl('86235');

  expect(screen.getByLabelText('To').props.value).toBe('86235');
});

test('sends to a changed key once the user trusts it', async () => {
  await deliverMessage(peer, phone);
  const { publicKey } = (await replaceHolder(system, peer)).select(selectIdentity);
  await pressControl('Send');

  await pressControl('Trust new key and continue');

  await waitForEnvelopeCount(server, 2);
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
