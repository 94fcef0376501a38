/** Opens the screen's Add sheet, enters `number` and taps `submitLabel`. */
export async function submitNumber(phone, number, submitLabel) {
  await phone.tap('Add');
  await phone.page.getByRole('textbox', { name: 'Number' }).fill(number);
  await phone.tap(submitLabel);
}

/** Starts on the Phonebook tab. */
export async function addToPhonebook(phone, number) {
  await submitNumber(phone, number, 'Save');
  await phone.getButton(`Delete ${number}`).waitFor();
}

export async function openBlockedNumbers(phone) {
  await phone.tap('Settings');
  await phone.tap(/^Blocked numbers/);
}
