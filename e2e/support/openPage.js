import { separateDigits } from '@fiveline/client/presentation/numberText.js';

import { createCallableFaults } from './callableFaults.js';
import { createMediaProbes, installProbes } from './mediaProbes.js';
import { isUsingDevStack } from './ports.js';
import { WAIT_TIMEOUT_MS } from './waitUntil.js';

const CONTROL_ROLES = ['button', 'tab', 'switch', 'link'];

function createLocators(page) {
  function getByRole(role, name) {
    const accessibleName = typeof name === 'string' ? separateDigits(name) : name;
    return page.getByRole(role, { name: accessibleName, exact: true }).filter({ visible: true });
  }
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });

  return {
    getText,
    getButton: (name) => getByRole('button', name),
    waitForText: (text, options) => getText(text).first().waitFor(options),

    /** Of several controls with this name, it taps the last, which is drawn on top. */
    tap: (name) =>
      CONTROL_ROLES.map((role) => getByRole(role, name))
        .reduce((union, locator) => union.or(locator))
        .last()
        .click(),
  };
}

/** Opens an empty page with storage of its own, and returns what phones and the website share. */
export async function openPage(browser, { clockOffsetMs, ...contextOptions }) {
  const context = await browser.newContext({ locale: 'en-GB', ...contextOptions });
  context.setDefaultTimeout(WAIT_TIMEOUT_MS);
  await context.addInitScript(installProbes);
  if (clockOffsetMs) await context.clock.setSystemTime(Date.now() + clockOffsetMs);
  // Without a connection to the dev servers, saving a file does not reload a page under test.
  if (isUsingDevStack) await context.routeWebSocket(/.*/, () => {});

  const page = await context.newPage();
  const consoleLines = [];
  const pageErrors = [];
  page.on('console', (message) => consoleLines.push(message.text()));
  page.on('pageerror', (error) => pageErrors.push(error));

  return {
    page,
    consoleLines,
    pageErrors,
    ...createLocators(page),
    ...createMediaProbes(page),
    ...createCallableFaults(page),
    close: () => context.close(),
  };
}
