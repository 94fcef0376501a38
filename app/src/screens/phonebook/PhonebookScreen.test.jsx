import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { renderPhonebook, submitNumber } from '../../../test/phonebook';
import { renderApp } from '../../../test/renderApp';
import { selectCall } from '../../store/call/callSlice';

const NUMBERS = ['73059', '19406', '86235'];

function waitForStoredNumbers(phone, expectedNumbers) {
  return waitFor(async () => {
    const entries = await phone.services.phonebook.listEntries();
    expect(entries.map((entry) => entry.number)).toEqual(expectedNumbers);
  });
}

test('says "No saved numbers" when empty', async () => {
  await renderPhonebook();

  expect(await screen.findByText('No saved numbers')).toBeOnTheScreen();
});

test('saves a pasted number', async () => {
  const { phone } = await renderPhonebook();

  await submitNumber(' 730-59 ', 'Save');

  expect(await screen.findByText('1 of 10 · numbers only')).toBeOnTheScreen();
  await waitForStoredNumbers(phone, ['73059']);
});

test.each([
  ['73059', 'Already in your phonebook'],
  ['48271', "That's your own number"],
])('refuses %s with "%s"', async (number, expectedText) => {
  const { phone } = await renderPhonebook(['73059']);

  await submitNumber(number, 'Save');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await waitForStoredNumbers(phone, ['73059']);
});

test('keeps the typed number when saving fails', async () => {
  const { phone } = await renderPhonebook();
  phone.controls.failNextDatabaseWrite();

  await submitNumber('73059', 'Save');

  expect(await screen.findByText("Couldn't save this number. Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('73059');
});

test('shows a failed load as a failure, and recovers on retry', async () => {
  await renderApp({ prepare: ({ controls }) => controls.failNextDatabaseOpen() });
  await pressControl('Phonebook');
  await screen.findByText("Can't open your phonebook");
  expect(screen.queryByText('No saved numbers')).toBeNull();

  await pressControl('Try again');

  expect(await screen.findByText('No saved numbers')).toBeOnTheScreen();
});

test('Undo returns a deleted number to its position', async () => {
  const { phone } = await renderPhonebook(NUMBERS);
  await pressControl('Delete 19406');
  await waitForStoredNumbers(phone, ['73059', '86235']);

  await pressControl('Undo');

  await waitForStoredNumbers(phone, NUMBERS);
});

test('a double tap on Delete spares the row that moves under the finger', async () => {
  const { phone } = await renderPhonebook(NUMBERS);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await pressControl('Delete 73059');
  await pressControl('Delete 19406');

  clock.mockRestore();
  await waitForStoredNumbers(phone, ['19406', '86235']);
});

test('says so when deleting fails', async () => {
  const { phone } = await renderPhonebook(['73059']);
  phone.controls.failNextDatabaseWrite();

  await pressControl('Delete 73059');

  expect(await screen.findByText("Couldn't delete that number. Try again.")).toBeOnTheScreen();
  expect(screen.getByText('73059')).toBeOnTheScreen();
});

test.each([
  ['Move up', ['19406', '73059', '86235']],
  ['Move down', ['73059', '86235', '19406']],
])('%s reorders without dragging', async (label, expectedNumbers) => {
  const { phone } = await renderPhonebook(NUMBERS);
  await pressControl('19406, options');

  await pressControl(label);

  await waitForStoredNumbers(phone, expectedNumbers);
});

test('says so when a dragged order cannot be saved', async () => {
  const { phone } = await renderPhonebook(NUMBERS);
  phone.controls.failNextDatabaseWrite();

  await act(async () =>
    fireEvent(screen.UNSAFE_getAllByProps({ customHandle: true })[0], 'dragEnd', {
      key: '73059',
      toIndex: 2,
    }),
  );

  expect(await screen.findByText("Couldn't save the new order. Try again.")).toBeOnTheScreen();
  await waitForStoredNumbers(phone, NUMBERS);
});

test('Call rings the number of its row', async () => {
  const { phone } = await renderPhonebook(NUMBERS);

  await pressControl('Call 19406');

  await waitFor(() => expect(phone.select(selectCall)?.peerNumber).toBe('19406'));
});

test('Message opens Compose with the number of its row', async () => {
  await renderPhonebook(NUMBERS);

  await pressControl('Message 19406');

  expect(await screen.findByLabelText('To')).toHaveDisplayValue('19406');
});
