import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectPhonebookEntries } from '../src/store/phonebook/phonebookSlice';
import { addPhonebookEntry } from '../src/store/phonebook/phonebookThunks';
import { pressControl } from './controls';
import { renderApp } from './renderApp';

/** Opens the screen's Add sheet, enters `text` and presses `submitLabel`. */
export async function submitNumber(text, submitLabel) {
  await pressControl('Add');
  fireEvent.changeText(await screen.findByLabelText('Number'), text);
  await pressControl(submitLabel);
}

/** Renders the Phonebook tab, with `numbers` in use, saved and pinned. */
export async function renderPhonebook(numbers = []) {
  const system = await renderApp();
  const { phone, server } = system;
  for (const number of numbers) {
    server.addNumber(number);
    await act(() => phone.store.dispatch(addPhonebookEntry(number)));
  }
  await waitFor(() =>
    expect(phone.select(selectPhonebookEntries).every((entry) => entry.publicKey)).toBe(true),
  );
  await pressControl('Phonebook');
  return system;
}
