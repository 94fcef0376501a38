import { MAX_PHONEBOOK_ENTRIES } from '@fiveline/contract/limits.js';

import { createNodeClient } from './support/createNodeClient.js';
import { getTextField, listEnvelopes } from './support/messageActions.js';
import { addToPhonebook, submitNumber } from './support/numberListActions.js';
import { replacePublicKey } from './support/server.js';
import { expect, test } from './support/test.js';

/** Returns `count` valid numbers, none of them the phone's own. */
function createOtherNumbers(phone, count) {
  const firstNumber = phone.number.startsWith('2') ? 30_001 : 20_001;
  return Array.from({ length: count }, (value, index) => String(firstNumber + index));
}

async function listStoredEntries(phone) {
  const { database } = await phone.dumpStorage();
  return database.phonebook_entries.toSorted((first, second) => first.position - second.position);
}

async function listStoredNumbers(phone) {
  return (await listStoredEntries(phone)).map((entry) => entry.number);
}

async function getHandleCenter(phone, number) {
  const handle = phone.page.getByTestId(`drag-handle-${number}`);
  // Hovering waits until the row has stopped moving.
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 9: with 10 entries saved, adding another shows "Phonebook full"', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const [extraNumber, ...numbers] = createOtherNumbers(phone, MAX_PHONEBOOK_ENTRIES + 1);
  await phone.tap('Phonebook');
  for (const number of numbers) await addToPhonebook(phone, number);

  await submitNumber(phone, extraNumber, 'Save');

  await phone.waitForText('Phonebook full');
  await phone.waitForText('Delete one to make room.');
  expect(await listStoredNumbers(phone)).toEqual(numbers);
});

test('dragging a row stores the new order', async ({ openPhone }) => {
  const phone = await openPhone();
  const [first, second, third] = createOtherNumbers(phone, 3);
  await phone.tap('Phonebook');
  for (const number of [first, second, third]) await addToPhonebook(phone, number);
  const target = await getHandleCenter(phone, third);
  await getHandleCenter(phone, first);

  await phone.page.mouse.down();
  // The haptic impact marks the start of the drag.
  await expect.poll(() => phone.controls.getImpactCount()).toBe(1);
  await phone.page.mouse.move(target.x, target.y, { steps: 10 });
  // The list reorders on a later frame than the move, and a release before it keeps the old order.
  const thirdHandle = phone.page.getByTestId(`drag-handle-${third}`);
  const getBottomEdge = ({ y, height }) => y + height;
  await expect.poll(() => thirdHandle.boundingBox().then(getBottomEdge)).toBeLessThan(target.y);
  await phone.page.mouse.up();

  await expect.poll(() => listStoredNumbers(phone)).toEqual([second, third, first]);
});

test("a saved number's changed key stops a message, also after a relaunch", async ({
  openPhone,
}) => {
  const [phone, peer] = await Promise.all([openPhone(), createNodeClient()]);
  await phone.dial(peer.number);
  await phone.tap('Save to phonebook');
  await expect.poll(() => listStoredEntries(phone)).toMatchObject([{ public_key: peer.publicKey }]);
  await replacePublicKey(peer.number);
  await phone.relaunch();

  await phone.tap('Phonebook');
  await phone.tap(`Message ${peer.number}`);
  await getTextField(phone, 'Message').fill('Is this still you?');
  await phone.tap('Send');

  await phone.waitForText('Their key changed');
  expect(await listEnvelopes(peer.number)).toEqual([]);
});
