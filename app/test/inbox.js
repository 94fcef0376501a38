import { fireEvent, screen } from '@testing-library/react-native';

import { runInAct, spyOnBackButton } from './controls';
import { waitForAssertion } from './messages';
import { renderApp } from './renderApp';

/** The label of an inbox row for a message from `peer`. */
export const ROW_LABEL = /^Message from 7 3 0 5 9/;

/** Renders the Messages tab of `phone`, and starts a second phone, `peer`. */
export async function renderInbox() {
  const pressBackButton = spyOnBackButton();
  const system = await renderApp();
  const peer = await system.startPhone();
  await runInAct(() => fireEvent.press(screen.getByRole('tab', { name: 'Messages' })));
  return { ...system, peer, pressBackButton };
}

export function waitForEnvelopeCount({ envelopes }, expectedCount) {
  return waitForAssertion(() => expect(envelopes.size).toBe(expectedCount));
}
