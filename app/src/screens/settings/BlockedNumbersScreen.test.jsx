import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { submitNumber } from '../../../test/phonebook';
import { renderApp } from '../../../test/renderApp';
import { loadBlocks } from '../../store/blocks/blocksThunks';

const NUMBER = '73059';

async function renderHolder() {
  const system = await renderApp();
  system.server.addNumber(NUMBER);
  const record = system.server.numbers.get(system.phone.number);
  return { ...system, record, getServerBlockCount: () => record.blockIds.size };
}

async function openBlockedNumbers() {
  await pressControl('Settings');
  await pressControl(/^Blocked numbers/);
}

async function renderBlockedNumbers() {
  const system = await renderHolder();
  await openBlockedNumbers();
  return system;
}

test('blocks a typed number', async () => {
  const { getServerBlockCount } = await renderBlockedNumbers();

  await submitNumber(NUMBER, 'Block');

  expect(await screen.findByText(`${NUMBER} blocked`)).toBeOnTheScreen();
  expect(getServerBlockCount()).toBe(1);
});

test('unblocks a listed number', async () => {
  const { getServerBlockCount } = await renderBlockedNumbers();
  await submitNumber(NUMBER, 'Block');

  await pressControl(`Unblock ${NUMBER}`);

  expect(await screen.findByText('No blocked numbers')).toBeOnTheScreen();
  expect(getServerBlockCount()).toBe(0);
});

test.each([
  ['99999', 'Number not in use'],
  ['48271', "That's your own number"],
])('refuses %s with "%s"', async (number, expectedText) => {
  const { phone } = await renderBlockedNumbers();

  await submitNumber(number, 'Block');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(await phone.services.blocks.listEntries()).toEqual([]);
});

test('says when to try again after a rate-limited block', async () => {
  const { phone } = await renderBlockedNumbers();
  phone.network.failNext('blockNumber', 'rate-limited', { retryAfterSeconds: 600 });

  await submitNumber(NUMBER, 'Block');

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

test('sends a block made offline once the connection returns', async () => {
  const { phone, getServerBlockCount } = await renderBlockedNumbers();
  act(() => phone.setOnline(false));
  await submitNumber(NUMBER, 'Block');
  await screen.findByText('Not blocked yet');
  await pressControl('Back');

  act(() => phone.setOnline(true));

  await waitFor(() => expect(getServerBlockCount()).toBe(1));
});

test('confirms a block whose response was lost on "Try again"', async () => {
  const { phone } = await renderBlockedNumbers();
  phone.network.dropNextResponse('blockNumber');
  await submitNumber(NUMBER, 'Block');
  await screen.findByText('Not blocked yet');

  await pressControl('Try again');

  await waitFor(() => expect(screen.queryByText('Not blocked yet')).toBeNull());
  expect(screen.getByText(NUMBER)).toBeOnTheScreen();
});

test('can remove a block that only the server knows', async () => {
  const { server, record, getServerBlockCount } = await renderHolder();
  server.handlers.blockNumber({ number: NUMBER }, record);
  await openBlockedNumbers();

  await pressControl('Unblock Hidden number');

  expect(await screen.findByText('No blocked numbers')).toBeOnTheScreen();
  expect(getServerBlockCount()).toBe(0);
});

test('shows an unreadable list as a failure, not as empty', async () => {
  const { phone } = await renderBlockedNumbers();
  phone.controls.failNextStorageRead();

  await act(() => phone.store.dispatch(loadBlocks()));

  expect(screen.getByText("Can't open this list")).toBeOnTheScreen();
  expect(screen.queryByText('No blocked numbers')).toBeNull();
});
