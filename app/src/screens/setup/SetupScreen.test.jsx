import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { act, screen } from '@testing-library/react-native';

import { createTestSystem } from '../../../test/createTestSystem';
import { renderApp, renderPhone } from '../../../test/renderApp';
import { pressControl } from '../../../test/controls';
import { releaseNumber } from '../../store/identity/identityThunks';

async function renderFirstLaunch(prepare) {
  const { launchPhone } = await createTestSystem();
  renderPhone(launchPhone({ prepare }));
}

test('shows progress while the registry is answering', async () => {
  await renderFirstLaunch(({ network }) => network.pauseNext('registerDevice'));

  expect(await screen.findByText('Finding your number…')).toBeOnTheScreen();
  expect(screen.getByText('Keys made on this phone')).toBeOnTheScreen();
});

test.each([
  [ERROR_CODES.noConnection, 'No connection'],
  [ERROR_CODES.timeout, 'That took too long. Try again.'],
  [ERROR_CODES.poolExhausted, /^Every number is taken.*Try again tomorrow/],
  [ERROR_CODES.rateLimited, "That's the limit for now. Try again in 5 hours."],
])('names the cause when registration fails with %s', async (code, expectedText) => {
  await renderFirstLaunch(({ network }) =>
    network.failNext('registerDevice', code, { retryAfterSeconds: 5 * 3_600 }),
  );

  expect(await screen.findByText("Can't get a number, retry")).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('reaches Home after Retry', async () => {
  await renderFirstLaunch(({ network }) => network.failNext('registerDevice'));

  await pressControl('Retry');

  expect(await screen.findByText('48271')).toBeOnTheScreen();
});

test('says when secure storage is unreadable', async () => {
  await renderFirstLaunch(({ controls }) => controls.failNextSecureStorageRead());

  expect(await screen.findByText("Can't open this phone's storage")).toBeOnTheScreen();
});

test('says when the number has lapsed', async () => {
  const { server, startPhone, launchPhone } = await createTestSystem();
  const phone = await startPhone();
  phone.kill();
  server.numbers.delete(phone.number);

  renderPhone(launchPhone({ disk: phone.controls.disk }));

  expect(await screen.findByText('Your number has expired')).toBeOnTheScreen();
});

test('gives a new number on request after a release', async () => {
  const { phone } = await renderApp();
  await act(() => phone.store.dispatch(releaseNumber()));

  await pressControl('Get a new number');

  expect(await screen.findByText('73059')).toBeOnTheScreen();
});
