import { COLLECTIONS } from '@fiveline/contract/documents.js';

import { findUnusedNumber, firestore, getNumberReference } from './support/server.js';
import { expect, test } from './support/test.js';

const SETUP_FAILURE_TEXT = "Can't get a number, retry";

/** Resolves every number whose record holds the public key of `phone`. */
async function findRegisteredNumbers(phone) {
  const { publicKey } = (await phone.getState()).identity;
  const records = await firestore
    .collection(COLLECTIONS.numbers)
    .where('publicKey', '==', publicKey)
    .get();
  return records.docs.map((record) => record.id);
}

async function openPhoneWithLostRegistration(openPhone) {
  const phone = await openPhone({ isLaunched: false });
  const { committed } = await phone.dropNextResponse('registerDevice');
  await phone.launch();
  await phone.waitForText(SETUP_FAILURE_TEXT);
  return { phone, committedNumber: (await committed).number };
}

test('acceptance 1: a fresh install shows a 5-digit temporary number on Home', async ({
  openPhone,
}) => {
  const phone = await openPhone();

  const shownNumber = await phone.getText(/^\d{5}$/).innerText();
  expect(await phone.getText(/^Temporary/).count()).toBe(1);
  expect((await getNumberReference(shownNumber).get()).get('status')).toBe('temporary');
});

test('acceptance 3: Call is disabled after 4 digits, and enabled by the fifth', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const number = await findUnusedNumber();

  await phone.dial(number.slice(0, 4));
  const isEnabledAfterFourDigits = await phone.getButton('Call').isEnabled();
  await phone.tap(number[4]);

  expect(isEnabledAfterFourDigits).toBe(false);
  await expect.poll(() => phone.getButton('Call').isEnabled()).toBe(true);
});

test('acceptance 4: dialling an unused number shows "Number not in use"', async ({ openPhone }) => {
  const [caller, otherPhone] = await Promise.all([openPhone(), openPhone()]);

  await caller.dial(await findUnusedNumber());
  await caller.tap('Call');

  await caller.waitForText('Number not in use');
  expect((await caller.getState()).call.call).toBeNull();
  expect((await otherPhone.getState()).call.call).toBeNull();
});

test('Retry gets a number once the registry is reachable', async ({ openPhone }) => {
  const phone = await openPhone({ isLaunched: false });
  const restoreRegistry = await phone.failCallable('registerDevice');
  await phone.launch();
  await phone.waitForText(SETUP_FAILURE_TEXT);
  await restoreRegistry();

  await phone.tap('Retry');

  await phone.waitForHome();
  expect(await findRegisteredNumbers(phone)).toEqual([phone.number]);
});

test('Retry after a lost registerDevice response consumes one number', async ({ openPhone }) => {
  const { phone, committedNumber } = await openPhoneWithLostRegistration(openPhone);

  await phone.tap('Retry');

  await phone.waitForHome();
  expect(phone.number).toBe(committedNumber);
  expect(await findRegisteredNumbers(phone)).toEqual([committedNumber]);
});

test('a relaunch after a lost registerDevice response consumes one number', async ({
  openPhone,
}) => {
  const { phone, committedNumber } = await openPhoneWithLostRegistration(openPhone);

  await phone.relaunch();

  expect(phone.number).toBe(committedNumber);
});

test('a relaunch in airplane mode shows the same number', async ({ openPhone }) => {
  const phone = await openPhone();
  const firstNumber = phone.number;
  await phone.controls.setOnline(false);

  await phone.relaunch();

  await phone.waitForText('No connection');
  expect(phone.number).toBe(firstNumber);
});
