import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { findControl, pressControl } from '../../../test/controls';
import { selectCall } from '../../store/call/callSlice';
import { selectPhonebookEntries } from '../../store/phonebook/phonebookSlice';

/** Opens the Dial pad and pastes `text`. The number 73059 is in use. */
async function renderDialPad(text) {
  const system = await renderApp();
  await system.startPhone();
  await pressControl('Dial pad');
  if (text !== undefined) await pasteText(system.phone, text);
  return system;
}

async function pasteText(phone, text) {
  phone.controls.setClipboardText(text);
  await pressControl('Paste');
}

describe('entering a number', () => {
  test('disables Call at 4 digits', async () => {
    await renderDialPad('7305');

    expect(await findControl('Call')).toBeDisabled();
  });

  test('enables Call at the fifth digit', async () => {
    await renderDialPad('7305');

    await pressControl('9');

    expect(await findControl('Call')).toBeEnabled();
  });

  test('gives haptic feedback for a key', async () => {
    const { phone } = await renderDialPad();

    await pressControl('7');

    expect(phone.controls.getImpactCount()).toBe(1);
  });

  test('deletes the last digit', async () => {
    await renderDialPad('730');

    await pressControl('Delete');

    expect(screen.getByLabelText('Number: 7 3')).toBeOnTheScreen();
  });

  test('clears the number on a long press of Delete', async () => {
    await renderDialPad('730');

    fireEvent(await findControl('Delete'), 'longPress');

    expect(screen.getByLabelText('No digits entered')).toBeOnTheScreen();
  });

  test("accepts pasted separators and another script's digits", async () => {
    await renderDialPad(' ٧٣-٠٥٩\n');

    expect(screen.getByLabelText('Number: 7 3 0 5 9')).toBeOnTheScreen();
  });

  test.each([
    ['730591', 'Too long: a Fiveline number has 5 digits'],
    ['call 73059', 'A Fiveline number has only digits'],
    ['07305', 'Fiveline numbers never start with 0'],
    ['', 'Copy a number first, then paste it'],
  ])('refuses pasted "%s" and keeps the digits', async (text, expectedText) => {
    const { phone } = await renderDialPad('19');

    await pasteText(phone, text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Number: 1 9')).toBeOnTheScreen();
  });
});

describe('calling', () => {
  test('reuses the look-up that the fifth digit started', async () => {
    const { phone } = await renderDialPad('73059');
    const prefetches = phone.network.getRequests('checkNumber');

    await pressControl('Call');

    expect(await screen.findByText('Ringing…')).toBeOnTheScreen();
    expect(prefetches).toEqual([{ number: '73059' }]);
    expect(phone.network.getRequests('checkNumber')).toEqual(prefetches);
  });

  test('returns to an empty Dial pad after the call', async () => {
    await renderDialPad('73059');
    await pressControl('Call');

    await pressControl('End');
    await pressControl('Dismiss');

    expect(await screen.findByLabelText('No digits entered')).toBeOnTheScreen();
  });

  test.each([
    ['99999', 'Number not in use'],
    ['48271', "That's your own number"],
  ])('refuses to call %s', async (number, expectedText) => {
    await renderDialPad(number);

    await pressControl('Call');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when to try again after a rate limit', async () => {
    const { phone } = await renderDialPad('73059');
    phone.network.failNext('startCall', ERROR_CODES.rateLimited, { retryAfterSeconds: 300 });

    await pressControl('Call');

    expect(await screen.findByText(/Try again in 5 minutes/)).toBeOnTheScreen();
  });

  test('shows "No connection" and disables Call while offline', async () => {
    const { phone } = await renderDialPad('73059');

    await act(async () => phone.setOnline(false));

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(await findControl('Call')).toBeDisabled();
  });

  test('links to Settings instead of calling when the microphone is denied', async () => {
    const { phone } = await renderDialPad('73059');
    phone.controls.setPermission('microphone', 'denied');

    await pressControl('Call');
    await pressControl('Open Settings');

    expect(phone.controls.getSettingsOpenCount()).toBe(1);
    expect(phone.select(selectCall)).toBeNull();
  });
});

test('opens Compose addressed to the number', async () => {
  await renderDialPad('73059');

  await pressControl('Message');

  expect(await screen.findByDisplayValue('73059')).toBeOnTheScreen();
});

test('saves the number to the phonebook', async () => {
  const { phone } = await renderDialPad('73059');

  await pressControl('Save to phonebook');

  expect(phone.select(selectPhonebookEntries)).toMatchObject([{ number: '73059' }]);
});
