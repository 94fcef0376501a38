import { getFingerprint } from '@fiveline/client/crypto/fingerprint.js';
import { generateKeyPair } from '@fiveline/client/crypto/keyPair.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../test/controls';
import { renderPhonebook, submitNumber } from '../../../test/phonebook';
import { renderApp } from '../../../test/renderApp';
import { selectCall } from '../../store/call/callSlice';
import { selectIdentity } from '../../store/identity/identitySlice';
import { selectPhonebookEntry } from '../../store/phonebook/phonebookSlice';

const NUMBER = '73059';

/** Finds the whole fingerprint by its spoken label, which spells out each group. */
function findFingerprint(sodium, publicKey) {
  const characters = [...getFingerprint(sodium, publicKey).replaceAll(' ', '')];
  return screen.findByLabelText(new RegExp(`^${characters.join(',? ')}$`));
}

async function openComparison() {
  await pressControl(/^7 3 0 5 9.*options$/);
  await pressControl('Compare keys');
}

async function renderChangedKey() {
  const system = await renderPhonebook([NUMBER]);
  const oldKey = system.server.numbers.get(NUMBER).publicKey;
  const newKey = generateKeyPair(system.sodium).publicKey;
  system.server.addNumber(NUMBER, newKey);
  system.phone.services.directory.clearCache();
  return { ...system, oldKey, newKey };
}

const getStoredKey = (phone) => phone.select(selectPhonebookEntry, NUMBER).publicKey;

test("shows this phone's fingerprint", async () => {
  const { phone, sodium } = await renderApp();
  await pressControl('Settings');

  await pressControl('Key fingerprint');

  expect(await findFingerprint(sodium, phone.select(selectIdentity).publicKey)).toBeOnTheScreen();
});

test("shows a saved number's fingerprint offline", async () => {
  const { phone, server, sodium } = await renderPhonebook([NUMBER]);
  act(() => phone.setOnline(false));

  await openComparison();

  expect(await findFingerprint(sodium, server.numbers.get(NUMBER).publicKey)).toBeOnTheScreen();
});

test('says why a number that is not in use has no fingerprint', async () => {
  await renderPhonebook();
  await submitNumber(NUMBER, 'Save');

  await openComparison();

  expect(await screen.findByText('Number not in use')).toBeOnTheScreen();
});

describe('a changed key', () => {
  test('is shown beside the old one, and can be trusted', async () => {
    const { phone, sodium, oldKey, newKey } = await renderChangedKey();
    await openComparison();
    await findFingerprint(sodium, newKey);
    await findFingerprint(sodium, oldKey);

    await pressControl('Trust new key');

    await screen.findByText('Their fingerprint');
    expect(getStoredKey(phone)).toBe(newKey);
  });

  test('stops a call, and keeps the pin, when the user cancels', async () => {
    const { phone, sodium, oldKey, newKey } = await renderChangedKey();
    await pressControl(`Call ${NUMBER}`);
    await findFingerprint(sodium, newKey);

    await pressControl('Cancel');

    expect(await screen.findByText('Key changed')).toBeOnTheScreen();
    expect(phone.select(selectCall)).toBeNull();
    expect(getStoredKey(phone)).toBe(oldKey);
  });

  test('is used for the call once the user trusts it', async () => {
    const { phone, newKey } = await renderChangedKey();
    await pressControl(`Call ${NUMBER}`);

    await pressControl('Trust new key and continue');

    await waitFor(() => expect(phone.select(selectCall)?.peerPublicKey).toBe(newKey));
    expect(getStoredKey(phone)).toBe(newKey);
  });

  test('holds a message back until the user trusts it', async () => {
    const { server } = await renderChangedKey();
    await pressControl(`Message ${NUMBER}`);
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Is this still you?');
    await pressControl('Send');
    await screen.findByText('New fingerprint');
    expect(server.envelopes.size).toBe(0);

    await pressControl('Trust new key and continue');

    await waitFor(() => expect(server.envelopes.size).toBe(1));
  });
});
