import { MINUTE_MS } from '@fiveline/contract/limits.js';
import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressControl,
  pressControlTwice,
  runInAct,
  setAppState,
} from '../../../test/controls';
import { renderInbox, ROW_LABEL, waitForEnvelopeCount } from '../../../test/inbox';
import { TEXT, deliverMessage, replaceHolder } from '../../../test/messages';

const KEY_WARNING = "This number's key changed";

let system, server, phone, peer;

beforeEach(async () => {
  system = await renderInbox();
  ({ server, phone, peer } = system);
});

afterEach(() => jest.restoreAllMocks());

test('shows the sender and the time, and no content', async () => {
  await deliverMessage(peer, phone);

  expect(getButton(ROW_LABEL)).toHaveTextContent('73059Just now');
});

test('does not look empty after a failed load', async () => {
  await runInAct(() => phone.network.failEnvelopeListeners());

  expect(screen.getByText("Can't check for messages")).toBeOnTheScreen();
  expect(screen.queryByText('No messages')).toBeNull();
});

test('does not start to open a message offline', async () => {
  await deliverMessage(peer, phone);
  await runInAct(() => phone.setOnline(false));

  await pressControl(ROW_LABEL);

  expect(screen.getByText("Messages open once you're back online.")).toBeOnTheScreen();
  expect(phone.controls.getBiometricPrompts()).toEqual([]);
});

test('authenticates once for a double tap', async () => {
  await deliverMessage(peer, phone);

  await pressControlTwice(ROW_LABEL);

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(phone.controls.getBiometricPrompts()).toHaveLength(1);
});

test.each([
  ['has no lock', ({ setBiometricMethod }) => setBiometricMethod('none'), /Set a screen lock/],
  ['is locked out', ({ setBiometricResult }) => setBiometricResult('lockedOut'), /Too many/],
])('explains that the phone %s', async (description, configurePhone, expectedText) => {
  await deliverMessage(peer, phone);
  configurePhone(phone.controls);

  await pressControl(ROW_LABEL);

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

  await waitForEnvelopeCount(server, 0);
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

  await waitForEnvelopeCount(server, 0);
  expect(server.numbers.get(phone.number).blockIds.size).toBe(1);
});

test('clears the message notification when it is shown again', async () => {
  await setAppState(phone, 'background');
  await runInAct(() => phone.controls.fireWake({ type: 'message' }));
  expect(phone.controls.getNotifications().hasNewMessage).toBe(true);

  await setAppState(phone, 'active');

  expect(phone.controls.getNotifications().hasNewMessage).toBe(false);
});
