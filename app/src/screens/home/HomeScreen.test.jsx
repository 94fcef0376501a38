import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { findControl, pressControl } from '../../../test/controls';
import { numberStatusChanged } from '../../store/identity/identitySlice';
import { updateReachability } from '../../store/identity/identityThunks';

test('labels the number digit by digit', async () => {
  await renderApp();

  expect(screen.getByLabelText('4 8 2 7 1')).toHaveTextContent('48271');
});

test('shows a new number as temporary, with its expiry date', async () => {
  await renderApp();

  expect(screen.getByText(/^Temporary · until .*\d/)).toBeOnTheScreen();
});

test('shows the number while its status is unknown', async () => {
  const { phone } = await renderApp();

  await act(async () => phone.store.dispatch(numberStatusChanged({ numberState: null })));

  expect(screen.getByText('48271')).toBeOnTheScreen();
  expect(screen.getByText('Checking status…')).toBeOnTheScreen();
});

test('copies the number', async () => {
  const { phone } = await renderApp();

  await pressControl('Copy');

  expect(phone.controls.getClipboardText()).toBe('48271');
  expect(screen.getByText('Number copied')).toBeOnTheScreen();
});

test('shares the number and nothing else', async () => {
  const { phone } = await renderApp();

  await pressControl('Share');

  expect(phone.controls.getSharedTexts()).toEqual(['48271']);
});

test('offers Reserve only until the number is reserved', async () => {
  await renderApp();

  await pressControl('Reserve');
  await pressControl('Reserve this number');

  expect(await screen.findByText(/^Reserved · until /)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reserve' })).toBeNull();
});

test("shows the website's address without its scheme", async () => {
  await renderApp({ config: { websiteAddress: 'https://call.example/' } });

  expect(screen.getByText('call.example')).toBeOnTheScreen();
});

test('says when the phone is offline', async () => {
  const { phone } = await renderApp();

  await act(async () => phone.setOnline(false));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('shows no other notice while offline', async () => {
  const { phone } = await renderApp();
  await act(() => phone.store.dispatch(updateReachability({ isDoNotDisturbOn: true })));

  await act(async () => phone.setOnline(false));

  expect(screen.queryByText('Do not disturb is on')).toBeNull();
});

test('links to Settings when notifications are denied', async () => {
  const { phone } = await renderApp({
    prepare: ({ controls }) => controls.setPermission('notifications', 'denied'),
  });

  await pressControl('Turn on notifications');

  expect(phone.controls.getSettingsOpenCount()).toBe(1);
});

test('turns Do not disturb off from its notice', async () => {
  const { phone, server } = await renderApp();
  await act(() => phone.store.dispatch(updateReachability({ isDoNotDisturbOn: true })));

  await pressControl('Let calls ring');

  expect(server.numbers.get(phone.number).isDoNotDisturbOn).toBe(false);
  expect(screen.queryByText('Do not disturb is on')).toBeNull();
});

test('opens the inbox from the Messages entry', async () => {
  await renderApp();

  await pressControl('Messages, 0 unread');

  expect(await findControl('Messages')).toBeSelected();
});
