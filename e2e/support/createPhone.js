import { randomUUID } from 'node:crypto';

import { createLinkClient } from '../../dev/createLinkClient.js';
import { dumpDeviceStorage } from './dumpDeviceStorage.js';
import { openPage } from './openPage.js';
import { ports } from './ports.js';
import { waitUntil } from './waitUntil.js';

const LAUNCH_TIMEOUT_MS = 90_000;

/** Returns an object on which any control of the preview's fakes can be called, and awaited. */
function createRemoteControls(page) {
  const callControl = (name, args) =>
    page.evaluate((call) => window.fiveline.controls[call.name](...call.args), { name, args });
  return new Proxy(
    {},
    {
      get:
        (target, name) =>
        (...args) =>
          callControl(name, args),
    },
  );
}

function createNetworkControls({ updateSettings }) {
  return {
    /** Loses every packet without telling the app, unlike `controls.setOnline(false)`. */
    cut: () => updateSettings({ isCut: true }),
    cutRelay: () => updateSettings({ isRelayCut: true }),
    restore: () => updateSettings({ isCut: false, isRelayCut: false }),
    setDelay: (delayMs) => updateSettings({ delayMs }),
  };
}

/**
 * Creates a phone with the app installed and not yet launched.
 *
 * @param {object} options Any other option goes to `openPage`.
 * @param {'ios' | 'android'} [options.platform]
 * @param {Record<string, 'granted' | 'denied'>} [options.permissions] Statuses at the first launch.
 */
export async function createPhone(browser, { platform = 'ios', permissions, ...pageOptions }) {
  const deviceName = randomUUID();
  const link = createLinkClient(ports, deviceName);
  const network = createNetworkControls(link);
  const client = await openPage(browser, {
    viewport: { width: 390, height: 844 },
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    ...pageOptions,
  });
  const { page } = client;
  let hasLaunched = false;

  const phone = {
    ...client,
    network,
    number: null,
    controls: createRemoteControls(page),
    getState: () => page.evaluate(() => window.fiveline.store.getState()),
    dumpStorage: () => dumpDeviceStorage(page.context()),

    /** @param {{ appState?: 'background' }} [options] `background` is a launch by a push. */
    async launch(options) {
      const query = new URLSearchParams({
        device: deviceName,
        os: platform,
        ...(!hasLaunched && permissions),
        ...options,
      });
      hasLaunched = true;
      await page.goto(`http://localhost:${ports.preview}/?${query}`, {
        timeout: LAUNCH_TIMEOUT_MS,
      });
      await waitUntil(`the app has launched (see ${page.url()})`, () => {
        if (client.pageErrors.length > 0) throw client.pageErrors[0];
        return page.evaluate(() => 'fiveline' in window);
      });
    },

    // A browser says goodbye to its peer when a page unloads, and a killed app does not.
    async kill() {
      await network.cutRelay();
      await page.goto('about:blank');
      await link.updateSettings({ isRelayCut: false });
    },

    async relaunch() {
      await phone.kill();
      await phone.launch();
      await phone.waitForHome();
    },

    /** Also sets `number`. */
    async waitForHome() {
      phone.number = await waitUntil('the phone has a number', async () => {
        const { identity } = await phone.getState();
        return identity.phase === 'ready' && identity.number;
      });
      await client.waitForText(phone.number);
    },

    /** Opens the Dial pad and enters `digits`. */
    async dial(digits) {
      await client.tap('Dial pad');
      for (const digit of digits) await client.tap(digit);
    },

    /** @param {string | { name: string, mimeType: string, buffer: Buffer }} file */
    async setNextImage(file) {
      page.once('filechooser', (chooser) => chooser.setFiles(file));
      // A round trip to the browser, after which it intercepts the file chooser.
      await page.title();
    },

    async close() {
      await client.close();
      await link.deleteLink();
    },
  };
  return phone;
}
