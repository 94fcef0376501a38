import { DAY_MS, NUMBER_LIFETIME_DAYS } from '@fiveline/contract/limits.js';

import { sweepNumbers } from '../functions/src/numbers/sweepNumbers.js';
import { createNodeClient } from './support/createNodeClient.js';
import { getInboxRows, listEnvelopes } from './support/messageActions.js';
import { addToPhonebook } from './support/numberListActions.js';
import { createServerDependencies, getNumberReference } from './support/server.js';
import { expect, test } from './support/test.js';

async function getStoredStatus(number) {
  return (await getNumberReference(number).get()).get('status');
}

test('acceptance 2: tapping Reserve and confirming changes the status to reserved', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.waitForText(/^Temporary/);

  await phone.tap('Reserve');
  await phone.tap('Reserve this number');

  await phone.waitForText(/^Reserved · until/);
  expect(await getStoredStatus(phone.number)).toBe('reserved');
});

test('releasing gives up the number and its messages, and keeps the phonebook', async ({
  openPhone,
}) => {
  const [phone, peer] = await Promise.all([openPhone(), createNodeClient()]);
  const oldNumber = phone.number;
  const { id } = await peer.sendMessage(oldNumber, { text: 'Unread' });
  await phone.tap('Messages');
  await getInboxRows(phone, peer.number).waitFor();
  await phone.tap('Phonebook');
  await addToPhonebook(phone, peer.number);

  await phone.tap('Settings');
  await phone.tap('Release my number');
  await phone.tap('Release for good');
  await phone.tap('Get a new number');
  await phone.waitForHome();

  const { text, database } = await phone.dumpStorage();
  expect(phone.number).not.toBe(oldNumber);
  expect(await peer.backend.checkNumber({ number: oldNumber })).toEqual({ isInUse: false });
  expect(await listEnvelopes(oldNumber)).toEqual([]);
  expect(text).not.toContain(id);
  expect(database.phonebook_entries).toMatchObject([{ number: peer.number }]);
});

test('a phone whose number has lapsed says so and offers a new one', async ({ openPhone }) => {
  const phone = await openPhone();
  const oldNumber = phone.number;
  await phone.kill();
  const lastSeenAt = new Date(Date.now() - (NUMBER_LIFETIME_DAYS.temporary + 1) * DAY_MS);
  // The heartbeat of the launch may still be in flight, and would renew the number.
  await expect
    .poll(async () => {
      await getNumberReference(oldNumber).update({ lastSeenAt });
      await sweepNumbers(createServerDependencies());
      return getStoredStatus(oldNumber);
    })
    .toBe('released');

  await phone.launch();

  await phone.waitForText(/has expired/);
  await phone.tap('Get a new number');
  await phone.waitForHome();
  expect(phone.number).not.toBe(oldNumber);
});
