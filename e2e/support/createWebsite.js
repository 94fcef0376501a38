import { openPage } from './openPage.js';
import { ports } from './ports.js';

export const WEBSITE_URL = `http://localhost:${ports.website}/`;

/** Creates a visitor's browser tab, which has not yet loaded the website. */
export async function createWebsite(browser, { isMicrophoneDenied = false, ...pageOptions }) {
  const client = await openPage(browser, {
    viewport: { width: 1280, height: 800 },
    permissions: isMicrophoneDenied ? [] : ['microphone'],
    ...pageOptions,
  });
  return {
    ...client,
    launch: () => client.page.goto(WEBSITE_URL),

    async call(number) {
      await client.page.getByRole('textbox', { name: 'Number to call' }).fill(number);
      await client.tap('Call');
    },
  };
}
