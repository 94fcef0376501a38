// Vitest's `test`, with the fixtures `openPhone` and `openWebsite`.

import { test as baseTest } from 'vitest';

import { createTaskQueue } from '../../app/src/services/createTaskQueue.js';
import { createBrowserPool } from './createBrowserPool.js';
import { createSession } from './createSession.js';

export { describe, expect } from 'vitest';

// Without a GPU, drawing the animations takes more CPU time than the tests themselves.
const PAGE_OPTIONS = { reducedMotion: 'reduce' };

// The Functions emulator starts a process for each overlapping request. A dozen phones that register
// at once can therefore exceed the app's timeout.
const enqueueLaunch = createTaskQueue();

async function printClients(clients) {
  for (const [index, { page, number = 'website', consoleLines }] of clients.entries()) {
    const text = page.isClosed() ? '(closed)' : await page.locator('body').innerText();
    console.log(`Client ${index} (${number}) shows:`, JSON.stringify(text), consoleLines);
  }
}

export const test = baseTest.extend({
  browserPool: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const browserPool = createBrowserPool();
      await provideFixture(browserPool);
      await browserPool.close();
    },
    { scope: 'file' },
  ],

  session: async ({ browserPool, task }, provideFixture) => {
    const session = createSession(browserPool);
    await provideFixture(session);
    try {
      if (task.result.state === 'fail') await printClients(session.clients);
    } finally {
      await session.close();
    }
  },

  openPhone: ({ session }, provideFixture) =>
    provideFixture((options) =>
      enqueueLaunch(() => session.openPhone({ ...PAGE_OPTIONS, ...options })),
    ),
  openWebsite: ({ session }, provideFixture) =>
    provideFixture((options) => session.openWebsite({ ...PAGE_OPTIONS, ...options })),
});
