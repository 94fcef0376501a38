import { waitFor } from '@testing-library/react-native';

import { connectPhones } from '../../../test/calls';
import { createTestSystem } from '../../../test/createTestSystem';
import { selectIdentity } from '../identity/identitySlice';
import { selectPhonebookEntry } from '../phonebook/phonebookSlice';
import { addPhonebookEntry } from '../phonebook/phonebookThunks';
import { keyObserved, selectChangedKey, selectPinnedKey } from './keysSlice';
import { getRecipientKey, trustKey } from './keysThunks';

const NUMBER = '73059';
const OTHER_KEY = 'K'.repeat(43);

async function startPhoneWithPeer() {
  const system = await createTestSystem();
  const phone = await system.startPhone();
  return { ...system, phone, peerKey: system.server.addNumber(NUMBER).publicKey };
}

function waitForStoredKey(phone, expectedKey) {
  return waitFor(() =>
    expect(phone.select(selectPhonebookEntry, NUMBER)?.publicKey).toBe(expectedKey),
  );
}

async function saveAndPinNumber(phone, expectedKey) {
  await phone.store.dispatch(addPhonebookEntry(NUMBER));
  await waitForStoredKey(phone, expectedKey);
}

test('saving a number pins its key across a relaunch', async () => {
  const { phone, peerKey, relaunchPhone } = await startPhoneWithPeer();
  await saveAndPinNumber(phone, peerKey);

  const relaunchedPhone = await relaunchPhone(phone);

  await waitForStoredKey(relaunchedPhone, peerKey);
});

test('a number saved offline is pinned to the first key seen', async () => {
  const { phone, peerKey } = await startPhoneWithPeer();
  phone.setOnline(false);
  await saveAndPinNumber(phone, null);

  phone.store.dispatch(keyObserved({ number: NUMBER, publicKey: peerKey }));
  phone.store.dispatch(keyObserved({ number: NUMBER, publicKey: OTHER_KEY }));

  await waitForStoredKey(phone, peerKey);
  expect(phone.select(selectChangedKey, NUMBER)).toBe(OTHER_KEY);
});

test("saving pins the key seen earlier, not the registry's current one", async () => {
  const { phone } = await startPhoneWithPeer();
  phone.store.dispatch(keyObserved({ number: NUMBER, publicKey: OTHER_KEY }));

  await phone.store.dispatch(addPhonebookEntry(NUMBER));

  await waitForStoredKey(phone, OTHER_KEY);
});

test("an unsaved number's key never reaches the disk", async () => {
  const { phone, peerKey } = await startPhoneWithPeer();

  await phone.store.dispatch(getRecipientKey(NUMBER));
  await phone.store.dispatch(trustKey({ number: NUMBER, publicKey: peerKey }));

  const { storage, secureStorage, database } = phone.controls.disk;
  const diskText = [...storage, ...secureStorage, Buffer.from(database.load())].join();
  expect(phone.select(selectPinnedKey, NUMBER)).toBe(peerKey);
  expect(diskText).not.toContain(peerKey);
});

test('a pinned key needs no look-up', async () => {
  const { phone } = await startPhoneWithPeer();
  phone.store.dispatch(keyObserved({ number: NUMBER, publicKey: OTHER_KEY }));

  const result = await phone.store.dispatch(getRecipientKey(NUMBER));

  expect(result).toEqual({ publicKey: OTHER_KEY, isChanged: false });
  expect(phone.network.getRequests('checkNumber')).toEqual([]);
});

test('a stale pin bypasses the look-up cache and reports the change', async () => {
  const { phone, server } = await startPhoneWithPeer();
  await phone.store.dispatch(getRecipientKey(NUMBER));
  server.addNumber(NUMBER, OTHER_KEY);

  const result = await phone.store.dispatch(getRecipientKey(NUMBER, { isPinStale: true }));

  expect(result).toEqual({ publicKey: OTHER_KEY, isChanged: true });
});

test('a stored pin applies even if the phonebook failed to load at launch', async () => {
  const { phone, peerKey, server, relaunchPhone } = await startPhoneWithPeer();
  await saveAndPinNumber(phone, peerKey);
  server.addNumber(NUMBER, OTHER_KEY);
  const prepare = ({ controls }) => controls.failNextDatabaseOpen();
  const relaunchedPhone = await relaunchPhone(phone, { prepare });

  const { publicKey } = await relaunchedPhone.store.dispatch(getRecipientKey(NUMBER));

  expect(publicKey).toBe(peerKey);
});

test('the old pin stays when the trusted key cannot be stored', async () => {
  const { phone, peerKey } = await startPhoneWithPeer();
  await saveAndPinNumber(phone, peerKey);
  phone.controls.failNextDatabaseWrite();

  const trust = phone.store.dispatch(trustKey({ number: NUMBER, publicKey: OTHER_KEY }));

  await expect(trust).rejects.toThrow('write failed');
  expect(phone.select(selectPinnedKey, NUMBER)).toBe(peerKey);
});

test('an answered call pins the key of a saved caller', async () => {
  const { startPhone } = await createTestSystem();
  const callee = await startPhone();
  await saveAndPinNumber(callee, null);
  const caller = await startPhone();

  await connectPhones(caller, callee);

  await waitForStoredKey(callee, caller.select(selectIdentity).publicKey);
});

test('an answered call leaves no key of an unsaved caller', async () => {
  const { startPhone } = await createTestSystem();
  const [callee, caller] = [await startPhone(), await startPhone()];

  await connectPhones(caller, callee);

  expect(callee.select(selectPinnedKey, caller.number)).toBeNull();
});
