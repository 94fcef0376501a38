import { DAY_MS } from '@fiveline/contract/limits.js';

import { connectPhones } from './calls/callSteps.js';
import { createNodeClient } from './support/createNodeClient.js';
import { getInboxRows } from './support/messageActions.js';
import { expect, test } from './support/test.js';

/** Exceeds the lifetime of a message, a token and a relay credential. */
const CLOCK_ERROR_MS = 10 * DAY_MS;

test('phones whose clocks are 10 days ahead and behind get messages and call each other', async ({
  openPhone,
}) => {
  const [sender, ...phones] = await Promise.all([
    createNodeClient(),
    openPhone({ clockOffsetMs: CLOCK_ERROR_MS }),
    openPhone({ clockOffsetMs: -CLOCK_ERROR_MS }),
  ]);

  for (const phone of phones) {
    await sender.sendMessage(phone.number, { text: 'What time is it?' });
    await phone.tap('Messages');
    await expect
      .poll(() => getInboxRows(phone, sender.number).allInnerTexts())
      .toEqual([`${sender.number}\nJust now`]);
  }
  await connectPhones(...phones);
});
