import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findControl, pressControl } from '../../../test/controls';
import { renderPhonebook } from '../../../test/phonebook';
import { renderApp } from '../../../test/renderApp';
import { blockNumber } from '../../store/blocks/blocksThunks';

async function renderSettings(options) {
  const system = await renderApp(options);
  await pressControl('Settings');
  return { ...system, record: system.server.numbers.get(system.phone.number) };
}

const getSwitch = (name) => screen.getByRole('switch', { name });

describe('Reserve', () => {
  test('explains the rule, and reserves on confirmation', async () => {
    await renderApp();
    await pressControl('Reserve');
    await screen.findByText(/at least once every 180 days/);

    await pressControl('Reserve this number');

    expect(await screen.findByText(/^Reserved · until/)).toBeOnTheScreen();
  });

  test('shows an error and leaves the status unchanged', async () => {
    const { phone } = await renderApp();
    phone.network.failNext('reserveNumber');
    await pressControl('Reserve');

    await pressControl('Reserve this number');

    await screen.findByText("Couldn't reserve your number. Try again.");
    await pressControl('Not now');
    expect(await screen.findByText(/^Temporary · until/)).toBeOnTheScreen();
  });
});

describe('the biometric check', () => {
  test.each([
    ['faceId', 'Face ID'],
    ['fingerprint', 'Fingerprint'],
    ['passcode', 'Passcode'],
  ])('names %s as "%s" and tests it', async (method, title) => {
    await renderSettings({ prepare: ({ controls }) => controls.setBiometricMethod(method) });

    await pressControl(new RegExp(`^${title}, Ready`));

    expect(await screen.findByText(`${title} works`)).toBeOnTheScreen();
  });

  test("leads to the system's settings on a phone without a lock", async () => {
    const prepare = ({ controls }) => controls.setBiometricMethod('none');
    const { phone } = await renderSettings({ prepare });
    await pressControl(/^Screen lock, Not set/);

    await pressControl('Open Settings');

    expect(phone.controls.getSettingsOpenCount()).toBe(1);
  });
});

describe('reachability', () => {
  test.each([
    ['Web callers', { allowsWebCallers: false, isDoNotDisturbOn: false }],
    ['Do not disturb', { allowsWebCallers: true, isDoNotDisturbOn: true }],
  ])('%s changes only its own setting on the server', async (label, expectedSettings) => {
    const { record } = await renderSettings();

    await pressControl(label);

    await waitFor(() => expect(record).toMatchObject(expectedSettings));
  });

  test('a switch moves only once the server has confirmed', async () => {
    const { phone } = await renderSettings();
    const resumeRequest = phone.network.pauseNext('updateReachability');
    await pressControl('Do not disturb');
    expect(screen.getByLabelText('Saving')).toBeOnTheScreen();
    expect(getSwitch('Do not disturb')).not.toBeChecked();

    await act(async () => resumeRequest());

    expect(getSwitch('Do not disturb')).toBeChecked();
  });

  test('a refused change is shown, and leaves the switch as it was', async () => {
    const { phone } = await renderSettings();
    phone.network.failNext('updateReachability');

    await pressControl('Web callers');

    expect(await screen.findByText("Couldn't change Web callers. Try again.")).toBeOnTheScreen();
    expect(getSwitch('Web callers')).toBeChecked();
  });

  test("after a lost response the switch shows the server's value", async () => {
    const { phone } = await renderSettings();
    phone.network.dropNextResponse('updateReachability');

    await pressControl('Do not disturb');

    await waitFor(() => expect(getSwitch('Do not disturb')).toBeChecked());
  });

  test('the switches are disabled offline', async () => {
    const { phone } = await renderSettings();

    act(() => phone.setOnline(false));

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(getSwitch('Web callers')).toBeDisabled();
  });
});

describe('Release my number', () => {
  async function openReleaseSheet() {
    await pressControl('Release my number');
    await waitFor(() => expect(screen.getByLabelText('Release for good')).toBeEnabled());
  }

  test('ignores the second tap of a double tap', async () => {
    await renderSettings();
    const row = await findControl('Release my number');

    fireEvent.press(row);

    expect(screen.getByLabelText('Release for good')).toBeDisabled();
  });

  test('releases nothing unless confirmed', async () => {
    const { phone } = await renderSettings();
    await pressControl('Release my number');

    await pressControl('Keep my number');

    expect(phone.network.getRequests('releaseNumber')).toEqual([]);
  });

  test('shows a failure and keeps the number', async () => {
    const { phone } = await renderSettings();
    phone.network.failNext('releaseNumber');
    await openReleaseSheet();

    await pressControl('Release for good');

    expect(await screen.findByText("Couldn't release your number. Try again.")).toBeOnTheScreen();
    expect(phone.number).toBe('48271');
  });

  test('erases the blocked numbers and keeps the phonebook', async () => {
    const { phone } = await renderPhonebook(['73059']);
    await act(() => phone.store.dispatch(blockNumber('73059')));
    await pressControl('Settings');
    await openReleaseSheet();

    await pressControl('Release for good');

    await screen.findByText('Get a new number');
    expect(await phone.services.blocks.listEntries()).toEqual([]);
    expect(await phone.services.phonebook.listEntries()).toMatchObject([{ number: '73059' }]);
  });
});

test('the privacy summary opens from Settings, with its limits', async () => {
  await renderSettings();

  await pressControl('What Fiveline knows');

  expect(await screen.findByText('No emergency calls')).toBeOnTheScreen();
});
