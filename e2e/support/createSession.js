import { createBrowserPool } from './createBrowserPool.js';
import { createPhone } from './createPhone.js';
import { createWebsite } from './createWebsite.js';

/**
 * Opens phones and websites, and closes them together. Their `toneHz` option is what their
 * microphone plays. With `isLaunched: false`, the caller calls `launch`.
 *
 * @param {ReturnType<typeof createBrowserPool>} [sharedBrowserPool] Stays open after `close`.
 */
export function createSession(sharedBrowserPool) {
  const browserPool = sharedBrowserPool ?? createBrowserPool();
  const clients = [];

  async function addClient(createClient, { toneHz, ...options }) {
    const client = await createClient(await browserPool.getBrowser(toneHz), options);
    clients.push(client);
    return client;
  }

  return {
    clients,

    /** Resolves a newly installed phone that has a number and shows Home. */
    async openPhone({ isLaunched = true, ...options } = {}) {
      const phone = await addClient(createPhone, options);
      if (isLaunched) {
        await phone.launch();
        await phone.waitForHome();
      }
      return phone;
    },

    async openWebsite({ isLaunched = true, ...options } = {}) {
      const website = await addClient(createWebsite, options);
      if (isLaunched) await website.launch();
      return website;
    },

    /** @throws The first uncaught error of any page. */
    async close() {
      const [pageError] = clients.flatMap((client) => client.pageErrors);
      await Promise.all(clients.map((client) => client.close()));
      if (!sharedBrowserPool) await browserPool.close();
      if (pageError) throw pageError;
    },
  };
}
