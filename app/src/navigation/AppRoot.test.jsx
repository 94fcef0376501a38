import * as callText from '@fiveline/client/presentation/callText.js';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { dialPhone } from '../../test/calls';
import { findControl, pressControl, spyOnBackButton } from '../../test/controls';
import { createTestSystem } from '../../test/createTestSystem';
import { deliverMessage, TEXT } from '../../test/messages';
import { renderApp, renderPhone } from '../../test/renderApp';
import { selectCall } from '../store/call/callSlice';
import { numberStatusChanged, selectIdentity } from '../store/identity/identitySlice';
import { releaseNumber } from '../store/identity/identityThunks';

async function renderOutgoingCall() {
  const { phone, startPhone } = await renderApp();
  const peer = await startPhone();
  await act(() => dialPhone(phone, peer));
  return phone;
}

test.each(['inactive', 'background'])('covers the app while it is %s', async (appState) => {
  const { phone } = await renderApp();

  await act(async () => phone.controls.setAppState(appState));

  expect(screen.getByRole('img', { name: 'Fiveline' })).toBeOnTheScreen();
});

test('uncovers the app once it is active again', async () => {
  const { phone } = await renderApp();
  await act(async () => phone.controls.setAppState('inactive'));

  await act(async () => phone.controls.setAppState('active'));

  expect(screen.queryByRole('img', { name: 'Fiveline' })).toBeNull();
});

test('opens Messages when its notification launched the app', async () => {
  const { startPhone } = await createTestSystem();

  renderPhone(await startPhone({ launchAction: { type: 'openMessages' } }));

  expect(await findControl('Messages')).toBeSelected();
});

test('leaves a stack screen for Messages when its notification is tapped', async () => {
  const { phone } = await renderApp();
  await pressControl('Dial pad');

  await act(() => phone.controls.pressNotificationAction({ type: 'openMessages' }));

  expect(await findControl('Messages')).toBeSelected();
});

describe('a sheet', () => {
  test('hides the screen behind it from screen readers', async () => {
    await renderApp();

    await pressControl('Reserve');

    expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
  });

  test('closes on a tap outside it', async () => {
    await renderApp();
    await pressControl('Reserve');

    await pressControl('Close sheet');

    expect(screen.queryByText('Reserve this number')).toBeNull();
  });

  test('closes when the number is released', async () => {
    const { phone } = await renderApp();
    await pressControl('Reserve');

    await act(() => phone.store.dispatch(releaseNumber()));

    expect(screen.queryByText('Reserve this number')).toBeNull();
  });
});

describe('a render error', () => {
  const spies = [];

  function replaceMethod(object, methodName, implementation) {
    spies.push(jest.spyOn(object, methodName).mockImplementation(implementation));
    return spies.at(-1);
  }

  // React reports every error that a boundary catches.
  beforeEach(() => replaceMethod(console, 'error', () => {}));
  afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

  function throwRenderError() {
    throw new Error('Private content');
  }

  // `toLocaleDateString` is only called while Home renders.
  function breakHomeScreen(phone) {
    const formatDate = replaceMethod(Date.prototype, 'toLocaleDateString', throwRenderError);
    const { numberState } = phone.select(selectIdentity);
    act(() => phone.store.dispatch(numberStatusChanged({ numberState: { ...numberState } })));
    return () => formatDate.mockRestore();
  }

  test('shows the recovery screen without the error or the content', async () => {
    const { phone } = await renderApp();

    breakHomeScreen(phone);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/Private content|48271/)).toBeNull();
  });

  test('recovers on "Try again"', async () => {
    const { phone } = await renderApp();
    const repairHomeScreen = breakHomeScreen(phone);
    repairHomeScreen();

    await pressControl('Try again');

    expect(await screen.findByText('48271')).toBeOnTheScreen();
  });

  test('leaves a call usable if it happens in the screen below', async () => {
    const phone = await renderOutgoingCall();

    breakHomeScreen(phone);

    expect(await findControl('End')).toBeEnabled();
  });

  test('ends a call if it happens in the call screen', async () => {
    const phone = await renderOutgoingCall();
    replaceMethod(callText, 'getCallStatusText', throwRenderError);

    await pressControl('Mute');

    expect(phone.select(selectCall).state).toBe('ended');
  });
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('closes a sheet', async () => {
      const pressBackButton = spyOnBackButton();
      await renderApp();
      await pressControl('Reserve');

      await pressBackButton();

      expect(screen.queryByText('Reserve this number')).toBeNull();
    });

    test('minimises a call', async () => {
      const pressBackButton = spyOnBackButton();
      await renderOutgoingCall();

      await pressBackButton();

      expect(await findControl('Return to call')).toBeOnTheScreen();
    });
  });
}

test("limits iOS's back swipe to the screen's edge on an open message", async () => {
  const { phone, startPhone } = await renderApp();
  await deliverMessage(await startPhone(), phone);
  await pressControl('Messages');

  await pressControl(/^Message from/);

  await screen.findByText(TEXT);
  const messageScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(messageScreen.props.fullScreenSwipeEnabled).toBe(false);
});
