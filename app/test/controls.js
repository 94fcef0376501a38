import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Of several controls that match `label` (text or RegExp), resolves the one drawn on top. */
export async function findControl(label) {
  const spokenLabel = typeof label === 'string' ? separateDigits(label) : label;
  return (await screen.findAllByLabelText(spokenLabel)).at(-1);
}

export async function pressControl(label) {
  const control = await findControl(label);
  // The handler's promise is not returned: it can stay pending until a later press.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Both presses come before the next render, so no disabled state can stop the second. */
export async function pressControlTwice(label) {
  const control = await findControl(label);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Call it before rendering. Returns a function that presses Android's back button. */
export function spyOnBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Runs `action` inside `act`, and waits for the promises that it starts. */
export function runInAct(action) {
  return act(async () => {
    await action();
  });
}

export function enterText(label, text) {
  return runInAct(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function setAppState({ controls }, appState) {
  return runInAct(() => controls.setAppState(appState));
}
